import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { KeyValueStorage } from '../../services/types';
import { assertFormatVersion, FORMAT_VERSION, isObject, KEY_PREFIX } from './format';
import { readValue } from './reader';
import type { WriteQueue } from './writeQueue';

interface SliceStorageOptions {
  storage: KeyValueStorage;
  storedKeys: readonly string[];
  writeQueue: WriteQueue;
}

function getJsonType(value: unknown): string {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Checks the stored fields against the initial state's types. A schema library would slow start-up. */
function decodeSlice(json: unknown, initialState: Record<string, unknown>): Record<string, unknown> {
  if (!isObject(json) || !isObject(json._persist))
    throw new Error('Expected an object with a _persist field');
  assertFormatVersion(json._persist.version);
  for (const [field, initialValue] of Object.entries(initialState)) {
    if (field in json && initialValue !== null && getJsonType(json[field]) !== getJsonType(initialValue)) {
      throw new Error(`Expected field "${field}" to have type ${getJsonType(initialValue)}`);
    }
  }
  if (isObject(json.byId) && !Object.values(json.byId).every(isObject)) {
    throw new Error('Expected every value of field "byId" to be a record');
  }
  return json;
}

/**
 * Reads a slice before redux-persist sees it. redux-persist treats a failed read as an empty one and then
 * overwrites the key; here a failed read rejects, and no store is created.
 */
export async function createPersistedReducer(
  name: string,
  reducer: Reducer,
  { storage, storedKeys, writeQueue }: SliceStorageOptions,
): Promise<Reducer> {
  const key = KEY_PREFIX + name;
  const initialState = reducer(undefined, { type: 'persistence/probe' });
  const storedState = storedKeys.includes(key)
    ? await readValue(storage, key, (json) => decodeSlice(json, initialState))
    : undefined;
  // redux-persist writes every slice after rehydration; an unchanged or still initial one is skipped.
  let lastValue = JSON.stringify(
    storedState ?? { ...initialState, _persist: { version: FORMAT_VERSION, rehydrated: true } },
  );

  const config = {
    key: name,
    version: FORMAT_VERSION,
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => storedState,
      removeItem: () => storage.removeItem(key),
      async setItem(_key: string, state: unknown) {
        const value = JSON.stringify(state);
        if (value !== lastValue) writeQueue.enqueue(key, value);
        lastValue = value;
      },
    },
  };
  return persistReducer(config, reducer);
}
