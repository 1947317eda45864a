import { useNavigation } from '@react-navigation/native';
import type { ProgressTracker } from '../../../components/hooks/useProgressTask';
import { useOverlays } from '../../../components/overlays/overlayState';
import { parseBackup } from '../../../domain/backup/backupFile';
import { formatCount } from '../../../domain/formatCount';
import { useStore } from '../../../store/storeContext';
import { restoreBackup } from '../../../store/transfer/backup';
import { pickTextFile } from '../../../store/transfer/pickedFile';
import { undoImport } from '../../../store/transfer/undoImport';
import { createRestoreDialog, createUndoDialog } from './dataDialogs';

/** The tasks that change this phone's records. */
export function useFileImport() {
  const store = useStore();
  const { files } = store.services;
  const navigation = useNavigation();
  const { showDialog, showToast } = useOverlays();

  return {
    async pickImport(): Promise<void> {
      const file = await pickTextFile(files, 'csv');
      if (file) {
        navigation.navigate('Import', { file });
      }
    },

    async undoImport(trackProgress: ProgressTracker): Promise<void> {
      const entry = store.getState().local.imports.history.at(-1);
      if (!entry) {
        return;
      }
      if (!(await showDialog(createUndoDialog(entry)))) {
        return;
      }
      const deletedCount = await trackProgress('Removing trips', onProgress =>
        undoImport(store, entry.importedAt, onProgress),
      );
      const message = `${formatCount(deletedCount, 'trip')} removed`;
      showToast({ tone: 'success', message });
    },

    async restoreBackup(trackProgress: ProgressTracker): Promise<void> {
      const file = await pickTextFile(files, 'backup');
      if (!file) {
        return;
      }
      const backup = await trackProgress('Checking the backup', onProgress =>
        parseBackup(file.text, onProgress),
      );
      const { timeZone } = store.getState().timeSettings;
      if (!(await showDialog(createRestoreDialog(backup, timeZone)))) {
        return;
      }
      const changedCount = await trackProgress('Restoring', onProgress =>
        restoreBackup(store, backup, onProgress),
      );
      showToast({
        tone: 'success',
        message:
          changedCount > 0
            ? 'Backup restored'
            : 'Nothing in this backup is newer than your records',
      });
    },
  };
}
