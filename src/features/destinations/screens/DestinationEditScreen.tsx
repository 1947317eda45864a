import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useReminderPermissions } from '../../../components/hooks/useReminderPermissions';
import type { PinFields } from '../../../domain/records/destination';
import { useAppState, useStore } from '../../../store/storeContext';
import {
  useDestinationEditor,
  type DestinationEditorParams,
} from '../hooks/useDestinationEditor';
import { useReminderNotice } from '../hooks/useReminderNotice';
import { listConfidenceOptions } from '../model/confidenceOptions';
import { DestinationEditScreenView } from './DestinationEditScreen.view';

function getTitle({ destinationId, returnFromId }: DestinationEditorParams) {
  if (destinationId) {
    return 'Edit destination';
  }
  return returnFromId ? 'Return trip' : 'New destination';
}

export function DestinationEditScreen({
  route: { params },
}: StaticScreenProps<DestinationEditorParams & { editedPins?: PinFields }>) {
  const navigation = useNavigation();
  const { routeEstimator } = useStore().services;
  const requestPermissions = useReminderPermissions();
  const timeSettings = useAppState(state => state.timeSettings);
  const currentMinute = useAppState(state => state.currentMinute);
  const reminderNotice = useReminderNotice();
  const { form, digest, hasOtherDestinations, onSave, onDelete } =
    useDestinationEditor(params);
  const { values, onChange } = form;

  useEffect(() => {
    if (params.editedPins) {
      onChange(params.editedPins);
    }
  }, [params.editedPins, onChange]);

  function openPinEditor(): void {
    const { name, originPin, destPin, geofenceRadiusM } = values;
    navigation.navigate('PinEditor', {
      destinationName: name.trim(),
      pins: { originPin, destPin, geofenceRadiusM },
    });
  }

  function toggleReminder(reminderOn: boolean): void {
    onChange({ reminderOn });
    if (reminderOn) {
      requestPermissions();
    }
  }

  return (
    <DestinationEditScreenView
      title={getTitle(params)}
      form={form}
      timeSettings={timeSettings}
      confidenceOptions={listConfidenceOptions(
        values,
        digest,
        currentMinute,
        timeSettings,
      )}
      hasRouteEstimator={routeEstimator !== null}
      hasOtherDestinations={hasOtherDestinations}
      reminderNotice={reminderNotice}
      onEditPins={openPinEditor}
      onToggleReminder={toggleReminder}
      onSave={onSave}
      onDelete={params.destinationId ? onDelete : undefined}
      onBack={() => navigation.goBack()}
    />
  );
}
