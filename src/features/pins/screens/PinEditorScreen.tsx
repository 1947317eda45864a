import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useReducer } from 'react';
import { useEditorExit } from '../../../components/hooks/useEditorExit';
import type { PinFields } from '../../../domain/records/destination';
import { useStore } from '../../../store/storeContext';
import { requestDevicePosition } from '../model/devicePosition';
import { createEditorState, reduceEditorState } from '../model/editorState';
import { normalizeLabels } from '../model/pinDraft';
import { PinEditorScreenView } from './PinEditorScreen.view';

/** Edits a copy of the pins and returns it to Destination edit, which saves. */
export function PinEditorScreen({
  route: { params },
}: StaticScreenProps<{ destinationName: string; pins: PinFields }>) {
  const navigation = useNavigation();
  const { PinMap, location, routeEstimator } = useStore().services;
  const [state, dispatch] = useReducer(
    reduceEditorState,
    params,
    createEditorState,
  );
  const isDirty = !isEqual(state.pins, params.pins);
  const { closeWithoutPrompt } = useEditorExit(isDirty);

  async function placePinAtDevicePosition(): Promise<void> {
    const role = state.selectedRole;
    dispatch({ type: 'startLocating', role });
    const result = await requestDevicePosition(location);
    dispatch(
      'error' in result
        ? { type: 'failLocating', error: result.error }
        : { type: 'finishLocating', role, coordinate: result.coordinate },
    );
  }

  function returnPins(): void {
    const editedPins = normalizeLabels(state.pins);
    navigation.dispatch(
      StackActions.popTo('DestinationEdit', { editedPins }, { merge: true }),
    );
  }

  return (
    <PinEditorScreenView
      state={state}
      PinMap={PinMap}
      hasRouting={routeEstimator !== null}
      onSelectRole={role => dispatch({ type: 'selectRole', role })}
      onPlacePin={(role, coordinate) =>
        dispatch({ type: 'placePin', role, coordinate })
      }
      onChangeLabel={label => dispatch({ type: 'changeLabel', label })}
      onChangeRadius={radiusM => dispatch({ type: 'changeRadius', radiusM })}
      onRemove={() => dispatch({ type: 'removePin' })}
      onUsePosition={placePinAtDevicePosition}
      onOpenSettings={() => location.openLocationSettings()}
      onBack={() => navigation.goBack()}
      onDone={() => closeWithoutPrompt(returnPins)}
    />
  );
}
