import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { useSingleFlight } from '../../../components/hooks/useSingleFlight';
import { formatTimeAndDay } from '../../../domain/time/format';
import { useAppState, useStore, useToday } from '../../../store/storeContext';
import { approveAccount } from '../../../store/sync/accountActions';
import { SyncSectionView } from './SyncSection.view';

export function SyncSection() {
  const { syncStore } = useStore().services;
  const runAction = useActionRunner();
  const runExclusive = useSingleFlight();
  const { phase, syncedAt, unapprovedAccountId } = useAppState(
    state => state.syncStatus,
  );
  const lastSyncAt = useAppState(state => state.local.sync.lastSyncAt);
  const entries = useAppState(state => state.local.activity.entries);
  const currentMinute = useAppState(state => state.currentMinute);
  const timeSettings = useAppState(state => state.timeSettings);
  const today = useToday();

  async function approveUpload(): Promise<void> {
    if (unapprovedAccountId !== null) {
      await runAction(transaction =>
        approveAccount(transaction, unapprovedAccountId),
      );
    }
  }

  return (
    <SyncSectionView
      phase={syncStore ? phase : 'backupOnly'}
      lastSyncAt={syncedAt ?? lastSyncAt}
      currentMinute={currentMinute}
      activity={entries.map(({ at, message }) => ({
        message,
        time: formatTimeAndDay(at, today, timeSettings),
      }))}
      onApproveUpload={() => runExclusive(approveUpload)}
    />
  );
}
