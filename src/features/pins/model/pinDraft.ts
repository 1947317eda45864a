import { getDistanceMeters } from '../../../domain/location/distance';
import {
  MAX_GEOFENCE_RADIUS_M,
  MIN_GEOFENCE_RADIUS_M,
  type PinFields,
} from '../../../domain/records/destination';
import {
  MAX_PIN_LABEL_LENGTH,
  type Coordinate,
  type Pin,
} from '../../../domain/records/pin';
import type { PinRole } from '../../../services/pinMap';

export const PIN_ROLES: readonly PinRole[] = ['origin', 'destination'];

export const ROLE_LABELS: Record<PinRole, string> = {
  origin: 'Origin',
  destination: 'Destination',
};

const FIELDS_BY_ROLE = { origin: 'originPin', destination: 'destPin' } as const;

const RADIUS_STEPS_M = [
  MIN_GEOFENCE_RADIUS_M,
  150,
  200,
  300,
  500,
  750,
  MAX_GEOFENCE_RADIUS_M,
];

export function getPin(pins: PinFields, role: PinRole): Pin | null {
  return pins[FIELDS_BY_ROLE[role]];
}

export function setPin(
  pins: PinFields,
  role: PinRole,
  pin: Pin | null,
): PinFields {
  return { ...pins, [FIELDS_BY_ROLE[role]]: pin };
}

/** A moved pin keeps its label. A new destination pin takes `destinationName`. */
export function placePin(
  pins: PinFields,
  role: PinRole,
  { lat, lng }: Coordinate,
  destinationName: string,
): PinFields {
  const canUseName =
    role === 'destination' && destinationName.length <= MAX_PIN_LABEL_LENGTH;
  const pin = getPin(pins, role) ?? {
    label: canUseName ? destinationName.trim() : '',
  };
  return setPin(pins, role, { ...pin, lat, lng });
}

export function setPinLabel(
  pins: PinFields,
  role: PinRole,
  label: string,
): PinFields {
  const pin = getPin(pins, role);
  return setPin(pins, role, pin && { ...pin, label });
}

export function getDisplayLabel(pin: Pin, role: PinRole): string {
  return pin.label.trim() || ROLE_LABELS[role];
}

/** Trims the labels and names a blank one after its role. */
export function normalizeLabels(pins: PinFields): PinFields {
  const normalizePin = (pin: Pin | null, role: PinRole) =>
    pin && { ...pin, label: getDisplayLabel(pin, role) };
  return {
    ...pins,
    originPin: normalizePin(pins.originPin, 'origin'),
    destPin: normalizePin(pins.destPin, 'destination'),
  };
}

export function findLargerRadius(radiusM: number): number | undefined {
  return RADIUS_STEPS_M.find(step => step > radiusM);
}

export function findSmallerRadius(radiusM: number): number | undefined {
  return RADIUS_STEPS_M.filter(step => step < radiusM).at(-1);
}

export function hasOverlappingCircles({
  originPin,
  destPin,
  geofenceRadiusM,
}: PinFields): boolean {
  return (
    originPin !== null &&
    destPin !== null &&
    getDistanceMeters(originPin, destPin) < 2 * geofenceRadiusM
  );
}
