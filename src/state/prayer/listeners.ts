import type { Services } from '../../services/types';
import { observeState } from '../observeState';
import type { AppStore } from '../types';
import { refreshCalendar } from './calendarActions';
import { calendarStored } from './calendars';
import { confirmRegion } from './regionActions';
import { selectCalendar, selectRegion } from './selectors';

function activateRegion({ dispatch, getState }: AppStore): void {
  const state = getState();
  if (!selectRegion(state)) return;
  // A region that arrived by sync was never chosen on this device.
  if (state.prayerStatus.confirmedTimeZone === null) dispatch(confirmRegion());
  const calendar = selectCalendar(state);
  if (calendar && calendar !== state.calendars.recent[0]) dispatch(calendarStored(calendar));
  void dispatch(refreshCalendar());
}

/** Keeps the region's calendar downloaded: at launch, in the foreground and after a change of region. */
export function startPrayerListeners(store: AppStore, { lifecycle }: Services): void {
  activateRegion(store);
  observeState(
    store,
    (state) => [state.regions.byId, state.prayerStatus.deviceRegion],
    () => activateRegion(store),
  );
  lifecycle.subscribe((isForeground) => {
    if (isForeground) void store.dispatch(refreshCalendar());
  });
}
