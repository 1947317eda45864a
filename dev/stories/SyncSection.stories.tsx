import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import { SyncSectionView } from '../../src/features/settings/sync/SyncSection.view';
import { createRecordBuilders } from '../recordBuilders';
import { withScrollBody } from './withScrollBody';

const { parseTime } = createRecordBuilders();

const meta = {
  title: 'Settings/Sync',
  component: SyncSectionView,
  decorators: [withScrollBody],
  args: {
    phase: 'synced',
    lastSyncAt: parseTime('08:00'),
    currentMinute: parseTime('08:02'),
    activity: [],
    onApproveUpload: action('approveUpload'),
  },
} satisfies Meta<typeof SyncSectionView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Synced: Story = {};
export const FirstSync: Story = {
  args: { phase: 'syncing', lastSyncAt: null },
};
export const Offline: Story = { args: { phase: 'offline' } };
export const SignedOut: Story = { args: { phase: 'signedOut' } };
export const QuotaExceeded: Story = { args: { phase: 'quotaExceeded' } };
export const Retrying: Story = { args: { phase: 'retrying' } };
export const OtherAccount: Story = { args: { phase: 'otherAccount' } };
export const ErasedByUser: Story = { args: { phase: 'erasedByUser' } };
export const AndroidBackup: Story = {
  args: { phase: 'backupOnly', lastSyncAt: null },
};
export const LongActivityLog: Story = {
  args: {
    activity: ['08:01', '07:40', '18:12 yesterday', '09:03 on Mon 4 Jan'].map(
      time => ({
        time,
        message:
          'Skipped 2 synced records that this version of Leeway cannot read.',
      }),
    ),
  },
};
