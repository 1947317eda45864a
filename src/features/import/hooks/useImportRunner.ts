import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useProgressTask } from '../../../components/hooks/useProgressTask';
import { useOverlays } from '../../../components/overlays/overlayState';
import { formatCount } from '../../../domain/formatCount';
import { useStore } from '../../../store/storeContext';
import {
  importTrips,
  type ImportRequest,
} from '../../../store/transfer/importTrips';

/** Keeps the screen open while the import runs, and closes it on success. */
export function useImportRunner() {
  const store = useStore();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const { progress, runTask } = useProgressTask({
    importTrips: 'Import not finished',
  });
  // Stays set after success: the screen accepts taps while it animates out.
  const isFinished = useRef(false);

  usePreventRemove(progress !== null, ({ data }) => {
    if (isFinished.current) {
      navigation.dispatch(data.action);
    } else {
      showToast({ tone: 'info', message: 'Wait for the import to finish' });
    }
  });

  function startImport(request: ImportRequest): Promise<void> {
    return runTask('importTrips', async trackProgress => {
      if (isFinished.current) {
        return;
      }
      const tripCount = await trackProgress('Importing trips', onProgress =>
        importTrips(store, request, onProgress),
      );
      isFinished.current = true;
      const message = `${formatCount(tripCount, 'trip')} imported`;
      showToast({ tone: 'success', message });
      navigation.goBack();
    });
  }

  return { progress, startImport };
}
