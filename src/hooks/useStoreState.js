import { useSyncExternalStore } from 'react';

/** Subscribes to a result of createStore. */
export const useStoreState = store =>
  useSyncExternalStore(store.subscribe, store.getState);
