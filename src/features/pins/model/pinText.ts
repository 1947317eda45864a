import type { PinFields } from '../../../domain/records/destination';
import {
  getLongPressRole,
  type EditorState,
  type PlacementError,
} from './editorState';
import { getPin, PIN_ROLES, ROLE_LABELS } from './pinDraft';

export const ERROR_TEXTS: Record<
  PlacementError,
  { title: string; message: string }
> = {
  permissionDenied: {
    title: 'Location is off for Leeway',
    message: 'Allow it in your phone’s settings to use your position.',
  },
  positionUnavailable: {
    title: 'Could not find your position',
    message: 'Check that location is on, then try again near a window.',
  },
  invalidCoordinate: {
    title: 'That position is not on the map',
    message: 'Your pins have not changed. Try again.',
  },
};

export function getMapHint(state: EditorState): string {
  const role = getLongPressRole(state);
  return getPin(state.pins, role)
    ? 'Hold and drag a pin to move it'
    : `Touch and hold to place the ${role}`;
}

export function getPrivacyNote(hasRouting: boolean): string {
  return hasRouting
    ? 'For a travel time, both pins are sent to your phone maker’s routing service, never to us.'
    : 'Your pins are shared with nobody. On this phone they are used for arrival detection only.';
}

/** Spoken by the screen reader, which cannot see the map change. */
export function describePins(pins: PinFields): string {
  const placements = PIN_ROLES.map(
    role =>
      `${ROLE_LABELS[role]} ${getPin(pins, role) ? 'placed' : 'not placed'}.`,
  );
  return `${placements.join(' ')} Radius ${pins.geofenceRadiusM} metres.`;
}
