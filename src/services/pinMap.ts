import type { Coordinate } from '../domain/records/pin';

export type PinRole = 'origin' | 'destination';

export interface MapMarker extends Coordinate {
  role: PinRole;
  label: string;
  color: string;
}

export interface PinMapProps {
  markers: MapMarker[];
  radiusM: number;
  colorScheme: 'light' | 'dark';
  onLongPress(coordinate: Coordinate): void;
  onMarkerDragEnd(role: PinRole, coordinate: Coordinate): void;
}
