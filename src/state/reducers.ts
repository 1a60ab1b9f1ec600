import { accountReducers } from './account/reducers';
import { syncStatusReducer } from './account/syncStatus';
import { counterStatusReducer } from './counter/counterStatus';
import { counters, goals } from './counter/records';
import { talliesReducer } from './counter/tallies';
import { duasReducers } from './duas/reducers';
import { memorisationReducers } from './memorisation/reducers';
import { notificationsReducers } from './notifications/reducers';
import { prayerReducers } from './prayer/reducers';
import { quranReducers } from './quran/reducers';
import { settingsReducer } from './settings';
import { storageStatusReducer } from './storageStatus';
import { entitlementReducer } from './subscription/entitlement';
import { toolsReducers } from './tools/reducers';

/** Each is stored by redux-persist under its key here, so renaming a key needs a migration. */
export const persistedReducers = {
  settings: settingsReducer,
  counters: counters.reducer,
  goals: goals.reducer,
  counterStatus: counterStatusReducer,
  entitlement: entitlementReducer,
  ...quranReducers,
  ...duasReducers,
  ...prayerReducers,
  ...notificationsReducers,
  ...memorisationReducers,
  ...accountReducers,
  ...toolsReducers,
};

export const reducers = {
  ...persistedReducers,
  tallies: talliesReducer,
  storageStatus: storageStatusReducer,
  syncStatus: syncStatusReducer,
};
