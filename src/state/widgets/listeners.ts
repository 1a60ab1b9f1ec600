import type { Services } from '../../services/types';
import { observeState } from '../observeState';
import { selectTimesSource } from '../prayer/selectors';
import type { AppStore } from '../types';
import { publishWidgets } from './publishWidgets';

/** Publishes at launch, in the foreground, and after a change of settings or times. */
export function startWidgetListeners(store: AppStore, { lifecycle }: Services): void {
  const refreshWidgets = () => void store.dispatch(publishWidgets());
  refreshWidgets();
  observeState(store, (state) => [state.settings, selectTimesSource(state)], refreshWidgets);
  lifecycle.subscribe((isForeground) => {
    if (isForeground) refreshWidgets();
  });
}
