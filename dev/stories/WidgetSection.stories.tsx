import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { WidgetSectionView } from '../../src/features/settings/widget/WidgetSection.view';
import { withScrollBody } from './withScrollBody';

const meta = {
  title: 'Widget section',
  component: WidgetSectionView,
  decorators: [withScrollBody],
  args: {
    followsNextCommute: false,
    defaultDestinationName: 'Office',
    onToggle: action('toggle'),
  },
} satisfies Meta<typeof WidgetSectionView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const DefaultDestination: Story = {};
export const FollowsNextCommute: Story = { args: { followsNextCommute: true } };
export const NoDestination: Story = { args: { defaultDestinationName: null } };
export const LongName: Story = {
  args: { defaultDestinationName: 'St Bartholomew’s Hospital, staff gate 12' },
};
