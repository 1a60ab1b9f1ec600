import type { NarratedEntry } from '../../narration/narratedEntry';

export const FAITH_HADITH: NarratedEntry[] = [
  {
    arabic: 'إِنَّمَا الْأَعْمَالُ بِالنِّيَّاتِ، وَإِنَّمَا لِكُلِّ امْرِئٍ مَا نَوَى',
    meaning: 'Ameller ancak niyetlere göredir; herkese ancak niyet ettiği şey vardır.',
    narration: { collection: 'bukhari', number: 1, book: 1, chapter: 1, grade: 'sahih' },
  },
  {
    arabic: 'لَا يُؤْمِنُ أَحَدُكُمْ حَتَّى يُحِبَّ لِأَخِيهِ مَا يُحِبُّ لِنَفْسِهِ',
    meaning: 'Hiçbiriniz, kendisi için istediğini kardeşi için de istemedikçe (tam) iman etmiş olmaz.',
    narration: { collection: 'bukhari', number: 13, book: 2, chapter: 7, grade: 'sahih' },
  },
  {
    arabic: 'ذَاقَ طَعْمَ الْإِيمَانِ مَنْ رَضِيَ بِاللَّهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ رَسُولًا',
    meaning:
      'Rab olarak Allah’a, din olarak İslâm’a, peygamber olarak Muhammed’e razı olan, imanın tadını almıştır.',
    narration: { collection: 'muslim', number: 34, book: 1, chapter: 11, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّ اللَّهَ لَا يَنْظُرُ إِلَى صُوَرِكُمْ وَأَمْوَالِكُمْ، وَلَٰكِنْ يَنْظُرُ إِلَى قُلُوبِكُمْ وَأَعْمَالِكُمْ',
    meaning: 'Allah sizin görünüşünüze ve mallarınıza değil, kalplerinize ve amellerinize bakar.',
    narration: { collection: 'muslim', number: 2564, book: 45, chapter: 10, grade: 'sahih' },
  },
  {
    arabic: 'قُلْ: آمَنْتُ بِاللَّهِ، فَاسْتَقِمْ',
    meaning: '“Allah’a iman ettim” de ve dosdoğru ol.',
    narration: { collection: 'muslim', number: 38, book: 1, chapter: 13, grade: 'sahih' },
  },
  {
    arabic: 'اتَّقِ اللَّهَ حَيْثُمَا كُنْتَ، وَأَتْبِعِ السَّيِّئَةَ الْحَسَنَةَ تَمْحُهَا، وَخَالِقِ النَّاسَ بِخُلُقٍ حَسَنٍ',
    meaning:
      'Nerede olursan ol, Allah’a karşı gelmekten sakın. Kötülüğün ardından bir iyilik yap ki onu silsin. İnsanlara güzel ahlâkla davran.',
    narration: { collection: 'tirmidhi', number: 1987, book: 27, chapter: 55, grade: 'hasan' },
  },
  {
    arabic: 'مَنْ أَحَبَّ لِقَاءَ اللَّهِ أَحَبَّ اللَّهُ لِقَاءَهُ',
    meaning: 'Kim Allah’a kavuşmayı severse Allah da ona kavuşmayı sever.',
    narration: { collection: 'bukhari', number: 6508, book: 81, chapter: 41, grade: 'sahih' },
  },
  {
    arabic: 'الْمَرْءُ مَعَ مَنْ أَحَبَّ',
    meaning: 'Kişi sevdiğiyle beraberdir.',
    narration: { collection: 'muslim', number: 2640, book: 45, chapter: 50, grade: 'sahih' },
  },
  {
    arabic: 'احْرِصْ عَلَى مَا يَنْفَعُكَ، وَاسْتَعِنْ بِاللَّهِ، وَلَا تَعْجِزْ',
    meaning: 'Sana fayda verecek şey için gayret et, Allah’tan yardım iste ve âcizlik gösterme.',
    narration: { collection: 'muslim', number: 2664, book: 46, chapter: 8, grade: 'sahih' },
  },
  {
    arabic: 'لَا يَمُوتَنَّ أَحَدُكُمْ إِلَّا وَهُوَ يُحْسِنُ بِاللَّهِ الظَّنَّ',
    meaning: 'Her biriniz ancak Allah hakkında güzel zan besleyerek can versin.',
    narration: { collection: 'muslim', number: 2877, book: 53, chapter: 19, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ يُرِدِ اللَّهُ بِهِ خَيْرًا يُفَقِّهْهُ فِي الدِّينِ',
    meaning: 'Allah, hayrını dilediği kimseye dinde derin bir anlayış verir.',
    narration: { collection: 'bukhari', number: 71, book: 3, chapter: 13, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ تَابَ قَبْلَ أَنْ تَطْلُعَ الشَّمْسُ مِنْ مَغْرِبِهَا تَابَ اللَّهُ عَلَيْهِ',
    meaning: 'Kim güneş batıdan doğmadan önce tövbe ederse Allah onun tövbesini kabul eder.',
    narration: { collection: 'muslim', number: 2703, book: 48, chapter: 12, grade: 'sahih' },
  },
  {
    arabic: 'النَّدَمُ تَوْبَةٌ',
    meaning: 'Pişmanlık tövbedir.',
    narration: { collection: 'ibnmajah', number: 4252, book: 37, chapter: 30, grade: 'hasan' },
  },
  {
    arabic: 'اللَّهُ أَفْرَحُ بِتَوْبَةِ عَبْدِهِ مِنْ أَحَدِكُمْ سَقَطَ عَلَى بَعِيرِهِ، وَقَدْ أَضَلَّهُ فِي أَرْضِ فَلَاةٍ',
    meaning:
      'Allah kulunun tövbesine, birinizin ıssız çölde kaybettiği devesini buluverince sevindiğinden daha çok sevinir.',
    narration: { collection: 'bukhari', number: 6309, book: 80, chapter: 4, grade: 'sahih' },
  },
  {
    arabic: 'حُجِبَتِ النَّارُ بِالشَّهَوَاتِ، وَحُجِبَتِ الْجَنَّةُ بِالْمَكَارِهِ',
    meaning: 'Cehennem nefsin arzularıyla, cennet ise nefse ağır gelen şeylerle perdelenmiştir.',
    narration: { collection: 'bukhari', number: 6487, book: 81, chapter: 28, grade: 'sahih' },
  },
  {
    arabic:
      'مَا يُصِيبُ الْمُسْلِمَ مِنْ نَصَبٍ وَلَا وَصَبٍ وَلَا هَمٍّ وَلَا حُزْنٍ وَلَا أَذًى وَلَا غَمٍّ، حَتَّى الشَّوْكَةِ يُشَاكُهَا، إِلَّا كَفَّرَ اللَّهُ بِهَا مِنْ خَطَايَاهُ',
    meaning:
      'Müslümanın başına gelen her yorgunluğu, hastalığı, kaygıyı, üzüntüyü, eziyeti ve kederi, hatta ona batan dikeni bile Allah, hatalarından bir kısmına kefaret kılar.',
    narration: { collection: 'bukhari', number: 5641, book: 75, chapter: 1, grade: 'sahih' },
  },
  {
    arabic: 'إِنَّمَا الصَّبْرُ عِنْدَ الصَّدْمَةِ الْأُولَى',
    meaning: 'Asıl sabır, musibetin ilk anında gösterilendir.',
    narration: { collection: 'bukhari', number: 1283, book: 23, chapter: 31, grade: 'sahih' },
  },
  {
    arabic: 'كُنْ فِي الدُّنْيَا كَأَنَّكَ غَرِيبٌ أَوْ عَابِرُ سَبِيلٍ',
    meaning: 'Dünyada gurbetteki biri yahut bir yolcu gibi ol.',
    narration: { collection: 'bukhari', number: 6416, book: 81, chapter: 3, grade: 'sahih' },
  },
  {
    arabic: 'نِعْمَتَانِ مَغْبُونٌ فِيهِمَا كَثِيرٌ مِنَ النَّاسِ: الصِّحَّةُ وَالْفَرَاغُ',
    meaning: 'İki nimet vardır ki insanların birçoğu onlar hakkında aldanmıştır: sağlık ve boş vakit.',
    narration: { collection: 'bukhari', number: 6412, book: 81, chapter: 1, grade: 'sahih' },
  },
  {
    arabic: 'لَيْسَ الْغِنَى عَنْ كَثْرَةِ الْعَرَضِ، وَلَٰكِنَّ الْغِنَى غِنَى النَّفْسِ',
    meaning: 'Zenginlik mal çokluğuyla olmaz; asıl zenginlik gönül zenginliğidir.',
    narration: { collection: 'bukhari', number: 6446, book: 81, chapter: 15, grade: 'sahih' },
  },
  {
    arabic: 'قَدْ أَفْلَحَ مَنْ أَسْلَمَ، وَرُزِقَ كَفَافًا، وَقَنَّعَهُ اللَّهُ بِمَا آتَاهُ',
    meaning:
      'Müslüman olan, kendisine yetecek kadar rızık verilen ve Allah’ın, verdiğine kanaatkâr kıldığı kimse kurtuluşa ermiştir.',
    narration: { collection: 'muslim', number: 1054, book: 12, chapter: 43, grade: 'sahih' },
  },
  {
    arabic:
      'يَتْبَعُ الْمَيِّتَ ثَلَاثَةٌ، فَيَرْجِعُ اثْنَانِ وَيَبْقَى مَعَهُ وَاحِدٌ: يَتْبَعُهُ أَهْلُهُ وَمَالُهُ وَعَمَلُهُ، فَيَرْجِعُ أَهْلُهُ وَمَالُهُ، وَيَبْقَى عَمَلُهُ',
    meaning:
      'Ölenin ardından üç şey gider; ikisi döner, biri onunla kalır. Ailesi, malı ve ameli ardından gider; ailesi ile malı döner, ameli kalır.',
    narration: { collection: 'bukhari', number: 6514, book: 81, chapter: 42, grade: 'sahih' },
  },
  {
    arabic: 'قَالَ اللَّهُ عَزَّ وَجَلَّ: سَبَقَتْ رَحْمَتِي غَضَبِي',
    meaning: 'Yüce Allah şöyle buyurdu: “Rahmetim gazabımı geçmiştir.”',
    narration: { collection: 'muslim', number: 2751, book: 50, chapter: 4, grade: 'sahih' },
  },
  {
    arabic: 'إِذَا نَظَرَ أَحَدُكُمْ إِلَى مَنْ فُضِّلَ عَلَيْهِ فِي الْمَالِ وَالْخَلْقِ، فَلْيَنْظُرْ إِلَى مَنْ هُوَ أَسْفَلَ مِنْهُ',
    meaning:
      'Biriniz mal ve görünüş bakımından kendisinden üstün olana baktığında, bir de kendisinden aşağıda olana baksın.',
    narration: { collection: 'bukhari', number: 6490, book: 81, chapter: 30, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ سَلَكَ طَرِيقًا يَلْتَمِسُ فِيهِ عِلْمًا سَهَّلَ اللَّهُ لَهُ طَرِيقًا إِلَى الْجَنَّةِ',
    meaning: 'Kim ilim öğrenmek için bir yola girerse Allah ona cennete giden yolu kolaylaştırır.',
    narration: { collection: 'tirmidhi', number: 2646, book: 41, chapter: 2, grade: 'sahih' },
  },
  {
    arabic: 'لَوْ أَنَّكُمْ تَوَكَّلْتُمْ عَلَى اللَّهِ حَقَّ تَوَكُّلِهِ لَرَزَقَكُمْ كَمَا يَرْزُقُ الطَّيْرَ، تَغْدُو خِمَاصًا وَتَرُوحُ بِطَانًا',
    meaning:
      'Allah’a hakkıyla tevekkül etseydiniz, sabah aç çıkıp akşam tok dönen kuşları rızıklandırdığı gibi sizi de rızıklandırırdı.',
    narration: { collection: 'ibnmajah', number: 4164, book: 37, chapter: 14, grade: 'hasan' },
  },
];
