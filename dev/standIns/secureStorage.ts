import type { SecureStorage } from '../../src/services/types';
import { createDevValue } from '../values';

const items = createDevValue<Record<string, string | undefined>>('secureStorage', {});

export const secureStorage: SecureStorage = {
  getItem: async (key) => items.get()[key] ?? null,
  setItem: async (key, value) => items.set({ ...items.get(), [key]: value }),
  removeItem: async (key) => items.set({ ...items.get(), [key]: undefined }),
};
