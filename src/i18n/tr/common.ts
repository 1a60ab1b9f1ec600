export const common = {
  appName: 'Vird',
  tabs: { Home: 'Ana Sayfa', Quran: 'Kur’an', Dhikr: 'Zikir', Duas: 'Dualar', More: 'Daha' },
  back: 'Geri',
  close: 'Kapat',
  cancel: 'Vazgeç',
  save: 'Kaydet',
  delete: 'Sil',
  undo: 'Geri al',
  retry: 'Yeniden dene',
  loading: 'Yükleniyor',
  clearSearch: 'Aramayı temizle',
  increase: '{{label}}: artır',
  decrease: '{{label}}: azalt',
  layers: { arabic: 'Arapça', reading: 'Okunuş', meaning: 'Meal', lastLayer: 'En az biri açık kalmalı.' },
  textSize: { smaller: 'Yazıyı küçült', larger: 'Yazıyı büyüt', smallerSymbol: 'A−', largerSymbol: 'A+' },
  integerError: {
    empty: 'Bir sayı yazın.',
    notNumber: 'Yalnızca rakam kullanın.',
    notInteger: 'Tam sayı yazın; küsurat olamaz.',
    belowMinimum: 'En az {{min, number}} olmalı.',
    aboveMaximum: 'En fazla {{max, number}} olabilir.',
  },
  discard: {
    title: 'Kaydedilmedi',
    message: 'Yaptığınız değişiklikler kaydedilmedi. Yine de çıkılsın mı?',
    leave: 'Kaydetmeden çık',
    stay: 'Düzenlemeye dön',
  },
  notFound: {
    title: 'Sayfa bulunamadı',
    message: 'Bu bağlantı Vird’de bir sayfaya götürmüyor.',
    goHome: 'Ana sayfaya dön',
  },
  storage: {
    writeFailed:
      'Kayıt yapılamıyor, yeniden deneniyor. Uygulamayı kapatmayın; telefonda yer açmanız gerekebilir.',
    readFailedTitle: 'Kayıtlarınız okunamadı',
    readFailedMessage: 'Hiçbir kaydınız silinmedi ya da değiştirilmedi. Yeniden deneyin.',
    corruptMessage:
      'Kayıtlarınızın bir bölümü hasarlı görünüyor. Hiçbir şey silinmedi. Yeniden deneyebilir ya da o bölümü telefonda saklayıp kalanlarla devam edebilirsiniz.',
    quarantine: 'Sakla ve devam et',
  },
  crash: {
    title: 'Bir sorun oluştu',
    message: 'Sayımlarınız ve kayıtlarınız yerinde duruyor.',
    restart: 'Vird’i yeniden aç',
  },
};
