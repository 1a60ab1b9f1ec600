import type { DuaEntry } from '../types';

export const WORSHIP_ENTRIES: DuaEntry[] = [
  {
    id: 'abdestten-sonra',
    title: { tr: 'Abdestten sonra', ar: 'الذكر بعد الوضوء' },
    arabic: 'أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ',
    meaning:
      'Şahitlik ederim ki Allah’tan başka ilâh yoktur; O tektir, ortağı yoktur. Yine şahitlik ederim ki Muhammed O’nun kulu ve elçisidir.',
    narration: { collection: 'muslim', number: 234, book: 2, chapter: 6, grade: 'sahih' },
  },
  {
    id: 'ezan-duasi',
    title: { tr: 'Ezan duası', ar: 'الدعاء بعد الأذان' },
    arabic:
      'اللَّهُمَّ رَبَّ هَٰذِهِ الدَّعْوَةِ التَّامَّةِ، وَالصَّلَاةِ الْقَائِمَةِ، آتِ مُحَمَّدًا الْوَسِيلَةَ وَالْفَضِيلَةَ، وَابْعَثْهُ مَقَامًا مَحْمُودًا الَّذِي وَعَدْتَهُ',
    meaning:
      'Ey bu eksiksiz çağrının ve kılınacak namazın Rabbi olan Allah’ım! Muhammed’e vesîleyi ve fazileti ver; onu, kendisine vaat ettiğin övülmüş makama ulaştır.',
    narration: { collection: 'bukhari', number: 614, book: 10, chapter: 8, grade: 'sahih' },
    keywords: ['ezandan sonra', 'vesile'],
  },
  {
    id: 'camiye-giderken',
    title: { tr: 'Camiye giderken (Nur duası)', ar: 'دعاء الذهاب إلى المسجد' },
    arabic:
      'اللَّهُمَّ اجْعَلْ فِي قَلْبِي نُورًا، وَفِي لِسَانِي نُورًا، وَاجْعَلْ فِي سَمْعِي نُورًا، وَاجْعَلْ فِي بَصَرِي نُورًا، وَاجْعَلْ مِنْ خَلْفِي نُورًا، وَمِنْ أَمَامِي نُورًا، وَاجْعَلْ مِنْ فَوْقِي نُورًا، وَمِنْ تَحْتِي نُورًا، اللَّهُمَّ أَعْطِنِي نُورًا',
    meaning:
      'Allah’ım! Kalbime nur, dilime nur, kulağıma nur, gözüme nur ver. Arkama nur, önüme nur, üstüme nur, altıma nur koy. Allah’ım! Bana nur ihsan et.',
    narration: { collection: 'muslim', number: 763, book: 6, chapter: 26, grade: 'sahih' },
    keywords: ['mescit', 'mescid'],
  },
  {
    id: 'camiye-girerken',
    title: { tr: 'Camiye girerken', ar: 'دعاء دخول المسجد' },
    arabic: 'اللَّهُمَّ افْتَحْ لِي أَبْوَابَ رَحْمَتِكَ',
    meaning: 'Allah’ım! Bana rahmetinin kapılarını aç.',
    narration: { collection: 'muslim', number: 713, book: 6, chapter: 10, grade: 'sahih' },
    keywords: ['mescit', 'mescid'],
  },
  {
    id: 'camiden-cikarken',
    title: { tr: 'Camiden çıkarken', ar: 'دعاء الخروج من المسجد' },
    arabic: 'اللَّهُمَّ إِنِّي أَسْأَلُكَ مِنْ فَضْلِكَ',
    meaning: 'Allah’ım! Senin lütfundan isterim.',
    narration: { collection: 'muslim', number: 713, book: 6, chapter: 10, grade: 'sahih' },
    keywords: ['mescit', 'mescid'],
  },
  {
    id: 'subhaneke',
    title: { tr: 'Sübhâneke', ar: 'دعاء الاستفتاح' },
    arabic: 'سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، وَتَبَارَكَ اسْمُكَ، وَتَعَالَى جَدُّكَ، وَلَا إِلَٰهَ غَيْرُكَ',
    meaning:
      'Allah’ım! Seni her eksiklikten tenzih eder, sana hamd ederim. Adın mübarektir, şanın yücedir. Senden başka ilâh yoktur.',
    narration: { collection: 'abudawud', number: 775, book: 2, chapter: 129, grade: 'hasan' },
  },
  {
    id: 'ruku-ve-secdede',
    title: { tr: 'Rükû ve secdede', ar: 'دعاء الركوع والسجود' },
    arabic: 'سُبْحَانَكَ اللَّهُمَّ رَبَّنَا وَبِحَمْدِكَ، اللَّهُمَّ اغْفِرْ لِي',
    meaning:
      'Rabbimiz olan Allah’ım! Seni her eksiklikten tenzih eder, sana hamd ederim. Allah’ım! Beni bağışla.',
    narration: { collection: 'muslim', number: 484, book: 4, chapter: 42, grade: 'sahih' },
  },
  {
    id: 'tahiyyat',
    title: { tr: 'Ettehiyyâtü', ar: 'التشهد' },
    arabic:
      'التَّحِيَّاتُ لِلَّهِ وَالصَّلَوَاتُ وَالطَّيِّبَاتُ، السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ، السَّلَامُ عَلَيْنَا وَعَلَى عِبَادِ اللَّهِ الصَّالِحِينَ، أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا اللَّهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ',
    meaning:
      'Bütün tâzimler, dualar ve güzellikler Allah’a mahsustur. Ey Peygamber! Selâm, Allah’ın rahmeti ve bereketleri senin üzerine olsun. Selâm bize ve Allah’ın sâlih kullarına olsun. Şahitlik ederim ki Allah’tan başka ilâh yoktur. Yine şahitlik ederim ki Muhammed O’nun kulu ve elçisidir.',
    narration: { collection: 'bukhari', number: 7381, book: 97, chapter: 5, grade: 'sahih' },
    keywords: ['tahiyyat', 'ettahiyyatü', 'teşehhüd'],
  },
  {
    id: 'zikir-ve-sukur-icin-yardim',
    title: { tr: 'Zikir ve şükür için yardım', ar: 'اللهم أعني على ذكرك' },
    arabic: 'اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ',
    meaning: 'Allah’ım! Seni anmam, sana şükretmem ve sana güzelce kulluk etmem için bana yardım et.',
    narration: { collection: 'abudawud', number: 1522, book: 8, chapter: 26, grade: 'sahih' },
    note: { tr: 'Her namazın ardından okunur.', ar: 'يقال دبر كل صلاة.' },
    keywords: ['namazdan sonra', 'Muâz'],
  },
  {
    id: 'la-mania-lima-atayte',
    title: { tr: 'Verdiğine engel olacak yoktur', ar: 'اللهم لا مانع لما أعطيت' },
    arabic: 'اللَّهُمَّ لَا مَانِعَ لِمَا أَعْطَيْتَ، وَلَا مُعْطِيَ لِمَا مَنَعْتَ، وَلَا يَنْفَعُ ذَا الْجَدِّ مِنْكَ الْجَدُّ',
    meaning:
      'Allah’ım! Senin verdiğine engel olacak, engellediğini de verecek yoktur. Varlık sahibine varlığı sana karşı fayda vermez.',
    narration: { collection: 'muslim', number: 593, book: 5, chapter: 26, grade: 'sahih' },
    note: { tr: 'Namazdan sonra okunur.', ar: 'يقال بعد الصلاة.' },
    keywords: ['namazdan sonra'],
  },
  {
    id: 'vitirden-sonra',
    title: { tr: 'Vitir namazından sonra', ar: 'الذكر بعد الوتر' },
    arabic: 'سُبْحَانَ الْمَلِكِ الْقُدُّوسِ',
    meaning: 'Mülkün sahibi ve her kusurdan arınmış olan Allah’ı tesbih ederim.',
    narration: { collection: 'nasai', number: 1732, book: 20, chapter: 48, grade: 'sahih' },
    count: 3,
  },
  {
    id: 'istihare-duasi',
    title: { tr: 'İstihâre duası', ar: 'دعاء الاستخارة' },
    arabic:
      'اللَّهُمَّ إِنِّي أَسْتَخِيرُكَ بِعِلْمِكَ، وَأَسْتَقْدِرُكَ بِقُدْرَتِكَ، وَأَسْأَلُكَ مِنْ فَضْلِكَ الْعَظِيمِ، فَإِنَّكَ تَقْدِرُ وَلَا أَقْدِرُ، وَتَعْلَمُ وَلَا أَعْلَمُ، وَأَنْتَ عَلَّامُ الْغُيُوبِ، اللَّهُمَّ إِنْ كُنْتَ تَعْلَمُ أَنَّ هَٰذَا الْأَمْرَ خَيْرٌ لِي فِي دِينِي وَمَعَاشِي وَعَاقِبَةِ أَمْرِي، فَاقْدُرْهُ لِي، وَإِنْ كُنْتَ تَعْلَمُ أَنَّ هَٰذَا الْأَمْرَ شَرٌّ لِي فِي دِينِي وَمَعَاشِي وَعَاقِبَةِ أَمْرِي، فَاصْرِفْهُ عَنِّي وَاصْرِفْنِي عَنْهُ، وَاقْدُرْ لِيَ الْخَيْرَ حَيْثُ كَانَ، ثُمَّ رَضِّنِي بِهِ',
    meaning:
      'Allah’ım! İlminle senden hayırlı olanı diler, kudretinle senden güç ister, büyük lütfundan dilerim. Çünkü senin gücün yeter, benimki yetmez; sen bilirsin, ben bilmem. Sen bütün gizlilikleri bilensin. Allah’ım! Bu işin dinim, geçimim ve âkıbetim için hayırlı olduğunu biliyorsan onu bana nasip et. Bu işin dinim, geçimim ve âkıbetim için kötü olduğunu biliyorsan onu benden, beni de ondan uzaklaştır. Hayır neredeyse bana onu nasip et, sonra beni ona razı kıl.',
    narration: { collection: 'bukhari', number: 6382, book: 80, chapter: 48, grade: 'sahih' },
    adaptation: {
      description: {
        tr: 'Râvinin iki lafız arasındaki tereddüdünü bildiren ara sözleri çıkarılmıştır.',
        ar: 'حُذف من النص شكّ الراوي في اللفظ.',
      },
      substitutions: [
        { recited: 'فَاقْدُرْهُ', narrated: 'أَوْ قَالَ عَاجِلِ أَمْرِي وَآجِلِهِ فَاقْدُرْهُ' },
        { recited: 'فَاصْرِفْهُ', narrated: 'أَوْ قَالَ فِي عَاجِلِ أَمْرِي وَآجِلِهِ فَاصْرِفْهُ' },
      ],
    },
    note: {
      tr: 'İki rekât nafile namazdan sonra okunur; “bu iş” derken karar verilecek iş anılır.',
      ar: 'يقال بعد ركعتين من غير الفريضة، ويسمّي الداعي حاجته.',
    },
    keywords: ['karar', 'hayırlısı'],
  },
  {
    id: 'telbiye',
    title: { tr: 'Telbiye', ar: 'التلبية' },
    arabic: 'لَبَّيْكَ اللَّهُمَّ لَبَّيْكَ، لَبَّيْكَ لَا شَرِيكَ لَكَ لَبَّيْكَ، إِنَّ الْحَمْدَ وَالنِّعْمَةَ لَكَ وَالْمُلْكَ، لَا شَرِيكَ لَكَ',
    meaning:
      'Buyur Allah’ım, emrindeyim! Emrindeyim, senin ortağın yoktur, emrindeyim! Hamd de nimet de mülk de senindir. Senin ortağın yoktur.',
    narration: { collection: 'muslim', number: 1184, book: 15, chapter: 3, grade: 'sahih' },
    keywords: ['hac', 'umre', 'lebbeyk'],
  },
];
