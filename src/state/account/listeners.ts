import type { AppStore } from '../types';
import type { Services } from '../../services/types';

export function startAccountListeners(_store: AppStore, _services: Services): void {}
