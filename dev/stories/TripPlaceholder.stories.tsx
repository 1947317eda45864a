import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { TripPlaceholderView } from '../../src/features/trips/screens/TripPlaceholder.view';

const meta = {
  title: 'Trips/Placeholder',
  component: TripPlaceholderView,
  args: {
    title: 'Edit trip',
    onRetry: action('retry'),
    onBack: action('back'),
  },
} satisfies Meta<typeof TripPlaceholderView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Loading: Story = { args: { status: 'loading' } };
export const LoadError: Story = { args: { status: 'error' } };
export const Deleted: Story = { args: { status: 'deleted' } };
