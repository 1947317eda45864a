import { createStore, type StoreApi } from 'zustand/vanilla';

/** The circumstances of one phone, which several stand-ins react to. */
export interface Conditions {
  isOffline: boolean;
  /** Null when signed out of the platform account. */
  accountId: string | null;
  isStorageFull: boolean;
}

export const DEFAULT_ACCOUNT_ID = 'account-a';

export function createConditions(): StoreApi<Conditions> {
  return createStore<Conditions>(() => ({
    isOffline: false,
    accountId: DEFAULT_ACCOUNT_ID,
    isStorageFull: false,
  }));
}
