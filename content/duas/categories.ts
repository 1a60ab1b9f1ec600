import { BEREAVEMENT_ENTRIES } from './entries/bereavement';
import { DHIKR_ENTRIES } from './entries/dhikr';
import { DISTRESS_ENTRIES } from './entries/distress';
import { FORGIVENESS_ENTRIES } from './entries/forgiveness';
import { GUIDANCE_ENTRIES } from './entries/guidance';
import { HEALING_ENTRIES } from './entries/healing';
import { HOME_ENTRIES } from './entries/home';
import { MEAL_ENTRIES } from './entries/meals';
import { NATURE_ENTRIES } from './entries/nature';
import { PROTECTION_ENTRIES } from './entries/protection';
import { SALAWAT_ENTRIES } from './entries/salawat';
import { SLEEP_ENTRIES } from './entries/sleep';
import { TRAVEL_ENTRIES } from './entries/travel';
import { WORSHIP_ENTRIES } from './entries/worship';
import { EVIL_EYE_VERSE, FRIDAY_VERSES } from './quranic/occasions';
import { PROPHETS_PRAYERS } from './quranic/prophets';
import { LAST_THREE_SURAHS, SEQUENCES } from './sequences';
import type { CategoryEntry } from './types';

/** In display order. */
export const CATEGORIES: CategoryEntry[] = [
  ...SEQUENCES,
  { id: 'dhikr', title: { tr: 'Zikirler', ar: 'الأذكار' }, entries: DHIKR_ENTRIES },
  { id: 'salawat', title: { tr: 'Salavâtlar', ar: 'الصلاة على النبي' }, entries: SALAWAT_ENTRIES },
  {
    id: 'protection',
    title: { tr: 'Korunma duaları', ar: 'أدعية التحصين' },
    entries: [...PROTECTION_ENTRIES, EVIL_EYE_VERSE],
    items: [{ dhikrId: 'dua:muhammed-siginma' }, ...LAST_THREE_SURAHS],
  },
  {
    id: 'healing',
    title: { tr: 'Şifa duaları', ar: 'أدعية الشفاء' },
    entries: HEALING_ENTRIES,
    items: [{ dhikrId: 'dua:eyyub-sifa' }, { dhikrId: 'dua:beden-afiyeti' }],
  },
  { id: 'prophets', title: { tr: 'Peygamber duaları', ar: 'أدعية الأنبياء' }, entries: PROPHETS_PRAYERS },
  { id: 'friday', title: { tr: 'Cuma ayetleri', ar: 'آيات الجمعة' }, entries: FRIDAY_VERSES },
  {
    id: 'worship',
    title: { tr: 'Namaz ve ibadet', ar: 'الصلاة والعبادة' },
    entries: WORSHIP_ENTRIES,
    items: [{ dhikrId: 'dua:salli-barik' }, { dhikrId: 'dua:rabbena-atina' }],
  },
  {
    id: 'sleep',
    title: { tr: 'Uyku ve uyanış', ar: 'النوم والاستيقاظ' },
    entries: SLEEP_ENTRIES,
    items: [{ dhikrId: 'dua:ayetel-kursi' }, { dhikrId: 'dua:amenerrasulu' }],
  },
  { id: 'meals', title: { tr: 'Yemek ve iftar', ar: 'الطعام والإفطار' }, entries: MEAL_ENTRIES },
  { id: 'home', title: { tr: 'Ev ve günlük hayat', ar: 'البيت والحياة اليومية' }, entries: HOME_ENTRIES },
  { id: 'travel', title: { tr: 'Yolculuk', ar: 'السفر' }, entries: TRAVEL_ENTRIES },
  {
    id: 'distress',
    title: { tr: 'Sıkıntı ve borç', ar: 'الكرب والدَّين' },
    entries: DISTRESS_ENTRIES,
    items: [{ dhikrId: 'dua:yunus-tesbih' }, { dhikrId: 'dua:hasbunallah' }],
  },
  {
    id: 'forgiveness',
    title: { tr: 'Tövbe ve bağışlanma', ar: 'التوبة والاستغفار' },
    entries: FORGIVENESS_ENTRIES,
    items: [{ dhikrId: 'dua:estagfirullah' }],
  },
  { id: 'guidance', title: { tr: 'Hidayet ve hayır', ar: 'جوامع الدعاء' }, entries: GUIDANCE_ENTRIES },
  { id: 'nature', title: { tr: 'Yağmur ve gökyüzü', ar: 'المطر والريح والهلال' }, entries: NATURE_ENTRIES },
  {
    id: 'bereavement',
    title: { tr: 'Vefat ve tâziye', ar: 'الجنائز والتعزية' },
    entries: BEREAVEMENT_ENTRIES,
  },
];

export const COMMON_DHIKR_IDS = [
  'subhanallah',
  'elhamdulillah',
  'allahu-ekber',
  'estagfirullah',
  'la-ilahe-illallah',
  'salavat',
  'subhanallahi-ve-bihamdihi',
  'la-havle',
  'hasbunallah',
  'subhanallahil-azim',
  'subhanallahi-vel-hamdu-lillah',
  'tehlil',
];
