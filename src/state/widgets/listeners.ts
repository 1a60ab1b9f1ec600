import type { AppStore } from '../types';
import type { Services } from '../../services/types';

export function startWidgetListeners(_store: AppStore, _services: Services): void {}
