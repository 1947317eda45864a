import { ValidationError } from '../../store/actions/validationError';
import { StorageWriteError } from '../../store/storage/errors';
import type { Action } from '../../store/store';
import { useStore } from '../../store/storeContext';
import { useOverlays } from '../overlays/overlayState';

export type ActionOutcome<Result> =
  { isSaved: true; result: Result } | { isSaved: false };

/** Runs a store action. A failure is shown and can be retried; nothing rejects. */
export function useActionRunner() {
  const store = useStore();
  const { showDialog } = useOverlays();

  async function askToRetry(error: unknown): Promise<boolean> {
    const dialog = { tone: 'danger', title: 'Not saved' } as const;
    if (error instanceof ValidationError) {
      await showDialog({
        ...dialog,
        message: error.message,
        choices: [],
        cancelLabel: 'OK',
      });
      return false;
    }
    const isWriteError = error instanceof StorageWriteError;
    if (!isWriteError) {
      store.services.logError('runAction', error);
    }
    const choice = await showDialog({
      ...dialog,
      message: isWriteError
        ? 'Leeway could not write to this phone. Free up some storage and try again. Everything saved before is safe.'
        : 'Something went wrong. Everything saved before is safe.',
      choices: [{ value: 'retry', label: 'Try again' }],
      cancelLabel: 'Cancel',
    });
    return choice === 'retry';
  }

  return async function runAction<Result>(
    action: Action<Result>,
  ): Promise<ActionOutcome<Result>> {
    try {
      return { isSaved: true, result: await store.transact(action) };
    } catch (error) {
      return (await askToRetry(error)) ? runAction(action) : { isSaved: false };
    }
  };
}
