import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';

import { accountDeletionSlice } from './slices/accountDeletionSlice';
import { accountSlice } from './slices/accountSlice';
import { alertsSlice } from './slices/alertsSlice';
import { clockSlice } from './slices/clockSlice';
import { connectionSlice } from './slices/connectionSlice';
import { lifecycleSlice } from './slices/lifecycleSlice';
import { permissionsSlice } from './slices/permissionsSlice';
import { sharedSlice } from './slices/sharedSlice';
import { taskQueueSlice } from './slices/taskQueueSlice';

const rootReducer = combineSlices(
  accountSlice,
  clockSlice,
  connectionSlice,
  lifecycleSlice,
  alertsSlice,
  permissionsSlice,
  accountDeletionSlice,
  sharedSlice,
  taskQueueSlice,
);

export type StoreState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<StoreState>;

export function createAppStore(): AppStore {
  return configureStore({
    reducer: rootReducer,
    // These development checks traverse every task on each action. Immer freezes the state.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

/** Calls `listener` each time the result of `selectValue` changes. Returns the unsubscribe function. */
export function watchStore<Value>(
  store: AppStore,
  selectValue: (state: StoreState) => Value,
  listener: (value: Value) => void,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
