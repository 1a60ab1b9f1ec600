import type { SecureStorage } from '../../src/services/types';
import { createDevValue } from '../values';

function createStorage(name: string): SecureStorage {
  const items = createDevValue<Record<string, string | undefined>>(name, {});
  return {
    getItem: async (key) => items.get()[key] ?? null,
    setItem: async (key, value) => items.set({ ...items.get(), [key]: value }),
    removeItem: async (key) => items.set({ ...items.get(), [key]: undefined }),
  };
}

export const secureStorage = createStorage('secureStorage');
export const cacheStorage = createStorage('cacheStorage');
