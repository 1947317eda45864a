import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { Action } from '../../store/store';
import { useOverlays } from '../overlays/overlayState';
import { useTapThroughGuard } from '../overlays/useTapThroughGuard';
import { useActionRunner } from './useActionRunner';
import { useSingleFlight } from './useSingleFlight';

/** Asks before a dirty form is left by button, gesture or hardware back. */
export function useEditorExit(isDirty: boolean) {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const runAction = useActionRunner();
  const runExclusive = useSingleFlight();
  // `closing` is final: the screen stays mounted while it animates out.
  const phase = useRef<'editing' | 'saving' | 'closing'>('editing');
  useTapThroughGuard();

  async function confirmDiscard(): Promise<boolean> {
    const choice = await showDialog({
      tone: 'warning',
      title: 'Discard your changes?',
      message: 'What you changed here has not been saved.',
      choices: [{ value: 'discard', label: 'Discard', variant: 'danger' }],
      cancelLabel: 'Keep editing',
    });
    return choice === 'discard';
  }

  usePreventRemove(isDirty, ({ data }) =>
    runExclusive(async () => {
      // The form stays until the write settles, so a failure loses no input.
      if (phase.current === 'saving') {
        return;
      }
      if (phase.current === 'closing' || (await confirmDiscard())) {
        navigation.dispatch(data.action);
      }
    }),
  );

  return {
    /** Runs `action` once, then closes. Resolves with whether it was saved. */
    async saveAndClose<Result>(
      action: Action<Result>,
      close: (result: Result) => void = () => navigation.goBack(),
    ): Promise<boolean> {
      if (phase.current !== 'editing') {
        return false;
      }
      phase.current = 'saving';
      const outcome = await runAction(action);
      phase.current = outcome.isSaved ? 'closing' : 'editing';
      // An unedited form can be left during the write.
      if (outcome.isSaved && navigation.isFocused()) {
        close(outcome.result);
      }
      return outcome.isSaved;
    },
    /** Calls `close` once, without asking about unsaved changes. */
    closeWithoutPrompt(close: () => void): void {
      if (phase.current === 'editing') {
        phase.current = 'closing';
        close();
      }
    },
  };
}
