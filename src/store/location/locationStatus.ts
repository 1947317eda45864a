export interface LocationStatus {
  /** True when the system rejected the regions, as it does with location off. */
  hasRegistrationError: boolean;
}

export const INITIAL_LOCATION_STATUS: LocationStatus = {
  hasRegistrationError: false,
};
