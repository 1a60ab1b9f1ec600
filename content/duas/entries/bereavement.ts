import type { DuaEntry } from '../types';

export const BEREAVEMENT_ENTRIES: DuaEntry[] = [
  {
    id: 'musibet-aninda',
    title: { tr: 'Musibet ânında', ar: 'دعاء المصيبة' },
    arabic: 'إِنَّا لِلَّهِ وَإِنَّا إِلَيْهِ رَاجِعُونَ، اللَّهُمَّ أْجُرْنِي فِي مُصِيبَتِي، وَأَخْلِفْ لِي خَيْرًا مِنْهَا',
    meaning:
      'Biz Allah’a aitiz ve O’na döneceğiz. Allah’ım! Başıma gelen bu musibetin ecrini ver ve bana ondan daha hayırlısını nasip et.',
    narration: { collection: 'muslim', number: 918, book: 11, chapter: 2, grade: 'sahih' },
    keywords: ['ölüm', 'vefat', 'istirca', 'kayıp'],
  },
  {
    id: 'taziye',
    title: { tr: 'Tâziyede', ar: 'دعاء التعزية' },
    arabic: 'إِنَّ لِلَّهِ مَا أَخَذَ وَلَهُ مَا أَعْطَى، وَكُلٌّ عِنْدَهُ بِأَجَلٍ مُسَمًّى',
    meaning: 'Aldığı da Allah’ındır, verdiği de. O’nun katında her şeyin belli bir süresi vardır.',
    narration: { collection: 'bukhari', number: 1284, book: 23, chapter: 32, grade: 'sahih' },
    keywords: ['başsağlığı', 'ölüm'],
  },
  {
    id: 'cenaze-duasi',
    title: { tr: 'Cenaze duası', ar: 'دعاء صلاة الجنازة' },
    arabic:
      'اللَّهُمَّ اغْفِرْ لِحَيِّنَا وَمَيِّتِنَا، وَشَاهِدِنَا وَغَائِبِنَا، وَصَغِيرِنَا وَكَبِيرِنَا، وَذَكَرِنَا وَأُنْثَانَا، اللَّهُمَّ مَنْ أَحْيَيْتَهُ مِنَّا فَأَحْيِهِ عَلَى الْإِسْلَامِ، وَمَنْ تَوَفَّيْتَهُ مِنَّا فَتَوَفَّهُ عَلَى الْإِيمَانِ، اللَّهُمَّ لَا تَحْرِمْنَا أَجْرَهُ، وَلَا تُضِلَّنَا بَعْدَهُ',
    meaning:
      'Allah’ım! Dirimizi ve ölümüzü, burada olanımızı ve olmayanımızı, küçüğümüzü ve büyüğümüzü, erkeğimizi ve kadınımızı bağışla. Allah’ım! İçimizden yaşattığını İslâm üzere yaşat, canını aldığının canını iman üzere al. Allah’ım! Bizi onun ecrinden mahrum etme, ondan sonra bizi saptırma.',
    narration: { collection: 'ibnmajah', number: 1498, book: 6, chapter: 23, grade: 'hasan' },
    keywords: ['ölüm', 'cenaze namazı'],
  },
  {
    id: 'vefat-edene-dua',
    title: { tr: 'Vefat edene dua', ar: 'الدعاء للميت' },
    arabic:
      'اللَّهُمَّ اغْفِرْ لَهُ وَارْحَمْهُ، وَعَافِهِ وَاعْفُ عَنْهُ، وَأَكْرِمْ نُزُلَهُ، وَوَسِّعْ مُدْخَلَهُ، وَاغْسِلْهُ بِالْمَاءِ وَالثَّلْجِ وَالْبَرَدِ، وَنَقِّهِ مِنَ الْخَطَايَا كَمَا نَقَّيْتَ الثَّوْبَ الْأَبْيَضَ مِنَ الدَّنَسِ',
    meaning:
      'Allah’ım! Onu bağışla, ona merhamet et, ona esenlik ver ve onu affet. Onu güzelce ağırla, gireceği yeri genişlet. Onu su, kar ve dolu ile yıka; beyaz elbiseyi kirden arındırdığın gibi onu da günahlardan arındır.',
    narration: { collection: 'muslim', number: 963, book: 11, chapter: 26, grade: 'sahih' },
    keywords: ['ölüm', 'rahmet', 'merhum'],
  },
  {
    id: 'kabir-ziyareti',
    title: { tr: 'Kabir ziyaretinde', ar: 'دعاء زيارة القبور' },
    arabic:
      'السَّلَامُ عَلَيْكُمْ أَهْلَ الدِّيَارِ مِنَ الْمُؤْمِنِينَ وَالْمُسْلِمِينَ، وَإِنَّا إِنْ شَاءَ اللَّهُ لَلَاحِقُونَ، أَسْأَلُ اللَّهَ لَنَا وَلَكُمُ الْعَافِيَةَ',
    meaning:
      'Ey bu diyarın mümin ve müslüman sakinleri, size selâm olsun! Allah dilerse biz de size katılacağız. Allah’tan bize de size de âfiyet dilerim.',
    narration: { collection: 'muslim', number: 975, book: 11, chapter: 35, grade: 'sahih' },
    keywords: ['mezarlık', 'kabristan'],
  },
];
