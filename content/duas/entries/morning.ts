import type { DuaEntry } from '../types';

export const MORNING_ENTRIES: DuaEntry[] = [
  {
    id: 'asbahna-ve-asbahal-mulk',
    title: { tr: 'Sabaha erdik, mülk Allah’ındır', ar: 'أصبحنا وأصبح الملك لله' },
    arabic:
      'أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَٰذَا الْيَوْمِ وَخَيْرَ مَا بَعْدَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَٰذَا الْيَوْمِ وَشَرِّ مَا بَعْدَهُ، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ',
    meaning:
      'Sabaha erdik; mülk de Allah’ın olarak sabaha erdi. Hamd Allah’a mahsustur. Allah’tan başka ilâh yoktur; O tektir, ortağı yoktur. Mülk O’nundur, hamd O’na mahsustur. O’nun her şeye gücü yeter. Rabbim! Senden bu günün ve sonrasının hayrını dilerim; bu günün ve sonrasının şerrinden sana sığınırım. Rabbim! Tembellikten ve yaşlılığın kötü hâllerinden sana sığınırım. Rabbim! Cehennem azabından ve kabir azabından sana sığınırım.',
    narration: { collection: 'muslim', number: 2723, book: 48, chapter: 18, grade: 'sahih' },
    adaptation: {
      description: {
        tr: 'Hadis akşam lafzını verir ve sabah da böyle dendiğini bildirir; metin sabaha uyarlanmış, râvinin ara sözü çıkarılmıştır.',
        ar: 'ورد الحديث بلفظ المساء وفيه أنه يقال في الصباح أيضًا؛ وقد صيغ هنا بلفظ الصباح دون كلام الراوي المعترض.',
      },
      substitutions: [
        { recited: 'أَصْبَحْنَا وَأَصْبَحَ', narrated: 'أَمْسَيْنَا وَأَمْسَى' },
        { recited: 'هَٰذَا الْيَوْمِ', narrated: 'هَٰذِهِ اللَّيْلَةِ' },
        { recited: 'بَعْدَهُ', narrated: 'بَعْدَهَا' },
        { recited: 'لَهُ الْمُلْكُ', narrated: 'قَالَ أُرَاهُ قَالَ فِيهِنَّ لَهُ الْمُلْكُ' },
      ],
    },
  },
  {
    id: 'allahumme-bike-asbahna',
    title: { tr: 'Seninle sabaha erdik', ar: 'اللهم بك أصبحنا' },
    arabic: 'اللَّهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ',
    meaning:
      'Allah’ım! Senin lütfunla sabaha erdik, senin lütfunla akşama erdik. Senin dilemenle yaşar, senin dilemenle ölürüz. Dirilip varacağımız yer de senin huzurundur.',
    narration: { collection: 'abudawud', number: 5068, book: 43, chapter: 110, grade: 'sahih' },
  },
  {
    id: 'beden-afiyeti',
    title: { tr: 'Beden, kulak ve göz için âfiyet', ar: 'اللهم عافني في بدني' },
    arabic: 'اللَّهُمَّ عَافِنِي فِي بَدَنِي، اللَّهُمَّ عَافِنِي فِي سَمْعِي، اللَّهُمَّ عَافِنِي فِي بَصَرِي، لَا إِلَٰهَ إِلَّا أَنْتَ',
    meaning:
      'Allah’ım! Bedenime âfiyet ver. Allah’ım! Kulağıma âfiyet ver. Allah’ım! Gözüme âfiyet ver. Senden başka ilâh yoktur.',
    narration: { collection: 'abudawud', number: 5090, book: 43, chapter: 110, grade: 'weak' },
    count: 3,
    note: { tr: 'Sabah ve akşam üçer kez okunur.', ar: 'يقال ثلاث مرات صباحًا ومساءً.' },
    keywords: ['sağlık', 'sıhhat'],
  },
  {
    id: 'af-ve-afiyet',
    title: { tr: 'Af ve âfiyet duası', ar: 'سؤال العفو والعافية' },
    arabic:
      'اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي الدُّنْيَا وَالْآخِرَةِ، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي، اللَّهُمَّ اسْتُرْ عَوْرَاتِي وَآمِنْ رَوْعَاتِي، وَاحْفَظْنِي مِنْ بَيْنِ يَدَيَّ وَمِنْ خَلْفِي، وَعَنْ يَمِينِي وَعَنْ شِمَالِي وَمِنْ فَوْقِي، وَأَعُوذُ بِكَ أَنْ أُغْتَالَ مِنْ تَحْتِي',
    meaning:
      'Allah’ım! Senden dünyada ve âhirette af ve âfiyet dilerim. Allah’ım! Dinim, dünyam, ailem ve malım için senden af ve âfiyet dilerim. Allah’ım! Ayıplarımı ört, korkularımı gider. Beni önümden, arkamdan, sağımdan, solumdan ve üstümden koru. Altımdan gelecek bir felâketle ansızın helâk olmaktan sana sığınırım.',
    narration: { collection: 'ibnmajah', number: 3871, book: 34, chapter: 14, grade: 'sahih' },
    note: { tr: 'Sabah ve akşam okunur.', ar: 'يقال صباحًا ومساءً.' },
    keywords: ['korunma', 'aile'],
  },
  {
    id: 'fatiras-semavat',
    title: { tr: 'Nefsin ve şeytanın şerrinden sığınma', ar: 'اللهم فاطر السماوات والأرض' },
    arabic:
      'اللَّهُمَّ فَاطِرَ السَّمَٰوَاتِ وَالْأَرْضِ، عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، رَبَّ كُلِّ شَيْءٍ وَمَلِيكَهُ، أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا أَنْتَ، أَعُوذُ بِكَ مِنْ شَرِّ نَفْسِي وَشَرِّ الشَّيْطَانِ وَشِرْكِهِ',
    meaning:
      'Gökleri ve yeri yoktan yaratan, görünmeyeni de görüneni de bilen, her şeyin Rabbi ve sahibi olan Allah’ım! Şahitlik ederim ki senden başka ilâh yoktur. Nefsimin şerrinden, şeytanın şerrinden ve onun şirke çağırmasından sana sığınırım.',
    narration: { collection: 'abudawud', number: 5067, book: 43, chapter: 110, grade: 'sahih' },
    note: { tr: 'Sabah, akşam ve yatarken okunur.', ar: 'يقال صباحًا ومساءً وعند النوم.' },
    keywords: ['nefis'],
  },
  {
    id: 'raditu-billahi-rabba',
    title: { tr: 'Rab olarak Allah’a razı oldum', ar: 'رضيت بالله ربًّا' },
    arabic: 'رَضِيتُ بِاللَّهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ رَسُولًا',
    meaning: 'Rab olarak Allah’a, din olarak İslâm’a, peygamber olarak Muhammed’e razı oldum.',
    narration: { collection: 'abudawud', number: 1529, book: 8, chapter: 26, grade: 'sahih' },
    keywords: ['rıza'],
  },
  {
    id: 'subhanallahi-adede-halkihi',
    title: { tr: 'Yarattıkları sayısınca tesbih', ar: 'سبحان الله وبحمده عدد خلقه' },
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، عَدَدَ خَلْقِهِ، وَرِضَا نَفْسِهِ، وَزِنَةَ عَرْشِهِ، وَمِدَادَ كَلِمَاتِهِ',
    meaning:
      'Yarattıklarının sayısınca, kendisinin razı olacağı kadar, arşının ağırlığınca ve kelimelerinin çokluğunca Allah’ı tesbih eder, O’na hamd ederim.',
    narration: { collection: 'muslim', number: 2726, book: 48, chapter: 19, grade: 'sahih' },
    count: 3,
    keywords: ['Cüveyriye'],
  },
  {
    id: 'faydali-ilim-temiz-rizik',
    title: { tr: 'Faydalı ilim ve temiz rızık', ar: 'سؤال العلم النافع والرزق الطيب' },
    arabic: 'اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا',
    meaning: 'Allah’ım! Senden faydalı ilim, temiz rızık ve kabul edilen amel dilerim.',
    narration: { collection: 'ibnmajah', number: 925, book: 5, chapter: 32, grade: 'weak' },
    note: { tr: 'Sabah namazından sonra okunur.', ar: 'يقال بعد صلاة الصبح.' },
    keywords: ['bereket', 'ders', 'sınav'],
  },
];
