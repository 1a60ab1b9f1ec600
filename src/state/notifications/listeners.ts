import type { AppStore } from '../types';
import type { Services } from '../../services/types';

export function startNotificationListeners(_store: AppStore, _services: Services): void {}
