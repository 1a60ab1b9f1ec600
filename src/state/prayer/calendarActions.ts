import { createCalendar, mergeCalendars, needsRefresh } from '../../domain/prayer/storedCalendar';
import { toZonedDate } from '../../domain/prayer/timeZone';
import type { IsoDate } from '../../domain/dates';
import { type CalendarFailure, fetchCalendar } from '../../services/calendarClient';
import type { AppThunk, ThunkContext } from '../types';
import { calendarStored } from './calendars';
import { prayerStatusChanged } from './prayerStatus';
import { selectCalendar, selectCalendarId, selectRegion } from './selectors';

export type RefreshResult = 'upToDate' | CalendarFailure;

/** Each store's download in progress, which concurrent refreshes of the same calendar share. */
const activeDownloads = new WeakMap<ThunkContext, { calendarId: string; result: Promise<RefreshResult> }>();

function downloadCalendar(calendarId: string, today: IsoDate): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState, { services }) => {
    const response = await fetchCalendar(services.apiUrl, calendarId, today);
    if (!response.ok) return response.failure;
    const downloaded = createCalendar(calendarId, response.days, services.clock.now());
    dispatch(calendarStored(mergeCalendars(selectCalendar(getState(), calendarId), downloaded, today)));
    return 'upToDate';
  };
}

/** Downloads the region's calendar if it needs a refresh or `force` is set. A failure keeps the stored days. */
export function refreshCalendar({ force = false } = {}): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState, context) => {
    const region = selectRegion(getState());
    const calendarId = selectCalendarId(getState());
    if (!region || calendarId === null) return 'upToDate';
    const today = toZonedDate(context.services.clock.now(), region.tz);
    if (!force && !needsRefresh(selectCalendar(getState()), today)) return 'upToDate';

    const activeDownload = activeDownloads.get(context);
    if (activeDownload?.calendarId === calendarId) return activeDownload.result;
    const download = { calendarId, result: dispatch(downloadCalendar(calendarId, today)) };
    activeDownloads.set(context, download);
    try {
      return await download.result;
    } finally {
      if (activeDownloads.get(context) === download) activeDownloads.delete(context);
    }
  };
}

/** Computes the days that the region's calendar lacks. Downloaded days take precedence as they arrive. */
export function allowComputedTimes(): AppThunk {
  return (dispatch, getState) => {
    dispatch(prayerStatusChanged({ computedCalendarId: selectCalendarId(getState()) }));
  };
}
