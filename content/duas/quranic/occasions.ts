import type { TranslatedDuaEntry } from './types';

export const FRIDAY_VERSES: TranslatedDuaEntry[] = [
  {
    id: 'cuma-ayetleri',
    title: { tr: 'Cuma ayetleri', ar: 'آيات الجمعة' },
    range: { surah: 62, fromAyah: 9, toAyah: 11 },
    meaning:
      'Ey iman edenler! Cuma günü namaza çağrıldığında Allah’ı anmaya koşun ve alışverişi bırakın. Bilirseniz bu sizin için daha hayırlıdır. Namaz bitince yeryüzüne dağılın, Allah’ın lütfundan nasibinizi arayın ve Allah’ı çok anın ki kurtuluşa eresiniz. Onlar bir ticaret ya da eğlence görünce dağılıp ona gittiler ve seni ayakta bıraktılar. De ki: Allah katındaki, eğlenceden de ticaretten de hayırlıdır. Allah rızık verenlerin en hayırlısıdır.',
  },
  {
    id: 'salavat-ayeti',
    title: { tr: 'Salavât ayeti', ar: 'آية الصلاة على النبي' },
    range: { surah: 33, fromAyah: 56, toAyah: 56 },
    meaning:
      'Şüphesiz Allah ve melekleri Peygamber’e salât ederler. Ey iman edenler! Siz de ona salât edin ve gönülden selâm verin.',
    note: { tr: 'Cuma hutbesinden önce okunması gelenektir.', ar: 'جرت العادة بتلاوتها قبل خطبة الجمعة.' },
  },
  {
    id: 'hutbe-ayeti',
    title: { tr: 'Adalet ve ihsan ayeti', ar: 'آية العدل والإحسان' },
    range: { surah: 16, fromAyah: 90, toAyah: 90, fromWord: 1 },
    meaning:
      'Şüphesiz Allah adaleti, iyiliği ve yakınlara vermeyi emreder; hayâsızlığı, kötülüğü ve azgınlığı yasaklar. Düşünüp tutasınız diye size öğüt verir.',
    note: {
      tr: 'Cuma hutbesinin sonunda okunması gelenektir.',
      ar: 'جرت العادة بتلاوتها في ختام خطبة الجمعة.',
    },
    keywords: ['hutbe'],
  },
];

export const EVIL_EYE_VERSE: TranslatedDuaEntry = {
  id: 'nazar-ayeti',
  title: { tr: 'Nazar ayeti', ar: 'آية العين' },
  range: { surah: 68, fromAyah: 51, toAyah: 52 },
  meaning:
    'İnkâr edenler Kur’an’ı işittiklerinde neredeyse seni bakışlarıyla devireceklerdi. “O kesinlikle bir deli” diyorlar. Oysa Kur’an, âlemler için bir öğütten başka bir şey değildir.',
  note: { tr: 'Nazara karşı okunması geleneğe dayanır.', ar: 'قراءتها لدفع العين مما جرت به العادة.' },
};
