export const quranScreens = [];
