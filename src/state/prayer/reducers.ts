import { calendarsReducer } from './calendars';
import { prayerStatusReducer } from './prayerStatus';
import { regions } from './records';

export const prayerReducers = {
  regions: regions.reducer,
  prayerStatus: prayerStatusReducer,
  calendars: calendarsReducer,
};
