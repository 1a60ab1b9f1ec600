import { COMPANION_NOTE, DISPUTED_GRADE_NOTE, MUSABBIHAT_NOTE } from './notes';
import type { VirtueEntry } from './types';

/** Narrations that praise a surah or promise a reward for it. */
export const MERITS: VirtueEntry[] = [
  {
    surahs: [1],
    arabic: 'الْحَمْدُ لِلَّهِ رَبِّ الْعَالَمِينَ: هِيَ السَّبْعُ الْمَثَانِي، وَالْقُرْآنُ الْعَظِيمُ الَّذِي أُوتِيتُهُ',
    meaning: 'Fâtiha, tekrar tekrar okunan yedi ayet ve bana verilen yüce Kur’an’dır.',
    narration: { collection: 'bukhari', number: 5006, book: 66, chapter: 9, grade: 'sahih' },
  },
  {
    surahs: [1],
    arabic: 'لَا صَلَاةَ لِمَنْ لَمْ يَقْرَأْ بِفَاتِحَةِ الْكِتَابِ',
    meaning: 'Fâtiha’yı okumayanın namazı (tam) olmaz.',
    narration: { collection: 'bukhari', number: 756, book: 10, chapter: 95, grade: 'sahih' },
  },
  {
    surahs: [2],
    arabic: 'لَا تَجْعَلُوا بُيُوتَكُمْ مَقَابِرَ، إِنَّ الشَّيْطَانَ يَنْفِرُ مِنَ الْبَيْتِ الَّذِي تُقْرَأُ فِيهِ سُورَةُ الْبَقَرَةِ',
    meaning: 'Evlerinizi kabristana çevirmeyin. Şeytan, içinde Bakara sûresi okunan evden kaçar.',
    narration: { collection: 'muslim', number: 780, book: 6, chapter: 29, grade: 'sahih' },
  },
  {
    surahs: [2],
    arabic:
      'يَا أَبَا الْمُنْذِرِ، أَتَدْرِي أَيُّ آيَةٍ مِنْ كِتَابِ اللَّهِ مَعَكَ أَعْظَمُ؟ قَالَ: قُلْتُ: «اللَّهُ لَا إِلَٰهَ إِلَّا هُوَ الْحَيُّ الْقَيُّومُ». قَالَ: فَضَرَبَ فِي صَدْرِي وَقَالَ: وَاللَّهِ لِيَهْنِكَ الْعِلْمُ أَبَا الْمُنْذِرِ',
    meaning:
      '(Übey b. Kâ’b anlatıyor: Resûlullah) “Ebü’l-Münzir, Allah’ın kitabından ezberindeki hangi ayet en büyüktür, bilir misin?” diye sordu. “Âyetü’l-Kürsî” dedim. Göğsüme vurdu ve “Vallahi, ilim sana kutlu olsun Ebü’l-Münzir” buyurdu.',
    narration: { collection: 'muslim', number: 810, book: 6, chapter: 44, grade: 'sahih' },
  },
  {
    surahs: [2],
    arabic: 'مَنْ قَرَأَ بِالْآيَتَيْنِ مِنْ آخِرِ سُورَةِ الْبَقَرَةِ فِي لَيْلَةٍ كَفَتَاهُ',
    meaning: 'Kim bir gecede Bakara sûresinin son iki ayetini okursa bunlar ona yeter.',
    narration: { collection: 'bukhari', number: 5009, book: 66, chapter: 10, grade: 'sahih' },
  },
  {
    surahs: [2, 3],
    arabic:
      'اقْرَءُوا الزَّهْرَاوَيْنِ: الْبَقَرَةَ وَسُورَةَ آلِ عِمْرَانَ، فَإِنَّهُمَا تَأْتِيَانِ يَوْمَ الْقِيَامَةِ كَأَنَّهُمَا غَمَامَتَانِ، أَوْ كَأَنَّهُمَا غَيَايَتَانِ، أَوْ كَأَنَّهُمَا فِرْقَانِ مِنْ طَيْرٍ صَوَافَّ، تُحَاجَّانِ عَنْ أَصْحَابِهِمَا',
    meaning:
      'İki parlak sûreyi, Bakara ile Âl-i İmrân’ı okuyun. Çünkü onlar kıyamet günü iki bulut, iki gölgelik yahut saf saf uçan iki kuş sürüsü gibi gelir ve kendilerini okuyanları savunurlar.',
    narration: { collection: 'muslim', number: 804, book: 6, chapter: 42, grade: 'sahih' },
  },
  {
    surahs: [11, 56, 77, 78, 81],
    arabic: 'شَيَّبَتْنِي هُودٌ، وَالْوَاقِعَةُ، وَالْمُرْسَلَاتُ، وَ«عَمَّ يَتَسَاءَلُونَ»، وَإِذَا الشَّمْسُ كُوِّرَتْ',
    meaning: 'Hûd, Vâkıa, Mürselât, Nebe ve Tekvîr sûreleri saçlarımı ağarttı.',
    narration: { collection: 'tirmidhi', number: 3297, book: 47, chapter: null, grade: 'weak' },
    notes: [DISPUTED_GRADE_NOTE],
  },
  {
    surahs: [17, 18, 19, 20, 21],
    arabic:
      'سَمِعْتُ ابْنَ مَسْعُودٍ يَقُولُ فِي بَنِي إِسْرَائِيلَ وَالْكَهْفِ وَمَرْيَمَ وَطه وَالْأَنْبِيَاءِ: إِنَّهُنَّ مِنَ الْعِتَاقِ الْأُوَلِ، وَهُنَّ مِنْ تِلَادِي',
    meaning:
      'İbn Mes’ûd’un İsrâ, Kehf, Meryem, Tâhâ ve Enbiyâ sûreleri hakkında şöyle dediğini işittim: “Bunlar ilk inen seçkin sûrelerdendir ve benim en eski servetimdendir.”',
    narration: { collection: 'bukhari', number: 4994, book: 66, chapter: 6, grade: 'sahih' },
    notes: [COMPANION_NOTE],
  },
  {
    surahs: [18],
    arabic: 'مَنْ حَفِظَ عَشْرَ آيَاتٍ مِنْ أَوَّلِ سُورَةِ الْكَهْفِ عُصِمَ مِنَ الدَّجَّالِ',
    meaning: 'Kehf sûresinin başından on ayet ezberleyen, Deccâl’den korunur.',
    narration: { collection: 'muslim', number: 809, book: 6, chapter: 44, grade: 'sahih' },
  },
  {
    surahs: [22],
    arabic: 'قُلْتُ: يَا رَسُولَ اللَّهِ، فُضِّلَتْ سُورَةُ الْحَجِّ بِأَنَّ فِيهَا سَجْدَتَيْنِ؟ قَالَ: نَعَمْ',
    meaning:
      '(Ukbe b. Âmir anlatıyor:) “Ey Allah’ın Resûlü, Hac sûresi içinde iki secde bulunmasıyla mı üstün kılındı?” diye sordum. “Evet” buyurdu.',
    narration: { collection: 'tirmidhi', number: 578, book: 6, chapter: 54, grade: 'weak' },
    notes: [DISPUTED_GRADE_NOTE],
  },
  {
    surahs: [23],
    arabic: 'أُنْزِلَ عَلَيَّ عَشْرُ آيَاتٍ، مَنْ أَقَامَهُنَّ دَخَلَ الْجَنَّةَ. ثُمَّ قَرَأَ: «قَدْ أَفْلَحَ الْمُؤْمِنُونَ» حَتَّى خَتَمَ عَشْرَ آيَاتٍ',
    meaning:
      'Resûlullah, “Bana on ayet indirildi; bunların gereğini yerine getiren cennete girer” buyurdu, sonra Mü’minûn sûresinin ilk on ayetini okudu.',
    narration: { collection: 'tirmidhi', number: 3173, book: 47, chapter: null, grade: 'weak' },
  },
  {
    surahs: [36],
    arabic: 'اقْرَءُوا «يس» عَلَى مَوْتَاكُمْ',
    meaning: 'Ölülerinize (ölmek üzere olanlarınıza) Yâsîn’i okuyun.',
    narration: { collection: 'abudawud', number: 3121, book: 21, chapter: 24, grade: 'weak' },
  },
  {
    surahs: [40],
    arabic: 'مَنْ قَرَأَ «حم» الْمُؤْمِنَ إِلَى «إِلَيْهِ الْمَصِيرُ» وَآيَةَ الْكُرْسِيِّ حِينَ يُصْبِحُ حُفِظَ بِهِمَا حَتَّى يُمْسِيَ',
    meaning:
      'Kim sabahleyin Mü’min sûresinin ilk üç ayetini ve Âyetü’l-Kürsî’yi okursa akşama kadar bunlarla korunur.',
    narration: { collection: 'tirmidhi', number: 2879, book: 45, chapter: null, grade: 'weak' },
  },
  {
    surahs: [44],
    arabic: 'مَنْ قَرَأَ «حم» الدُّخَانَ فِي لَيْلَةِ الْجُمُعَةِ غُفِرَ لَهُ',
    meaning: 'Cuma gecesi Duhân sûresini okuyan bağışlanır.',
    narration: { collection: 'tirmidhi', number: 2889, book: 45, chapter: null, grade: 'weak' },
  },
  {
    surahs: [48],
    arabic: 'لَقَدْ أُنْزِلَتْ عَلَيَّ اللَّيْلَةَ سُورَةٌ لَهِيَ أَحَبُّ إِلَيَّ مِمَّا طَلَعَتْ عَلَيْهِ الشَّمْسُ. ثُمَّ قَرَأَ: «إِنَّا فَتَحْنَا لَكَ»',
    meaning:
      'Resûlullah, “Bu gece bana öyle bir sûre indirildi ki benim için üzerine güneş doğan her şeyden daha sevimlidir” buyurdu, sonra Fetih sûresini okudu.',
    narration: { collection: 'bukhari', number: 5012, book: 66, chapter: 12, grade: 'sahih' },
  },
  {
    surahs: [55],
    arabic:
      'خَرَجَ رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ عَلَى أَصْحَابِهِ، فَقَرَأَ عَلَيْهِمْ سُورَةَ الرَّحْمَٰنِ مِنْ أَوَّلِهَا إِلَى آخِرِهَا، فَسَكَتُوا، فَقَالَ: لَقَدْ قَرَأْتُهَا عَلَى الْجِنِّ لَيْلَةَ الْجِنِّ، فَكَانُوا أَحْسَنَ مَرْدُودًا مِنْكُمْ',
    meaning:
      'Resûlullah ashabının yanına çıktı ve onlara Rahmân sûresini baştan sona okudu. Sessiz kaldıklarını görünce şöyle buyurdu: “Bu sûreyi cin gecesinde cinlere okudum; onlar sizden daha güzel karşılık verdiler.”',
    narration: { collection: 'tirmidhi', number: 3291, book: 47, chapter: null, grade: 'weak' },
    notes: [DISPUTED_GRADE_NOTE],
  },
  {
    surahs: [57, 59, 61, 62, 64],
    arabic: 'أَنَّ النَّبِيَّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ كَانَ لَا يَنَامُ حَتَّى يَقْرَأَ الْمُسَبِّحَاتِ، وَيَقُولُ: فِيهَا آيَةٌ خَيْرٌ مِنْ أَلْفِ آيَةٍ',
    meaning:
      'Hz. Peygamber, Müsebbihât’ı okumadan uyumaz ve “Onlarda bin ayetten daha hayırlı bir ayet vardır” derdi.',
    narration: { collection: 'tirmidhi', number: 3406, book: 48, chapter: 22, grade: 'hasan' },
    notes: [MUSABBIHAT_NOTE],
  },
  {
    surahs: [59],
    arabic:
      'مَنْ قَالَ حِينَ يُصْبِحُ ثَلَاثَ مَرَّاتٍ: أَعُوذُ بِاللَّهِ السَّمِيعِ الْعَلِيمِ مِنَ الشَّيْطَانِ الرَّجِيمِ، وَقَرَأَ ثَلَاثَ آيَاتٍ مِنْ آخِرِ سُورَةِ الْحَشْرِ، وَكَّلَ اللَّهُ بِهِ سَبْعِينَ أَلْفَ مَلَكٍ يُصَلُّونَ عَلَيْهِ حَتَّى يُمْسِيَ',
    meaning:
      'Kim sabahleyin üç defa “Kovulmuş şeytandan, her şeyi işiten ve bilen Allah’a sığınırım” der ve Haşr sûresinin son üç ayetini okursa Allah, akşama kadar ona dua edecek yetmiş bin melek görevlendirir.',
    narration: { collection: 'tirmidhi', number: 2922, book: 45, chapter: null, grade: 'weak' },
  },
  {
    surahs: [67],
    arabic: 'سُورَةٌ مِنَ الْقُرْآنِ ثَلَاثُونَ آيَةً، تَشْفَعُ لِصَاحِبِهَا حَتَّى يُغْفَرَ لَهُ: «تَبَارَكَ الَّذِي بِيَدِهِ الْمُلْكُ»',
    meaning:
      'Kur’an’da otuz ayetlik bir sûre vardır ki kendisini okuyana, bağışlanıncaya kadar şefaat eder: Mülk sûresi.',
    narration: { collection: 'abudawud', number: 1400, book: 6, chapter: 10, grade: 'hasan' },
  },
  {
    surahs: [81, 82, 84],
    arabic:
      'مَنْ سَرَّهُ أَنْ يَنْظُرَ إِلَى يَوْمِ الْقِيَامَةِ كَأَنَّهُ رَأْيُ عَيْنٍ فَلْيَقْرَأْ: «إِذَا الشَّمْسُ كُوِّرَتْ»، وَ«إِذَا السَّمَاءُ انْفَطَرَتْ»، وَ«إِذَا السَّمَاءُ انْشَقَّتْ»',
    meaning:
      'Kıyamet gününü gözüyle görür gibi seyretmek isteyen, Tekvîr, İnfitâr ve İnşikâk sûrelerini okusun.',
    narration: { collection: 'tirmidhi', number: 3333, book: 47, chapter: null, grade: 'hasan' },
  },
  {
    surahs: [98],
    arabic:
      'قَالَ رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ لِأُبَيِّ بْنِ كَعْبٍ: إِنَّ اللَّهَ أَمَرَنِي أَنْ أَقْرَأَ عَلَيْكَ «لَمْ يَكُنِ الَّذِينَ كَفَرُوا». قَالَ: وَسَمَّانِي لَكَ؟ قَالَ: نَعَمْ. قَالَ: فَبَكَى',
    meaning:
      'Resûlullah, Übey b. Kâ’b’a “Allah, sana Beyyine sûresini okumamı emretti” buyurdu. Übey, “Sana benim adımı mı andı?” diye sordu. “Evet” buyurunca Übey ağladı.',
    narration: { collection: 'muslim', number: 799, book: 6, chapter: 39, grade: 'sahih' },
  },
  {
    surahs: [99],
    arabic: 'يَا رَسُولَ اللَّهِ، أَقْرِئْنِي سُورَةً جَامِعَةً. فَأَقْرَأَهُ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ «إِذَا زُلْزِلَتِ الْأَرْضُ» حَتَّى فَرَغَ مِنْهَا',
    meaning:
      '(Bir adam) “Ey Allah’ın Resûlü, bana özlü ve kapsamlı bir sûre okut” dedi. Hz. Peygamber de ona Zilzâl sûresini sonuna kadar okuttu.',
    narration: { collection: 'abudawud', number: 1399, book: 6, chapter: 9, grade: 'weak' },
    notes: [DISPUTED_GRADE_NOTE],
  },
  {
    surahs: [108],
    arabic: 'أَتَدْرُونَ مَا الْكَوْثَرُ؟ فَقُلْنَا: اللَّهُ وَرَسُولُهُ أَعْلَمُ. قَالَ: فَإِنَّهُ نَهْرٌ وَعَدَنِيهِ رَبِّي عَزَّ وَجَلَّ، عَلَيْهِ خَيْرٌ كَثِيرٌ',
    meaning:
      '(Resûlullah bu sûre inince) “Kevser nedir, bilir misiniz?” diye sordu. “Allah ve Resûlü daha iyi bilir” dedik. “O, yüce Rabbimin bana vaat ettiği bir nehirdir; onda pek çok hayır vardır” buyurdu.',
    narration: { collection: 'muslim', number: 400, book: 4, chapter: 14, grade: 'sahih' },
  },
  {
    surahs: [109],
    arabic: 'اقْرَأْ «قُلْ يَا أَيُّهَا الْكَافِرُونَ»، ثُمَّ نَمْ عَلَى خَاتِمَتِهَا، فَإِنَّهَا بَرَاءَةٌ مِنَ الشِّرْكِ',
    meaning: 'Kâfirûn sûresini oku ve onu bitirince uyu; çünkü o, şirkten uzak olmanın ifadesidir.',
    narration: { collection: 'abudawud', number: 5055, book: 43, chapter: 107, grade: 'hasan' },
  },
  {
    surahs: [110],
    arabic: 'أَلَيْسَ مَعَكَ «إِذَا جَاءَ نَصْرُ اللَّهِ وَالْفَتْحُ»؟ قَالَ: بَلَى. قَالَ: رُبُعُ الْقُرْآنِ',
    meaning:
      '(Resûlullah bir sahâbîye) “Nasr sûresi ezberinde değil mi?” diye sordu. “Ezberimde” deyince “O, Kur’an’ın dörtte biridir” buyurdu.',
    narration: { collection: 'tirmidhi', number: 2895, book: 45, chapter: null, grade: 'weak' },
  },
  {
    surahs: [112],
    arabic: '«قُلْ هُوَ اللَّهُ أَحَدٌ» تَعْدِلُ ثُلُثَ الْقُرْآنِ',
    meaning: 'İhlâs sûresi Kur’an’ın üçte birine denktir.',
    narration: { collection: 'muslim', number: 811, book: 6, chapter: 45, grade: 'sahih' },
  },
  {
    surahs: [112, 113, 114],
    arabic: '«قُلْ هُوَ اللَّهُ أَحَدٌ» وَالْمُعَوِّذَتَيْنِ حِينَ تُمْسِي وَتُصْبِحُ ثَلَاثَ مَرَّاتٍ تَكْفِيكَ مِنْ كُلِّ شَيْءٍ',
    meaning: 'Akşam ve sabah üçer defa İhlâs, Felak ve Nâs sûrelerini oku; her şeye karşı sana yeter.',
    narration: { collection: 'tirmidhi', number: 3575, book: 48, chapter: 116, grade: 'hasan' },
  },
  {
    surahs: [113, 114],
    arabic: 'أَلَمْ تَرَ آيَاتٍ أُنْزِلَتِ اللَّيْلَةَ لَمْ يُرَ مِثْلُهُنَّ قَطُّ؟ «قُلْ أَعُوذُ بِرَبِّ الْفَلَقِ» وَ«قُلْ أَعُوذُ بِرَبِّ النَّاسِ»',
    meaning: 'Bu gece indirilen, benzeri hiç görülmemiş ayetleri biliyor musun? Felak ve Nâs sûreleri.',
    narration: { collection: 'muslim', number: 814, book: 6, chapter: 46, grade: 'sahih' },
  },
];
