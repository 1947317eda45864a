import type Permissions from 'react-native-permissions';
import type { LocationProvider } from '../../src/services/locationProvider';

type PermissionsApi = typeof Permissions;
type LocationPermissions = Pick<
  LocationProvider,
  'getPermission' | 'requestPermission'
>;

export function createIosLocationPermissions(
  api: PermissionsApi,
): LocationPermissions {
  const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = api.PERMISSIONS.IOS;

  async function getPermission() {
    const status = await api.check(LOCATION_WHEN_IN_USE);
    if (status !== 'granted') {
      // The library reports `denied` before the request and `blocked` after it.
      return status === 'denied' ? 'undetermined' : 'denied';
    }
    const canMonitorRegions =
      (await api.check(LOCATION_ALWAYS)) === 'granted' &&
      (await api.checkLocationAccuracy()) === 'full';
    return canMonitorRegions ? 'always' : 'whenInUse';
  }

  return {
    getPermission,
    async requestPermission(level) {
      // Requesting Always first would grant it only provisionally.
      const status = await api.request(LOCATION_WHEN_IN_USE);
      if (level === 'always' && status === 'granted') {
        await api.request(LOCATION_ALWAYS);
      }
      return getPermission();
    },
  };
}

export function createAndroidLocationPermissions(
  api: PermissionsApi,
): LocationPermissions {
  const {
    ACCESS_BACKGROUND_LOCATION: BACKGROUND,
    ACCESS_COARSE_LOCATION: COARSE,
    ACCESS_FINE_LOCATION: FINE,
  } = api.PERMISSIONS.ANDROID;
  // Android reports the same status before a request and after a refusal.
  let hasRequested = false;

  async function getPermission() {
    const statuses = await api.checkMultiple([COARSE, FINE, BACKGROUND]);
    if (statuses[COARSE] !== 'granted') {
      return hasRequested ? 'denied' : 'undetermined';
    }
    // Before Android 10 BACKGROUND is `unavailable`, and FINE includes it.
    const canMonitorRegions =
      statuses[FINE] === 'granted' &&
      ['granted', 'unavailable'].includes(statuses[BACKGROUND]);
    return canMonitorRegions ? 'always' : 'whenInUse';
  }

  return {
    getPermission,
    async requestPermission(level) {
      // Android 12 requires FINE with COARSE; Android 11, BACKGROUND by itself.
      const statuses = await api.requestMultiple([COARSE, FINE]);
      hasRequested = true;
      if (level === 'always' && statuses[FINE] === 'granted') {
        await api.request(BACKGROUND);
      }
      return getPermission();
    },
  };
}
