import type { NarratedEntry } from '../../narration/narratedEntry';

export const CHARACTER_HADITH: NarratedEntry[] = [
  {
    arabic: 'الْمُسْلِمُ مَنْ سَلِمَ الْمُسْلِمُونَ مِنْ لِسَانِهِ وَيَدِهِ، وَالْمُهَاجِرُ مَنْ هَجَرَ مَا نَهَى اللَّهُ عَنْهُ',
    meaning:
      'Müslüman, dilinden ve elinden Müslümanların zarar görmediği kimsedir. Muhacir de Allah’ın yasakladığını terk edendir.',
    narration: { collection: 'bukhari', number: 10, book: 2, chapter: 4, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيَقُلْ خَيْرًا أَوْ لِيَصْمُتْ',
    meaning: 'Allah’a ve âhiret gününe inanan, ya hayır söylesin ya da sussun.',
    narration: { collection: 'bukhari', number: 6475, book: 81, chapter: 23, grade: 'sahih' },
  },
  {
    arabic: 'لَيْسَ الشَّدِيدُ بِالصُّرَعَةِ، إِنَّمَا الشَّدِيدُ الَّذِي يَمْلِكُ نَفْسَهُ عِنْدَ الْغَضَبِ',
    meaning: 'Güçlü, güreşte rakibini yenen değildir; asıl güçlü, öfkelendiğinde kendine hâkim olandır.',
    narration: { collection: 'muslim', number: 2609, book: 45, chapter: 30, grade: 'sahih' },
  },
  {
    arabic: 'الْحَيَاءُ لَا يَأْتِي إِلَّا بِخَيْرٍ',
    meaning: 'Hayâ ancak hayır getirir.',
    narration: { collection: 'muslim', number: 37, book: 1, chapter: 12, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّ مِنْ خِيَارِكُمْ أَحْسَنَكُمْ أَخْلَاقًا',
    meaning: 'Ahlâkı en güzel olanlarınız, en hayırlılarınızdandır.',
    narration: { collection: 'bukhari', number: 3559, book: 61, chapter: 23, grade: 'sahih' },
  },
  {
    arabic: 'الْبِرُّ حُسْنُ الْخُلُقِ، وَالْإِثْمُ مَا حَاكَ فِي صَدْرِكَ وَكَرِهْتَ أَنْ يَطَّلِعَ عَلَيْهِ النَّاسُ',
    meaning:
      'İyilik güzel ahlâktır. Günah ise içini rahatsız eden ve insanların bilmesini istemediğin şeydir.',
    narration: { collection: 'muslim', number: 2553, book: 45, chapter: 5, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّ الرِّفْقَ لَا يَكُونُ فِي شَيْءٍ إِلَّا زَانَهُ، وَلَا يُنْزَعُ مِنْ شَيْءٍ إِلَّا شَانَهُ',
    meaning: 'Yumuşaklık, bulunduğu her şeyi güzelleştirir; çekilip alındığı her şeyi de çirkin bırakır.',
    narration: { collection: 'muslim', number: 2594, book: 45, chapter: 23, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ يُحْرَمِ الرِّفْقَ يُحْرَمِ الْخَيْرَ',
    meaning: 'Yumuşak huydan mahrum kalan, hayırdan mahrum kalır.',
    narration: { collection: 'muslim', number: 2592, book: 45, chapter: 23, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّ الصِّدْقَ يَهْدِي إِلَى الْبِرِّ، وَإِنَّ الْبِرَّ يَهْدِي إِلَى الْجَنَّةِ',
    meaning: 'Doğruluk iyiliğe götürür, iyilik de cennete götürür.',
    narration: { collection: 'muslim', number: 2607, book: 45, chapter: 29, grade: 'sahih' },
  },
  {
    arabic: 'دَعْ مَا يَرِيبُكَ إِلَى مَا لَا يَرِيبُكَ',
    meaning: 'Seni şüpheye düşüreni bırak, şüpheye düşürmeyene bak.',
    narration: { collection: 'nasai', number: 5711, book: 51, chapter: 50, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّ اللَّهَ رَفِيقٌ يُحِبُّ الرِّفْقَ فِي الْأَمْرِ كُلِّهِ',
    meaning: 'Allah kullarına yumuşak davranır ve her işte yumuşaklığı sever.',
    narration: { collection: 'bukhari', number: 6927, book: 88, chapter: 4, grade: 'sahih' },
  },
  {
    arabic: 'يَسِّرُوا وَلَا تُعَسِّرُوا، وَبَشِّرُوا وَلَا تُنَفِّرُوا',
    meaning: 'Kolaylaştırın, zorlaştırmayın; müjdeleyin, nefret ettirmeyin.',
    narration: { collection: 'bukhari', number: 69, book: 3, chapter: 11, grade: 'sahih' },
  },
  {
    arabic: 'أَكْمَلُ الْمُؤْمِنِينَ إِيمَانًا أَحْسَنُهُمْ خُلُقًا',
    meaning: 'İmanı en olgun mümin, ahlâkı en güzel olandır.',
    narration: { collection: 'abudawud', number: 4682, book: 42, chapter: 16, grade: 'hasan' },
  },
  {
    arabic: 'مَا مِنْ شَيْءٍ أَثْقَلُ فِي الْمِيزَانِ مِنْ حُسْنِ الْخُلُقِ',
    meaning: 'Mizanda güzel ahlâktan daha ağır gelen hiçbir şey yoktur.',
    narration: { collection: 'abudawud', number: 4799, book: 43, chapter: 8, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّ الْمُؤْمِنَ لَيُدْرِكُ بِحُسْنِ خُلُقِهِ دَرَجَةَ الصَّائِمِ الْقَائِمِ',
    meaning: 'Mümin, güzel ahlâkıyla gündüz oruç tutup gece namaz kılanın derecesine erişir.',
    narration: { collection: 'abudawud', number: 4798, book: 43, chapter: 8, grade: 'hasan' },
  },
  {
    arabic: 'إِنَّ اللَّهَ جَمِيلٌ يُحِبُّ الْجَمَالَ، الْكِبْرُ بَطَرُ الْحَقِّ وَغَمْطُ النَّاسِ',
    meaning: 'Allah güzeldir, güzelliği sever. Kibir ise hakkı tanımamak ve insanları küçük görmektir.',
    narration: { collection: 'muslim', number: 91, book: 1, chapter: 39, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّ اللَّهَ عَزَّ وَجَلَّ أَوْحَى إِلَيَّ أَنْ تَوَاضَعُوا حَتَّى لَا يَفْخَرَ أَحَدٌ عَلَى أَحَدٍ',
    meaning: 'Yüce Allah bana şunu vahyetti: “Alçak gönüllü olun ki kimse kimseye karşı övünmesin.”',
    narration: { collection: 'ibnmajah', number: 4179, book: 37, chapter: 16, grade: 'sahih' },
  },
  {
    arabic: 'لَا يُلْدَغُ الْمُؤْمِنُ مِنْ جُحْرٍ وَاحِدٍ مَرَّتَيْنِ',
    meaning: 'Mümin aynı delikten iki defa sokulmaz.',
    narration: { collection: 'abudawud', number: 4862, book: 43, chapter: 34, grade: 'sahih' },
  },
  {
    arabic: 'إِيَّاكُمْ وَالظَّنَّ، فَإِنَّ الظَّنَّ أَكْذَبُ الْحَدِيثِ',
    meaning: '(Kötü) zandan sakının; çünkü zan, sözün en yalanıdır.',
    narration: { collection: 'bukhari', number: 6724, book: 85, chapter: 2, grade: 'sahih' },
  },
  {
    arabic: 'آيَةُ الْمُنَافِقِ ثَلَاثٌ: إِذَا حَدَّثَ كَذَبَ، وَإِذَا وَعَدَ أَخْلَفَ، وَإِذَا اؤْتُمِنَ خَانَ',
    meaning:
      'Münafığın alâmeti üçtür: Konuşunca yalan söyler, söz verince sözünde durmaz, kendisine bir şey emanet edilince hıyanet eder.',
    narration: { collection: 'bukhari', number: 33, book: 2, chapter: 24, grade: 'sahih' },
  },
  {
    arabic: 'كَفَى بِالْمَرْءِ إِثْمًا أَنْ يُحَدِّثَ بِكُلِّ مَا سَمِعَ',
    meaning: 'Her duyduğunu anlatması, kişiye günah olarak yeter.',
    narration: { collection: 'abudawud', number: 4992, book: 43, chapter: 88, grade: 'sahih' },
  },
  {
    arabic: 'لَيْسَ الْمُؤْمِنُ بِالطَّعَّانِ وَلَا اللَّعَّانِ وَلَا الْفَاحِشِ وَلَا الْبَذِيءِ',
    meaning: 'Mümin; insanları karalayan, lânet okuyan, çirkin davranan ve ağzı bozuk biri değildir.',
    narration: { collection: 'tirmidhi', number: 1977, book: 27, chapter: 48, grade: 'hasan' },
  },
  {
    arabic: 'وَمَنْ يَتَصَبَّرْ يُصَبِّرْهُ اللَّهُ، وَمَا أُعْطِيَ أَحَدٌ عَطَاءً خَيْرًا وَأَوْسَعَ مِنَ الصَّبْرِ',
    meaning:
      'Kim sabretmeye çalışırsa Allah ona sabır verir. Hiç kimseye sabırdan daha hayırlı ve daha geniş bir bağış verilmemiştir.',
    narration: { collection: 'bukhari', number: 1469, book: 24, chapter: 50, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ يَضْمَنْ لِي مَا بَيْنَ لَحْيَيْهِ وَمَا بَيْنَ رِجْلَيْهِ أَضْمَنْ لَهُ الْجَنَّةَ',
    meaning:
      'Kim bana dilini ve iffetini koruyacağına güvence verirse ben de ona cennet için güvence veririm.',
    narration: { collection: 'bukhari', number: 6474, book: 81, chapter: 23, grade: 'sahih' },
  },
  {
    arabic: 'رَحِمَ اللَّهُ رَجُلًا سَمْحًا إِذَا بَاعَ، وَإِذَا اشْتَرَى، وَإِذَا اقْتَضَى',
    meaning: 'Satarken, satın alırken ve alacağını isterken kolaylık gösteren kimseye Allah rahmet etsin.',
    narration: { collection: 'bukhari', number: 2076, book: 34, chapter: 16, grade: 'sahih' },
  },
  {
    arabic: 'مَا أَكَلَ أَحَدٌ طَعَامًا قَطُّ خَيْرًا مِنْ أَنْ يَأْكُلَ مِنْ عَمَلِ يَدِهِ',
    meaning: 'Hiç kimse kendi elinin emeğinden daha hayırlı bir yemek yememiştir.',
    narration: { collection: 'bukhari', number: 2072, book: 34, chapter: 15, grade: 'sahih' },
  },
];
