import type { LocationPermission } from '../../services/locationProvider';

export interface LocationStatus {
  permission: LocationPermission;
}

export const INITIAL_LOCATION_STATUS: LocationStatus = {
  permission: 'undetermined',
};
