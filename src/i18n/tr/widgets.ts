export const widgets = {
  nextPrayer: 'Sıradaki vakit',
  dailyVerse: 'Günün ayeti',
  chooseRegion: 'Konum seçmek için Vird’i açın',
  refreshTimes: 'Vakitler için Vird’i açın',
  refreshVerse: 'Günün ayeti için Vird’i açın',
};
