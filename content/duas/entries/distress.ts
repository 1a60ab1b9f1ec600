import type { DuaEntry } from '../types';

export const DISTRESS_ENTRIES: DuaEntry[] = [
  {
    id: 'sikinti-duasi',
    title: { tr: 'Sıkıntı duası', ar: 'دعاء الكرب' },
    arabic:
      'لَا إِلَٰهَ إِلَّا اللَّهُ الْعَظِيمُ الْحَلِيمُ، لَا إِلَٰهَ إِلَّا اللَّهُ رَبُّ الْعَرْشِ الْعَظِيمِ، لَا إِلَٰهَ إِلَّا اللَّهُ رَبُّ السَّمَٰوَاتِ وَرَبُّ الْأَرْضِ وَرَبُّ الْعَرْشِ الْكَرِيمِ',
    meaning:
      'Azamet ve hilim sahibi Allah’tan başka ilâh yoktur. Büyük arşın Rabbi Allah’tan başka ilâh yoktur. Göklerin Rabbi, yerin Rabbi ve şerefli arşın Rabbi Allah’tan başka ilâh yoktur.',
    narration: { collection: 'bukhari', number: 6346, book: 80, chapter: 27, grade: 'sahih' },
    keywords: ['keder', 'darlık', 'ferahlık'],
  },
  {
    id: 'kaygi-ve-uzuntu',
    title: { tr: 'Kaygı ve üzüntüye karşı', ar: 'دعاء الهم والحزن' },
    arabic: 'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْهَمِّ وَالْحَزَنِ، وَالْعَجْزِ وَالْكَسَلِ، وَالْجُبْنِ وَالْبُخْلِ، وَضَلَعِ الدَّيْنِ وَغَلَبَةِ الرِّجَالِ',
    meaning:
      'Allah’ım! Kaygıdan ve üzüntüden, âcizlikten ve tembellikten, korkaklıktan ve cimrilikten, borç yükünden ve insanların baskısından sana sığınırım.',
    narration: { collection: 'bukhari', number: 6369, book: 80, chapter: 40, grade: 'sahih' },
    keywords: ['borç', 'endişe', 'stres', 'tembellik'],
  },
  {
    id: 'ya-hayyu-ya-kayyum',
    title: { tr: 'Yâ Hayyü yâ Kayyûm', ar: 'يا حي يا قيوم' },
    arabic: 'يَا حَيُّ يَا قَيُّومُ، بِرَحْمَتِكَ أَسْتَغِيثُ',
    meaning: 'Ey daima diri olan, ey her şeyi ayakta tutan! Rahmetinle yardım dilerim.',
    narration: { collection: 'tirmidhi', number: 3524, book: 48, chapter: 91, grade: 'hasan' },
    keywords: ['yardım'],
  },
  {
    id: 'allahu-rabbi',
    title: { tr: 'Darda kalınca', ar: 'الله ربي لا أشرك به شيئًا' },
    arabic: 'اللَّهُ اللَّهُ رَبِّي، لَا أُشْرِكُ بِهِ شَيْئًا',
    meaning: 'Allah, Allah’tır benim Rabbim. O’na hiçbir şeyi ortak koşmam.',
    narration: { collection: 'abudawud', number: 1525, book: 8, chapter: 26, grade: 'hasan' },
    keywords: ['keder'],
  },
  {
    id: 'borc-duasi',
    title: { tr: 'Borçtan kurtulma duası', ar: 'دعاء قضاء الدين' },
    arabic: 'اللَّهُمَّ اكْفِنِي بِحَلَالِكَ عَنْ حَرَامِكَ، وَأَغْنِنِي بِفَضْلِكَ عَمَّنْ سِوَاكَ',
    meaning:
      'Allah’ım! Helâlinle yetindir de beni harama düşürme. Lütfunla beni senden başkasına muhtaç etme.',
    narration: { collection: 'tirmidhi', number: 3563, book: 48, chapter: 110, grade: 'hasan' },
    keywords: ['rızık', 'geçim', 'helâl'],
  },
  {
    id: 'borc-ve-yoksulluk',
    title: { tr: 'Borç ve yoksulluğa karşı', ar: 'اقض عنا الدين' },
    arabic:
      'اللَّهُمَّ أَنْتَ الْأَوَّلُ فَلَيْسَ قَبْلَكَ شَيْءٌ، وَأَنْتَ الْآخِرُ فَلَيْسَ بَعْدَكَ شَيْءٌ، وَأَنْتَ الظَّاهِرُ فَلَيْسَ فَوْقَكَ شَيْءٌ، وَأَنْتَ الْبَاطِنُ فَلَيْسَ دُونَكَ شَيْءٌ، اقْضِ عَنَّا الدَّيْنَ وَأَغْنِنَا مِنَ الْفَقْرِ',
    meaning:
      'Allah’ım! Sen Evvel’sin, senden önce hiçbir şey yoktur. Sen Âhir’sin, senden sonra hiçbir şey yoktur. Sen Zâhir’sin, senin üstünde hiçbir şey yoktur. Sen Bâtın’sın, senden öte hiçbir şey yoktur. Borcumuzu ödemeyi nasip et ve bizi yoksulluktan kurtar.',
    narration: { collection: 'muslim', number: 2713, book: 48, chapter: 17, grade: 'sahih' },
    note: { tr: 'Yatarken okunan uzunca bir duanın son bölümüdür.', ar: 'هو آخر دعاء طويل يقال عند النوم.' },
    keywords: ['rızık', 'fakirlik'],
  },
  {
    id: 'is-ters-gidince',
    title: { tr: 'İşler ters gidince', ar: 'إذا وقع ما لا يرضاه' },
    arabic: 'قَدَرُ اللَّهِ وَمَا شَاءَ فَعَلَ',
    meaning: 'Bu Allah’ın takdiridir; O dilediğini yapar.',
    narration: { collection: 'muslim', number: 2664, book: 46, chapter: 8, grade: 'sahih' },
    keywords: ['kader', 'keşke'],
  },
  {
    id: 'kotulukten-korkunca',
    title: { tr: 'Birilerinin kötülüğünden korkunca', ar: 'دعاء من خاف قومًا' },
    arabic: 'اللَّهُمَّ اكْفِنِيهِمْ بِمَا شِئْتَ',
    meaning: 'Allah’ım! Dilediğin şekilde beni onlardan koru.',
    narration: { collection: 'muslim', number: 3005, book: 55, chapter: 17, grade: 'sahih' },
    note: {
      tr: 'Peygamberimizin anlattığı Ashâbü’l-uhdûd kıssasındaki gencin duasıdır.',
      ar: 'هو دعاء الغلام في قصة أصحاب الأخدود التي قصّها النبي صلى الله عليه وسلم.',
    },
    keywords: ['düşman', 'zâlim', 'korku'],
  },
];
