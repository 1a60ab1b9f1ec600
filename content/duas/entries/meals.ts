import type { DuaEntry } from '../types';

export const MEAL_ENTRIES: DuaEntry[] = [
  {
    id: 'yemege-baslarken',
    title: { tr: 'Yemeğe başlarken', ar: 'التسمية عند الطعام' },
    arabic: 'بِسْمِ اللَّهِ',
    meaning: 'Allah’ın adıyla.',
    narration: { collection: 'abudawud', number: 3767, book: 28, chapter: 16, grade: 'sahih' },
    keywords: ['besmele', 'yemekten önce', 'sofra'],
  },
  {
    id: 'besmeleyi-unutunca',
    title: { tr: 'Yemekte besmeleyi unutunca', ar: 'من نسي التسمية' },
    arabic: 'بِسْمِ اللَّهِ أَوَّلَهُ وَآخِرَهُ',
    meaning: 'Başında da sonunda da Allah’ın adıyla.',
    narration: { collection: 'abudawud', number: 3767, book: 28, chapter: 16, grade: 'sahih' },
    keywords: ['sofra'],
  },
  {
    id: 'yemek-duasi',
    title: { tr: 'Yemek duası', ar: 'الحمد بعد الطعام' },
    arabic: 'الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا وَجَعَلَنَا مُسْلِمِينَ',
    meaning: 'Bizi yediren, içiren ve müslüman kılan Allah’a hamd olsun.',
    narration: { collection: 'abudawud', number: 3850, book: 28, chapter: 53, grade: 'weak' },
    keywords: ['sofra', 'yemekten sonra'],
  },
  {
    id: 'yemekten-sonra',
    title: { tr: 'Yemekten sonra', ar: 'دعاء الفراغ من الطعام' },
    arabic: 'الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنِي هَٰذَا وَرَزَقَنِيهِ مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ',
    meaning:
      'Benim hiçbir gücüm ve kuvvetim olmadan bunu bana yediren ve rızık olarak veren Allah’a hamd olsun.',
    narration: { collection: 'tirmidhi', number: 3458, book: 48, chapter: 55, grade: 'hasan' },
    keywords: ['sofra', 'şükür'],
  },
  {
    id: 'sofra-kalkarken',
    title: { tr: 'Sofra kaldırılırken', ar: 'عند رفع المائدة' },
    arabic: 'الْحَمْدُ لِلَّهِ كَثِيرًا طَيِّبًا مُبَارَكًا فِيهِ، غَيْرَ مَكْفِيٍّ وَلَا مُوَدَّعٍ وَلَا مُسْتَغْنًى عَنْهُ رَبَّنَا',
    meaning:
      'Allah’a çok, temiz ve bereketli bir hamd ile hamd olsun. Rabbimiz! Bu, yeterli görülmeyen, bırakılmayan ve vazgeçilemeyen bir hamddir.',
    narration: { collection: 'bukhari', number: 5458, book: 70, chapter: 54, grade: 'sahih' },
    keywords: ['yemekten sonra'],
  },
  {
    id: 'ev-sahibine-dua',
    title: { tr: 'İkram edene dua', ar: 'دعاء الضيف لصاحب الطعام' },
    arabic: 'اللَّهُمَّ بَارِكْ لَهُمْ فِي مَا رَزَقْتَهُمْ، وَاغْفِرْ لَهُمْ وَارْحَمْهُمْ',
    meaning: 'Allah’ım! Onlara verdiğin rızkı bereketli kıl, onları bağışla ve onlara merhamet et.',
    narration: { collection: 'muslim', number: 2042, book: 36, chapter: 22, grade: 'sahih' },
    keywords: ['misafir', 'davet', 'bereket'],
  },
  {
    id: 'yedirip-icirene-dua',
    title: { tr: 'Yedirip içirene dua', ar: 'الدعاء لمن أطعم وسقى' },
    arabic: 'اللَّهُمَّ أَطْعِمْ مَنْ أَطْعَمَنِي، وَأَسْقِ مَنْ أَسْقَانِي',
    meaning: 'Allah’ım! Beni yedireni sen de yedir, bana içireni sen de içir.',
    narration: { collection: 'muslim', number: 2055, book: 36, chapter: 32, grade: 'sahih' },
    keywords: ['su', 'ikram'],
  },
  {
    id: 'iftar-duasi',
    title: { tr: 'İftar duası', ar: 'دعاء الإفطار' },
    arabic: 'ذَهَبَ الظَّمَأُ وَابْتَلَّتِ الْعُرُوقُ، وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ',
    meaning: 'Susuzluk gitti, damarlar suya kandı; Allah dilerse sevap da kesinleşti.',
    narration: { collection: 'abudawud', number: 2357, book: 14, chapter: 22, grade: 'hasan' },
    keywords: ['oruç', 'ramazan'],
  },
  {
    id: 'iftar-verene-dua',
    title: { tr: 'İftar verene dua', ar: 'الدعاء لمن أفطر عنده' },
    arabic: 'أَفْطَرَ عِنْدَكُمُ الصَّائِمُونَ، وَأَكَلَ طَعَامَكُمُ الْأَبْرَارُ، وَصَلَّتْ عَلَيْكُمُ الْمَلَائِكَةُ',
    meaning: 'Sofranızda oruçlular iftar etsin, yemeğinizi iyiler yesin, melekler size dua etsin.',
    narration: { collection: 'abudawud', number: 3854, book: 28, chapter: 55, grade: 'hasan' },
    keywords: ['oruç', 'ramazan', 'misafir'],
  },
];
