import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import { toLocalDate } from '../domain/dates';
import { getDefaultLanguage } from '../domain/language';
import { createShortId } from '../services/ids';
import type { Services } from '../services/types';
import { refreshGoalDay } from './counter/counterStatus';
import { loadDeviceId } from './persistence/deviceId';
import { KEY_PREFIX } from './persistence/format';
import { retryRead } from './persistence/reader';
import { createPersistedReducer } from './persistence/sliceStorage';
import { createTallyStorage } from './persistence/tallyStorage';
import { createWriteQueue } from './persistence/writeQueue';
import { persistedReducers, reducers } from './reducers';
import { settingsChanged } from './settings';
import { writeStatusChanged } from './storageStatus';
import type { AppStore, ThunkContext } from './types';

/** Creates the store from saved data. Rejects, having written nothing, if any of it cannot be read. */
export async function loadStore(services: Services): Promise<AppStore> {
  const { storage } = services;
  const writeQueue = createWriteQueue(storage, (isFailing) => store.dispatch(writeStatusChanged(isFailing)));
  const tallyStorage = createTallyStorage(storage, writeQueue);

  const storedKeys = await retryRead(() => storage.getAllKeys());
  const [tallies, ...persistedEntries] = await Promise.all([
    tallyStorage.readRecent(storedKeys, toLocalDate(services.clock.now())),
    ...Object.entries<Reducer>(persistedReducers).map(
      async ([name, reducer]) =>
        [name, await createPersistedReducer(name, reducer, { storage, storedKeys, writeQueue })] as const,
    ),
  ]);
  const isFirstLaunch = !storedKeys.some((key) => key.startsWith(KEY_PREFIX));

  const context: ThunkContext = {
    services,
    tallyStorage,
    deviceId: await loadDeviceId(services, isFirstLaunch),
    launchId: createShortId(services.device),
    async flushStorage() {
      await persistor.flush();
      await writeQueue.flush();
    },
  };
  const store: AppStore = configureStore({
    reducer: combineReducers({ ...reducers, ...Object.fromEntries(persistedEntries) }),
    preloadedState: { tallies },
    // The development checks traverse the whole history on every tap.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: false }),
  });
  store.subscribe(() => tallyStorage.writeChanges(store.getState().tallies));
  const persistor = await rehydrateStore(store);

  if (isFirstLaunch) {
    store.dispatch(settingsChanged({ language: getDefaultLanguage(services.device.getLanguageCode()) }));
  }
  store.dispatch(refreshGoalDay());
  services.lifecycle.subscribe((isForeground) => {
    if (isForeground) store.dispatch(refreshGoalDay());
    // Android pauses the timers that redux-persist writes from.
    else void persistor.flush();
  });
  return store;
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
