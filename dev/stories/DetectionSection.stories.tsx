import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { DetectionSectionView } from '../../src/features/settings/detection/DetectionSection.view';
import { withScrollBody } from './withScrollBody';

const meta = {
  title: 'DetectionSection',
  component: DetectionSectionView,
  decorators: [withScrollBody],
  args: {
    isOn: false,
    offReason: null,
    hasRegistrationError: false,
    areNotificationsDenied: false,
    maxRegionCount: 20,
    omittedNames: [],
    onChange: action('change'),
    onClearOffReason: action('clearOffReason'),
    onOpenDestinations: action('openDestinations'),
    onOpenLocationSettings: action('openLocationSettings'),
    onOpenNotificationSettings: action('openNotificationSettings'),
  },
} satisfies Meta<typeof DetectionSectionView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Off: Story = {};
export const On: Story = { args: { isOn: true } };
export const NoPins: Story = { args: { offReason: 'noPins' } };
export const NoPermission: Story = { args: { offReason: 'noPermission' } };
export const RegistrationError: Story = {
  args: { isOn: true, hasRegistrationError: true },
};
export const NotificationsDenied: Story = {
  args: { isOn: true, areNotificationsDenied: true },
};
export const OverRegionLimit: Story = {
  args: {
    isOn: true,
    omittedNames: ['Gym', 'University Hospital, outpatient entrance'],
  },
};
