export const prayerScreens = [];
