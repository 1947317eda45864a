import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCloseOnDelete } from '../../../components/hooks/useCloseOnDelete';
import { useEditorExit } from '../../../components/hooks/useEditorExit';
import { useEditorForm } from '../../../components/hooks/useEditorForm';
import { useSingleFlight } from '../../../components/hooks/useSingleFlight';
import { useOverlays } from '../../../components/overlays/overlayState';
import { pickChangedFields } from '../../../domain/records/changedFields';
import {
  createDefaultFields,
  type Destination,
  type DestinationFields,
} from '../../../domain/records/destination';
import {
  findDefaultDigest,
  findDigest,
  type DestinationDigest,
} from '../../../domain/records/digest';
import type { LocalDate } from '../../../domain/time/calendar';
import {
  addDestination,
  deleteDestination,
  updateDestination,
} from '../../../store/actions/destinationActions';
import { getStartOfToday } from '../../../store/actions/scheduleActions';
import { useAppState, useToday } from '../../../store/storeContext';
import {
  createDeleteDialog,
  MOVED_PIN_DIALOG,
} from '../model/destinationDialogs';
import { destinationFormSchema, toFormValues } from '../model/destinationForm';
import { shouldOfferFreshStart } from '../model/freshStart';
import { createReturnFields } from '../model/returnTrip';

export type DestinationEditorParams = {
  destinationId?: string;
  /** Prefills a new destination as the way back from this one. */
  returnFromId?: string;
  /** Selects the new destination on Today once it is saved. */
  selectsOnToday?: boolean;
};

function getInitialFields(
  { destinationId, returnFromId }: DestinationEditorParams,
  digests: DestinationDigest[],
  today: LocalDate,
): DestinationFields {
  const digest = findDigest(digests, destinationId);
  if (digest) {
    const isDefault = digest === findDefaultDigest(digests);
    return { ...digest.destination, isDefault };
  }
  const outbound = findDigest(digests, returnFromId);
  return outbound
    ? createReturnFields(outbound.destination, today)
    : createDefaultFields(today);
}

export function useDestinationEditor(params: DestinationEditorParams) {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const runExclusive = useSingleFlight();
  const today = useToday();
  const digests = useAppState(state => state.digests);
  const { destinationId } = params;
  const digest = findDigest(digests, destinationId);

  const [initialValues] = useState(() =>
    toFormValues(getInitialFields(params, digests, today)),
  );
  const { form, isDirty, handleSubmit } = useEditorForm(
    destinationFormSchema,
    initialValues,
  );
  const exit = useEditorExit(isDirty);
  const isDeleted = destinationId !== undefined && !digest;
  useCloseOnDelete(isDeleted, 'This destination has been deleted', exit);

  async function saveChanges(id: string, fields: DestinationFields) {
    const initialFields = destinationFormSchema.parse(initialValues);
    const patch = pickChangedFields(initialFields, fields);
    const choice =
      digest && shouldOfferFreshStart(digest, patch)
        ? await showDialog(MOVED_PIN_DIALOG)
        : 'keep';
    if (choice === null) {
      return;
    }
    await exit.saveAndClose(transaction => {
      if (choice === 'reset') {
        const estimateResetAt = getStartOfToday(transaction);
        updateDestination(transaction, id, { ...patch, estimateResetAt });
      } else if (Object.keys(patch).length > 0) {
        updateDestination(transaction, id, patch);
      }
    });
  }

  function closeAfterAdding({ id }: Destination): void {
    if (params.selectsOnToday) {
      navigation.navigate(
        'Tabs',
        {
          screen: 'TodayTab',
          params: { screen: 'Today', params: { addedDestinationId: id } },
        },
        { pop: true },
      );
    } else {
      navigation.goBack();
    }
  }

  const submitForm = handleSubmit(fields =>
    destinationId === undefined
      ? exit.saveAndClose(
          transaction => addDestination(transaction, fields),
          closeAfterAdding,
        )
      : saveChanges(destinationId, fields),
  );

  async function confirmDelete(): Promise<void> {
    if (digest && (await showDialog(createDeleteDialog(digest)))) {
      await exit.saveAndClose(transaction =>
        deleteDestination(transaction, digest.destination.id),
      );
    }
  }

  return {
    form,
    digest,
    hasOtherDestinations: digests.some(other => other !== digest),
    onSave: () => runExclusive(submitForm),
    onDelete: () => runExclusive(confirmDelete),
  };
}
