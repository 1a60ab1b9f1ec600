import type { DuaEntry } from '../types';

export const SLEEP_ENTRIES: DuaEntry[] = [
  {
    id: 'uyaninca',
    title: { tr: 'Uyanınca', ar: 'دعاء الاستيقاظ' },
    arabic: 'الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَ مَا أَمَاتَنَا وَإِلَيْهِ النُّشُورُ',
    meaning: 'Bizi öldürdükten sonra dirilten Allah’a hamd olsun. Dirilip varacağımız yer O’nun huzurudur.',
    narration: { collection: 'bukhari', number: 6312, book: 80, chapter: 7, grade: 'sahih' },
    keywords: ['uyanma', 'kalkınca', 'sabah'],
  },
  {
    id: 'yatarken',
    title: { tr: 'Yatarken', ar: 'دعاء النوم' },
    arabic: 'بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا',
    meaning: 'Allah’ım! Senin adınla ölür, senin adınla dirilirim.',
    narration: { collection: 'bukhari', number: 6324, book: 80, chapter: 16, grade: 'sahih' },
    keywords: ['uyumadan önce', 'yatmadan önce', 'gece'],
  },
  {
    id: 'yataga-uzaninca',
    title: { tr: 'Yatağa uzanınca', ar: 'باسمك ربي وضعت جنبي' },
    arabic:
      'بِاسْمِكَ رَبِّ وَضَعْتُ جَنْبِي وَبِكَ أَرْفَعُهُ، إِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا، وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا بِمَا تَحْفَظُ بِهِ عِبَادَكَ الصَّالِحِينَ',
    meaning:
      'Rabbim! Senin adınla yanımı yatağa koydum, senin yardımınla kaldırırım. Canımı alırsan ona merhamet et; geri gönderirsen sâlih kullarını koruduğun gibi onu da koru.',
    narration: { collection: 'bukhari', number: 6320, book: 80, chapter: 13, grade: 'sahih' },
    keywords: ['yatarken', 'gece'],
  },
  {
    id: 'uykudan-once-teslimiyet',
    title: { tr: 'Uykudan önce teslimiyet duası', ar: 'اللهم أسلمت نفسي إليك' },
    arabic:
      'اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ، وَوَجَّهْتُ وَجْهِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَغْبَةً وَرَهْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ، وَنَبِيِّكَ الَّذِي أَرْسَلْتَ',
    meaning:
      'Allah’ım! Rahmetini umarak ve senden korkarak kendimi sana teslim ettim, yüzümü sana çevirdim, işimi sana bıraktım, sırtımı sana dayadım. Senden yine sana sığınmaktan başka ne bir sığınak ne de bir kurtuluş vardır. İndirdiğin kitabına ve gönderdiğin peygamberine iman ettim.',
    narration: { collection: 'bukhari', number: 6315, book: 80, chapter: 9, grade: 'sahih' },
    note: { tr: 'Sağ yana yatarak okunur.', ar: 'يقال بعد الاضطجاع على الشق الأيمن.' },
    keywords: ['yatarken', 'gece'],
  },
  {
    id: 'yatarken-sukur',
    title: { tr: 'Yatarken şükür', ar: 'الحمد عند النوم' },
    arabic: 'الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا، وَكَفَانَا وَآوَانَا، فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُئْوِيَ',
    meaning:
      'Bizi yediren, içiren, ihtiyacımızı gideren ve barındıran Allah’a hamd olsun. İhtiyacını gidereni de barındıranı da olmayan nice kimse var.',
    narration: { collection: 'muslim', number: 2715, book: 48, chapter: 17, grade: 'sahih' },
    keywords: ['gece'],
  },
  {
    id: 'yatarken-afiyet',
    title: { tr: 'Yatarken âfiyet dileği', ar: 'اللهم خلقت نفسي' },
    arabic:
      'اللَّهُمَّ خَلَقْتَ نَفْسِي وَأَنْتَ تَوَفَّاهَا، لَكَ مَمَاتُهَا وَمَحْيَاهَا، إِنْ أَحْيَيْتَهَا فَاحْفَظْهَا، وَإِنْ أَمَتَّهَا فَاغْفِرْ لَهَا، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَافِيَةَ',
    meaning:
      'Allah’ım! Canımı sen yarattın, onu alacak olan da sensin. Ölümü de hayatı da senindir. Yaşatırsan onu koru, öldürürsen onu bağışla. Allah’ım! Senden âfiyet dilerim.',
    narration: { collection: 'muslim', number: 2712, book: 48, chapter: 17, grade: 'sahih' },
    keywords: ['gece'],
  },
];
