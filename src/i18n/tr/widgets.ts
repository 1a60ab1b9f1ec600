export const widgets = {
  nextPrayer: 'Sıradaki vakit',
  title: 'Widget’lar',
  subtitle: 'Vakitler ve günün ayeti ana ekranınızda',
  howToAdd: 'Nasıl eklenir?',
  steps: {
    hold: 'Telefonunuzun ana ekranında boş bir yere basılı tutun.',
    iosAdd: 'Üstteki + ya da Düzenle düğmesinden araç takımlarını açın.',
    androidAdd: 'Açılan menüde Widget’lar seçeneğine dokunun.',
    choose: 'Listede Vird’i bulun ve istediğinizi ekleyin.',
    iosLockScreen: 'Kilit ekranına eklemek için kilit ekranına basılı tutup Özelleştir’e dokunun.',
  },
  todayTimes: 'Bugünün vakitleri',
  dailyVerse: 'Günün ayeti',
  chooseRegion: 'Konum seçmek için Vird’i açın',
  refreshTimes: 'Vakitler için Vird’i açın',
  refreshVerse: 'Günün ayeti için Vird’i açın',
};
