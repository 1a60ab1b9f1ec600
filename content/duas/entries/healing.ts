import type { DuaEntry } from '../types';

export const HEALING_ENTRIES: DuaEntry[] = [
  {
    id: 'sifa-duasi',
    title: { tr: 'Şifa duası', ar: 'دعاء الشفاء' },
    arabic: 'اللَّهُمَّ رَبَّ النَّاسِ، أَذْهِبِ الْبَاسَ، اشْفِهِ وَأَنْتَ الشَّافِي، لَا شِفَاءَ إِلَّا شِفَاؤُكَ، شِفَاءً لَا يُغَادِرُ سَقَمًا',
    meaning:
      'Ey insanların Rabbi olan Allah’ım! Bu derdi gider, ona şifa ver; şifa veren sensin. Senin şifandan başka şifa yoktur. Öyle bir şifa ver ki hiçbir hastalık bırakmasın.',
    narration: { collection: 'bukhari', number: 5743, book: 76, chapter: 38, grade: 'sahih' },
    keywords: ['hastalık', 'rukye'],
  },
  {
    id: 'agri-duasi',
    title: { tr: 'Ağrı için dua', ar: 'دعاء الوجع' },
    arabic: 'أَعُوذُ بِاللَّهِ وَقُدْرَتِهِ مِنْ شَرِّ مَا أَجِدُ وَأُحَاذِرُ',
    meaning: 'Duyduğum acının ve korktuğum şeyin şerrinden Allah’a ve O’nun kudretine sığınırım.',
    narration: { collection: 'muslim', number: 2202, book: 39, chapter: 24, grade: 'sahih' },
    count: 7,
    note: {
      tr: 'El ağrıyan yere konur, üç kez “Bismillâh” denir, sonra bu dua yedi kez okunur.',
      ar: 'توضع اليد على موضع الألم، ويقال «بسم الله» ثلاثًا، ثم هذا الدعاء سبع مرات.',
    },
    keywords: ['sancı', 'baş ağrısı', 'diş ağrısı'],
  },
  {
    id: 'hasta-ziyareti',
    title: { tr: 'Hasta ziyaretinde', ar: 'دعاء عيادة المريض' },
    arabic: 'أَسْأَلُ اللَّهَ الْعَظِيمَ رَبَّ الْعَرْشِ الْعَظِيمِ أَنْ يَشْفِيَكَ',
    meaning: 'Büyük arşın Rabbi olan yüce Allah’tan sana şifa vermesini dilerim.',
    narration: { collection: 'abudawud', number: 3106, book: 21, chapter: 12, grade: 'hasan' },
    count: 7,
    keywords: ['hastalık'],
  },
  {
    id: 'hastaya-teselli',
    title: { tr: 'Hastaya geçmiş olsun derken', ar: 'ما يقال للمريض' },
    arabic: 'لَا بَأْسَ، طَهُورٌ إِنْ شَاءَ اللَّهُ',
    meaning: 'Zararı yok; Allah dilerse günahlardan arınma olur.',
    narration: { collection: 'bukhari', number: 3616, book: 61, chapter: 25, grade: 'sahih' },
  },
  {
    id: 'cebrailin-duasi',
    title: { tr: 'Cebrâil’in şifa duası', ar: 'رقية جبريل' },
    arabic: 'بِاسْمِ اللَّهِ أَرْقِيكَ، مِنْ كُلِّ شَيْءٍ يُؤْذِيكَ، مِنْ شَرِّ كُلِّ نَفْسٍ أَوْ عَيْنِ حَاسِدٍ، اللَّهُ يَشْفِيكَ، بِاسْمِ اللَّهِ أَرْقِيكَ',
    meaning:
      'Sana eziyet veren her şeye, her canlının ve her hasetçi gözün şerrine karşı sana Allah’ın adıyla okuyorum. Allah sana şifa versin. Sana Allah’ın adıyla okuyorum.',
    narration: { collection: 'muslim', number: 2186, book: 39, chapter: 16, grade: 'sahih' },
    keywords: ['nazar', 'rukye', 'haset'],
  },
  {
    id: 'her-derde-sifa',
    title: { tr: 'Her derde karşı şifa dileği', ar: 'باسم الله يبريك' },
    arabic: 'بِاسْمِ اللَّهِ يُبْرِيكَ، وَمِنْ كُلِّ دَاءٍ يَشْفِيكَ، وَمِنْ شَرِّ حَاسِدٍ إِذَا حَسَدَ، وَشَرِّ كُلِّ ذِي عَيْنٍ',
    meaning:
      'Allah’ın adıyla. O seni iyileştirsin, her derdine şifa versin; haset ettiğinde hasetçinin şerrinden ve nazarı değen herkesin şerrinden seni kurtarsın.',
    narration: { collection: 'muslim', number: 2185, book: 39, chapter: 16, grade: 'sahih' },
    keywords: ['nazar', 'rukye', 'haset'],
  },
  {
    id: 'yara-duasi',
    title: { tr: 'Yara ve çıban için dua', ar: 'رقية القرحة والجرح' },
    arabic: 'بِاسْمِ اللَّهِ، تُرْبَةُ أَرْضِنَا، بِرِيقَةِ بَعْضِنَا، لِيُشْفَى بِهِ سَقِيمُنَا، بِإِذْنِ رَبِّنَا',
    meaning:
      'Allah’ın adıyla. Bu, yerimizin toprağı ile birimizin tükürüğüdür; Rabbimizin izniyle hastamız onunla şifa bulsun.',
    narration: { collection: 'muslim', number: 2194, book: 39, chapter: 21, grade: 'sahih' },
    keywords: ['rukye'],
  },
  {
    id: 'agir-hastaliktan-siginma',
    title: { tr: 'Ağır hastalıklardan sığınma', ar: 'التعوذ من سيئ الأسقام' },
    arabic: 'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْبَرَصِ وَالْجُنُونِ وَالْجُذَامِ، وَمِنْ سَيِّئِ الْأَسْقَامِ',
    meaning:
      'Allah’ım! Alaca hastalığından, aklımı yitirmekten, cüzzamdan ve kötü hastalıklardan sana sığınırım.',
    narration: { collection: 'abudawud', number: 1554, book: 8, chapter: 32, grade: 'weak' },
    keywords: ['salgın'],
  },
  {
    id: 'sifa-senin-elindedir',
    title: { tr: 'Şifa senin elindedir', ar: 'بيدك الشفاء' },
    arabic: 'امْسَحِ الْبَاسَ رَبَّ النَّاسِ، بِيَدِكَ الشِّفَاءُ، لَا كَاشِفَ لَهُ إِلَّا أَنْتَ',
    meaning:
      'Ey insanların Rabbi, bu derdi silip al! Şifa senin elindedir. Onu senden başka giderecek yoktur.',
    narration: { collection: 'bukhari', number: 5744, book: 76, chapter: 38, grade: 'sahih' },
    keywords: ['hastalık', 'rukye'],
  },
  {
    id: 'dert-agirlasinca',
    title: { tr: 'Dert ağırlaşınca', ar: 'دعاء من اشتد به الضر' },
    arabic: 'اللَّهُمَّ أَحْيِنِي مَا كَانَتِ الْحَيَاةُ خَيْرًا لِي، وَتَوَفَّنِي إِذَا كَانَتِ الْوَفَاةُ خَيْرًا لِي',
    meaning:
      'Allah’ım! Yaşamak benim için hayırlı olduğu sürece beni yaşat; ölüm benim için hayırlı olduğunda canımı al.',
    narration: { collection: 'bukhari', number: 6351, book: 80, chapter: 30, grade: 'sahih' },
    note: {
      tr: 'Peygamberimiz, bir dert yüzünden ölümü istemeyi yasaklamış, onun yerine bu duayı öğretmiştir.',
      ar: 'نهى النبي صلى الله عليه وسلم عن تمني الموت لضر نزل، وأرشد إلى هذا الدعاء.',
    },
    keywords: ['hastalık', 'sabır'],
  },
];
