import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { Notice } from '../../../components/Notice';
import { useAppState, useStore } from '../../../store/storeContext';

export function StorageNotices() {
  const store = useStore();
  const runAction = useActionRunner();
  const hasCheckpointError = useAppState(state => state.hasCheckpointError);
  const quarantineCount = useAppState(state => state.quarantineCount);
  const acknowledgedCount = useAppState(
    state => state.local.installation.acknowledgedQuarantineCount,
  );

  const acknowledgeQuarantine = () =>
    runAction(transaction =>
      transaction.patchLocal('installation', {
        acknowledgedQuarantineCount: quarantineCount,
      }),
    );

  return (
    <>
      {hasCheckpointError && (
        <Notice
          tone="danger"
          title="Leeway cannot write to this phone"
          message="What you have recorded is safe, but new trips cannot be saved. Free up some storage."
          actions={[{ label: 'Check again', onPress: store.flush }]}
        />
      )}
      {quarantineCount > acknowledgedCount && (
        <Notice
          tone="warning"
          title="Some saved records were damaged"
          message="They have been set aside, so a few days of trips may be missing. Everything else is intact. Sync or a backup file can bring them back."
          actions={[{ label: 'OK', onPress: acknowledgeQuarantine }]}
        />
      )}
    </>
  );
}
