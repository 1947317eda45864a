import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { getNextCommute } from '../../src/domain/advice/commute';
import { createTimeContext } from '../../src/features/today/model/timeContext';
import { DestinationSheetView } from '../../src/features/today/sheets/DestinationSheet.view';
import { PlansSheetView } from '../../src/features/today/sheets/PlansSheet.view';
import { SourceSheetView } from '../../src/features/today/sheets/SourceSheet.view';
import { TimeAdjustSheetView } from '../../src/features/today/sheets/TimeAdjustSheet.view';
import { buildId, createRecordBuilders, OFFICE_ID } from '../recordBuilders';

const { timeSettings, timeZone, parseTime, buildDigest, buildHistory } =
  createRecordBuilders();
const time = createTimeContext(parseTime('08:15'), timeSettings);
const digest = buildDigest(
  buildHistory([31, 35, 33, 44, 30, 36, 34, 40, 32, 41]),
);
const homeDigest = buildDigest([], {
  id: buildId(0),
  name: 'Home',
  targetArrival: '18:00',
});
const commute = getNextCommute(digest, time.now, timeZone);
const sharedProps = { time, onClose: action('close') };

export default { title: 'Today/Sheets' } satisfies Meta;

export const Destination: StoryObj = {
  render: () => (
    <DestinationSheetView
      {...sharedProps}
      commutes={[commute, getNextCommute(homeDigest, time.now, timeZone)]}
      selectedId={OFFICE_ID}
      onSelect={action('select')}
      onAdd={action('add')}
    />
  ),
};

export const Source: StoryObj = {
  render: () => (
    <SourceSheetView
      {...sharedProps}
      commute={commute}
      onOpenTrip={action('open trip')}
    />
  ),
};

export const TimeAdjust: StoryObj = {
  render: () => (
    <TimeAdjustSheetView
      {...sharedProps}
      tap="leave"
      earliest={parseTime('05:15')}
      onConfirm={action('confirm')}
    />
  ),
};

export const Plans: StoryObj = {
  render: () => (
    <PlansSheetView
      {...sharedProps}
      digest={digest}
      commute={commute}
      onSetOverride={action('set override')}
      onPause={action('pause')}
      onResume={action('resume')}
    />
  ),
};
