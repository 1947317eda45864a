import type { Coordinate } from '../../../domain/records/pin';
import type { LocationProvider } from '../../../services/locationProvider';

export type PositionError = 'permissionDenied' | 'positionUnavailable';

/** Requests the when-in-use permission and one fix. Never rejects. */
export async function requestDevicePosition(
  location: LocationProvider,
): Promise<{ coordinate: Coordinate } | { error: PositionError }> {
  try {
    const permission = await location.requestPermission('whenInUse');
    return permission === 'whenInUse' || permission === 'always'
      ? { coordinate: await location.getCurrentPosition() }
      : { error: 'permissionDenied' };
  } catch {
    return { error: 'positionUnavailable' };
  }
}
