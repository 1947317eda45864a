import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import type { FormBinding } from '../../src/components/fields/formBinding';
import type { DestinationDigest } from '../../src/domain/records/digest';
import { listConfidenceOptions } from '../../src/features/destinations/model/confidenceOptions';
import {
  toFormValues,
  type DestinationFormValues,
} from '../../src/features/destinations/model/destinationForm';
import { DestinationEditScreenView } from '../../src/features/destinations/screens/DestinationEditScreen.view';
import { createRecordBuilders } from '../recordBuilders';
import { SAMPLE_PINS } from '../sampleTrips';

const { timeSettings, parseTime, buildDigest, buildHistory } =
  createRecordBuilders();
const LONG_NAME = '🏥 서울대학교병원 Outpatients, North Wing B12';
const office = buildDigest(
  buildHistory([31, 35, 33, 44, 30, 36, 34, 40, 32, 41]),
  { ...SAMPLE_PINS, reminderOn: true, weekdayTargets: { 5: '10:00' } },
);

function buildFormArgs(
  digest: DestinationDigest,
  overrides: Partial<DestinationFormValues> = {},
  errors: FormBinding<DestinationFormValues>['errors'] = {},
) {
  const values = { ...toFormValues(digest.destination), ...overrides };
  return {
    form: { values, errors, submitCount: 0, onChange: action('change') },
    confidenceOptions: listConfidenceOptions(
      values,
      digest,
      parseTime('08:00'),
      timeSettings,
    ),
  };
}

const meta = {
  title: 'Destinations/Edit',
  component: DestinationEditScreenView,
  args: {
    ...buildFormArgs(office),
    title: 'Edit destination',
    timeSettings,
    hasRouteEstimator: true,
    hasOtherDestinations: true,
    reminderNotice: null,
    onEditPins: action('edit pins'),
    onToggleReminder: action('toggle reminder'),
    onSave: action('save'),
    onDelete: action('delete'),
    onBack: action('back'),
  },
} satisfies Meta<typeof DestinationEditScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const New: Story = {
  args: {
    ...buildFormArgs(buildDigest([]), { name: '' }),
    title: 'New destination',
    onDelete: undefined,
  },
};
export const MoreOptions: Story = {
  play: ({ canvas, userEvent }) =>
    userEvent.click(canvas.getByRole('button', { name: 'More options' })),
};
export const NotificationsDenied: Story = {
  args: {
    reminderNotice: {
      tone: 'warning',
      title: 'Notifications off in system settings',
      actions: [{ label: 'Open system settings', onPress: action('open') }],
    },
  },
};
export const Errors: Story = {
  args: buildFormArgs(
    office,
    { name: '', weekdays: [], arriveEarlyMin: '90' },
    {
      name: { message: 'Enter a name' },
      weekdays: { message: 'Choose at least one day' },
      arriveEarlyMin: { message: 'Enter a whole number from 0 to 60' },
    },
  ),
};
export const LongTextSundayFirst: Story = {
  args: {
    ...buildFormArgs(office, {
      name: LONG_NAME,
      destPin: { ...SAMPLE_PINS.destPin, label: LONG_NAME },
    }),
    timeSettings: { ...timeSettings, uses24HourClock: false, firstWeekday: 7 },
  },
};
