import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { RemindersSectionView } from '../../src/features/settings/reminders/RemindersSection.view';
import { withScrollBody } from './withScrollBody';

const meta = {
  title: 'Reminders section',
  component: RemindersSectionView,
  decorators: [withScrollBody],
  args: {
    isOn: true,
    destinationCount: 2,
    namesWithoutSuggestion: [],
    permission: 'granted',
    exactAlarmPermission: 'notApplicable',
    onToggle: action('toggle'),
    onRequestPermission: action('requestPermission'),
    onOpenNotificationSettings: action('openNotificationSettings'),
    onOpenExactAlarmSettings: action('openExactAlarmSettings'),
  },
} satisfies Meta<typeof RemindersSectionView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const On: Story = {};
export const Off: Story = { args: { isOn: false } };
export const NoReminders: Story = { args: { destinationCount: 0 } };
export const PermissionUndetermined: Story = {
  args: { permission: 'undetermined' },
};
export const PermissionDenied: Story = { args: { permission: 'denied' } };
export const ExactAlarmsGranted: Story = {
  args: { exactAlarmPermission: 'granted' },
};
export const ExactAlarmsDenied: Story = {
  args: { exactAlarmPermission: 'denied' },
};
export const LongNamesWithoutSuggestion: Story = {
  args: {
    namesWithoutSuggestion: ['St Bartholomew’s Hospital, staff gate 12', 'Gym'],
  },
};
