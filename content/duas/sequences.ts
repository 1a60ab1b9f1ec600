import { EVENING_ENTRIES } from './entries/evening';
import { MORNING_ENTRIES } from './entries/morning';
import { TESBIHAT_ENTRIES } from './entries/tesbihat';
import type { CategoryEntry, Evidence, ItemEntry } from './types';

const LAST_THREE_SURAHS_EVIDENCE: Evidence = {
  arabic: 'وَالْمُعَوِّذَتَيْنِ حِينَ تُمْسِي وَحِينَ تُصْبِحُ ثَلَاثَ مَرَّاتٍ',
  narration: { collection: 'abudawud', number: 5082, book: 43, chapter: 110, grade: 'hasan' },
};

export const LAST_THREE_SURAHS: ItemEntry[] = [
  { dhikrId: 'surah:112', count: 3, evidence: LAST_THREE_SURAHS_EVIDENCE },
  { dhikrId: 'surah:113', count: 3, evidence: LAST_THREE_SURAHS_EVIDENCE },
  { dhikrId: 'surah:114', count: 3, evidence: LAST_THREE_SURAHS_EVIDENCE },
];

const MORNING_AND_EVENING_STEPS: ItemEntry[] = [
  { dhikrId: 'dua:seyyidul-istigfar' },
  { dhikrId: 'dua:beden-afiyeti' },
  { dhikrId: 'dua:af-ve-afiyet' },
  { dhikrId: 'dua:fatiras-semavat' },
  { dhikrId: 'dua:bismillahillezi' },
  { dhikrId: 'dua:raditu-billahi-rabba' },
  {
    dhikrId: 'dua:tehlil',
    count: 1,
    evidence: {
      arabic: 'مَنْ قَالَ إِذَا أَصْبَحَ لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ',
      narration: { collection: 'abudawud', number: 5077, book: 43, chapter: 110, grade: 'sahih' },
    },
  },
];

export const SEQUENCES: CategoryEntry[] = [
  {
    id: 'morning',
    title: { tr: 'Sabah zikirleri', ar: 'أذكار الصباح' },
    entries: MORNING_ENTRIES,
    items: [
      { dhikrId: 'dua:ayetel-kursi' },
      ...LAST_THREE_SURAHS,
      { dhikrId: 'dua:asbahna-ve-asbahal-mulk' },
      { dhikrId: 'dua:allahumme-bike-asbahna' },
      ...MORNING_AND_EVENING_STEPS,
      { dhikrId: 'dua:subhanallahi-adede-halkihi' },
      { dhikrId: 'dua:faydali-ilim-temiz-rizik' },
      { dhikrId: 'dua:subhanallahi-ve-bihamdihi' },
      { dhikrId: 'dua:estagfirullah' },
    ],
    note: {
      tr: 'Sıralama yaygın uygulamaya göredir. Âyetü’l-Kürsî, “Radîtü billâh” ve Estağfirullah için gösterilen kaynaklar sabah vaktine özel değildir.',
      ar: 'الترتيب على ما جرى به العمل. والمصادر المذكورة لآية الكرسي و«رضيت بالله» والاستغفار غير مقيدة بالصباح.',
    },
  },
  {
    id: 'evening',
    title: { tr: 'Akşam zikirleri', ar: 'أذكار المساء' },
    entries: EVENING_ENTRIES,
    items: [
      { dhikrId: 'dua:ayetel-kursi' },
      { dhikrId: 'dua:amenerrasulu' },
      ...LAST_THREE_SURAHS,
      { dhikrId: 'dua:emseyna-ve-emsel-mulk' },
      { dhikrId: 'dua:allahumme-bike-emseyna' },
      ...MORNING_AND_EVENING_STEPS,
      { dhikrId: 'dua:euzu-bikelimatillah' },
      { dhikrId: 'dua:subhanallahi-ve-bihamdihi' },
    ],
    note: {
      tr: 'Sıralama yaygın uygulamaya göredir. Âyetü’l-Kürsî ve “Radîtü billâh” için gösterilen kaynaklar akşam vaktine özel değildir.',
      ar: 'الترتيب على ما جرى به العمل. والمصادر المذكورة لآية الكرسي و«رضيت بالله» غير مقيدة بالمساء.',
    },
  },
  {
    id: 'tesbihat',
    title: { tr: 'Namaz tesbihatı', ar: 'الأذكار بعد الصلاة' },
    entries: TESBIHAT_ENTRIES,
    items: [
      {
        dhikrId: 'dua:estagfirullah',
        count: 3,
        evidence: {
          arabic: 'إِذَا انْصَرَفَ مِنْ صَلَاتِهِ اسْتَغْفَرَ ثَلَاثًا',
          narration: { collection: 'muslim', number: 591, book: 5, chapter: 26, grade: 'sahih' },
        },
      },
      { dhikrId: 'dua:allahumme-entes-selam' },
      { dhikrId: 'dua:salavat', count: 1 },
      { dhikrId: 'dua:subhanallahi-vel-hamdu-lillah', count: 1 },
      { dhikrId: 'dua:ayetel-kursi' },
      { dhikrId: 'dua:subhanallah' },
      { dhikrId: 'dua:elhamdulillah' },
      { dhikrId: 'dua:allahu-ekber' },
      {
        dhikrId: 'dua:tehlil',
        count: 1,
        evidence: {
          arabic: 'وَقَالَ تَمَامَ الْمِائَةِ لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ',
          narration: { collection: 'muslim', number: 597, book: 5, chapter: 26, grade: 'sahih' },
        },
      },
    ],
    note: {
      tr: 'Sıralama Türkiye’deki uygulamaya göredir. Salavâtın, “Sübhânallâhi ve’l-hamdü lillâh”ın ve Âyetü’l-Kürsî’nin bu sıradaki yeri geleneğe dayanır.',
      ar: 'الترتيب على المعمول به في تركيا، وموضع الصلاة على النبي والباقيات الصالحات وآية الكرسي فيه مما جرت به العادة.',
    },
  },
];
