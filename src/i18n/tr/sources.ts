export const sources = {
  title: 'Kaynaklar',
  sections: { credits: 'Eserler', narrations: 'Rivayetler' },
  linkFailed: 'Bağlantı açılamadı. Tarayıcınıza şu adresi yazabilirsiniz: {{url}}',
  search: 'Rivayetlerde ara',
  emptyMessage: 'Bir dua adı, “Buhârî” gibi bir kitap ya da hadis numarası yazmayı deneyin.',
  narrationCount: '{{count, number}} rivayet',
  gradeNote:
    'Hadis âlimleri bir rivayet için farklı hükümler vermişse en düşük olanı gösterilir. Bab ve hadis numaraları baskıdan baskıya değişebilir. Türkçe anlamlar yapay zekâ çevirisidir.',
  narrationSections: {
    duas: 'Dualar ve zikirler',
    notes: 'Dua notları',
    categories: 'Tesbihat ve zikir listeleri',
    names: 'Esmâ-i Hüsnâ',
    dailyHadith: 'Günün hadisleri',
    virtues: 'Sûrelerin faziletleri',
    prayers: 'Nafile namazlar ve kerahat',
  },
  creditGroups: {
    quran: 'Kur’an-ı Kerîm',
    ours: 'Vird’in hazırladıkları',
    duas: 'Dualar ve hadisler',
    times: 'Vakitler ve ezan',
    places: 'Yer bilgileri',
    fonts: 'Yazı tipleri ve simgeler',
  },
  credits: {
    tanzil: {
      title: 'Arapça metin: Tanzil',
      description:
        'Tanzil Projesi’nin Osmânî imlâlı metni, hiç değiştirilmeden kullanılır. Kaynağı ve telif notu belirtilip tanzil.net’e bağlantı verilerek aynen çoğaltılabilir; değiştirilemez.',
    },
    elmalili: {
      title: 'Meal: Elmalılı Hamdi Yazır',
      description:
        'Kamu malı olan, sadeleştirilmemiş asıl metin. Açık Kuran derlemesindeki kopyadan alınmış, birkaç açık dizgi hatası tarafımızdan düzeltilmiştir. Kopyanın hatalı olduğunu belirlediğimiz ayetlerde Rowwad meali, kendi adıyla gösterilir.',
    },
    rowwad: {
      title: 'Meal: Rowwad Tercüme Merkezi',
      description:
        'QuranEnc’in yayımladığı günümüz Türkçesiyle meal. Birkaç açık dizgi hatası tarafımızdan düzeltilmiştir. Hatalı bulduğumuz sekiz ayette, Vird adıyla bir yapay zekâ çevirisi gösterilir.',
    },
    divisions: {
      title: 'Sayfa, cüz ve hizipler',
      description: 'Hafs rivayetine ve 604 sayfalık Medine mushafına göredir.',
    },
    modelTranslations: {
      title: 'Yapay zekâ çevirileri',
      description:
        'Duaların (Kur’an’dan olanlar dâhil), hadislerin, Cevşen’in ve sûre adlarının Türkçe anlamları ile yer adlarının çevirileri bir yapay zekâ modeliyle yapılmıştır. Bir âlimin incelemesinden geçmemiştir.',
    },
    modelTexts: {
      title: 'Yapay zekâ ile yazılanlar',
      description:
        'Başlıklar, notlar, Esmâ-i Hüsnâ’nın anlamları ve nafile namaz tarifleri de bir modelle yazılmıştır. Meallerdeki hatalı ayetleri yine bir model belirlemiştir; gözden kaçanlar olabilir.',
    },
    readings: {
      title: 'Okunuşlar',
      description:
        'Harekeli Arapça metinden bir kural tablosuyla üretilir. Tecvidi göstermez ve Arapça aslının yerini tutmaz.',
    },
    narrations: {
      title: 'Kütüb-i Sitte',
      description:
        'Rivayetler Buhârî, Müslim, Ebû Dâvûd, Tirmizî, Nesâî ve İbn Mâce’dendir. Lafızları, numaraları ve dereceleri bu kitapların dijital bir nüshasıyla karşılaştırılmıştır. Hepsini “Rivayetler” bölümünde tek tek görebilirsiniz.',
    },
    custom: {
      title: 'Geleneğe dayananlar',
      description:
        'Tefrîciye, Münciye ve Elfü elfi salavâtları hadislerde geçmez. Esmâ-i Hüsnâ’nın zikir sayıları ebced değerleridir. Bir hadise dayanmayan öteki sayılar, duanın kendi sayfasında belirtilir.',
    },
    jawshan: {
      title: 'Cevşen-i Kebîr',
      description:
        'Türkiye’de okunan metindir; temel hadis kitaplarında senedi yoktur. Kapanış duasına sonradan eklenen, bir hocayı ve talebelerini anan ifade alınmamıştır.',
    },
    jawshanArabic: {
      title: 'Cevşen’in Arapça metni',
      description:
        'Bablar ve kapanış duası iki ayrı dijital kopyadan alınmıştır. Kapanış duasındaki on yazım hatası ile bablardaki eksik bir uzatma tarafımızdan düzeltilmiştir.',
    },
    diyanet: {
      title: 'Diyanet İşleri Başkanlığı',
      description:
        'Türkiye’nin resmî namaz vakitleri ve hicrî ay başları Diyanet takvimine dayanır. Vird, Diyanet’in resmî uygulaması değildir.',
    },
    calculation: {
      title: 'Hesaplanan vakitler',
      description:
        'Türkiye dışında vakitler telefonda hesaplanır. Diyanet yöntemi, yayımlanmış takvimlerden yola çıkılarak kurulmuştur; öteki yöntemler Adhan kütüphanesindendir.',
    },
    adhanRecording: {
      title: 'Ezan kaydı',
      description: 'Kamu kullanımına bırakılmış bir kayıttır. Bildirimlerde kısaltılmış hâli çalar.',
    },
    geonames: {
      title: 'GeoNames',
      description:
        'Dünya şehirleri ve ilçe koordinatları. Veriler seçilmiş, yuvarlanmış ve bazı adlar değiştirilmiştir.',
    },
    countryDatabase: {
      title: 'Countries States Cities Database',
      description:
        'GeoNames’te bulunmayan ilçelerin koordinatları ve ülkelerin saat dilimleri. Bazı ilçe koordinatları bir yapay zekâ modeliyle düzeltilmiştir.',
    },
    districts: { title: 'İl ve ilçeler', description: 'Türkiye’nin 81 ilinin ve 973 ilçesinin adları.' },
    timeZones: {
      title: 'Saat dilimleri',
      description: 'Şehirlerin saat dilimleri OpenStreetMap sınırlarından türetilmiştir.',
    },
    amiri: { title: 'Amiri ve Amiri Quran', description: 'Arapça metinlerin ve başlıkların yazı tipi.' },
    readexPro: { title: 'Readex Pro', description: 'Arayüzün yazı tipi.' },
    icons: { title: 'Material Design Icons', description: 'Arayüzdeki simgeler.' },
  },
};
