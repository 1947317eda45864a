import type { StoreApi } from 'zustand/vanilla';

/** Keeps the state of a stand-in across a page reload. */
export function persistState<State>(
  name: string,
  store: StoreApi<State>,
): void {
  const key = `leeway-dev/${name}`;
  const storedJson = localStorage.getItem(key);
  if (storedJson !== null) {
    store.setState(JSON.parse(storedJson) as State);
  }
  store.subscribe(state => localStorage.setItem(key, JSON.stringify(state)));
}
