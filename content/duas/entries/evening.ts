import type { DuaEntry } from '../types';

export const EVENING_ENTRIES: DuaEntry[] = [
  {
    id: 'emseyna-ve-emsel-mulk',
    title: { tr: 'Akşama erdik, mülk Allah’ındır', ar: 'أمسينا وأمسى الملك لله' },
    arabic:
      'أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، اللَّهُمَّ إِنِّي أَسْأَلُكَ مِنْ خَيْرِ هَٰذِهِ اللَّيْلَةِ وَخَيْرِ مَا فِيهَا، وَأَعُوذُ بِكَ مِنْ شَرِّهَا وَشَرِّ مَا فِيهَا، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْكَسَلِ وَالْهَرَمِ وَسُوءِ الْكِبَرِ، وَفِتْنَةِ الدُّنْيَا وَعَذَابِ الْقَبْرِ',
    meaning:
      'Akşama erdik; mülk de Allah’ın olarak akşama erdi. Hamd Allah’a mahsustur. Allah’tan başka ilâh yoktur; O tektir, ortağı yoktur. Allah’ım! Senden bu gecenin ve içindekilerin hayrını dilerim; onun ve içindekilerin şerrinden sana sığınırım. Allah’ım! Tembellikten, düşkünlükten, yaşlılığın kötü hâllerinden, dünya fitnesinden ve kabir azabından sana sığınırım.',
    narration: { collection: 'muslim', number: 2723, book: 48, chapter: 18, grade: 'sahih' },
  },
  {
    id: 'allahumme-bike-emseyna',
    title: { tr: 'Seninle akşama erdik', ar: 'اللهم بك أمسينا' },
    arabic: 'اللَّهُمَّ بِكَ أَمْسَيْنَا، وَبِكَ أَصْبَحْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ',
    meaning:
      'Allah’ım! Senin lütfunla akşama erdik, senin lütfunla sabaha erdik. Senin dilemenle yaşar, senin dilemenle ölürüz. Dirilip varacağımız yer de senin huzurundur.',
    narration: { collection: 'tirmidhi', number: 3391, book: 48, chapter: 13, grade: 'hasan' },
  },
];
