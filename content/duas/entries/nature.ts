import type { DuaEntry } from '../types';

export const NATURE_ENTRIES: DuaEntry[] = [
  {
    id: 'yagmur-yagarken',
    title: { tr: 'Yağmur yağarken', ar: 'دعاء نزول المطر' },
    arabic: 'اللَّهُمَّ اجْعَلْهُ صَيِّبًا نَافِعًا',
    meaning: 'Allah’ım! Bunu bol ve faydalı bir yağmur eyle.',
    narration: { collection: 'nasai', number: 1523, book: 17, chapter: 15, grade: 'sahih' },
  },
  {
    id: 'yagmur-duasi',
    title: { tr: 'Yağmur duası', ar: 'دعاء الاستسقاء' },
    arabic: 'اللَّهُمَّ اسْقِنَا غَيْثًا مُغِيثًا مَرِيئًا مَرِيعًا، نَافِعًا غَيْرَ ضَارٍّ، عَاجِلًا غَيْرَ آجِلٍ',
    meaning:
      'Allah’ım! Bize imdada yetişen, hoş, bereketli, zararsız ve faydalı bir yağmuru gecikmeden, hemen ver.',
    narration: { collection: 'abudawud', number: 1169, book: 3, chapter: 3, grade: 'hasan' },
    keywords: ['kuraklık', 'istiskâ'],
  },
  {
    id: 'asiri-yagmurda',
    title: { tr: 'Aşırı yağmurda', ar: 'دعاء الاستصحاء' },
    arabic: 'اللَّهُمَّ حَوَالَيْنَا وَلَا عَلَيْنَا، اللَّهُمَّ عَلَى الْآكَامِ وَالظِّرَابِ، وَبُطُونِ الْأَوْدِيَةِ وَمَنَابِتِ الشَّجَرِ',
    meaning:
      'Allah’ım! Üzerimize değil, çevremize yağdır. Allah’ım! Tepelere, sırtlara, vadi içlerine ve ağaçlıklara yağdır.',
    narration: { collection: 'bukhari', number: 1014, book: 15, chapter: 7, grade: 'sahih' },
    keywords: ['sel'],
  },
  {
    id: 'ruzgar-eserken',
    title: { tr: 'Şiddetli rüzgârda', ar: 'دعاء الريح' },
    arabic:
      'اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَهَا وَخَيْرَ مَا فِيهَا وَخَيْرَ مَا أُرْسِلَتْ بِهِ، وَأَعُوذُ بِكَ مِنْ شَرِّهَا وَشَرِّ مَا فِيهَا وَشَرِّ مَا أُرْسِلَتْ بِهِ',
    meaning:
      'Allah’ım! Senden bu rüzgârın, taşıdığının ve onunla gönderilenin hayrını dilerim. Onun, taşıdığının ve onunla gönderilenin şerrinden sana sığınırım.',
    narration: { collection: 'muslim', number: 899, book: 9, chapter: 3, grade: 'sahih' },
    keywords: ['fırtına'],
  },
  {
    id: 'hilali-gorunce',
    title: { tr: 'Hilâli görünce', ar: 'دعاء رؤية الهلال' },
    arabic: 'اللَّهُمَّ أَهْلِلْهُ عَلَيْنَا بِالْيُمْنِ وَالْإِيمَانِ، وَالسَّلَامَةِ وَالْإِسْلَامِ، رَبِّي وَرَبُّكَ اللَّهُ',
    meaning:
      'Allah’ım! Bu hilâli üzerimize bereket ve imanla, esenlik ve İslâm’la doğdur. Ey hilâl! Benim de Rabbim, senin de Rabbin Allah’tır.',
    narration: { collection: 'tirmidhi', number: 3451, book: 48, chapter: 50, grade: 'weak' },
    keywords: ['yeni ay', 'ramazan'],
  },
];
