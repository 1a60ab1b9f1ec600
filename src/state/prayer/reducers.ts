export const prayerReducers = {};
