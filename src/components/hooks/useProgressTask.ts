import { useState } from 'react';
import { InvalidFileError } from '../../domain/invalidFileError';
import type { ProgressListener } from '../../domain/slices';
import { ValidationError } from '../../store/actions/validationError';
import { StorageWriteError } from '../../store/storage/errors';
import { useStore } from '../../store/storeContext';
import { useOverlays } from '../overlays/overlayState';
import type { Progress } from '../ProgressBar';
import { useSingleFlight } from './useSingleFlight';

/** Shows a progress bar named `label` while `runPhase` is pending. */
export type ProgressTracker = <Result>(
  label: string,
  runPhase: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

export interface TaskProgress<Name extends string> extends Progress {
  taskName: Name;
}

/** Runs one long task at a time. A failure is shown; nothing rejects. */
export function useProgressTask<Name extends string>(
  failureTitles: Record<Name, string>,
) {
  const { services } = useStore();
  const { showDialog } = useOverlays();
  const runExclusive = useSingleFlight();
  const [progress, setProgress] = useState<TaskProgress<Name> | null>(null);

  async function showFailure(taskName: Name, error: unknown): Promise<void> {
    let message = 'Something went wrong. Everything saved before is safe.';
    if (error instanceof InvalidFileError || error instanceof ValidationError) {
      message = error.message;
    } else if (error instanceof StorageWriteError) {
      message =
        'Leeway could not write to this phone. Free up some storage and try again. Nothing is lost, and nothing will be added twice.';
    } else {
      services.logError(taskName, error);
    }
    await showDialog({
      tone: 'danger',
      title: failureTitles[taskName],
      message,
      choices: [],
      cancelLabel: 'OK',
    });
  }

  function runTask(
    taskName: Name,
    task: (trackProgress: ProgressTracker) => Promise<void>,
  ): Promise<void> {
    const trackProgress: ProgressTracker = (label, runPhase) => {
      setProgress({ taskName, label, percent: 0 });
      return runPhase(fraction => {
        const percent = Math.floor(fraction * 100);
        setProgress(current =>
          current?.percent === percent ? current : { taskName, label, percent },
        );
      }).finally(() => setProgress(null));
    };
    return runExclusive(() =>
      task(trackProgress).catch(error => showFailure(taskName, error)),
    );
  }

  return { progress, runTask };
}
