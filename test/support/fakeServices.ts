import { randomBytes } from 'node:crypto';
import { loadStore } from '../../src/state/store';
import { toStorageEntries } from './seedData';

export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeLifecycle() {
  const listeners = new Set();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      listeners.forEach((listener) => listener(isForeground));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The services that the store needs, in memory. Set `clock.timestamp` to move the time. */
export function createFakeServices(overrides = {}, seedData = {}) {
  const clock = {
    timestamp: Date.parse(seedData.now ?? '2027-01-07T12:00'),
    now: () => clock.timestamp,
    getTimeZone: () => 'Europe/Istanbul',
  };
  return {
    clock,
    storage: createMemoryStorage(toStorageEntries(seedData)),
    secureStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    lifecycle: createFakeLifecycle(),
    device: { getLanguageCode: () => 'tr', getRandomBytes: randomBytes },
    ...overrides,
  };
}

export function flushStorage(store) {
  return store.dispatch((_dispatch, _getState, context) => context.flushStorage());
}

/** Waits for pending writes, then loads a new store from the same storage, as a relaunch does. */
export async function relaunchStore(store, services) {
  await flushStorage(store);
  return loadStore(services);
}
