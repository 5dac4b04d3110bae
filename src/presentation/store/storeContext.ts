import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '../../appServices';
import type { AppState } from './appState';
import type { AppStore } from './appStore';

export const StoreContext = createContext<AppStore | undefined>(undefined);

function useAppStore(): AppStore {
  const store = useContext(StoreContext);
  if (!store) {
    throw new Error('StoreContext has no provider');
  }
  return store;
}

/** `selector` must return a primitive or a reference that is stable between calls. */
export function useAppState<Value>(
  selector: (state: AppState) => Value,
): Value {
  return useStore(useAppStore().state, selector);
}

export function useServices(): AppServices {
  return useAppStore().services;
}

/** Binds one feature's actions to the store, as in `useActions(createSettingsActions)`. */
export function useActions<Actions>(
  createActions: (store: AppStore) => Actions,
): Actions {
  const store = useAppStore();
  return useMemo(() => createActions(store), [createActions, store]);
}
