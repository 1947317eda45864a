import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type { DialogOptions } from '../../../components/overlays/overlayState';
import { formatCount } from '../../../domain/formatCount';
import type { DestinationDigest } from '../../../domain/records/digest';

export const MOVED_PIN_DIALOG: DialogOptions<'reset' | 'keep'> = {
  tone: 'info',
  icon: faRotateLeft,
  title: 'Is this a new route?',
  message:
    'A pin has moved a long way, so your earlier trips may no longer be a good guide. They stay in your history either way.',
  choices: [
    { value: 'reset', label: 'Start fresh from today' },
    { value: 'keep', label: 'Keep counting them', variant: 'secondary' },
  ],
  cancelLabel: 'Keep editing',
};

export const FRESH_START_DIALOG: DialogOptions<'reset'> = {
  tone: 'info',
  icon: faRotateLeft,
  title: 'Start fresh from today?',
  message:
    'Use this after a move or on a new route. Earlier trips stay in your history, but your leave time ignores them.',
  choices: [{ value: 'reset', label: 'Start fresh' }],
  cancelLabel: 'Cancel',
};

export function createDeleteDialog({
  destination,
  tripCount,
}: DestinationDigest): DialogOptions<'delete'> {
  const consequence =
    tripCount > 0
      ? `Its ${formatCount(tripCount, 'trip')} will be deleted too. `
      : '';
  return {
    tone: 'danger',
    icon: faTrashCan,
    title: `Delete ${destination.name}?`,
    message: `${consequence}This cannot be undone.`,
    choices: [{ value: 'delete', label: 'Delete', variant: 'danger' }],
    cancelLabel: 'Cancel',
  };
}
