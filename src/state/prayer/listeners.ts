import type { Services } from '../../services/types';
import { observeState } from '../observeState';
import type { AppStore, AppThunk } from '../types';
import { refreshCalendar } from './calendarActions';
import { calendarStored } from './calendars';
import { confirmRegion } from './regionActions';
import { selectCalendar, selectHasTimeZoneChanged, selectRegion } from './selectors';

function activateRegion(): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    if (!selectRegion(state)) return;
    // Sets the baseline for a region that arrived by sync, and after a return to the region's own zone.
    if (!selectHasTimeZoneChanged(state, services.clock.getTimeZone())) dispatch(confirmRegion());
    const calendar = selectCalendar(state);
    const isMostRecent = calendar === state.calendars.recent[0];
    if (calendar && !isMostRecent) dispatch(calendarStored(calendar));
    void dispatch(refreshCalendar());
  };
}

/** Keeps the region's calendar downloaded: at launch, in the foreground and after a change of region. */
export function startPrayerListeners(store: AppStore, { lifecycle }: Services): void {
  store.dispatch(activateRegion());
  observeState(
    store,
    (state) => [state.regions.byId, state.prayerStatus.deviceRegion],
    () => store.dispatch(activateRegion()),
  );
  lifecycle.subscribe((isForeground) => {
    if (isForeground) store.dispatch(activateRegion());
  });
}
