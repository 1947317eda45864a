import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import Permissions from 'react-native-permissions';
import type { Coordinate } from '../../src/domain/records/pin';
import { SECOND_MS } from '../../src/domain/time/units';
import type { LocationProvider } from '../../src/services/locationProvider';
import {
  createAndroidLocationPermissions,
  createIosLocationPermissions,
} from './locationPermissions';
import { toCoordinate } from './mapGeometry';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = 30 * SECOND_MS;

function requestPosition(accuracy: 'high' | 'low'): Promise<Coordinate> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The `playServices` provider ignores `timeout` and keeps requesting fixes.
    locationProvider: 'android',
  });
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve(toCoordinate(coords)),
      ({ code, message }) =>
        reject(new Error(`getCurrentPosition failed (${code}): ${message}`)),
      {
        enableHighAccuracy: accuracy === 'high',
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    ),
  );
}

export function createLocationProvider(): LocationProvider {
  const permissions =
    Platform.OS === 'ios'
      ? createIosLocationPermissions(Permissions)
      : createAndroidLocationPermissions(Permissions);
  return {
    ...permissions,
    openLocationSettings: () => Linking.openSettings(),
    async getCurrentPosition() {
      // Without permission the library can omit both callbacks.
      const permission = await permissions.getPermission();
      if (permission === 'undetermined' || permission === 'denied') {
        throw new Error(`Location permission is ${permission}.`);
      }
      const position = requestPosition('high');
      // On Android high accuracy is GPS only, which often has no fix indoors.
      return Platform.OS === 'android'
        ? position.catch(() => requestPosition('low'))
        : position;
    },
  };
}
