import type { DialogOptions } from '../../../components/overlays/overlayState';

type RecordingDialog = DialogOptions<'close' | 'edit' | 'discard'>;

const CLOSE_CHOICE = { value: 'close', label: 'Close it and go' } as const;
const EDIT_CHOICE = { value: 'edit', label: 'Enter arrival time' } as const;
const DISCARD_CHOICE = {
  value: 'discard',
  label: 'Discard trip',
  variant: 'dangerTint',
} as const;

export const SHORT_TRIP_DIALOG: RecordingDialog = {
  tone: 'warning',
  title: 'You only just left',
  message:
    'A trip has to last at least a minute. Discard this one, or keep going?',
  choices: [DISCARD_CHOICE],
  cancelLabel: 'Keep going',
};

export function createLongTripDialog(departureText: string): RecordingDialog {
  return {
    tone: 'warning',
    title: 'When did you arrive?',
    message: `${departureText}, more than 5 hours ago.`,
    choices: [EDIT_CHOICE, DISCARD_CHOICE],
    cancelLabel: 'Not now',
  };
}

export function createOpenTripDialog(
  departureText: string,
  canClose: boolean,
): RecordingDialog {
  return {
    tone: 'warning',
    title: 'A trip is still open',
    message: `${departureText}. Close or discard that trip to start this one.`,
    choices: [canClose ? CLOSE_CHOICE : EDIT_CHOICE, DISCARD_CHOICE],
    cancelLabel: 'Cancel',
  };
}

export function createDiscardDialog(departureText: string): RecordingDialog {
  return {
    tone: 'danger',
    title: 'Discard this trip?',
    message: `${departureText}. This cannot be undone.`,
    choices: [{ ...DISCARD_CHOICE, variant: 'danger' }],
    cancelLabel: 'Keep it',
  };
}
