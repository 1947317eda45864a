import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncStore } from '../../src/services/syncStore';
import type { Conditions } from './conditions';

/** The account storage that several phones share. */
export function createMemoryCloud() {
  return createStore(() => ({}));
}

export type MemoryCloud = ReturnType<typeof createMemoryCloud>;

export function createMemorySyncStore(
  _cloud: MemoryCloud,
  _conditions: StoreApi<Conditions>,
): SyncStore | null {
  return null;
}
