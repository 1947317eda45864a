import { createStore } from 'zustand/vanilla';
import type { Coordinate } from '../../src/domain/records/pin';
import type {
  LocationPermission,
  LocationProvider,
} from '../../src/services/locationProvider';

export const DEFAULT_POSITION: Coordinate = { lat: 51.5462, lng: -0.1036 };

interface LocationState {
  permission: LocationPermission;
  /** False stands for a user who declines every further prompt. */
  grantsRequests: boolean;
  /** Null stands for a phone that gets no fix. */
  position: Coordinate | null;
}

export function createSimulatedLocation() {
  const state = createStore<LocationState>(() => ({
    permission: 'undetermined',
    grantsRequests: true,
    position: DEFAULT_POSITION,
  }));
  const location: LocationProvider = {
    getPermission: async () => state.getState().permission,
    async requestPermission(level) {
      const { permission, grantsRequests } = state.getState();
      if (
        grantsRequests &&
        (permission === 'undetermined' || permission === 'whenInUse')
      ) {
        state.setState({ permission: level });
      }
      return state.getState().permission;
    },
    // Stands for a user who opens the system settings and allows it there.
    openLocationSettings: async () => state.setState({ permission: 'always' }),
    async getCurrentPosition() {
      const { permission, position } = state.getState();
      if (permission !== 'whenInUse' && permission !== 'always') {
        throw new Error(`Location permission is ${permission}`);
      }
      if (!position) {
        throw new Error('Position request timed out');
      }
      return position;
    },
  };
  return { ...location, state };
}
