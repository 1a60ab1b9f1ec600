export const account = {
  title: 'Hesap',
  guest: {
    title: 'Virdiniz her telefonda yanınızda',
    message:
      'Giriş yapın; sayımlarınız, hedefleriniz, ezberleriniz ve aboneliğiniz telefon değişse de sizinle kalsın.',
    optional: 'Vird’i hesap açmadan da kullanabilirsiniz.',
    expired: 'Oturumunuz sona erdi. Kayıtlarınız bu telefonda duruyor; eşitlemek için yeniden giriş yapın.',
  },
  signIn: 'Giriş yap',
  email: {
    heading: 'Şifre gerekmez',
    message: 'E-posta adresinize bir giriş kodu göndereceğiz.',
    label: 'E-posta adresi',
    hint: 'Hesabınız yoksa ilk girişte açılır. Bu telefondaki kayıtlarınız korunur.',
    empty: 'E-posta adresinizi yazın.',
    invalid: 'Bu bir e-posta adresine benzemiyor. Boşluk ve Türkçe harf olmadan, @ işaretiyle yazın.',
    submit: 'Kod gönder',
  },
  code: {
    heading: 'E-postanıza bakın',
    message: 'Giriş kodunu şu adrese gönderdik:',
    label: 'Giriş kodu',
    hint: 'Kod {{minutes, number}} dakika geçerlidir. Gelmediyse istenmeyen posta klasörüne de bakın.',
    invalid: 'Kod {{length, number}} rakamdan oluşur.',
    resend: 'Yeni kod gönder',
    resent: 'Şu adrese yeni bir kod gönderdik:',
    changeEmail: 'Adresi değiştir',
  },
  merge: {
    title: 'Birleştirilsin mi?',
    previousOwner: 'Bu telefondaki kayıtlar başka bir hesaba ait:',
    message:
      'Birleştirirseniz şimdi girdiğiniz hesaba da eklenirler. Birleştirmezseniz bu telefondan silinirler; önceki hesaba eşitlenmiş olanlar orada kalır.',
    confirm: 'Birleştir',
    unsynced: 'Bazıları eşitlenmedi; silerseniz geri getirilemez.',
    discard: 'Telefondan sil',
  },
  sync: {
    running: 'Eşitleniyor…',
    synced: 'Kayıtlarınız güncel',
    pending: 'Eşitlenmeyi bekleyen kayıtlar var',
    failed: 'Eşitlenemedi',
    failedMessage:
      'Sunucuya ulaşılamadı. Kayıtlarınız bu telefonda duruyor; Vird’i bir sonraki açışınızda yeniden denenecek.',
    rejectedMessage: 'Bazı kayıtlar hesabınıza aktarılamadı; bu telefonda duruyorlar.',
    purchaseConflictMessage:
      'Bu telefondaki abonelik başka bir Vird hesabına bağlı. Burada geçerlidir, ancak bu hesaba taşınamaz.',
    never: 'Henüz eşitlenmedi',
    lastSynced: 'Son eşitleme: {{time}}',
    start: 'Şimdi eşitle',
  },
  scope: {
    title: 'Neler eşitlenir?',
    dhikr: 'Sayımlar ve hedefler',
    memorisation: 'Ezberler',
    reading: 'Kayıtlı ayetler ve favoriler',
    reminders: 'Hatırlatıcılar ve rutinler',
    prayer: 'Şehir ve ezan ayarları',
    qada: 'Kaza namazları',
    local: 'Telefonun bulduğu konum, görünüm, yazı boyutu ve ezan sesi ayarı yalnızca bu telefonda kalır.',
  },
  signOut: {
    title: 'Çıkış yap',
    message: 'Kayıtlarınız bu telefonda kalır, ancak yeniden giriş yapana kadar eşitlenmez.',
    success: 'Çıkış yaptınız.',
  },
  deletion: {
    title: 'Hesabı sil',
    message:
      'Hesabınız ve sunucudaki bütün kayıtlarınız kalıcı olarak silinir; bu işlem geri alınamaz. Bu telefondaki kayıtlarınız kalır.',
    subscription: 'Aboneliğiniz varsa iptal olmaz; onu uygulama mağazasından iptal edebilirsiniz.',
    confirm: 'Kalıcı olarak sil',
    success: 'Hesabınız silindi.',
  },
  errors: {
    unreachable: 'Sunucuya ulaşılamadı. İnternet bağlantınızı kontrol edip yeniden deneyin.',
    unavailable: 'İşlem şu anda tamamlanamıyor. Biraz sonra yeniden deneyin.',
    unauthorized: 'Oturumunuz sona erdiği için işlem yapılamadı. Yeniden giriş yapın.',
    wrongCode: 'Kod hatalı ya da artık geçerli değil. Kontrol edin veya yeni kod isteyin.',
    rateLimited: 'Çok fazla deneme yapıldı. {{duration}} sonra yeniden deneyin.',
  },
};
