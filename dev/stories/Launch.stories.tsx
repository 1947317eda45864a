import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { LaunchScreenView } from '../../src/features/launch/screens/LaunchScreen.view';

const meta = {
  title: 'Launch',
  component: LaunchScreenView,
  args: { onRetry: action('retry') },
} satisfies Meta<typeof LaunchScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Loading: Story = { args: { loadStatus: 'loading' } };
export const NewerFormat: Story = { args: { loadStatus: 'newerFormat' } };
export const Unreadable: Story = { args: { loadStatus: 'unreadable' } };
