import { createContext, useContext } from 'react';
import { useStore as useZustandStore } from 'zustand';
import type { LocalDate } from '../domain/time/calendar';
import { selectToday, type AppState } from './appState';
import type { Store } from './store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) {
    throw new Error('useStore requires a StoreContext provider');
  }
  return store;
}

/** `selector` must return a stable reference for an unchanged state. */
export function useAppState<Selected>(
  selector: (state: AppState) => Selected,
): Selected {
  return useZustandStore(useStore(), selector);
}

export function useToday(): LocalDate {
  return useAppState(selectToday);
}
