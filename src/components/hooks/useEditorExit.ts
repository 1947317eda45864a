import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { Action } from '../../store/store';
import { useOverlays } from '../overlays/overlayState';
import { useActionRunner } from './useActionRunner';
import { useSingleFlight } from './useSingleFlight';

/** Asks before a dirty form is left by button, gesture or hardware back. */
export function useEditorExit(isDirty: boolean) {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const runAction = useActionRunner();
  const runExclusive = useSingleFlight();
  // Stays set after success: the screen accepts taps while it animates out.
  const isClosing = useRef(false);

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
      if (isClosing.current || (await confirmDiscard())) {
        navigation.dispatch(data.action);
      }
    }),
  );

  return {
    /** Runs `action` once, then closes. Resolves with whether it was saved. */
    async saveAndClose(
      action: Action<unknown>,
      close = () => navigation.goBack(),
    ): Promise<boolean> {
      if (isClosing.current) {
        return false;
      }
      isClosing.current = true;
      const { isSaved } = await runAction(action);
      isClosing.current = isSaved;
      if (isSaved) {
        close();
      }
      return isSaved;
    },
    /** Calls `close` once, without asking about unsaved changes. */
    closeWithoutPrompt(close: () => void): void {
      if (!isClosing.current) {
        isClosing.current = true;
        close();
      }
    },
  };
}
