import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import type { FormBinding } from '../../src/components/fields/formBinding';
import { DURATION_RANGE_MESSAGE } from '../../src/domain/trips/tripValidation';
import type { TripFormValues } from '../../src/features/trips/model/tripForm';
import {
  createOverlapNotice,
  createStatusNotice,
} from '../../src/features/trips/model/tripNotices';
import { TripEditScreenView } from '../../src/features/trips/screens/TripEditScreen.view';
import {
  buildId,
  createRecordBuilders,
  OFFICE_ID,
  REFERENCE_DATE,
} from '../recordBuilders';

const { timeSettings, buildDigest, buildOpenTrip, buildTrip } =
  createRecordBuilders();
const destinations = [
  { id: OFFICE_ID, name: 'Office' },
  { id: buildId(1), name: 'Home' },
];

function buildForm(
  overrides: Partial<TripFormValues> = {},
  errors: FormBinding<TripFormValues>['errors'] = {},
): FormBinding<TripFormValues> {
  const values = {
    departure: { date: REFERENCE_DATE, time: '08:10' },
    arrival: { date: REFERENCE_DATE, time: '08:45' },
    destinationId: OFFICE_ID,
    note: '',
    excluded: false,
    ...overrides,
  };
  return { values, errors, submitCount: 0, onChange: action('change') };
}

const meta = {
  title: 'Trips/Edit',
  component: TripEditScreenView,
  args: {
    title: 'Edit trip',
    form: buildForm(),
    destinations,
    durationMinutes: 35,
    maxDate: REFERENCE_DATE,
    uses24HourClock: true,
    isInOtherTimeZone: false,
    statusNotice: null,
    overlapNotice: null,
    onSave: action('save'),
    onDelete: action('delete'),
    onBack: action('back'),
  },
} satisfies Meta<typeof TripEditScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Closed: Story = {};
export const Open: Story = {
  args: { statusNotice: createStatusNotice(buildOpenTrip('08:10')) },
};
export const UnderReview: Story = {
  args: {
    statusNotice: createStatusNotice(
      buildTrip('08:10', 35, { reviewReason: 'guessedDeparture' }),
    ),
  },
};
export const InvalidRange: Story = {
  args: {
    form: buildForm(
      { arrival: { date: REFERENCE_DATE, time: '08:00' } },
      { arrival: { message: DURATION_RANGE_MESSAGE } },
    ),
    durationMinutes: null,
  },
};
export const NewWithOverlap: Story = {
  args: {
    title: 'Past trip',
    overlapNotice: createOverlapNotice(
      buildTrip('08:20', 30),
      [buildDigest([])],
      timeSettings,
    ),
    onDelete: undefined,
  },
};
export const LongText: Story = {
  args: {
    form: buildForm({ note: 'Signal failure, then a slow bus. '.repeat(6) }),
    destinations: [
      ...destinations,
      { id: buildId(2), name: '🏥 서울대학교병원 Outpatients, North Wing B12' },
    ],
    isInOtherTimeZone: true,
  },
};
