import type { NarratedEntry } from '../../narration/narratedEntry';

export const CHARITY_HADITH: NarratedEntry[] = [
  {
    arabic: 'كُلُّ مَعْرُوفٍ صَدَقَةٌ',
    meaning: 'Her iyilik bir sadakadır.',
    narration: { collection: 'bukhari', number: 6021, book: 78, chapter: 33, grade: 'sahih' },
  },
  {
    arabic: 'لَا تَحْقِرَنَّ مِنَ الْمَعْرُوفِ شَيْئًا، وَلَوْ أَنْ تَلْقَى أَخَاكَ بِوَجْهٍ طَلْقٍ',
    meaning: 'Kardeşini güler yüzle karşılamak bile olsa hiçbir iyiliği küçümseme.',
    narration: { collection: 'muslim', number: 2626, book: 45, chapter: 43, grade: 'sahih' },
  },
  {
    arabic: 'اتَّقُوا النَّارَ وَلَوْ بِشِقِّ تَمْرَةٍ، فَمَنْ لَمْ يَجِدْ فَبِكَلِمَةٍ طَيِّبَةٍ',
    meaning: 'Yarım hurma vererek de olsa ateşten korunun. Onu da bulamayan, güzel bir sözle korunsun.',
    narration: { collection: 'bukhari', number: 6540, book: 81, chapter: 49, grade: 'sahih' },
  },
  {
    arabic: 'مَا نَقَصَتْ صَدَقَةٌ مِنْ مَالٍ، وَمَا زَادَ اللَّهُ عَبْدًا بِعَفْوٍ إِلَّا عِزًّا، وَمَا تَوَاضَعَ أَحَدٌ لِلَّهِ إِلَّا رَفَعَهُ اللَّهُ',
    meaning:
      'Sadaka malı eksiltmez. Allah, affeden kulun ancak şerefini artırır. Kim Allah için alçak gönüllü olursa Allah onu yüceltir.',
    narration: { collection: 'muslim', number: 2588, book: 45, chapter: 19, grade: 'sahih' },
  },
  {
    arabic: 'الْيَدُ الْعُلْيَا خَيْرٌ مِنَ الْيَدِ السُّفْلَى، وَابْدَأْ بِمَنْ تَعُولُ',
    meaning: 'Veren el alan elden hayırlıdır. Vermeye, geçimini üstlendiğin kimselerden başla.',
    narration: { collection: 'bukhari', number: 1427, book: 24, chapter: 18, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ دَلَّ عَلَى خَيْرٍ فَلَهُ مِثْلُ أَجْرِ فَاعِلِهِ',
    meaning: 'Bir hayra yol gösterene, onu yapanın sevabı kadar sevap vardır.',
    narration: { collection: 'muslim', number: 1893, book: 33, chapter: 38, grade: 'sahih' },
  },
  {
    arabic:
      'إِذَا مَاتَ الْإِنْسَانُ انْقَطَعَ عَنْهُ عَمَلُهُ إِلَّا مِنْ ثَلَاثَةٍ: إِلَّا مِنْ صَدَقَةٍ جَارِيَةٍ، أَوْ عِلْمٍ يُنْتَفَعُ بِهِ، أَوْ وَلَدٍ صَالِحٍ يَدْعُو لَهُ',
    meaning:
      'İnsan ölünce üç şey dışında ameli kesilir: faydası süren sadaka, yararlanılan ilim ve kendisine dua eden hayırlı evlât.',
    narration: { collection: 'muslim', number: 1631, book: 25, chapter: 3, grade: 'sahih' },
  },
  {
    arabic: 'مَا مِنْ مُسْلِمٍ يَغْرِسُ غَرْسًا، أَوْ يَزْرَعُ زَرْعًا، فَيَأْكُلُ مِنْهُ طَيْرٌ أَوْ إِنْسَانٌ أَوْ بَهِيمَةٌ، إِلَّا كَانَ لَهُ بِهِ صَدَقَةٌ',
    meaning:
      'Bir Müslüman ağaç diker yahut ekin eker de ondan bir kuş, insan veya hayvan yerse bu, onun için mutlaka sadaka olur.',
    narration: { collection: 'bukhari', number: 2320, book: 41, chapter: 1, grade: 'sahih' },
  },
  {
    arabic: 'تَبَسُّمُكَ فِي وَجْهِ أَخِيكَ لَكَ صَدَقَةٌ',
    meaning: 'Kardeşinin yüzüne gülümsemen senin için bir sadakadır.',
    narration: { collection: 'tirmidhi', number: 1956, book: 27, chapter: 36, grade: 'hasan' },
  },
  {
    arabic: 'مَنْ نَفَّسَ عَنْ مُؤْمِنٍ كُرْبَةً مِنْ كُرَبِ الدُّنْيَا نَفَّسَ اللَّهُ عَنْهُ كُرْبَةً مِنْ كُرَبِ يَوْمِ الْقِيَامَةِ',
    meaning:
      'Kim bir müminin dünya sıkıntılarından birini giderirse Allah da onun kıyamet günü sıkıntılarından birini giderir.',
    narration: { collection: 'muslim', number: 2699, book: 48, chapter: 11, grade: 'sahih' },
  },
  {
    arabic: 'أَطْعِمُوا الْجَائِعَ، وَعُودُوا الْمَرِيضَ، وَفُكُّوا الْعَانِيَ',
    meaning: 'Aç olanı doyurun, hastayı ziyaret edin, esiri kurtarın.',
    narration: { collection: 'bukhari', number: 5373, book: 70, chapter: 1, grade: 'sahih' },
  },
  {
    arabic: 'السَّاعِي عَلَى الْأَرْمَلَةِ وَالْمِسْكِينِ كَالْمُجَاهِدِ فِي سَبِيلِ اللَّهِ، أَوِ الْقَائِمِ اللَّيْلَ الصَّائِمِ النَّهَارَ',
    meaning:
      'Dul kadının ve yoksulun geçimi için çalışan, Allah yolunda cihad eden yahut geceyi namazla, gündüzü oruçla geçiren gibidir.',
    narration: { collection: 'bukhari', number: 5353, book: 69, chapter: 1, grade: 'sahih' },
  },
  {
    arabic: 'إِذَا أَنْفَقَ الرَّجُلُ عَلَى أَهْلِهِ يَحْتَسِبُهَا فَهُوَ لَهُ صَدَقَةٌ',
    meaning: 'Kişi sevabını Allah’tan umarak ailesi için harcama yaparsa bu, onun için sadaka olur.',
    narration: { collection: 'bukhari', number: 55, book: 2, chapter: 42, grade: 'sahih' },
  },
  {
    arabic: 'قَالَ اللَّهُ: أَنْفِقْ يَا ابْنَ آدَمَ أُنْفِقْ عَلَيْكَ',
    meaning: 'Allah şöyle buyurdu: “Ey âdemoğlu, sen ver ki ben de sana vereyim.”',
    narration: { collection: 'bukhari', number: 5352, book: 69, chapter: 1, grade: 'sahih' },
  },
  {
    arabic:
      'مَا مِنْ يَوْمٍ يُصْبِحُ الْعِبَادُ فِيهِ إِلَّا مَلَكَانِ يَنْزِلَانِ، فَيَقُولُ أَحَدُهُمَا: اللَّهُمَّ أَعْطِ مُنْفِقًا خَلَفًا، وَيَقُولُ الْآخَرُ: اللَّهُمَّ أَعْطِ مُمْسِكًا تَلَفًا',
    meaning:
      'Kulların sabaha erdiği her gün iki melek iner. Biri “Allah’ım, hayra harcayana yenisini ver”, öteki “Allah’ım, cimrilik edenin malını telef et” der.',
    narration: { collection: 'bukhari', number: 1442, book: 24, chapter: 27, grade: 'sahih' },
  },
  {
    arabic: 'بَيْنَمَا رَجُلٌ يَمْشِي بِطَرِيقٍ وَجَدَ غُصْنَ شَوْكٍ عَلَى الطَّرِيقِ فَأَخَّرَهُ، فَشَكَرَ اللَّهُ لَهُ فَغَفَرَ لَهُ',
    meaning:
      'Bir adam yürürken yolun üzerinde dikenli bir dal buldu ve onu kenara çekti. Allah onun bu iyiliğini kabul etti ve onu bağışladı.',
    narration: { collection: 'bukhari', number: 652, book: 10, chapter: 32, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ سَرَّهُ أَنْ يُنْجِيَهُ اللَّهُ مِنْ كُرَبِ يَوْمِ الْقِيَامَةِ فَلْيُنَفِّسْ عَنْ مُعْسِرٍ أَوْ يَضَعْ عَنْهُ',
    meaning:
      'Allah’ın kendisini kıyamet gününün sıkıntılarından kurtarmasını isteyen, darda olan borçluya süre tanısın yahut borcunu bağışlasın.',
    narration: { collection: 'muslim', number: 1563, book: 22, chapter: 6, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّ خِيَارَكُمْ أَحْسَنُكُمْ قَضَاءً',
    meaning: 'En hayırlılarınız, borcunu en güzel şekilde ödeyenlerinizdir.',
    narration: { collection: 'bukhari', number: 2393, book: 43, chapter: 7, grade: 'sahih' },
  },
  {
    arabic: 'طَعَامُ الْوَاحِدِ يَكْفِي الِاثْنَيْنِ، وَطَعَامُ الِاثْنَيْنِ يَكْفِي الْأَرْبَعَةَ، وَطَعَامُ الْأَرْبَعَةِ يَكْفِي الثَّمَانِيَةَ',
    meaning:
      'Bir kişinin yemeği iki kişiye, iki kişinin yemeği dört kişiye, dört kişinin yemeği sekiz kişiye yeter.',
    narration: { collection: 'muslim', number: 2059, book: 36, chapter: 33, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ فَطَّرَ صَائِمًا كَانَ لَهُ مِثْلُ أَجْرِهِ، غَيْرَ أَنَّهُ لَا يَنْقُصُ مِنْ أَجْرِ الصَّائِمِ شَيْئًا',
    meaning:
      'Bir oruçluya iftar ettirene onun sevabı kadar sevap vardır; bu, oruçlunun sevabından hiçbir şey eksiltmez.',
    narration: { collection: 'tirmidhi', number: 807, book: 8, chapter: 82, grade: 'hasan' },
  },
  {
    arabic: 'مَنْ بَنَى مَسْجِدًا لِلَّهِ بَنَى اللَّهُ لَهُ فِي الْجَنَّةِ مِثْلَهُ',
    meaning: 'Kim Allah için bir mescit yaparsa Allah da ona cennette onun benzerini yapar.',
    narration: { collection: 'muslim', number: 533, book: 5, chapter: 4, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ دَعَا إِلَى هُدًى كَانَ لَهُ مِنَ الْأَجْرِ مِثْلُ أُجُورِ مَنْ تَبِعَهُ، لَا يَنْقُصُ ذَٰلِكَ مِنْ أُجُورِهِمْ شَيْئًا',
    meaning:
      'Doğru yola çağırana, kendisine uyanların sevabı kadar sevap vardır; bu, onların sevabından hiçbir şey eksiltmez.',
    narration: { collection: 'muslim', number: 2674, book: 47, chapter: 6, grade: 'sahih' },
  },
  {
    arabic: 'يَا أَيُّهَا النَّاسُ، أَفْشُوا السَّلَامَ، وَأَطْعِمُوا الطَّعَامَ، وَصَلُّوا بِاللَّيْلِ وَالنَّاسُ نِيَامٌ، تَدْخُلُوا الْجَنَّةَ بِسَلَامٍ',
    meaning:
      'Ey insanlar! Selâmı yayın, yemek yedirin, gece herkes uyurken namaz kılın ki esenlikle cennete giresiniz.',
    narration: { collection: 'ibnmajah', number: 1334, book: 5, chapter: 174, grade: 'hasan' },
  },
  {
    arabic: 'فِي كُلِّ كَبِدٍ رَطْبَةٍ أَجْرٌ',
    meaning: 'Can taşıyan her varlığa yapılan iyilikte sevap vardır.',
    narration: { collection: 'bukhari', number: 2363, book: 42, chapter: 9, grade: 'sahih' },
  },
  {
    arabic: 'أَعْطُوا الْأَجِيرَ أَجْرَهُ قَبْلَ أَنْ يَجِفَّ عَرَقُهُ',
    meaning: 'İşçiye ücretini teri kurumadan verin.',
    narration: { collection: 'ibnmajah', number: 2443, book: 16, chapter: 4, grade: 'sahih' },
  },
];
