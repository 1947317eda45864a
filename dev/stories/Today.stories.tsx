import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { Notice } from '../../src/components/Notice';
import type { Destination } from '../../src/domain/records/destination';
import type { Trip } from '../../src/domain/records/trip';
import { ElapsedTimerView } from '../../src/features/today/components/ElapsedTimer.view';
import { createTimeContext } from '../../src/features/today/model/timeContext';
import { createTodayModel } from '../../src/features/today/model/todayModel';
import { TodayScreenView } from '../../src/features/today/screens/TodayScreen.view';
import { createRecordBuilders } from '../recordBuilders';

const { timeSettings, parseTime, buildDigest, buildHistory, buildOpenTrip } =
  createRecordBuilders();
const history = buildHistory([31, 35, 33, 44, 30, 36, 34, 40, 32, 41]);

function buildModel(
  time: string,
  trips: Trip[],
  destination: Partial<Destination> = {},
  uses24HourClock = true,
) {
  const context = createTimeContext(parseTime(time), {
    ...timeSettings,
    uses24HourClock,
  });
  return createTodayModel([buildDigest(trips, destination)], null, context);
}

const meta = {
  title: 'Today/Screen',
  component: TodayScreenView,
  args: {
    dateText: 'Mon 11 Jan',
    model: null,
    isLocked: false,
    Timer: () => <ElapsedTimerView elapsedSeconds={754} />,
    onRecord: action('record'),
    onOpenSheet: action('open sheet'),
    onAddDestination: action('add destination'),
  },
} satisfies Meta<typeof TodayScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const NoSuggestion: Story = {
  args: { model: buildModel('08:00', history.slice(-1)) },
};
export const Suggestion: Story = {
  args: { model: buildModel('08:08', history) },
};
export const Late: Story = { args: { model: buildModel('08:25', history) } };
export const NextDay: Story = { args: { model: buildModel('12:00', history) } };
export const Paused: Story = {
  args: { model: buildModel('08:00', history, { pausedUntil: '2027-01-25' }) },
};
export const MapEstimate: Story = {
  args: {
    model: buildModel('08:00', [], {
      mapEtaMin: 28,
      mapEtaFetchedAt: parseTime('06:45'),
    }),
  },
};
export const Travelling: Story = {
  args: { model: buildModel('08:22', [...history, buildOpenTrip('08:10')]) },
};
export const LongNameTwelveHour: Story = {
  args: {
    model: buildModel(
      '08:00',
      history,
      { name: '🏥 서울대학교병원 Outpatients, North Wing B12' },
      false,
    ),
  },
};
export const Question: Story = {
  args: {
    model: buildModel('12:30', history),
    children: (
      <Notice
        tone="warning"
        title="Did it really take 4 h?"
        message="It does not count until you decide."
        actions={['Count it', 'Fix the time', 'Leave it out'].map(label => ({
          label,
          onPress: action(label),
        }))}
      />
    ),
  },
};
