import { accountReducer } from './account/account';
import { syncStatusReducer } from './account/syncStatus';
import { counterStatusReducer } from './counter/counterStatus';
import { counters, goals } from './counter/records';
import { talliesReducer } from './counter/tallies';
import { duaFavorites, jawshanPositions } from './duas/records';
import { memoRecords } from './memorisation/records';
import { reviewPositionsReducer } from './memorisation/reviewPositions';
import { dailyAlerts, prayerAlerts, reminders } from './notifications/records';
import { calendarsReducer } from './prayer/calendars';
import { prayerStatusReducer } from './prayer/prayerStatus';
import { regions } from './prayer/records';
import { qada } from './qada/qada';
import { bookmarks, readingPositions } from './quran/records';
import { settingsReducer } from './settings';
import { storageStatusReducer } from './storageStatus';
import { entitlementReducer } from './subscription/entitlement';
import { widgetStatusReducer } from './widgets/widgetStatus';

/** Each is stored by redux-persist under its key here, so renaming a key needs a migration. */
export const persistedReducers = {
  settings: settingsReducer,
  counters: counters.reducer,
  goals: goals.reducer,
  counterStatus: counterStatusReducer,
  entitlement: entitlementReducer,
  bookmarks: bookmarks.reducer,
  readingPositions: readingPositions.reducer,
  duaFavorites: duaFavorites.reducer,
  jawshanPositions: jawshanPositions.reducer,
  regions: regions.reducer,
  prayerStatus: prayerStatusReducer,
  calendars: calendarsReducer,
  reminders: reminders.reducer,
  prayerAlerts: prayerAlerts.reducer,
  dailyAlerts: dailyAlerts.reducer,
  memoRecords: memoRecords.reducer,
  reviewPositions: reviewPositionsReducer,
  account: accountReducer,
  qada: qada.reducer,
  widgetStatus: widgetStatusReducer,
};

export const reducers = {
  ...persistedReducers,
  tallies: talliesReducer,
  storageStatus: storageStatusReducer,
  syncStatus: syncStatusReducer,
};
