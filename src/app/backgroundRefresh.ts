import type { Services } from '../services/types';
import type { AppStore } from '../state/types';

export function registerBackgroundRefresh(_services: Services, _getStore: () => Promise<AppStore>): void {}
