import type { AppThunk } from '../types';

export function publishWidgets(): AppThunk<Promise<void>> {
  return async () => {};
}
