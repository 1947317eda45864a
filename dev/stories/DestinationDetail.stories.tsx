import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import type { Destination } from '../../src/domain/records/destination';
import { compareNewestFirst, type Trip } from '../../src/domain/records/trip';
import { createDetailModel } from '../../src/features/destinations/model/detailModel';
import { DestinationDetailScreenView } from '../../src/features/destinations/screens/DestinationDetailScreen.view';
import { createRecordBuilders, REFERENCE_DATE } from '../recordBuilders';

const {
  timeSettings,
  parseTime,
  buildDigest,
  buildHistory,
  buildOpenTrip,
  buildTrip,
} = createRecordBuilders();
const durations = [38, 29, 33, 47, 31, 35, 33, 44, 30, 36, 34, 40, 32, 41];
const history = buildHistory(durations);

function buildArgs(
  trips: Trip[],
  destination: Partial<Destination> = {},
  uses24HourClock = true,
) {
  const digest = buildDigest(trips, destination);
  const settings = { ...timeSettings, uses24HourClock };
  return {
    digest,
    model: createDetailModel(digest, parseTime('08:15'), settings),
    trips: [...trips].sort(compareNewestFirst),
    timeSettings: settings,
  };
}

const meta = {
  title: 'Destinations/Detail',
  component: DestinationDetailScreenView,
  args: {
    ...buildArgs(history),
    historyStatus: 'complete',
    today: REFERENCE_DATE,
    onLoadNextPage: action('load next page'),
    onRetry: action('retry'),
    onOpenTrip: action('open trip'),
    onAddPastTrip: action('add past trip'),
    onAddReturnTrip: action('add return trip'),
    onStartFresh: action('start fresh'),
    onUndoFreshStart: action('undo fresh start'),
    onEdit: action('edit'),
    onBack: action('back'),
  },
} satisfies Meta<typeof DestinationDetailScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Summary: Story = {};
export const Empty: Story = {
  args: { ...buildArgs([]), historyStatus: 'empty' },
};
export const Loading: Story = {
  args: { ...buildArgs([]), historyStatus: 'loading' },
};
export const LoadError: Story = {
  args: { ...buildArgs([]), historyStatus: 'error' },
};
export const MapEstimate: Story = {
  args: buildArgs(history.slice(-1), {
    mapEtaMin: 28,
    mapEtaFetchedAt: parseTime('06:45'),
  }),
};
export const UncountedTrips: Story = {
  args: buildArgs(
    [
      buildOpenTrip('08:10', { source: 'widget' }),
      buildTrip('2027-01-09T08:30', 22),
      buildTrip('2027-01-08T08:10', 240, {
        source: 'detected',
        excluded: true,
        reviewReason: 'tooLong',
      }),
      buildTrip('2027-01-07T08:10', 75, {
        source: 'edited',
        excluded: true,
        note: 'Signal failure outside the station, then a replacement bus that stopped everywhere.',
      }),
      buildTrip('2026-12-30T08:10', 35),
    ],
    { estimateResetAt: parseTime('2027-01-04T00:00') },
  ),
};
export const LongTextTwelveHour: Story = {
  args: buildArgs(
    [
      ...buildHistory(durations.map(minutes => minutes + 90)),
      buildTrip('2027-01-09T08:10', 112),
      buildTrip('2027-01-10T08:10', 104),
    ],
    {
      name: '🏥 서울대학교병원 Outpatients, North Wing B12',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      targetArrival: '10:30',
    },
    false,
  ),
};
