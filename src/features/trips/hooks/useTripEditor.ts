import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useCloseOnDelete } from '../../../components/hooks/useCloseOnDelete';
import { useEditorExit } from '../../../components/hooks/useEditorExit';
import { useEditorForm } from '../../../components/hooks/useEditorForm';
import { useSingleFlight } from '../../../components/hooks/useSingleFlight';
import {
  useOverlays,
  type DialogOptions,
} from '../../../components/overlays/overlayState';
import { deleteTrip } from '../../../store/actions/tripActions';
import { useStore } from '../../../store/storeContext';
import type { TripDraft } from '../model/tripDraft';
import { saveTripDraft } from '../model/tripEditActions';
import { createTripFormSchema, toFormValues } from '../model/tripForm';

const DELETE_DIALOG: DialogOptions<'delete'> = {
  tone: 'danger',
  icon: faTrashCan,
  title: 'Delete this trip?',
  message: 'It will be removed from your history. This cannot be undone.',
  choices: [{ value: 'delete', label: 'Delete', variant: 'danger' }],
  cancelLabel: 'Cancel',
};

export function useTripEditor(draft: TripDraft, isDeleted: boolean) {
  const { clock } = useStore().services;
  const { showDialog } = useOverlays();
  const runExclusive = useSingleFlight();
  const { trip } = draft;
  const { form, isDirty, handleSubmit } = useEditorForm(
    createTripFormSchema(draft, () => clock.now()),
    toFormValues(draft),
  );
  const exit = useEditorExit(isDirty);
  const deletedMessage = `This ${trip ? 'trip' : 'destination'} has been deleted`;
  useCloseOnDelete(isDeleted, deletedMessage, exit);

  const submitForm = handleSubmit(fields =>
    exit.saveAndClose(transaction => saveTripDraft(transaction, draft, fields)),
  );

  async function confirmDelete(): Promise<void> {
    if (trip && (await showDialog(DELETE_DIALOG))) {
      await exit.saveAndClose(transaction => deleteTrip(transaction, trip.id));
    }
  }

  return {
    form,
    onSave: () => runExclusive(submitForm),
    onDelete: () => runExclusive(confirmDelete),
  };
}
