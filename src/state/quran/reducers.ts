export const quranReducers = {};
