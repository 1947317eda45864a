import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { CrashScreenView } from '../../src/features/settings/screens/CrashScreen.view';

const meta = {
  title: 'Crash',
  component: CrashScreenView,
  args: {
    progress: null,
    onStartTask: action('start task'),
    onRestart: action('restart'),
  },
} satisfies Meta<typeof CrashScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Idle: Story = {};
export const BackingUp: Story = {
  args: {
    progress: { taskName: 'createBackup', label: 'Backing up', percent: 70 },
  },
};
