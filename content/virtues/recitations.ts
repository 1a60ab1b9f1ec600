import { DISPUTED_GRADE_NOTE, MUADH_NOTE, PAIRS_NOTE } from './notes';
import type { VirtueEntry } from './types';

/** Narrations of when the Prophet recited a surah. */
export const RECITATIONS: VirtueEntry[] = [
  {
    surahs: [3],
    arabic:
      'اسْتَيْقَظَ رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، فَجَلَسَ يَمْسَحُ النَّوْمَ عَنْ وَجْهِهِ بِيَدِهِ، ثُمَّ قَرَأَ الْعَشْرَ الْآيَاتِ الْخَوَاتِمَ مِنْ سُورَةِ آلِ عِمْرَانَ',
    meaning:
      'Resûlullah (gece) uyandı, oturup eliyle yüzünden uykuyu sildi; sonra Âl-i İmrân sûresinin son on ayetini okudu.',
    narration: { collection: 'bukhari', number: 183, book: 4, chapter: 36, grade: 'sahih' },
  },
  {
    surahs: [4],
    arabic:
      'قَالَ لِي النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: اقْرَأْ عَلَيَّ. قُلْتُ: يَا رَسُولَ اللَّهِ، آقْرَأُ عَلَيْكَ وَعَلَيْكَ أُنْزِلَ؟ قَالَ: نَعَمْ. فَقَرَأْتُ سُورَةَ النِّسَاءِ',
    meaning:
      '(İbn Mes’ûd anlatıyor:) Hz. Peygamber “Bana Kur’an oku” buyurdu. “Ey Allah’ın Resûlü, Kur’an sana indirilmişken ben mi sana okuyayım?” dedim. “Evet” buyurdu. Ben de Nisâ sûresini okudum.',
    narration: { collection: 'bukhari', number: 5050, book: 66, chapter: 33, grade: 'sahih' },
  },
  {
    surahs: [5],
    arabic: 'قَامَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ بِآيَةٍ حَتَّى أَصْبَحَ يُرَدِّدُهَا، وَالْآيَةُ: «إِنْ تُعَذِّبْهُمْ فَإِنَّهُمْ عِبَادُكَ»',
    meaning:
      'Hz. Peygamber bir gece sabaha kadar namazda tek bir ayeti tekrarladı. Bu, “Onlara azap edersen, onlar senin kullarındır” ayetiydi (Mâide 118).',
    narration: { collection: 'ibnmajah', number: 1350, book: 5, chapter: 179, grade: 'hasan' },
  },
  {
    surahs: [7],
    arabic: 'أَنَّ رَسُولَ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ قَرَأَ فِي صَلَاةِ الْمَغْرِبِ بِسُورَةِ الْأَعْرَافِ، فَرَّقَهَا فِي رَكْعَتَيْنِ',
    meaning: 'Resûlullah akşam namazında A’râf sûresini iki rekâta bölerek okudu.',
    narration: { collection: 'nasai', number: 991, book: 11, chapter: 67, grade: 'sahih' },
  },
  {
    surahs: [17, 39],
    arabic: 'كَانَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ لَا يَنَامُ حَتَّى يَقْرَأَ الزُّمَرَ وَبَنِي إِسْرَائِيلَ',
    meaning: 'Hz. Peygamber, Zümer ve İsrâ sûrelerini okumadan uyumazdı.',
    narration: { collection: 'tirmidhi', number: 3405, book: 48, chapter: 22, grade: 'hasan' },
  },
  {
    surahs: [23],
    arabic: 'صَلَّى لَنَا النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ الصُّبْحَ بِمَكَّةَ، فَاسْتَفْتَحَ سُورَةَ الْمُؤْمِنِينَ',
    meaning: 'Hz. Peygamber Mekke’de bize sabah namazını kıldırdı ve Mü’minûn sûresini okumaya başladı.',
    narration: { collection: 'muslim', number: 455, book: 4, chapter: 35, grade: 'sahih' },
  },
  {
    surahs: [30],
    arabic: 'عَنِ النَّبِيِّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ أَنَّهُ صَلَّى صَلَاةَ الصُّبْحِ فَقَرَأَ الرُّومَ',
    meaning: 'Hz. Peygamber sabah namazını kıldı ve Rûm sûresini okudu.',
    narration: { collection: 'nasai', number: 947, book: 11, chapter: 41, grade: 'weak' },
    notes: [DISPUTED_GRADE_NOTE],
  },
  {
    surahs: [31, 51],
    arabic: 'كُنَّا نُصَلِّي خَلْفَ النَّبِيِّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ الظُّهْرَ، فَنَسْمَعُ مِنْهُ الْآيَةَ بَعْدَ الْآيَاتِ مِنْ سُورَةِ لُقْمَانَ وَالذَّارِيَاتِ',
    meaning:
      'Hz. Peygamber’in arkasında öğle namazını kılar, okuduğu Lokmân ve Zâriyât sûrelerinden ara ara bir ayet işitirdik.',
    narration: { collection: 'nasai', number: 971, book: 11, chapter: 55, grade: 'weak' },
  },
  {
    surahs: [32, 76],
    arabic:
      'كَانَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ يَقْرَأُ فِي الْجُمُعَةِ فِي صَلَاةِ الْفَجْرِ «الم تَنْزِيلُ» السَّجْدَةَ، وَ«هَلْ أَتَى عَلَى الْإِنْسَانِ»',
    meaning: 'Hz. Peygamber cuma günü sabah namazında Secde ve İnsân sûrelerini okurdu.',
    narration: { collection: 'bukhari', number: 891, book: 11, chapter: 10, grade: 'sahih' },
  },
  {
    surahs: [32, 67],
    arabic: 'كَانَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ لَا يَنَامُ حَتَّى يَقْرَأَ بِتَنْزِيلَ السَّجْدَةِ وَبِتَبَارَكَ',
    meaning: 'Hz. Peygamber, Secde ve Mülk sûrelerini okumadan uyumazdı.',
    narration: { collection: 'tirmidhi', number: 3404, book: 48, chapter: 22, grade: 'weak' },
    notes: [DISPUTED_GRADE_NOTE],
  },
  {
    surahs: [37],
    arabic: 'كَانَ رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ يَأْمُرُ بِالتَّخْفِيفِ، وَيَؤُمُّنَا بِالصَّافَّاتِ',
    meaning: 'Resûlullah namazın hafif kıldırılmasını emreder, bize de Sâffât sûresiyle namaz kıldırırdı.',
    narration: { collection: 'nasai', number: 826, book: 10, chapter: 36, grade: 'hasan' },
  },
  {
    surahs: [38],
    arabic: 'أَنَّ النَّبِيَّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ سَجَدَ فِي «ص»، وَقَالَ: سَجَدَهَا دَاوُدُ تَوْبَةً، وَنَسْجُدُهَا شُكْرًا',
    meaning:
      'Hz. Peygamber Sâd sûresinde secde etti ve “Dâvûd bu secdeyi tövbe için yapmıştı; biz ise şükür için yaparız” buyurdu.',
    narration: { collection: 'nasai', number: 957, book: 11, chapter: 48, grade: 'sahih' },
  },
  {
    surahs: [50],
    arabic: 'مَا حَفِظْتُ «ق» إِلَّا مِنْ فِي رَسُولِ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، يَخْطُبُ بِهَا كُلَّ جُمُعَةٍ',
    meaning:
      '(Hârise b. Nu’mân’ın kızı anlatıyor:) Kâf sûresini bizzat Resûlullah’ın ağzından ezberledim; her cuma hutbede onu okurdu.',
    narration: { collection: 'muslim', number: 873, book: 7, chapter: 13, grade: 'sahih' },
  },
  {
    surahs: [50, 54],
    arabic:
      'مَا كَانَ يَقْرَأُ بِهِ رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ فِي الْأَضْحَى وَالْفِطْرِ؟ فَقَالَ: كَانَ يَقْرَأُ فِيهِمَا بِـ«ق وَالْقُرْآنِ الْمَجِيدِ»، وَ«اقْتَرَبَتِ السَّاعَةُ»',
    meaning:
      '(Hz. Ömer) “Resûlullah kurban ve ramazan bayramı namazlarında ne okurdu?” diye sordu. (Ebû Vâkıd) “Kâf ve Kamer sûrelerini okurdu” dedi.',
    narration: { collection: 'muslim', number: 891, book: 8, chapter: 3, grade: 'sahih' },
  },
  {
    surahs: [52],
    arabic: 'سَمِعْتُ رَسُولَ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ قَرَأَ فِي الْمَغْرِبِ بِالطُّورِ',
    meaning: 'Resûlullah’ın akşam namazında Tûr sûresini okuduğunu işittim.',
    narration: { collection: 'bukhari', number: 765, book: 10, chapter: 99, grade: 'sahih' },
  },
  {
    surahs: [53],
    arabic: 'أَنَّ النَّبِيَّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ سَجَدَ بِالنَّجْمِ، وَسَجَدَ مَعَهُ الْمُسْلِمُونَ وَالْمُشْرِكُونَ وَالْجِنُّ وَالْإِنْسُ',
    meaning:
      'Hz. Peygamber Necm sûresinde secde etti; Müslümanlar, müşrikler, cinler ve insanlar da onunla birlikte secde ettiler.',
    narration: { collection: 'bukhari', number: 1071, book: 17, chapter: 5, grade: 'sahih' },
  },
  {
    surahs: [62, 63],
    arabic: 'وَأَنَّ النَّبِيَّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ كَانَ يَقْرَأُ فِي صَلَاةِ الْجُمُعَةِ سُورَةَ الْجُمُعَةِ وَالْمُنَافِقِينَ',
    meaning: 'Hz. Peygamber cuma namazında Cuma ve Münâfikûn sûrelerini okurdu.',
    narration: { collection: 'muslim', number: 879, book: 7, chapter: 17, grade: 'sahih' },
  },
  {
    surahs: [44, 51, 52, 53, 54, 55, 56, 68, 69, 70, 73, 74, 75, 76, 77, 78, 79, 80, 81, 83],
    arabic:
      'لَٰكِنَّ النَّبِيَّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ كَانَ يَقْرَأُ النَّظَائِرَ، السُّورَتَيْنِ فِي رَكْعَةٍ: الرَّحْمَٰنَ وَالنَّجْمَ فِي رَكْعَةٍ، وَاقْتَرَبَتْ وَالْحَاقَّةَ فِي رَكْعَةٍ، وَالطُّورَ وَالذَّارِيَاتِ فِي رَكْعَةٍ، وَإِذَا وَقَعَتْ وَن فِي رَكْعَةٍ، وَسَأَلَ سَائِلٌ وَالنَّازِعَاتِ فِي رَكْعَةٍ، وَوَيْلٌ لِلْمُطَفِّفِينَ وَعَبَسَ فِي رَكْعَةٍ، وَالْمُدَّثِّرَ وَالْمُزَّمِّلَ فِي رَكْعَةٍ، وَهَلْ أَتَى وَلَا أُقْسِمُ بِيَوْمِ الْقِيَامَةِ فِي رَكْعَةٍ، وَعَمَّ يَتَسَاءَلُونَ وَالْمُرْسَلَاتِ فِي رَكْعَةٍ، وَالدُّخَانَ وَإِذَا الشَّمْسُ كُوِّرَتْ فِي رَكْعَةٍ',
    meaning:
      'Oysa Hz. Peygamber birbirine benzeyen sûreleri bir rekâtta ikişer ikişer okurdu: Rahmân ile Necm, Kamer ile Hâkka, Tûr ile Zâriyât, Vâkıa ile Kalem, Meâric ile Nâziât, Mutaffifîn ile Abese, Müddessir ile Müzzemmil, İnsân ile Kıyâme, Nebe ile Mürselât, Duhân ile Tekvîr.',
    narration: { collection: 'abudawud', number: 1396, book: 6, chapter: 9, grade: 'weak' },
    notes: [PAIRS_NOTE, DISPUTED_GRADE_NOTE],
  },
  {
    surahs: [77],
    arabic: 'صَلَّى بِنَا رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ فِي بَيْتِهِ الْمَغْرِبَ، فَقَرَأَ الْمُرْسَلَاتِ',
    meaning: 'Resûlullah evinde bize akşam namazını kıldırdı ve Mürselât sûresini okudu.',
    narration: { collection: 'nasai', number: 985, book: 11, chapter: 64, grade: 'sahih' },
  },
  {
    surahs: [85, 86],
    arabic:
      'أَنَّ رَسُولَ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ كَانَ يَقْرَأُ فِي الظُّهْرِ وَالْعَصْرِ بِالسَّمَاءِ ذَاتِ الْبُرُوجِ، وَالسَّمَاءِ وَالطَّارِقِ، وَشِبْهِهِمَا',
    meaning: 'Resûlullah öğle ve ikindi namazlarında Bürûc, Târık ve benzeri sûreleri okurdu.',
    narration: { collection: 'tirmidhi', number: 307, book: 2, chapter: 112, grade: 'hasan' },
  },
  {
    surahs: [87, 88],
    arabic:
      'كَانَ رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ يَقْرَأُ فِي الْعِيدَيْنِ وَفِي الْجُمُعَةِ بِـ«سَبِّحِ اسْمَ رَبِّكَ الْأَعْلَى»، وَ«هَلْ أَتَاكَ حَدِيثُ الْغَاشِيَةِ»',
    meaning: 'Resûlullah iki bayram namazında ve cuma namazında A’lâ ve Gâşiye sûrelerini okurdu.',
    narration: { collection: 'muslim', number: 878, book: 7, chapter: 16, grade: 'sahih' },
  },
  {
    surahs: [87, 109, 112],
    arabic:
      'أَنَّ رَسُولَ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ كَانَ يُوتِرُ بِثَلَاثِ رَكَعَاتٍ، كَانَ يَقْرَأُ فِي الْأُولَى بِـ«سَبِّحِ اسْمَ رَبِّكَ الْأَعْلَى»، وَفِي الثَّانِيَةِ بِـ«قُلْ يَا أَيُّهَا الْكَافِرُونَ»، وَفِي الثَّالِثَةِ بِـ«قُلْ هُوَ اللَّهُ أَحَدٌ»',
    meaning:
      'Resûlullah vitri üç rekât kılar; birinci rekâtta A’lâ, ikincide Kâfirûn, üçüncüde İhlâs sûresini okurdu.',
    narration: { collection: 'nasai', number: 1699, book: 20, chapter: 37, grade: 'sahih' },
  },
  {
    surahs: [87, 91, 92, 96],
    arabic: 'إِذَا أَمَمْتَ النَّاسَ فَاقْرَأْ بِالشَّمْسِ وَضُحَاهَا، وَسَبِّحِ اسْمَ رَبِّكَ الْأَعْلَى، وَاقْرَأْ بِاسْمِ رَبِّكَ، وَاللَّيْلِ إِذَا يَغْشَى',
    meaning:
      '(Resûlullah, namazı uzatan Muâz’a şöyle buyurdu:) İnsanlara imam olduğunda Şems, A’lâ, Alak ve Leyl sûrelerini oku.',
    narration: { collection: 'muslim', number: 465, book: 4, chapter: 36, grade: 'sahih' },
  },
  {
    surahs: [93],
    arabic: 'اقْرَأْ «وَالشَّمْسِ وَضُحَاهَا»، «وَالضُّحَى»، «وَاللَّيْلِ إِذَا يَغْشَى»، «وَسَبِّحِ اسْمَ رَبِّكَ الْأَعْلَى»',
    meaning: 'Şems, Duhâ, Leyl ve A’lâ sûrelerini oku.',
    narration: { collection: 'muslim', number: 465, book: 4, chapter: 36, grade: 'sahih' },
    notes: [MUADH_NOTE],
  },
  {
    surahs: [95],
    arabic: 'سَمِعْتُ النَّبِيَّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ يَقْرَأُ «وَالتِّينِ وَالزَّيْتُونِ» فِي الْعِشَاءِ، وَمَا سَمِعْتُ أَحَدًا أَحْسَنَ صَوْتًا مِنْهُ',
    meaning:
      'Hz. Peygamber’i yatsı namazında Tîn sûresini okurken dinledim; sesi ondan daha güzel olan birini işitmedim.',
    narration: { collection: 'bukhari', number: 769, book: 10, chapter: 102, grade: 'sahih' },
  },
  {
    surahs: [109, 112],
    arabic: 'أَنَّ رَسُولَ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ قَرَأَ فِي رَكْعَتَيِ الْفَجْرِ «قُلْ يَا أَيُّهَا الْكَافِرُونَ»، وَ«قُلْ هُوَ اللَّهُ أَحَدٌ»',
    meaning: 'Resûlullah sabah namazının iki rekât sünnetinde Kâfirûn ve İhlâs sûrelerini okudu.',
    narration: { collection: 'muslim', number: 726, book: 6, chapter: 14, grade: 'sahih' },
  },
  {
    surahs: [112, 113, 114],
    arabic:
      'أَنَّ النَّبِيَّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ كَانَ إِذَا أَوَى إِلَى فِرَاشِهِ كُلَّ لَيْلَةٍ جَمَعَ كَفَّيْهِ، ثُمَّ نَفَثَ فِيهِمَا، فَقَرَأَ فِيهِمَا: «قُلْ هُوَ اللَّهُ أَحَدٌ»، وَ«قُلْ أَعُوذُ بِرَبِّ الْفَلَقِ»، وَ«قُلْ أَعُوذُ بِرَبِّ النَّاسِ»، ثُمَّ يَمْسَحُ بِهِمَا مَا اسْتَطَاعَ مِنْ جَسَدِهِ',
    meaning:
      'Hz. Peygamber her gece yatağına girdiğinde avuçlarını birleştirir, içlerine üfleyip İhlâs, Felak ve Nâs sûrelerini okur, sonra ellerini bedeninin ulaşabildiği yerlerine sürerdi.',
    narration: { collection: 'bukhari', number: 5017, book: 66, chapter: 14, grade: 'sahih' },
  },
];
