import type { NarratedEntry } from '../../narration/narratedEntry';

export const WORSHIP_HADITH: NarratedEntry[] = [
  {
    arabic: 'مَثَلُ الَّذِي يَذْكُرُ رَبَّهُ وَالَّذِي لَا يَذْكُرُ مَثَلُ الْحَيِّ وَالْمَيِّتِ',
    meaning: 'Rabbini zikreden ile zikretmeyenin hâli, diri ile ölünün hâli gibidir.',
    narration: { collection: 'bukhari', number: 6407, book: 80, chapter: 66, grade: 'sahih' },
  },
  {
    arabic:
      'كَلِمَتَانِ خَفِيفَتَانِ عَلَى اللِّسَانِ، ثَقِيلَتَانِ فِي الْمِيزَانِ، حَبِيبَتَانِ إِلَى الرَّحْمَٰنِ: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، سُبْحَانَ اللَّهِ الْعَظِيمِ',
    meaning:
      'Dile hafif, mizanda ağır, Rahmân’a sevgili iki söz vardır: “Sübhânallâhi ve bihamdihî, sübhânallâhil azîm.”',
    narration: { collection: 'bukhari', number: 6682, book: 83, chapter: 19, grade: 'sahih' },
  },
  {
    arabic: 'خَيْرُكُمْ مَنْ تَعَلَّمَ الْقُرْآنَ وَعَلَّمَهُ',
    meaning: 'Sizin en hayırlınız Kur’an’ı öğrenen ve öğretendir.',
    narration: { collection: 'bukhari', number: 5027, book: 66, chapter: 21, grade: 'sahih' },
  },
  {
    arabic: 'أَحَبُّ الْأَعْمَالِ إِلَى اللَّهِ تَعَالَى أَدْوَمُهَا وَإِنْ قَلَّ',
    meaning: 'Yüce Allah’ın en sevdiği amel, az da olsa en devamlı olanıdır.',
    narration: { collection: 'muslim', number: 783, book: 6, chapter: 30, grade: 'sahih' },
  },
  {
    arabic: 'أَقْرَبُ مَا يَكُونُ الْعَبْدُ مِنْ رَبِّهِ وَهُوَ سَاجِدٌ، فَأَكْثِرُوا الدُّعَاءَ',
    meaning: 'Kulun Rabbine en yakın olduğu an secde anıdır; öyleyse (secdede) çokça dua edin.',
    narration: { collection: 'muslim', number: 482, book: 4, chapter: 42, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ صَلَّى عَلَيَّ وَاحِدَةً صَلَّى اللَّهُ عَلَيْهِ عَشْرًا',
    meaning: 'Kim bana bir salavât getirirse Allah ona on kez rahmet eder.',
    narration: { collection: 'muslim', number: 408, book: 4, chapter: 17, grade: 'sahih' },
  },
  {
    arabic: 'لَا يَزَالُ لِسَانُكَ رَطْبًا مِنْ ذِكْرِ اللَّهِ',
    meaning: 'Dilin Allah’ın zikriyle hep ıslak kalsın.',
    narration: { collection: 'tirmidhi', number: 3375, book: 48, chapter: 4, grade: 'hasan' },
  },
  {
    arabic: 'الدُّعَاءُ هُوَ الْعِبَادَةُ',
    meaning: 'Dua, ibadetin ta kendisidir.',
    narration: { collection: 'abudawud', number: 1479, book: 8, chapter: 23, grade: 'sahih' },
  },
  {
    arabic: 'رَكْعَتَا الْفَجْرِ خَيْرٌ مِنَ الدُّنْيَا وَمَا فِيهَا',
    meaning: 'Sabah namazının iki rekâtı (sünneti), dünyadan ve içindekilerden daha hayırlıdır.',
    narration: { collection: 'muslim', number: 725, book: 6, chapter: 14, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ صَلَّى الْبَرْدَيْنِ دَخَلَ الْجَنَّةَ',
    meaning: 'İki serin vaktin namazını (sabah ile ikindiyi) kılan cennete girer.',
    narration: { collection: 'bukhari', number: 574, book: 9, chapter: 26, grade: 'sahih' },
  },
  {
    arabic: 'صَلَاةُ الْجَمَاعَةِ تَفْضُلُ صَلَاةَ الْفَذِّ بِسَبْعٍ وَعِشْرِينَ دَرَجَةً',
    meaning: 'Cemaatle kılınan namaz, tek başına kılınandan yirmi yedi derece üstündür.',
    narration: { collection: 'bukhari', number: 645, book: 10, chapter: 30, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ صَامَ رَمَضَانَ إِيمَانًا وَاحْتِسَابًا غُفِرَ لَهُ مَا تَقَدَّمَ مِنْ ذَنْبِهِ',
    meaning:
      'Kim inanarak ve karşılığını Allah’tan bekleyerek ramazan orucunu tutarsa geçmiş günahları bağışlanır.',
    narration: { collection: 'bukhari', number: 38, book: 2, chapter: 28, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ تَوَضَّأَ فَأَحْسَنَ الْوُضُوءَ خَرَجَتْ خَطَايَاهُ مِنْ جَسَدِهِ حَتَّى تَخْرُجَ مِنْ تَحْتِ أَظْفَارِهِ',
    meaning:
      'Kim güzelce abdest alırsa hataları, tırnaklarının altına varıncaya kadar bedeninden çıkıp gider.',
    narration: { collection: 'muslim', number: 245, book: 2, chapter: 11, grade: 'sahih' },
  },
  {
    arabic: 'لَأَنْ أَقُولَ: سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَٰهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ، أَحَبُّ إِلَيَّ مِمَّا طَلَعَتْ عَلَيْهِ الشَّمْسُ',
    meaning:
      '“Sübhânallâhi velhamdü lillâhi ve lâ ilâhe illallâhü vallâhü ekber” demem, bana üzerine güneş doğan her şeyden daha sevimlidir.',
    narration: { collection: 'muslim', number: 2695, book: 48, chapter: 10, grade: 'sahih' },
  },
  {
    arabic: 'اقْرَءُوا الْقُرْآنَ، فَإِنَّهُ يَأْتِي يَوْمَ الْقِيَامَةِ شَفِيعًا لِأَصْحَابِهِ',
    meaning: 'Kur’an’ı okuyun; çünkü o, kıyamet günü kendisini okuyanlara şefaatçi olarak gelir.',
    narration: { collection: 'muslim', number: 804, book: 6, chapter: 42, grade: 'sahih' },
  },
  {
    arabic: 'يُسْتَجَابُ لِأَحَدِكُمْ مَا لَمْ يَعْجَلْ، يَقُولُ: دَعَوْتُ فَلَمْ يُسْتَجَبْ لِي',
    meaning: '“Dua ettim de kabul olmadı” diyerek acele etmedikçe her birinizin duası kabul edilir.',
    narration: { collection: 'bukhari', number: 6340, book: 80, chapter: 22, grade: 'sahih' },
  },
  {
    arabic: 'مَا مِنْ عَبْدٍ مُسْلِمٍ يَدْعُو لِأَخِيهِ بِظَهْرِ الْغَيْبِ إِلَّا قَالَ الْمَلَكُ: وَلَكَ بِمِثْلٍ',
    meaning:
      'Müslüman bir kul, yanında olmayan kardeşi için dua ettiğinde melek mutlaka “Aynısı sana da olsun” der.',
    narration: { collection: 'muslim', number: 2732, book: 48, chapter: 23, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّ اللَّهَ لَيَرْضَى عَنِ الْعَبْدِ أَنْ يَأْكُلَ الْأَكْلَةَ فَيَحْمَدَهُ عَلَيْهَا، أَوْ يَشْرَبَ الشَّرْبَةَ فَيَحْمَدَهُ عَلَيْهَا',
    meaning:
      'Allah, kulunun bir şey yiyip ona karşılık hamdetmesinden, bir şey içip ona karşılık hamdetmesinden razı olur.',
    narration: { collection: 'muslim', number: 2734, book: 48, chapter: 24, grade: 'sahih' },
  },
  {
    arabic: 'أَفْضَلُ الذِّكْرِ لَا إِلَٰهَ إِلَّا اللَّهُ، وَأَفْضَلُ الدُّعَاءِ الْحَمْدُ لِلَّهِ',
    meaning: 'Zikrin en faziletlisi “Lâ ilâhe illallah”, duanın en faziletlisi “Elhamdülillâh”tır.',
    narration: { collection: 'tirmidhi', number: 3383, book: 48, chapter: 9, grade: 'hasan' },
  },
  {
    arabic: 'مَنْ قَالَ: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، فِي يَوْمٍ مِائَةَ مَرَّةٍ، حُطَّتْ خَطَايَاهُ وَإِنْ كَانَتْ مِثْلَ زَبَدِ الْبَحْرِ',
    meaning:
      'Kim bir günde yüz defa “Sübhânallâhi ve bihamdihî” derse hataları deniz köpüğü kadar da olsa silinir.',
    narration: { collection: 'bukhari', number: 6405, book: 80, chapter: 65, grade: 'sahih' },
  },
  {
    arabic: 'الْمَاهِرُ بِالْقُرْآنِ مَعَ السَّفَرَةِ الْكِرَامِ الْبَرَرَةِ، وَالَّذِي يَقْرَأُ الْقُرْآنَ وَيَتَتَعْتَعُ فِيهِ وَهُوَ عَلَيْهِ شَاقٌّ لَهُ أَجْرَانِ',
    meaning:
      'Kur’an’ı ustalıkla okuyan, değerli ve itaatkâr elçi meleklerle beraberdir. Zorlandığı hâlde Kur’an’ı takıla takıla okuyana ise iki sevap vardır.',
    narration: { collection: 'muslim', number: 798, book: 6, chapter: 38, grade: 'sahih' },
  },
  {
    arabic: 'تَسَحَّرُوا، فَإِنَّ فِي السَّحُورِ بَرَكَةً',
    meaning: 'Sahur yapın; çünkü sahurda bereket vardır.',
    narration: { collection: 'bukhari', number: 1923, book: 30, chapter: 20, grade: 'sahih' },
  },
  {
    arabic: 'الْعُمْرَةُ إِلَى الْعُمْرَةِ كَفَّارَةٌ لِمَا بَيْنَهُمَا، وَالْحَجُّ الْمَبْرُورُ لَيْسَ لَهُ جَزَاءٌ إِلَّا الْجَنَّةُ',
    meaning:
      'Umre, bir sonraki umreyle arasındaki günahlara kefarettir. Makbul haccın karşılığı ise ancak cennettir.',
    narration: { collection: 'muslim', number: 1349, book: 15, chapter: 79, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ صَلَّى الْعِشَاءَ فِي جَمَاعَةٍ فَكَأَنَّمَا قَامَ نِصْفَ اللَّيْلِ، وَمَنْ صَلَّى الصُّبْحَ فِي جَمَاعَةٍ فَكَأَنَّمَا صَلَّى اللَّيْلَ كُلَّهُ',
    meaning:
      'Yatsıyı cemaatle kılan, gecenin yarısını ibadetle geçirmiş gibidir. Sabahı cemaatle kılan ise bütün gece namaz kılmış gibidir.',
    narration: { collection: 'muslim', number: 656, book: 5, chapter: 46, grade: 'sahih' },
  },
  {
    arabic: 'مَثَلُ الْبَيْتِ الَّذِي يُذْكَرُ اللَّهُ فِيهِ، وَالْبَيْتِ الَّذِي لَا يُذْكَرُ اللَّهُ فِيهِ، مَثَلُ الْحَيِّ وَالْمَيِّتِ',
    meaning: 'İçinde Allah’ın anıldığı ev ile anılmadığı evin hâli, diri ile ölünün hâli gibidir.',
    narration: { collection: 'muslim', number: 779, book: 6, chapter: 29, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ لَمْ يَدَعْ قَوْلَ الزُّورِ وَالْعَمَلَ بِهِ فَلَيْسَ لِلَّهِ حَاجَةٌ فِي أَنْ يَدَعَ طَعَامَهُ وَشَرَابَهُ',
    meaning:
      '(Oruçlu) yalan sözü ve yalanla iş görmeyi bırakmazsa, onun yemesini içmesini bırakmasına Allah’ın ihtiyacı yoktur.',
    narration: { collection: 'bukhari', number: 1903, book: 30, chapter: 8, grade: 'sahih' },
  },
];
