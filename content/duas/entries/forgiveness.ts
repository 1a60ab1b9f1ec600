import type { DuaEntry } from '../types';

export const FORGIVENESS_ENTRIES: DuaEntry[] = [
  {
    id: 'seyyidul-istigfar',
    title: { tr: 'Seyyidü’l-istiğfâr', ar: 'سيد الاستغفار' },
    arabic:
      'اللَّهُمَّ أَنْتَ رَبِّي، لَا إِلَٰهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ وَأَبُوءُ لَكَ بِذَنْبِي، فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ',
    meaning:
      'Allah’ım! Sen benim Rabbimsin; senden başka ilâh yoktur. Beni sen yarattın, ben senin kulunum. Gücüm yettiğince sana verdiğim söze ve senin vaadine bağlıyım. Yaptıklarımın şerrinden sana sığınırım. Üzerimdeki nimetini de günahımı da sana itiraf ederim. Beni bağışla; çünkü günahları senden başkası bağışlayamaz.',
    narration: { collection: 'bukhari', number: 6306, book: 80, chapter: 2, grade: 'sahih' },
    note: { tr: 'Sabah ve akşam okunur.', ar: 'يقال صباحًا ومساءً.' },
    keywords: ['tevbe', 'af'],
  },
  {
    id: 'tovbe-istigfar',
    title: { tr: 'Tövbe ve istiğfar duası', ar: 'الاستغفار والتوبة' },
    arabic: 'أَسْتَغْفِرُ اللَّهَ الْعَظِيمَ الَّذِي لَا إِلَٰهَ إِلَّا هُوَ الْحَيَّ الْقَيُّومَ وَأَتُوبُ إِلَيْهِ',
    meaning:
      'Kendisinden başka ilâh olmayan, daima diri olan ve her şeyi ayakta tutan yüce Allah’tan bağışlanma diler, O’na tövbe ederim.',
    narration: { collection: 'tirmidhi', number: 3577, book: 48, chapter: 117, grade: 'hasan' },
    keywords: ['tevbe', 'af', 'günah'],
  },
  {
    id: 'rabbigfir-li-ve-tub-aleyye',
    title: { tr: 'Rabbim, tövbemi kabul et', ar: 'رب اغفر لي وتب علي' },
    arabic: 'رَبِّ اغْفِرْ لِي وَتُبْ عَلَيَّ إِنَّكَ أَنْتَ التَّوَّابُ الرَّحِيمُ',
    meaning:
      'Rabbim! Beni bağışla, tövbemi kabul et. Şüphesiz sen tövbeleri çokça kabul eden ve çok merhametli olansın.',
    narration: { collection: 'abudawud', number: 1516, book: 8, chapter: 26, grade: 'hasan' },
    count: 100,
    keywords: ['tevbe', 'istiğfar'],
  },
  {
    id: 'ebu-bekirin-duasi',
    title: { tr: 'Hz. Ebû Bekir’e öğretilen dua', ar: 'اللهم إني ظلمت نفسي' },
    arabic:
      'اللَّهُمَّ إِنِّي ظَلَمْتُ نَفْسِي ظُلْمًا كَثِيرًا، وَلَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ، فَاغْفِرْ لِي مَغْفِرَةً مِنْ عِنْدِكَ وَارْحَمْنِي، إِنَّكَ أَنْتَ الْغَفُورُ الرَّحِيمُ',
    meaning:
      'Allah’ım! Ben kendime çok zulmettim. Günahları senden başkası bağışlayamaz. Katından bir mağfiretle beni bağışla ve bana merhamet et. Şüphesiz sen çok bağışlayan ve çok merhametli olansın.',
    narration: { collection: 'bukhari', number: 6326, book: 80, chapter: 17, grade: 'sahih' },
    keywords: ['namaz', 'af', 'günah'],
  },
  {
    id: 'kadir-gecesi-duasi',
    title: { tr: 'Kadir gecesi duası', ar: 'دعاء ليلة القدر' },
    arabic: 'اللَّهُمَّ إِنَّكَ عَفُوٌّ تُحِبُّ الْعَفْوَ فَاعْفُ عَنِّي',
    meaning: 'Allah’ım! Sen çok affedicisin, affetmeyi seversin; beni de affet.',
    narration: { collection: 'ibnmajah', number: 3850, book: 34, chapter: 5, grade: 'weak' },
    keywords: ['ramazan', 'kandil', 'af'],
  },
  {
    id: 'butun-gunahlar-icin',
    title: { tr: 'Bütün günahların affı için', ar: 'اللهم اغفر لي ذنبي كله' },
    arabic: 'اللَّهُمَّ اغْفِرْ لِي ذَنْبِي كُلَّهُ، دِقَّهُ وَجِلَّهُ، وَأَوَّلَهُ وَآخِرَهُ، وَعَلَانِيَتَهُ وَسِرَّهُ',
    meaning:
      'Allah’ım! Küçüğüyle büyüğüyle, ilkiyle sonuncusuyla, açığıyla gizlisiyle bütün günahlarımı bağışla.',
    narration: { collection: 'muslim', number: 483, book: 4, chapter: 42, grade: 'sahih' },
    note: { tr: 'Peygamberimiz secdede okurdu.', ar: 'كان النبي صلى الله عليه وسلم يقوله في سجوده.' },
    keywords: ['secde', 'istiğfar'],
  },
];
