import type { NarratedEntry } from '../../narration/narratedEntry';

export const COMMUNITY_HADITH: NarratedEntry[] = [
  {
    arabic: 'لَا يَرْحَمُ اللَّهُ مَنْ لَا يَرْحَمُ النَّاسَ',
    meaning: 'İnsanlara merhamet etmeyene Allah merhamet etmez.',
    narration: { collection: 'bukhari', number: 7376, book: 97, chapter: 2, grade: 'sahih' },
  },
  {
    arabic: 'الرَّاحِمُونَ يَرْحَمُهُمُ الرَّحْمَٰنُ، ارْحَمُوا مَنْ فِي الْأَرْضِ يَرْحَمْكُمْ مَنْ فِي السَّمَاءِ',
    meaning:
      'Merhamet edenlere Rahmân da merhamet eder. Yerdekilere merhamet edin ki gökte olan da size merhamet etsin.',
    narration: { collection: 'tirmidhi', number: 1924, book: 27, chapter: 16, grade: 'hasan' },
  },
  {
    arabic: 'الْمُؤْمِنُ لِلْمُؤْمِنِ كَالْبُنْيَانِ يَشُدُّ بَعْضُهُ بَعْضًا',
    meaning: 'Müminler birbirleri için, parçaları birbirini sağlamlaştıran bir bina gibidir.',
    narration: { collection: 'bukhari', number: 2446, book: 46, chapter: 5, grade: 'sahih' },
  },
  {
    arabic: 'الْمُسْلِمُ أَخُو الْمُسْلِمِ، لَا يَظْلِمُهُ وَلَا يُسْلِمُهُ، وَمَنْ كَانَ فِي حَاجَةِ أَخِيهِ كَانَ اللَّهُ فِي حَاجَتِهِ',
    meaning:
      'Müslüman Müslümanın kardeşidir; ona haksızlık etmez, onu yüzüstü bırakmaz. Kim kardeşinin ihtiyacını giderirse Allah da onun ihtiyacını giderir.',
    narration: { collection: 'bukhari', number: 2442, book: 46, chapter: 3, grade: 'sahih' },
  },
  {
    arabic:
      'مَثَلُ الْمُؤْمِنِينَ فِي تَوَادِّهِمْ وَتَرَاحُمِهِمْ وَتَعَاطُفِهِمْ مَثَلُ الْجَسَدِ، إِذَا اشْتَكَى مِنْهُ عُضْوٌ تَدَاعَى لَهُ سَائِرُ الْجَسَدِ بِالسَّهَرِ وَالْحُمَّى',
    meaning:
      'Müminler birbirlerine sevgi, merhamet ve şefkatte bir beden gibidir. Bir organı hastalanınca bedenin geri kalanı da uykusuzluk ve ateşle onun acısına katılır.',
    narration: { collection: 'muslim', number: 2586, book: 45, chapter: 17, grade: 'sahih' },
  },
  {
    arabic:
      'لَا تَدْخُلُونَ الْجَنَّةَ حَتَّى تُؤْمِنُوا، وَلَا تُؤْمِنُوا حَتَّى تَحَابُّوا، أَوَلَا أَدُلُّكُمْ عَلَى شَيْءٍ إِذَا فَعَلْتُمُوهُ تَحَابَبْتُمْ؟ أَفْشُوا السَّلَامَ بَيْنَكُمْ',
    meaning:
      'İman etmedikçe cennete giremezsiniz; birbirinizi sevmedikçe de (tam) iman etmiş olmazsınız. Yaptığınızda birbirinizi seveceğiniz bir şeyi size göstereyim mi? Aranızda selâmı yayın.',
    narration: { collection: 'muslim', number: 54, book: 1, chapter: 22, grade: 'sahih' },
  },
  {
    arabic: 'لَا تَبَاغَضُوا، وَلَا تَحَاسَدُوا، وَلَا تَدَابَرُوا، وَكُونُوا عِبَادَ اللَّهِ إِخْوَانًا',
    meaning: 'Birbirinize kin tutmayın, haset etmeyin, sırt çevirmeyin. Ey Allah’ın kulları, kardeş olun.',
    narration: { collection: 'muslim', number: 2558, book: 45, chapter: 7, grade: 'sahih' },
  },
  {
    arabic: 'لَا يَحِلُّ لِمُسْلِمٍ أَنْ يَهْجُرَ أَخَاهُ فَوْقَ ثَلَاثِ لَيَالٍ، يَلْتَقِيَانِ فَيُعْرِضُ هَٰذَا وَيُعْرِضُ هَٰذَا، وَخَيْرُهُمَا الَّذِي يَبْدَأُ بِالسَّلَامِ',
    meaning:
      'Bir Müslümanın kardeşine üç geceden fazla küs durması, karşılaştıklarında birbirlerinden yüz çevirmeleri helâl değildir. İkisinin hayırlısı önce selâm verendir.',
    narration: { collection: 'muslim', number: 2560, book: 45, chapter: 8, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ أَحَبَّ أَنْ يُبْسَطَ لَهُ فِي رِزْقِهِ، وَيُنْسَأَ لَهُ فِي أَثَرِهِ، فَلْيَصِلْ رَحِمَهُ',
    meaning: 'Rızkının genişlemesini ve ömrünün uzamasını isteyen, akrabasını gözetsin.',
    narration: { collection: 'bukhari', number: 5986, book: 78, chapter: 12, grade: 'sahih' },
  },
  {
    arabic: 'لَيْسَ الْوَاصِلُ بِالْمُكَافِئِ، وَلَٰكِنِ الْوَاصِلُ الَّذِي إِذَا قَطَعَتْ رَحِمُهُ وَصَلَهَا',
    meaning:
      'Akrabasını gözeten, gördüğü iyiliğe karşılık veren değildir; asıl gözeten, akrabası bağını kopardığında da o bağı sürdürendir.',
    narration: { collection: 'bukhari', number: 5991, book: 78, chapter: 15, grade: 'sahih' },
  },
  {
    arabic: 'مَا زَالَ جِبْرِيلُ يُوصِينِي بِالْجَارِ حَتَّى ظَنَنْتُ أَنَّهُ سَيُوَرِّثُهُ',
    meaning: 'Cebrâil bana komşuyu o kadar çok tavsiye etti ki onu mirasçı kılacak sandım.',
    narration: { collection: 'bukhari', number: 6015, book: 78, chapter: 28, grade: 'sahih' },
  },
  {
    arabic: 'خَيْرُ الْأَصْحَابِ عِنْدَ اللَّهِ خَيْرُهُمْ لِصَاحِبِهِ، وَخَيْرُ الْجِيرَانِ عِنْدَ اللَّهِ خَيْرُهُمْ لِجَارِهِ',
    meaning:
      'Allah katında arkadaşların en hayırlısı arkadaşına en iyi davranan, komşuların en hayırlısı da komşusuna en iyi davranandır.',
    narration: { collection: 'tirmidhi', number: 1944, book: 27, chapter: 28, grade: 'sahih' },
  },
  {
    arabic: 'خَيْرُكُمْ خَيْرُكُمْ لِأَهْلِهِ، وَأَنَا خَيْرُكُمْ لِأَهْلِي',
    meaning: 'En hayırlınız, ailesine en iyi davrananınızdır. İçinizde ailesine en iyi davranan da benim.',
    narration: { collection: 'ibnmajah', number: 1977, book: 9, chapter: 50, grade: 'hasan' },
  },
  {
    arabic: 'رِضَا الرَّبِّ فِي رِضَا الْوَالِدِ، وَسَخَطُ الرَّبِّ فِي سَخَطِ الْوَالِدِ',
    meaning: 'Rabbin rızası (anne ve) babanın rızasında, Rabbin gazabı da (anne ve) babanın öfkesindedir.',
    narration: { collection: 'tirmidhi', number: 1899, book: 27, chapter: 3, grade: 'hasan' },
  },
  {
    arabic: 'أَبَرُّ الْبِرِّ أَنْ يَصِلَ الرَّجُلُ وُدَّ أَبِيهِ',
    meaning: 'İyiliklerin en iyisi, kişinin baba dostunu gözetmesidir.',
    narration: { collection: 'muslim', number: 2552, book: 45, chapter: 4, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ لَمْ يَرْحَمْ صَغِيرَنَا وَيَعْرِفْ حَقَّ كَبِيرِنَا فَلَيْسَ مِنَّا',
    meaning: 'Küçüğümüze merhamet etmeyen, büyüğümüzün hakkını tanımayan bizden değildir.',
    narration: { collection: 'abudawud', number: 4943, book: 43, chapter: 66, grade: 'hasan' },
  },
  {
    arabic: 'لَا يَشْكُرُ اللَّهَ مَنْ لَا يَشْكُرُ النَّاسَ',
    meaning: 'İnsanlara teşekkür etmeyen, Allah’a da şükretmez.',
    narration: { collection: 'abudawud', number: 4811, book: 43, chapter: 12, grade: 'sahih' },
  },
  {
    arabic: 'الرَّجُلُ عَلَى دِينِ خَلِيلِهِ، فَلْيَنْظُرْ أَحَدُكُمْ مَنْ يُخَالِلُ',
    meaning: 'Kişi dostunun dini üzeredir; öyleyse her biriniz kiminle dostluk kurduğuna baksın.',
    narration: { collection: 'abudawud', number: 4833, book: 43, chapter: 19, grade: 'hasan' },
  },
  {
    arabic: 'إِذَا أَحَبَّ الرَّجُلُ أَخَاهُ فَلْيُخْبِرْهُ أَنَّهُ يُحِبُّهُ',
    meaning: 'Kişi kardeşini seviyorsa sevdiğini ona söylesin.',
    narration: { collection: 'abudawud', number: 5124, book: 43, chapter: 123, grade: 'hasan' },
  },
  {
    arabic: 'لَا يَسْتُرُ عَبْدٌ عَبْدًا فِي الدُّنْيَا إِلَّا سَتَرَهُ اللَّهُ يَوْمَ الْقِيَامَةِ',
    meaning: 'Bir kul dünyada başka bir kulun ayıbını örterse Allah da kıyamet günü onun ayıbını örter.',
    narration: { collection: 'muslim', number: 2590, book: 45, chapter: 21, grade: 'sahih' },
  },
  {
    arabic: 'الظُّلْمُ ظُلُمَاتٌ يَوْمَ الْقِيَامَةِ',
    meaning: 'Zulüm, kıyamet gününde kat kat karanlıktır.',
    narration: { collection: 'bukhari', number: 2447, book: 46, chapter: 8, grade: 'sahih' },
  },
  {
    arabic: 'اتَّقِ دَعْوَةَ الْمَظْلُومِ، فَإِنَّهَا لَيْسَ بَيْنَهَا وَبَيْنَ اللَّهِ حِجَابٌ',
    meaning: 'Mazlumun bedduasından sakın; çünkü onunla Allah arasında perde yoktur.',
    narration: { collection: 'bukhari', number: 2448, book: 46, chapter: 9, grade: 'sahih' },
  },
  {
    arabic: 'كُلُّكُمْ رَاعٍ، وَكُلُّكُمْ مَسْئُولٌ عَنْ رَعِيَّتِهِ',
    meaning: 'Hepiniz birer çobansınız ve hepiniz gözetiminiz altındakilerden sorumlusunuz.',
    narration: { collection: 'bukhari', number: 5200, book: 67, chapter: 90, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيُحْسِنْ إِلَى جَارِهِ، وَمَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الْآخِرِ فَلْيُكْرِمْ ضَيْفَهُ',
    meaning:
      'Allah’a ve âhiret gününe inanan, komşusuna iyilik etsin. Allah’a ve âhiret gününe inanan, misafirine ikram etsin.',
    narration: { collection: 'muslim', number: 48, book: 1, chapter: 19, grade: 'sahih' },
  },
  {
    arabic: 'مَنْ رَدَّ عَنْ عِرْضِ أَخِيهِ رَدَّ اللَّهُ عَنْ وَجْهِهِ النَّارَ يَوْمَ الْقِيَامَةِ',
    meaning: 'Kim kardeşinin onurunu savunursa Allah da kıyamet günü ateşi onun yüzünden uzak tutar.',
    narration: { collection: 'tirmidhi', number: 1931, book: 27, chapter: 20, grade: 'hasan' },
  },
  {
    arabic: 'مَنْ عَادَ مَرِيضًا لَمْ يَزَلْ فِي خُرْفَةِ الْجَنَّةِ حَتَّى يَرْجِعَ',
    meaning: 'Bir hastayı ziyaret eden, dönünceye kadar cennet meyveleri arasındadır.',
    narration: { collection: 'muslim', number: 2568, book: 45, chapter: 13, grade: 'sahih' },
  },
];
