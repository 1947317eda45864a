import type { PinFields } from '../../../domain/records/destination';
import { coordinateSchema, type Coordinate } from '../../../domain/records/pin';
import type { PinRole } from '../../../services/pinMap';
import type { PositionError } from './devicePosition';
import { getPin, PIN_ROLES, placePin, setPin, setPinLabel } from './pinDraft';

export type PlacementError = PositionError | 'invalidCoordinate';

export interface EditorState {
  destinationName: string;
  pins: PinFields;
  selectedRole: PinRole;
  /** The pin that is waiting for the device position. */
  locatingRole: PinRole | null;
  error: PlacementError | null;
}

export type EditorAction =
  | { type: 'selectRole' | 'startLocating'; role: PinRole }
  | {
      type: 'placePin' | 'finishLocating';
      role: PinRole;
      coordinate: Coordinate;
    }
  | { type: 'failLocating'; error: PositionError }
  | { type: 'changeLabel'; label: string }
  | { type: 'changeRadius'; radiusM: number }
  | { type: 'removePin' };

function findMissingRole(pins: PinFields): PinRole | undefined {
  return PIN_ROLES.find(role => !getPin(pins, role));
}

/** A long-press places a missing pin before it moves the selected one. */
export function getLongPressRole({ pins, selectedRole }: EditorState): PinRole {
  return getPin(pins, selectedRole)
    ? (findMissingRole(pins) ?? selectedRole)
    : selectedRole;
}

export function createEditorState({
  destinationName,
  pins,
}: Pick<EditorState, 'destinationName' | 'pins'>): EditorState {
  return {
    destinationName,
    pins,
    selectedRole: findMissingRole(pins) ?? 'origin',
    locatingRole: null,
    error: null,
  };
}

function applyPlacement(
  state: EditorState,
  role: PinRole,
  coordinate: Coordinate,
): EditorState {
  // A pin placed by hand takes precedence over a fix that is still to come.
  const locatingRole = state.locatingRole === role ? null : state.locatingRole;
  if (!coordinateSchema.safeParse(coordinate).success) {
    return { ...state, locatingRole, error: 'invalidCoordinate' };
  }
  const pins = placePin(state.pins, role, coordinate, state.destinationName);
  return { ...state, pins, selectedRole: role, locatingRole, error: null };
}

export function reduceEditorState(
  state: EditorState,
  action: EditorAction,
): EditorState {
  const { pins, selectedRole, locatingRole } = state;
  switch (action.type) {
    case 'selectRole':
      return { ...state, selectedRole: action.role };
    case 'placePin':
      return applyPlacement(state, action.role, action.coordinate);
    case 'startLocating':
      return { ...state, locatingRole: action.role, error: null };
    case 'finishLocating':
      return locatingRole === action.role
        ? applyPlacement(state, action.role, action.coordinate)
        : state;
    case 'failLocating':
      return locatingRole === null
        ? state
        : { ...state, locatingRole: null, error: action.error };
    case 'changeLabel':
      return { ...state, pins: setPinLabel(pins, selectedRole, action.label) };
    case 'changeRadius':
      return { ...state, pins: { ...pins, geofenceRadiusM: action.radiusM } };
    case 'removePin':
      return {
        ...state,
        pins: setPin(pins, selectedRole, null),
        locatingRole: null,
        error: null,
      };
  }
}
