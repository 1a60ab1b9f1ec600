import type { DuaEntry } from '../types';

export const GUIDANCE_ENTRIES: DuaEntry[] = [
  {
    id: 'rabbena-atina',
    title: { tr: 'Rabbenâ âtinâ', ar: 'ربنا آتنا في الدنيا حسنة' },
    range: { surah: 2, fromAyah: 201, toAyah: 201, fromWord: 4 },
    meaning: 'Rabbimiz! Bize dünyada iyilik, âhirette de iyilik ver ve bizi ateşin azabından koru.',
    note: { tr: 'Peygamberimizin en çok ettiği duadır.', ar: 'كان أكثر دعاء النبي صلى الله عليه وسلم.' },
    evidence: {
      arabic: 'كَانَ أَكْثَرُ دُعَاءِ النَّبِيِّ',
      narration: { collection: 'bukhari', number: 6389, book: 80, chapter: 55, grade: 'sahih' },
    },
    keywords: ['namaz'],
  },
  {
    id: 'hidayet-ve-takva',
    title: { tr: 'Hidayet, takvâ ve iffet duası', ar: 'سؤال الهدى والتقى' },
    arabic: 'اللَّهُمَّ إِنِّي أَسْأَلُكَ الْهُدَى وَالتُّقَى وَالْعَفَافَ وَالْغِنَى',
    meaning: 'Allah’ım! Senden hidayet, takvâ, iffet ve gönül zenginliği dilerim.',
    narration: { collection: 'muslim', number: 2721, book: 48, chapter: 18, grade: 'sahih' },
  },
  {
    id: 'kalbin-sebati',
    title: { tr: 'Kalbin sebatı için', ar: 'يا مقلب القلوب' },
    arabic: 'يَا مُقَلِّبَ الْقُلُوبِ، ثَبِّتْ قَلْبِي عَلَى دِينِكَ',
    meaning: 'Ey kalpleri hâlden hâle çeviren! Kalbimi dinin üzere sabit kıl.',
    narration: { collection: 'tirmidhi', number: 3522, book: 48, chapter: 89, grade: 'hasan' },
    keywords: ['iman', 'kalp'],
  },
  {
    id: 'din-dunya-ahiret',
    title: { tr: 'Din, dünya ve âhiret için', ar: 'اللهم أصلح لي ديني' },
    arabic:
      'اللَّهُمَّ أَصْلِحْ لِي دِينِيَ الَّذِي هُوَ عِصْمَةُ أَمْرِي، وَأَصْلِحْ لِي دُنْيَايَ الَّتِي فِيهَا مَعَاشِي، وَأَصْلِحْ لِي آخِرَتِي الَّتِي فِيهَا مَعَادِي، وَاجْعَلِ الْحَيَاةَ زِيَادَةً لِي فِي كُلِّ خَيْرٍ، وَاجْعَلِ الْمَوْتَ رَاحَةً لِي مِنْ كُلِّ شَرٍّ',
    meaning:
      'Allah’ım! Her işimin güvencesi olan dinimi, geçimimi sağladığım dünyamı ve dönüp varacağım âhiretimi ıslah et. Hayatı benim için her hayrın artmasına, ölümü de her kötülükten kurtulup rahata ermeme vesile kıl.',
    narration: { collection: 'muslim', number: 2720, book: 48, chapter: 18, grade: 'sahih' },
    keywords: ['huzur'],
  },
  {
    id: 'magfiret-afiyet-rizik',
    title: { tr: 'Mağfiret, âfiyet ve rızık duası', ar: 'اللهم اغفر لي وارحمني' },
    arabic: 'اللَّهُمَّ اغْفِرْ لِي وَارْحَمْنِي وَاهْدِنِي وَعَافِنِي وَارْزُقْنِي',
    meaning: 'Allah’ım! Beni bağışla, bana merhamet et, beni doğru yola ilet, bana âfiyet ve rızık ver.',
    narration: { collection: 'muslim', number: 2697, book: 48, chapter: 10, grade: 'sahih' },
  },
  {
    id: 'nefsin-arinmasi',
    title: { tr: 'Nefsin arınması için', ar: 'اللهم آت نفسي تقواها' },
    arabic:
      'اللَّهُمَّ آتِ نَفْسِي تَقْوَاهَا، وَزَكِّهَا أَنْتَ خَيْرُ مَنْ زَكَّاهَا، أَنْتَ وَلِيُّهَا وَمَوْلَاهَا، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ عِلْمٍ لَا يَنْفَعُ، وَمِنْ قَلْبٍ لَا يَخْشَعُ، وَمِنْ نَفْسٍ لَا تَشْبَعُ، وَمِنْ دَعْوَةٍ لَا يُسْتَجَابُ لَهَا',
    meaning:
      'Allah’ım! Nefsime takvâsını ver ve onu arındır; onu en iyi arındıran sensin. Onun koruyucusu da sahibi de sensin. Allah’ım! Fayda vermeyen ilimden, ürpermeyen kalpten, doymayan nefisten ve kabul edilmeyen duadan sana sığınırım.',
    narration: { collection: 'muslim', number: 2722, book: 48, chapter: 18, grade: 'sahih' },
    keywords: ['nefis', 'takvâ', 'ilim'],
  },
  {
    id: 'dogruluk-duasi',
    title: { tr: 'Doğruluk duası', ar: 'سؤال الهدى والسداد' },
    arabic: 'اللَّهُمَّ اهْدِنِي وَسَدِّدْنِي',
    meaning: 'Allah’ım! Beni doğru yola ilet ve her işimde isabetli kıl.',
    narration: { collection: 'muslim', number: 2725, book: 48, chapter: 18, grade: 'sahih' },
    keywords: ['istikamet', 'başarı'],
  },
];
