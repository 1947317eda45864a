import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Tone } from '../../theme/palette';
import type { ButtonAction, ButtonVariant } from '../Button';
import type { IconDefinition } from '../Icon';

export interface DialogOptions<Choice extends string = string> {
  tone: Tone;
  icon?: IconDefinition;
  title: string;
  message: string;
  choices: { value: Choice; label: string; variant?: ButtonVariant }[];
  cancelLabel: string;
}

export interface ToastOptions {
  tone: Tone;
  message: string;
  action?: ButtonAction;
}

interface QueuedDialog extends DialogOptions {
  id: number;
  resolve(value: string | null): void;
}

interface OverlayState {
  dialogs: QueuedDialog[];
  toast: (ToastOptions & { id: number }) | null;
  openSheetCount: number;
  /** Null while taps are accepted. A new value restarts the timeout. */
  tapBlockId: number | null;
}

export interface Overlays {
  state: StoreApi<OverlayState>;
  /** Dialogs queue. Resolves with the chosen value, or null on cancel. */
  showDialog<Choice extends string>(
    options: DialogOptions<Choice>,
  ): Promise<Choice | null>;
  showToast(options: ToastOptions): void;
  hideToast(): void;
  blockTaps(): void;
  unblockTaps(): void;
}

export function createOverlays(): Overlays {
  const state = createStore<OverlayState>(() => ({
    dialogs: [],
    toast: null,
    openSheetCount: 0,
    tapBlockId: null,
  }));
  let nextId = 0;
  return {
    state,
    showDialog: options =>
      new Promise(resolve => {
        const dialog: QueuedDialog = {
          ...options,
          id: nextId++,
          resolve(value) {
            state.setState(({ dialogs }) => ({
              dialogs: dialogs.filter(other => other !== dialog),
            }));
            resolve(
              options.choices.find(choice => choice.value === value)?.value ??
                null,
            );
          },
        };
        state.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
      }),
    showToast: options =>
      state.setState({ toast: { ...options, id: nextId++ } }),
    hideToast: () => state.setState({ toast: null }),
    blockTaps: () => state.setState({ tapBlockId: nextId++ }),
    unblockTaps: () => state.setState({ tapBlockId: null }),
  };
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) {
    throw new Error('useOverlays requires an OverlayProvider');
  }
  return overlays;
}
