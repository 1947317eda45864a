import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { describeImport } from '../../src/features/settings/data/dataDialogs';
import { DataSectionView } from '../../src/features/settings/data/DataSection.view';
import { withScrollBody } from './withScrollBody';

const meta = {
  title: 'Settings/Data',
  component: DataSectionView,
  decorators: [withScrollBody],
  args: {
    lastImportSummary: null,
    progress: null,
    onStartTask: action('start task'),
  },
} satisfies Meta<typeof DataSectionView>;
export default meta;

type Story = StoryObj<typeof meta>;

const importEntry = {
  importedAt: 0,
  fileName: 'commutes.csv',
  tripCount: 500,
  plannedTripCount: 500,
  createdDestinations: [],
};

export const Idle: Story = {};
export const AfterImport: Story = {
  args: { lastImportSummary: describeImport(importEntry) },
};
export const InterruptedImport: Story = {
  args: {
    lastImportSummary: describeImport({
      ...importEntry,
      fileName: 'Commute_log_2015_to_2026_final_corrected (copy 2).csv',
      plannedTripCount: 5200,
    }),
  },
};
export const Exporting: Story = {
  args: {
    progress: { taskName: 'shareCsv', label: 'Exporting trips', percent: 42 },
  },
};
