import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import type { DestinationDigest } from '../../src/domain/records/digest';
import { createDestinationRows } from '../../src/features/destinations/model/destinationRows';
import { DestinationListScreenView } from '../../src/features/destinations/screens/DestinationListScreen.view';
import {
  buildId,
  createRecordBuilders,
  REFERENCE_DATE,
} from '../recordBuilders';

const { timeSettings, buildDigest, buildHistory, buildOpenTrip } =
  createRecordBuilders();

function buildRows(digests: DestinationDigest[], uses24HourClock = true) {
  return createDestinationRows(digests, REFERENCE_DATE, {
    ...timeSettings,
    uses24HourClock,
  });
}

const meta = {
  title: 'Destinations/List',
  component: DestinationListScreenView,
  args: { rows: [], onOpen: action('open'), onAdd: action('add') },
} satisfies Meta<typeof DestinationListScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Several: Story = {
  args: {
    rows: buildRows([
      buildDigest(buildHistory([31, 35, 33, 44, 30, 36]), {
        reminderOn: true,
        weekdayTargets: { 5: '10:00' },
      }),
      buildDigest([...buildHistory([12, 14]), buildOpenTrip('08:10')], {
        id: buildId(1),
        name: 'School',
        targetArrival: '08:30',
      }),
      buildDigest([], {
        id: buildId(2),
        name: 'Gym',
        targetArrival: '18:30',
        weekdays: [2, 4],
      }),
    ]),
  },
};
export const LongTextTwelveHour: Story = {
  args: {
    rows: buildRows(
      [
        {
          ...buildDigest(buildHistory([125, 135, 118]), {
            name: '🏥 서울대학교병원 Outpatients, North Wing B12',
            weekdayTargets: { 1: '07:30', 5: '10:00' },
            reminderOn: true,
            confidenceLevel: 95,
            pausedUntil: '2027-01-25',
          }),
          tripCount: 50_000,
        },
      ],
      false,
    ),
  },
};
