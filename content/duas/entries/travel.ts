import type { DuaEntry } from '../types';

export const TRAVEL_ENTRIES: DuaEntry[] = [
  {
    id: 'yolculuk-duasi',
    title: { tr: 'Yolculuk duası', ar: 'دعاء السفر' },
    arabic:
      'اللَّهُمَّ إِنَّا نَسْأَلُكَ فِي سَفَرِنَا هَٰذَا الْبِرَّ وَالتَّقْوَى، وَمِنَ الْعَمَلِ مَا تَرْضَى، اللَّهُمَّ هَوِّنْ عَلَيْنَا سَفَرَنَا هَٰذَا وَاطْوِ عَنَّا بُعْدَهُ، اللَّهُمَّ أَنْتَ الصَّاحِبُ فِي السَّفَرِ، وَالْخَلِيفَةُ فِي الْأَهْلِ، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ وَعْثَاءِ السَّفَرِ، وَكَآبَةِ الْمَنْظَرِ، وَسُوءِ الْمُنْقَلَبِ فِي الْمَالِ وَالْأَهْلِ',
    meaning:
      'Allah’ım! Bu yolculuğumuzda senden iyilik, takvâ ve razı olacağın ameller dileriz. Allah’ım! Bu yolculuğu bize kolaylaştır, uzağını yakın et. Allah’ım! Yolda yoldaşımız, geride kalan ailemizin koruyucusu sensin. Allah’ım! Yolun zahmetinden, üzücü manzaralardan, dönüşte malımı ve ailemi kötü hâlde bulmaktan sana sığınırım.',
    narration: { collection: 'muslim', number: 1342, book: 15, chapter: 75, grade: 'sahih' },
    keywords: ['sefer', 'yola çıkarken', 'seyahat'],
  },
  {
    id: 'araca-binerken',
    title: { tr: 'Araca binerken', ar: 'دعاء الركوب' },
    range: { surah: 43, fromAyah: 13, toAyah: 14, fromWord: 12 },
    meaning:
      'Bunu hizmetimize veren Allah her eksiklikten uzaktır; yoksa bizim buna gücümüz yetmezdi. Şüphesiz biz Rabbimize döneceğiz.',
    note: {
      tr: 'Peygamberimiz yola çıkarken bineğine binince üç kez tekbir getirir, sonra bunu okurdu.',
      ar: 'كان النبي صلى الله عليه وسلم إذا استوى على بعيره خارجًا إلى سفر كبّر ثلاثًا ثم قاله.',
    },
    evidence: {
      arabic: 'كَبَّرَ ثَلَاثًا ثُمَّ قَالَ',
      narration: { collection: 'muslim', number: 1342, book: 15, chapter: 75, grade: 'sahih' },
    },
    keywords: ['binek', 'araba', 'uçak'],
  },
  {
    id: 'yolcuyu-ugurlarken',
    title: { tr: 'Yolcuyu uğurlarken', ar: 'دعاء توديع المسافر' },
    arabic: 'أَسْتَوْدِعُ اللَّهَ دِينَكَ وَأَمَانَتَكَ وَخَوَاتِيمَ عَمَلِكَ',
    meaning: 'Dinini, emanetini ve işlerinin sonunu Allah’a emanet ediyorum.',
    narration: { collection: 'abudawud', number: 2600, book: 15, chapter: 80, grade: 'sahih' },
    keywords: ['veda', 'asker'],
  },
  {
    id: 'vedalasirken',
    title: { tr: 'Vedalaşırken', ar: 'دعاء الوداع' },
    arabic: 'أَسْتَوْدِعُكَ اللَّهَ الَّذِي لَا تَضِيعُ وَدَائِعُهُ',
    meaning: 'Seni, emanetleri asla kaybolmayan Allah’a emanet ediyorum.',
    narration: { collection: 'ibnmajah', number: 2825, book: 24, chapter: 24, grade: 'sahih' },
    keywords: ['emanet'],
  },
  {
    id: 'yolculuktan-donerken',
    title: { tr: 'Yolculuktan dönerken', ar: 'دعاء الرجوع من السفر' },
    arabic: 'آيِبُونَ تَائِبُونَ عَابِدُونَ، لِرَبِّنَا حَامِدُونَ',
    meaning: 'Tövbe ederek, kulluk ederek ve Rabbimize hamd ederek dönüyoruz.',
    narration: { collection: 'muslim', number: 1342, book: 15, chapter: 75, grade: 'sahih' },
    keywords: ['sefer', 'dönüş'],
  },
];
