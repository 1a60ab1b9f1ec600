export const widgets = {
  nextPrayer: 'الوقت القادم',
  dailyVerse: 'آية اليوم',
  chooseRegion: 'افتح وِرد لاختيار موقعك',
  refreshTimes: 'افتح وِرد لتحديث المواقيت',
  refreshVerse: 'افتح وِرد لعرض آية اليوم',
};
