import type { DuaEntry } from '../types';

export const HOME_ENTRIES: DuaEntry[] = [
  {
    id: 'evden-cikarken',
    title: { tr: 'Evden çıkarken', ar: 'دعاء الخروج من المنزل' },
    arabic: 'بِسْمِ اللَّهِ، تَوَكَّلْتُ عَلَى اللَّهِ، لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ',
    meaning: 'Allah’ın adıyla. Allah’a güvenip dayandım. Güç de kuvvet de ancak Allah’ın yardımıyladır.',
    narration: { collection: 'abudawud', number: 5095, book: 43, chapter: 112, grade: 'hasan' },
    keywords: ['tevekkül'],
  },
  {
    id: 'eve-girerken',
    title: { tr: 'Eve girerken', ar: 'دعاء دخول المنزل' },
    arabic: 'اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ الْمَوْلِجِ وَخَيْرَ الْمَخْرَجِ، بِسْمِ اللَّهِ وَلَجْنَا، وَبِسْمِ اللَّهِ خَرَجْنَا، وَعَلَى اللَّهِ رَبِّنَا تَوَكَّلْنَا',
    meaning:
      'Allah’ım! Senden girişin de çıkışın da hayırlısını dilerim. Allah’ın adıyla girdik, Allah’ın adıyla çıktık ve Rabbimiz Allah’a güvenip dayandık.',
    narration: { collection: 'abudawud', number: 5096, book: 43, chapter: 113, grade: 'weak' },
  },
  {
    id: 'tuvalete-girerken',
    title: { tr: 'Tuvalete girerken', ar: 'دعاء دخول الخلاء' },
    arabic: 'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْخُبُثِ وَالْخَبَائِثِ',
    meaning: 'Allah’ım! Erkek ve dişi şeytanlardan sana sığınırım.',
    narration: { collection: 'bukhari', number: 142, book: 4, chapter: 9, grade: 'sahih' },
    keywords: ['helâ'],
  },
  {
    id: 'tuvaletten-cikinca',
    title: { tr: 'Tuvaletten çıkınca', ar: 'دعاء الخروج من الخلاء' },
    arabic: 'غُفْرَانَكَ',
    meaning: 'Bağışlamanı dilerim.',
    narration: { collection: 'abudawud', number: 30, book: 1, chapter: 17, grade: 'sahih' },
    keywords: ['helâ'],
  },
  {
    id: 'yeni-elbise',
    title: { tr: 'Yeni elbise giyerken', ar: 'دعاء لبس الثوب الجديد' },
    arabic: 'اللَّهُمَّ لَكَ الْحَمْدُ، أَنْتَ كَسَوْتَنِيهِ، أَسْأَلُكَ مِنْ خَيْرِهِ وَخَيْرِ مَا صُنِعَ لَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّهِ وَشَرِّ مَا صُنِعَ لَهُ',
    meaning:
      'Allah’ım! Hamd sanadır; bunu bana sen giydirdin. Senden onun ve yapılış amacının hayrını dilerim; onun ve yapılış amacının şerrinden sana sığınırım.',
    narration: { collection: 'abudawud', number: 4020, book: 34, chapter: 1, grade: 'hasan' },
    keywords: ['giysi', 'kıyafet'],
  },
  {
    id: 'evlenene-dua',
    title: { tr: 'Evlenenlere dua', ar: 'الدعاء للمتزوج' },
    arabic: 'بَارَكَ اللَّهُ لَكَ، وَبَارَكَ عَلَيْكَ، وَجَمَعَ بَيْنَكُمَا فِي خَيْرٍ',
    meaning: 'Allah sana mübarek kılsın, üzerine bereket indirsin ve ikinizi hayırda birleştirsin.',
    narration: { collection: 'abudawud', number: 2130, book: 12, chapter: 37, grade: 'hasan' },
    keywords: ['nikâh', 'düğün', 'evlilik'],
  },
  {
    id: 'mal-ve-evlat-bereketi',
    title: { tr: 'Mal ve evlât için bereket duası', ar: 'الدعاء بالبركة في المال والولد' },
    arabic: 'اللَّهُمَّ أَكْثِرْ مَالَهُ وَوَلَدَهُ، وَبَارِكْ لَهُ فِيمَا أَعْطَيْتَهُ',
    meaning: 'Allah’ım! Onun malını ve evlâdını çoğalt, ona verdiklerini bereketli kıl.',
    narration: { collection: 'bukhari', number: 6334, book: 80, chapter: 19, grade: 'sahih' },
    note: {
      tr: 'Peygamberimiz bu duayı Enes için etmiştir.',
      ar: 'دعا به النبي صلى الله عليه وسلم لأنس رضي الله عنه.',
    },
    keywords: ['çocuk', 'rızık'],
  },
  {
    id: 'aksirana-dua',
    title: { tr: 'Aksırana dua', ar: 'تشميت العاطس' },
    arabic: 'يَرْحَمُكَ اللَّهُ',
    meaning: 'Allah sana merhamet etsin.',
    narration: { collection: 'abudawud', number: 5033, book: 43, chapter: 99, grade: 'sahih' },
    note: { tr: 'Aksırıp Allah’a hamd edene söylenir.', ar: 'يقال للعاطس إذا حمد الله.' },
    keywords: ['hapşırma', 'hapşırınca'],
  },
  {
    id: 'aksiranin-cevabi',
    title: { tr: 'Aksıranın karşılığı', ar: 'رد العاطس على من شمّته' },
    arabic: 'يَهْدِيكُمُ اللَّهُ وَيُصْلِحُ بَالَكُمْ',
    meaning: 'Allah size hidayet versin ve hâlinizi düzeltsin.',
    narration: { collection: 'abudawud', number: 5033, book: 43, chapter: 99, grade: 'sahih' },
    keywords: ['hapşırma', 'hapşırınca'],
  },
  {
    id: 'iyilik-edene-dua',
    title: { tr: 'İyilik edene teşekkür', ar: 'الدعاء لمن صنع معروفًا' },
    arabic: 'جَزَاكَ اللَّهُ خَيْرًا',
    meaning: 'Allah seni hayırla ödüllendirsin.',
    narration: { collection: 'tirmidhi', number: 2035, book: 27, chapter: 88, grade: 'weak' },
  },
  {
    id: 'meclisten-kalkarken',
    title: { tr: 'Bir toplantıdan kalkarken', ar: 'كفارة المجلس' },
    arabic: 'سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا أَنْتَ، أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ',
    meaning:
      'Allah’ım! Seni her eksiklikten tenzih eder, sana hamd ederim. Şahitlik ederim ki senden başka ilâh yoktur. Senden bağışlanma diler, sana tövbe ederim.',
    narration: { collection: 'abudawud', number: 4859, book: 43, chapter: 32, grade: 'hasan' },
    keywords: ['meclis', 'sohbet', 'kefaret'],
  },
];
