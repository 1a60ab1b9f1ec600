import type { DuaEntry } from '../types';

export const TESBIHAT_ENTRIES: DuaEntry[] = [
  {
    id: 'allahumme-entes-selam',
    title: { tr: 'Allâhümme ente’s-selâm', ar: 'اللهم أنت السلام' },
    arabic: 'اللَّهُمَّ أَنْتَ السَّلَامُ وَمِنْكَ السَّلَامُ، تَبَارَكْتَ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ',
    meaning: 'Allah’ım! Selâm sensin, esenlik de sendendir. Ey celâl ve ikram sahibi, sen ne yücesin!',
    narration: { collection: 'abudawud', number: 1512, book: 8, chapter: 25, grade: 'sahih' },
    note: { tr: 'Namazda selâm verdikten sonra okunur.', ar: 'يقال بعد السلام من الصلاة.' },
    keywords: ['namazdan sonra', 'selam'],
  },
];
