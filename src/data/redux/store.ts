import {configureStore} from '@reduxjs/toolkit';
import {
  type PersistConfig,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';

import {
  FORMAT_VERSION,
  PERSIST_KEY,
  persistedStateSchema,
  type StoredData,
} from 'data/repositories/storedData';
import {sortOldestFirst} from 'features/history';
import type {Services} from 'services';
import type {KeyValueStorage} from 'services/keyValueStorage';

import {deriveQuota} from './quota';
import {rootReducer} from './rootReducer';
import {updateRuntime} from './runtime';
import {createTaskQueue} from './taskQueue';
import type {AppStore, RootState, ThunkContext} from './types';

/**
 * The store is created only from data that has been read and validated, because
 * redux-persist overwrites storage with the initial state when its own read fails.
 */
export async function createAppStore(
  services: Services,
  storedData: StoredData,
): Promise<AppStore> {
  const persistConfig = createPersistConfig(
    services.keyValueStorage,
    createLoadedState(storedData),
    (hasSaveError): void => {
      store.dispatch(updateRuntime({hasSaveError}));
    },
  );
  const extraArgument: ThunkContext = {
    ...services,
    analysisQueue: createTaskQueue(),
    flushState: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks visit every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await startPersistor(store);
  return store;
}

function createLoadedState({state, records}: StoredData): Partial<RootState> {
  return {
    ...(state ?? {quota: deriveQuota(records.analyses)}),
    history: {...records, analyses: sortOldestFirst(records.analyses)},
  };
}

function createPersistConfig(
  storage: KeyValueStorage,
  loadedState: Partial<RootState>,
  onWriteSettled: (hasError: boolean) => void,
): PersistConfig<RootState> {
  return {
    key: PERSIST_KEY,
    version: FORMAT_VERSION,
    whitelist: Object.keys(persistedStateSchema.shape),
    timeout: 0,
    getStoredState: async () => ({
      ...loadedState,
      _persist: {version: FORMAT_VERSION, rehydrated: true},
    }),
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      setItem: (key, value) =>
        storage.setItem(key, value).then(
          () => onWriteSettled(false),
          () => onWriteSettled(true),
        ),
    },
  };
}

/** Resolves once the store is rehydrated. */
function startPersistor(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
