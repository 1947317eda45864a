import { useEffect, useState } from 'react';
import type { DateOrder } from '../../../domain/csv/dateCell';
import { InvalidFileError } from '../../../domain/invalidFileError';
import { useStore } from '../../../store/storeContext';
import {
  previewImport,
  type ImportPreview,
} from '../../../store/transfer/importPreview';
import type { ReadingState } from '../model/readingState';

/** Reads `text` again whenever it or `dateOrder` changes. */
export function useImportPreview(
  text: string,
  dateOrder: DateOrder | null,
): ReadingState | ImportPreview {
  const store = useStore();
  const [percent, setPercent] = useState(0);
  const [result, setResult] = useState<ReadingState | ImportPreview | null>(
    null,
  );

  useEffect(() => {
    let isCurrent = true;
    function reportProgress(fraction: number): void {
      if (isCurrent) {
        setPercent(Math.floor(fraction * 100));
      }
    }
    function describeFailure(error: unknown): ReadingState {
      if (error instanceof InvalidFileError) {
        return { status: 'failed', message: error.message };
      }
      store.services.logError('previewImport', error);
      const message = 'Something went wrong. Nothing has been changed.';
      return { status: 'failed', message };
    }
    setPercent(0);
    setResult(null);
    previewImport(store, text, dateOrder, reportProgress)
      .catch(describeFailure)
      .then(outcome => isCurrent && setResult(outcome));
    return () => {
      isCurrent = false;
    };
  }, [store, text, dateOrder]);

  return result ?? { status: 'reading', percent };
}
