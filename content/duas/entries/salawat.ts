import type { DuaEntry } from '../types';

const CUSTOMARY_SOURCE = {
  tr: 'Geleneksel bir salavâttır; lafzı hadislerde geçmez.',
  ar: 'صيغة جرت بها العادة، ولم يرد لفظها في الحديث.',
};

export const SALAWAT_ENTRIES: DuaEntry[] = [
  {
    id: 'salavat',
    title: { tr: 'Salavât', ar: 'الصلاة على النبي' },
    arabic: 'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ',
    meaning: 'Allah’ım! Muhammed’e ve Muhammed’in ailesine rahmet eyle.',
    narration: { collection: 'nasai', number: 1292, book: 13, chapter: 52, grade: 'hasan' },
    count: 100,
    isCountCustomary: true,
    keywords: ['salavât-ı şerîfe', 'salevat'],
  },
  {
    id: 'salli-barik',
    title: { tr: 'Salli ve Bârik', ar: 'الصلاة الإبراهيمية' },
    arabic:
      'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ',
    meaning:
      'Allah’ım! İbrâhim’e ve ailesine rahmet ettiğin gibi Muhammed’e ve ailesine de rahmet eyle. Şüphesiz sen övülmeye lâyıksın, şanın yücedir. Allah’ım! İbrâhim’e ve ailesine bereket verdiğin gibi Muhammed’e ve ailesine de bereket ver. Şüphesiz sen övülmeye lâyıksın, şanın yücedir.',
    narration: { collection: 'bukhari', number: 3370, book: 60, chapter: 10, grade: 'sahih' },
    keywords: ['salât-ı İbrâhimiyye', 'namaz'],
  },
  {
    id: 'salavat-ezvac-ve-zurriyet',
    title: { tr: 'Eşlerine ve soyuna salavât', ar: 'الصلاة على النبي وأزواجه وذريته' },
    arabic:
      'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَأَزْوَاجِهِ وَذُرِّيَّتِهِ، كَمَا صَلَّيْتَ عَلَى آلِ إِبْرَاهِيمَ، وَبَارِكْ عَلَى مُحَمَّدٍ وَأَزْوَاجِهِ وَذُرِّيَّتِهِ، كَمَا بَارَكْتَ عَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ',
    meaning:
      'Allah’ım! İbrâhim’in ailesine rahmet ettiğin gibi Muhammed’e, eşlerine ve soyuna da rahmet eyle. İbrâhim’in ailesine bereket verdiğin gibi Muhammed’e, eşlerine ve soyuna da bereket ver. Şüphesiz sen övülmeye lâyıksın, şanın yücedir.',
    narration: { collection: 'bukhari', number: 6360, book: 80, chapter: 33, grade: 'sahih' },
    keywords: ['Ehl-i beyt'],
  },
  {
    id: 'salavat-abdike-ve-resulike',
    title: { tr: 'Kulun ve elçin Muhammed’e salavât', ar: 'اللهم صل على محمد عبدك ورسولك' },
    arabic:
      'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ عَبْدِكَ وَرَسُولِكَ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ، وَبَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ وَآلِ إِبْرَاهِيمَ',
    meaning:
      'Allah’ım! İbrâhim’e rahmet ettiğin gibi kulun ve elçin Muhammed’e de rahmet eyle. İbrâhim’e ve ailesine bereket verdiğin gibi Muhammed’e ve ailesine de bereket ver.',
    narration: { collection: 'bukhari', number: 6358, book: 80, chapter: 32, grade: 'sahih' },
  },
  {
    id: 'salat-i-ummiye',
    title: { tr: 'Salât-ı Ümmiyye', ar: 'الصلاة على النبي الأمي' },
    arabic: 'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ النَّبِيِّ الْأُمِّيِّ وَعَلَى آلِ مُحَمَّدٍ',
    meaning: 'Allah’ım! Ümmî peygamber Muhammed’e ve Muhammed’in ailesine rahmet eyle.',
    narration: { collection: 'abudawud', number: 981, book: 2, chapter: 190, grade: 'hasan' },
    keywords: ['ümmiye'],
  },
  {
    id: 'salat-i-tefriciye',
    title: { tr: 'Salât-ı Tefrîciye', ar: 'الصلاة التفريجية' },
    arabic:
      'اللَّهُمَّ صَلِّ صَلَاةً كَامِلَةً وَسَلِّمْ سَلَامًا تَامًّا عَلَى سَيِّدِنَا مُحَمَّدٍ الَّذِي تَنْحَلُّ بِهِ الْعُقَدُ، وَتَنْفَرِجُ بِهِ الْكُرَبُ، وَتُقْضَى بِهِ الْحَوَائِجُ، وَتُنَالُ بِهِ الرَّغَائِبُ وَحُسْنُ الْخَوَاتِمِ، وَيُسْتَسْقَى الْغَمَامُ بِوَجْهِهِ الْكَرِيمِ، وَعَلَى آلِهِ وَصَحْبِهِ فِي كُلِّ لَمْحَةٍ وَنَفَسٍ بِعَدَدِ كُلِّ مَعْلُومٍ لَكَ',
    meaning:
      'Allah’ım! Vesilesiyle düğümlerin çözüldüğü, sıkıntıların dağıldığı, ihtiyaçların giderildiği, dileklere ve güzel sona erişildiği, şerefli yüzü hürmetine bulutlardan yağmur istenen Efendimiz Muhammed’e, ailesine ve ashabına; her an ve her nefeste, bildiğin her şeyin sayısınca eksiksiz salât ve tam selâm eyle.',
    source: CUSTOMARY_SOURCE,
    count: 4444,
    isCountCustomary: true,
    keywords: ['tefriciyye', '4444', '4.444', 'nâriye', 'النارية'],
  },
  {
    id: 'salat-i-munciye',
    title: { tr: 'Salât-ı Münciye', ar: 'الصلاة المنجية' },
    arabic:
      'اللَّهُمَّ صَلِّ عَلَى سَيِّدِنَا مُحَمَّدٍ وَعَلَى آلِ سَيِّدِنَا مُحَمَّدٍ، صَلَاةً تُنْجِينَا بِهَا مِنْ جَمِيعِ الْأَهْوَالِ وَالْآفَاتِ، وَتَقْضِي لَنَا بِهَا جَمِيعَ الْحَاجَاتِ، وَتُطَهِّرُنَا بِهَا مِنْ جَمِيعِ السَّيِّئَاتِ، وَتَرْفَعُنَا بِهَا عِنْدَكَ أَعْلَى الدَّرَجَاتِ، وَتُبَلِّغُنَا بِهَا أَقْصَى الْغَايَاتِ، مِنْ جَمِيعِ الْخَيْرَاتِ فِي الْحَيَاةِ وَبَعْدَ الْمَمَاتِ',
    meaning:
      'Allah’ım! Efendimiz Muhammed’e ve ailesine öyle bir salât eyle ki onunla bizi bütün korku ve âfetlerden kurtarasın, bütün ihtiyaçlarımızı gideresin, bizi bütün günahlardan arındırasın, katında en yüksek derecelere çıkarasın, hayatta da ölümden sonra da bütün hayırların en ilerisine ulaştırasın.',
    source: CUSTOMARY_SOURCE,
    keywords: ['salâten tüncînâ'],
  },
  {
    id: 'elfu-elfi-salavat',
    title: { tr: 'Binlerce salavât (Elfü elfi)', ar: 'ألف ألف صلاة' },
    arabic:
      'أَلْفُ أَلْفِ صَلَاةٍ وَأَلْفُ أَلْفِ سَلَامٍ عَلَيْكَ يَا رَسُولَ اللَّهِ، أَلْفُ أَلْفِ صَلَاةٍ وَأَلْفُ أَلْفِ سَلَامٍ عَلَيْكَ يَا حَبِيبَ اللَّهِ، أَلْفُ أَلْفِ صَلَاةٍ وَأَلْفُ أَلْفِ سَلَامٍ عَلَيْكَ يَا أَمِينَ وَحْيِ اللَّهِ',
    meaning:
      'Bin kere bin salât, bin kere bin selâm sana olsun, ey Allah’ın elçisi! Bin kere bin salât, bin kere bin selâm sana olsun, ey Allah’ın sevgilisi! Bin kere bin salât, bin kere bin selâm sana olsun, ey Allah’ın vahyinin emini!',
    source: CUSTOMARY_SOURCE,
    keywords: ['bin salavât', 'salât ü selâm'],
  },
];
