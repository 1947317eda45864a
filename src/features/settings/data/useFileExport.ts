import type { ProgressTracker } from '../../../components/hooks/useProgressTask';
import { useOverlays } from '../../../components/overlays/overlayState';
import type { OutgoingFile } from '../../../services/fileExchange';
import { useStore } from '../../../store/storeContext';
import { createBackup } from '../../../store/transfer/backup';
import { exportCsv } from '../../../store/transfer/exportCsv';

/** The tasks that write a file. They need no navigation context. */
export function useFileExport() {
  const store = useStore();
  const { files } = store.services;
  const { showToast } = useOverlays();

  async function saveFile(file: OutgoingFile, message: string): Promise<void> {
    if ((await files.saveFile(file)) === 'completed') {
      showToast({ tone: 'success', message });
    }
  }

  async function sendCsv(
    trackProgress: ProgressTracker,
    target: 'shareSheet' | 'file',
  ): Promise<void> {
    const file = await trackProgress('Exporting trips', onProgress =>
      exportCsv(store, onProgress),
    );
    if (target === 'shareSheet' && file.text.length <= files.maxShareLength) {
      await files.shareFile(file);
    } else {
      await saveFile(file, 'Trips saved as a CSV file');
    }
  }

  return {
    shareCsv: (trackProgress: ProgressTracker) =>
      sendCsv(trackProgress, 'shareSheet'),
    saveCsv: (trackProgress: ProgressTracker) => sendCsv(trackProgress, 'file'),
    async createBackup(trackProgress: ProgressTracker): Promise<void> {
      const file = await trackProgress('Backing up', onProgress =>
        createBackup(store, onProgress),
      );
      await saveFile(file, 'Backup saved');
    },
  };
}
