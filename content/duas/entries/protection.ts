import type { DuaEntry } from '../types';

export const PROTECTION_ENTRIES: DuaEntry[] = [
  {
    id: 'ayetel-kursi',
    title: { tr: 'Âyetü’l-Kürsî', ar: 'آية الكرسي' },
    range: { surah: 2, fromAyah: 255, toAyah: 255 },
    meaning:
      'Allah, kendisinden başka ilâh olmayandır; daima diridir, her şeyi ayakta tutandır. O’nu ne uyuklama tutar ne de uyku. Göklerde ve yerde ne varsa O’nundur. İzni olmadan O’nun katında kim şefaat edebilir? Onların önlerindekini de arkalarındakini de bilir. Onlar ise O’nun ilminden, dilediği kadarından başka hiçbir şeyi kavrayamazlar. Kürsüsü gökleri ve yeri kuşatmıştır; onları koruyup gözetmek O’na ağır gelmez. O pek yücedir, pek büyüktür.',
    note: {
      tr: 'Yatarken okuyanın sabaha kadar korunacağı bildirilmiştir.',
      ar: 'من قرأها عند النوم لم يزل عليه من الله حافظ حتى يصبح.',
    },
    evidence: {
      arabic: 'إِذَا أَوَيْتَ إِلَى فِرَاشِكَ فَاقْرَأْ آيَةَ الْكُرْسِيِّ',
      narration: { collection: 'bukhari', number: 2311, book: 40, chapter: 10, grade: 'sahih' },
    },
    keywords: ['ayetel kürsi'],
  },
  {
    id: 'amenerrasulu',
    title: { tr: 'Âmenerrasûlü', ar: 'خواتيم سورة البقرة' },
    range: { surah: 2, fromAyah: 285, toAyah: 286 },
    meaning:
      'Peygamber, Rabbinden kendisine indirilene iman etti; müminler de. Her biri Allah’a, meleklerine, kitaplarına ve peygamberlerine iman etti. “O’nun peygamberleri arasında ayrım yapmayız. İşittik ve itaat ettik. Rabbimiz, bağışlamanı dileriz; dönüş sanadır” dediler. Allah hiç kimseyi gücünün yetmediği şeyle yükümlü tutmaz. Herkesin kazandığı iyilik kendi yararına, işlediği kötülük kendi zararınadır. Rabbimiz! Unutur ya da yanılırsak bizi sorumlu tutma. Rabbimiz! Bizden öncekilere yüklediğin gibi bize ağır yük yükleme. Rabbimiz! Gücümüzün yetmeyeceği şeyi bize taşıtma. Bizi affet, bizi bağışla, bize merhamet et. Sen bizim Mevlâmızsın; inkârcılar topluluğuna karşı bize yardım et.',
    note: {
      tr: 'Bu iki ayetin, geceleyin okuyana yeteceği bildirilmiştir.',
      ar: 'من قرأ هاتين الآيتين في ليلة كفتاه.',
    },
    evidence: {
      arabic: 'مَنْ قَرَأَ بِالْآيَتَيْنِ مِنْ آخِرِ سُورَةِ الْبَقَرَةِ فِي لَيْلَةٍ كَفَتَاهُ',
      narration: { collection: 'bukhari', number: 5009, book: 66, chapter: 10, grade: 'sahih' },
    },
    keywords: ['amenerresulü', 'yatsı', 'آمن الرسول'],
  },
  {
    id: 'bismillahillezi',
    title: { tr: 'Her zarardan korunma duası', ar: 'بسم الله الذي لا يضر مع اسمه شيء' },
    arabic: 'بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ وَهُوَ السَّمِيعُ الْعَلِيمُ',
    meaning:
      'Adı anılınca yerde de gökte de hiçbir şeyin zarar veremeyeceği Allah’ın adıyla. O her şeyi işitir, her şeyi bilir.',
    narration: { collection: 'tirmidhi', number: 3388, book: 48, chapter: 13, grade: 'hasan' },
    count: 3,
    note: { tr: 'Sabah ve akşam üçer kez okunur.', ar: 'يقال ثلاث مرات صباحًا ومساءً.' },
    keywords: ['kaza', 'belâ'],
  },
  {
    id: 'euzu-bikelimatillah',
    title: { tr: 'Yaratılmışların şerrinden sığınma', ar: 'أعوذ بكلمات الله التامات' },
    arabic: 'أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ',
    meaning: 'Yarattıklarının şerrinden Allah’ın eksiksiz kelimelerine sığınırım.',
    narration: { collection: 'muslim', number: 2709, book: 48, chapter: 16, grade: 'sahih' },
    note: { tr: 'Akşam okunur.', ar: 'يقال في المساء.' },
    keywords: ['akrep', 'konaklama'],
  },
  {
    id: 'nazardan-korunma',
    title: { tr: 'Nazardan korunma duası', ar: 'التعوذ من العين' },
    arabic: 'أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ، مِنْ كُلِّ شَيْطَانٍ وَهَامَّةٍ، وَمِنْ كُلِّ عَيْنٍ لَامَّةٍ',
    meaning:
      'Her şeytandan, her zehirli hayvandan ve her kem gözden Allah’ın eksiksiz kelimelerine sığınırım.',
    narration: { collection: 'bukhari', number: 3371, book: 60, chapter: 10, grade: 'sahih' },
    note: {
      tr: 'Peygamberimiz, torunları Hasan ile Hüseyin için okurdu.',
      ar: 'كان النبي صلى الله عليه وسلم يعوّذ بها الحسن والحسين.',
    },
    keywords: ['çocuk', 'bebek', 'göz değmesi'],
  },
  {
    id: 'korkudan-siginma',
    title: { tr: 'Korkuya karşı sığınma', ar: 'دعاء الفزع' },
    arabic: 'أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ مِنْ غَضَبِهِ وَشَرِّ عِبَادِهِ، وَمِنْ هَمَزَاتِ الشَّيَاطِينِ وَأَنْ يَحْضُرُونِ',
    meaning:
      'Gazabından, kullarının şerrinden, şeytanların kışkırtmalarından ve yanıma gelmelerinden Allah’ın eksiksiz kelimelerine sığınırım.',
    narration: { collection: 'abudawud', number: 3893, book: 29, chapter: 19, grade: 'weak' },
    keywords: ['kâbus', 'vesvese'],
  },
  {
    id: 'istiaze',
    title: { tr: 'Şeytandan sığınma (Eûzü)', ar: 'الاستعاذة' },
    arabic: 'أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ',
    meaning: 'Kovulmuş şeytandan Allah’a sığınırım.',
    narration: { collection: 'muslim', number: 2610, book: 45, chapter: 30, grade: 'sahih' },
    note: { tr: 'Öfkelenince söylenir.', ar: 'تقال عند الغضب.' },
    keywords: ['öfke', 'sinir', 'vesvese', 'الغضب'],
  },
  {
    id: 'nimetin-gitmesinden-siginma',
    title: { tr: 'Nimetin elden gitmesinden sığınma', ar: 'التعوذ من زوال النعمة' },
    arabic: 'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ زَوَالِ نِعْمَتِكَ، وَتَحَوُّلِ عَافِيَتِكَ، وَفُجَاءَةِ نِقْمَتِكَ، وَجَمِيعِ سَخَطِكَ',
    meaning:
      'Allah’ım! Nimetinin elden gitmesinden, verdiğin âfiyetin bozulmasından, ansızın gelecek cezandan ve her türlü gazabından sana sığınırım.',
    narration: { collection: 'muslim', number: 2739, book: 49, chapter: 1, grade: 'sahih' },
  },
  {
    id: 'amellerin-serrinden-siginma',
    title: { tr: 'Amellerin şerrinden sığınma', ar: 'التعوذ من شر العمل' },
    arabic: 'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ شَرِّ مَا عَمِلْتُ وَمِنْ شَرِّ مَا لَمْ أَعْمَلْ',
    meaning: 'Allah’ım! Yaptıklarımın şerrinden de yapmadıklarımın şerrinden de sana sığınırım.',
    narration: { collection: 'muslim', number: 2716, book: 48, chapter: 18, grade: 'sahih' },
  },
  {
    id: 'dort-seyden-siginma',
    title: { tr: 'Kabir azabından ve fitnelerden sığınma', ar: 'التعوذ من عذاب القبر والفتن' },
    arabic:
      'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ عَذَابِ جَهَنَّمَ، وَمِنْ عَذَابِ الْقَبْرِ، وَمِنْ فِتْنَةِ الْمَحْيَا وَالْمَمَاتِ، وَمِنْ شَرِّ فِتْنَةِ الْمَسِيحِ الدَّجَّالِ',
    meaning:
      'Allah’ım! Cehennem azabından, kabir azabından, hayatın ve ölümün fitnesinden ve Mesîh Deccâl fitnesinin şerrinden sana sığınırım.',
    narration: { collection: 'muslim', number: 588, book: 5, chapter: 25, grade: 'sahih' },
    note: { tr: 'Namazda teşehhüdden sonra okunur.', ar: 'يقال في الصلاة بعد التشهد.' },
    keywords: ['deccal', 'cehennem'],
  },
  {
    id: 'kotu-ahlaktan-siginma',
    title: { tr: 'Kötü ahlâktan sığınma', ar: 'التعوذ من منكرات الأخلاق' },
    arabic: 'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ مُنْكَرَاتِ الْأَخْلَاقِ وَالْأَعْمَالِ وَالْأَهْوَاءِ',
    meaning: 'Allah’ım! Kötü huylardan, kötü işlerden ve kötü arzulardan sana sığınırım.',
    narration: { collection: 'tirmidhi', number: 3591, book: 48, chapter: 126, grade: 'sahih' },
    keywords: ['huy'],
  },
  {
    id: 'azalarin-serrinden-siginma',
    title: { tr: 'Kulağın, gözün ve dilin şerrinden sığınma', ar: 'التعوذ من شر السمع والبصر' },
    arabic: 'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ شَرِّ سَمْعِي، وَمِنْ شَرِّ بَصَرِي، وَمِنْ شَرِّ لِسَانِي، وَمِنْ شَرِّ قَلْبِي، وَمِنْ شَرِّ مَنِيِّي',
    meaning:
      'Allah’ım! Kulağımın şerrinden, gözümün şerrinden, dilimin şerrinden, kalbimin şerrinden ve şehvetimin şerrinden sana sığınırım.',
    narration: { collection: 'abudawud', number: 1551, book: 8, chapter: 32, grade: 'hasan' },
    keywords: ['iffet'],
  },
  {
    id: 'fakirlikten-siginma',
    title: { tr: 'Yoksulluktan ve zulümden sığınma', ar: 'التعوذ من الفقر والظلم' },
    arabic: 'اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْفَقْرِ وَالْقِلَّةِ وَالذِّلَّةِ، وَأَعُوذُ بِكَ مِنْ أَنْ أَظْلِمَ أَوْ أُظْلَمَ',
    meaning:
      'Allah’ım! Yoksulluktan, darlıktan ve zilletten sana sığınırım. Zulmetmekten de zulme uğramaktan da sana sığınırım.',
    narration: { collection: 'abudawud', number: 1544, book: 8, chapter: 32, grade: 'sahih' },
    keywords: ['fakirlik', 'rızık', 'haksızlık'],
  },
  {
    id: 'rizana-siginirim',
    title: { tr: 'Gazabından rızana sığınırım', ar: 'أعوذ برضاك من سخطك' },
    arabic:
      'اللَّهُمَّ أَعُوذُ بِرِضَاكَ مِنْ سَخَطِكَ، وَبِمُعَافَاتِكَ مِنْ عُقُوبَتِكَ، وَأَعُوذُ بِكَ مِنْكَ، لَا أُحْصِي ثَنَاءً عَلَيْكَ، أَنْتَ كَمَا أَثْنَيْتَ عَلَى نَفْسِكَ',
    meaning:
      'Allah’ım! Gazabından rızana, cezandan affına sığınırım. Senden yine sana sığınırım. Seni gereği gibi övmeye gücüm yetmez; sen kendini övdüğün gibisin.',
    narration: { collection: 'muslim', number: 486, book: 4, chapter: 42, grade: 'sahih' },
    keywords: ['secde'],
  },
];
