import type { AppStore } from '../types';
import type { Services } from '../../services/types';

export function startSubscriptionListeners(_store: AppStore, _services: Services): void {}
