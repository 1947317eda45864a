import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { ImportScreenView } from '../../src/features/import/screens/ImportScreen.view';

const meta = {
  title: 'Import/Reading',
  component: ImportScreenView,
  args: {
    onSelectDateOrder: action('select date order'),
    onChooseFile: action('choose file'),
    onBack: action('back'),
  },
} satisfies Meta<typeof ImportScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const InProgress: Story = {
  args: { state: { status: 'reading', percent: 35 } },
};
export const DateOrderQuestion: Story = {
  args: {
    state: {
      status: 'ambiguousDates',
      example: {
        line: 2,
        cell: '03/04/2026',
        readings: { dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
      },
    },
  },
};
export const Rejected: Story = {
  args: {
    state: {
      status: 'failed',
      message:
        'This file has over 100,000 rows. Split it and import each part.',
    },
  },
};
