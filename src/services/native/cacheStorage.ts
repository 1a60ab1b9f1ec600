import { File, Paths } from 'expo-file-system';
import type { CacheStorage } from '../types';

export const cacheStorage: CacheStorage = {
  async getItem(key) {
    const file = new File(Paths.cache, key);
    return file.exists ? file.text() : null;
  },
  setItem: async (key, value) => new File(Paths.cache, key).write(value),
};
