import type { VoluntaryPrayerEntry } from './types';

export const TIMED_PRAYERS: VoluntaryPrayerEntry[] = [
  {
    id: 'tahajjud',
    name: { tr: 'Teheccüd namazı', ar: 'صلاة التهجد' },
    window: 'lastThirdOfNight',
    rakahs: { tr: '2–8 rekât', ar: 'من ركعتين إلى ثماني ركعات' },
    instructions: {
      tr: 'Yatsıdan sonra bir süre uyuyup imsaktan önce kalkılarak kılınır. İki rekâtta bir selâm verilir; her rekâtta Fâtiha ile bir sûre okunur. En faziletli vakti gecenin son üçte biridir.',
      ar: 'تُصلّى بعد العشاء وبعد نوم، إلى طلوع الفجر. يسلّم المصلي من كل ركعتين، ويقرأ في كل ركعة الفاتحة وسورة. وأفضل وقتها ثلث الليل الأخير.',
    },
    source: {
      arabic: 'أَفْضَلُ الصَّلَاةِ بَعْدَ الصَّلَاةِ الْمَكْتُوبَةِ الصَّلَاةُ فِي جَوْفِ اللَّيْلِ',
      meaning: 'Farz namazdan sonra en faziletli namaz, gecenin ilerleyen vaktinde kılınan namazdır.',
      narration: { collection: 'muslim', number: 1163, book: 13, chapter: 38, grade: 'sahih' },
    },
  },
  {
    id: 'ishraq',
    name: { tr: 'İşrak namazı', ar: 'صلاة الإشراق' },
    window: 'ishraq',
    rakahs: { tr: '2 rekât', ar: 'ركعتان' },
    instructions: {
      tr: 'Sabah namazından sonra güneş doğuncaya kadar zikirle meşgul olunur. Güneş yükselip kerahat vakti çıkınca, sabah namazının sünneti gibi iki rekât kılınır.',
      ar: 'يجلس المصلي بعد الفجر يذكر الله حتى تطلع الشمس، فإذا ارتفعت وخرج وقت الكراهة صلّى ركعتين كسنّة الفجر.',
    },
    note: {
      tr: 'Tirmizî bu rivayeti hasen sayar; senedini zayıf bulanlar da vardır. Birçok âlime göre işrak, ilk vaktinde kılınan kuşluk namazıdır.',
      ar: 'حسّن الترمذي هذه الرواية، ومن المحدّثين من ضعّف إسنادها. والإشراق عند كثير من العلماء هي صلاة الضحى في أول وقتها.',
    },
    source: {
      arabic:
        'مَنْ صَلَّى الْغَدَاةَ فِي جَمَاعَةٍ، ثُمَّ قَعَدَ يَذْكُرُ اللَّهَ حَتَّى تَطْلُعَ الشَّمْسُ، ثُمَّ صَلَّى رَكْعَتَيْنِ، كَانَتْ لَهُ كَأَجْرِ حَجَّةٍ وَعُمْرَةٍ',
      meaning:
        'Kim sabah namazını cemaatle kılar, güneş doğuncaya kadar oturup Allah’ı zikreder, sonra iki rekât namaz kılarsa ona bir hac ve umre sevabı kadar sevap vardır.',
      narration: { collection: 'tirmidhi', number: 586, book: 6, chapter: 59, grade: 'weak' },
    },
  },
  {
    id: 'duha',
    name: { tr: 'Kuşluk (duhâ) namazı', ar: 'صلاة الضحى' },
    window: 'duha',
    rakahs: { tr: '2–12 rekât', ar: 'من ركعتين إلى اثنتي عشرة ركعة' },
    instructions: {
      tr: 'Sabahki kerahat vakti çıktıktan sonra, öğleden önceki kerahat vaktine kadar kılınır. İki veya dört rekâtta bir selâm verilir. Gündüzün dörtte biri geçtikten sonra kılmak daha faziletlidir.',
      ar: 'تُصلّى من ارتفاع الشمس إلى وقت الكراهة قبيل الظهر، ويسلّم المصلي من كل ركعتين أو أربع. والأفضل أن تكون بعد مضيّ ربع النهار.',
    },
    note: {
      tr: 'İki, dört ve sekiz rekât sahih hadislerde geçer; on iki rekât zayıf bir rivayete dayanır.',
      ar: 'ثبتت الركعتان والأربع والثماني في أحاديث صحيحة، وأما الاثنتا عشرة فروايتها ضعيفة.',
    },
    source: {
      arabic:
        'يُصْبِحُ عَلَى كُلِّ سُلَامَى مِنْ أَحَدِكُمْ صَدَقَةٌ، فَكُلُّ تَسْبِيحَةٍ صَدَقَةٌ، وَكُلُّ تَحْمِيدَةٍ صَدَقَةٌ، وَكُلُّ تَهْلِيلَةٍ صَدَقَةٌ، وَكُلُّ تَكْبِيرَةٍ صَدَقَةٌ، وَأَمْرٌ بِالْمَعْرُوفِ صَدَقَةٌ، وَنَهْيٌ عَنِ الْمُنْكَرِ صَدَقَةٌ، وَيُجْزِئُ مِنْ ذَٰلِكَ رَكْعَتَانِ يَرْكَعُهُمَا مِنَ الضُّحَى',
      meaning:
        'Her sabah, her bir ekleminiz için bir sadaka gerekir. Her tesbih bir sadaka, her hamd bir sadaka, her tehlil bir sadaka, her tekbir bir sadakadır. İyiliği emretmek sadaka, kötülükten sakındırmak sadakadır. Kuşluk vakti kılınan iki rekât bunların yerini tutar.',
      narration: { collection: 'muslim', number: 720, book: 6, chapter: 13, grade: 'sahih' },
    },
  },
  {
    id: 'awwabin',
    name: { tr: 'Evvâbin namazı', ar: 'صلاة الأوابين' },
    window: 'maghribToIsha',
    rakahs: { tr: '6 rekât', ar: 'ست ركعات' },
    instructions: {
      tr: 'Akşam namazından sonra, yatsı vakti girmeden kılınır. İki rekâtta bir selâm verilir. Akşamın iki rekât sünnetini bu altı rekâttan sayanlar da vardır.',
      ar: 'تُصلّى بعد المغرب قبل دخول وقت العشاء، ويسلّم المصلي من كل ركعتين. ومن الفقهاء من يحسب سنّة المغرب من الست.',
    },
    note: {
      tr: 'Altı rekâtla ilgili rivayet çok zayıftır. Bu namaza evvâbin denmesi geleneğe dayanır; sahih hadiste bu ad kuşluk namazı için geçer.',
      ar: 'رواية الركعات الست ضعيفة جدًّا. وتسميتها بالأوابين مما جرى به العرف، والاسم في الحديث الصحيح لصلاة الضحى.',
    },
    source: {
      arabic: 'مَنْ صَلَّى بَعْدَ الْمَغْرِبِ سِتَّ رَكَعَاتٍ لَمْ يَتَكَلَّمْ فِيمَا بَيْنَهُنَّ بِسُوءٍ عُدِلْنَ لَهُ بِعِبَادَةِ ثِنْتَيْ عَشْرَةَ سَنَةً',
      meaning:
        'Kim akşam namazından sonra, aralarında kötü bir söz söylemeden altı rekât kılarsa bunlar onun için on iki yıllık ibadete denk sayılır.',
      narration: { collection: 'tirmidhi', number: 435, book: 2, chapter: 204, grade: 'weak' },
    },
  },
  {
    id: 'tarawih',
    name: { tr: 'Teravih namazı', ar: 'صلاة التراويح' },
    window: 'ishaToImsak',
    isRamadanOnly: true,
    rakahs: { tr: '20 rekât', ar: 'عشرون ركعة' },
    instructions: {
      tr: 'Ramazan gecelerinde yatsının son sünnetinden sonra, vitirden önce, cemaatle veya tek başına kılınır. İki rekâtta bir selâm vermek daha faziletlidir. Her dört rekâttan sonra biraz dinlenilir.',
      ar: 'تُصلّى في ليالي رمضان بعد سنّة العشاء وقبل الوتر، في جماعة أو على انفراد. والأفضل التسليم من كل ركعتين، مع استراحة يسيرة بعد كل أربع.',
    },
    note: {
      tr: 'Bu hadis bir sayı belirtmez. Yirmi rekât, Hz. Ömer döneminden beri süren uygulamaya dayanır; sekiz rekât kılanlar da vardır.',
      ar: 'لم يحدّد هذا الحديث عددًا. والعشرون مما جرى عليه العمل منذ عهد عمر رضي الله عنه، ومن الناس من يصلّيها ثماني ركعات.',
    },
    source: {
      arabic: 'مَنْ قَامَ رَمَضَانَ إِيمَانًا وَاحْتِسَابًا غُفِرَ لَهُ مَا تَقَدَّمَ مِنْ ذَنْبِهِ',
      meaning:
        'Kim inanarak ve karşılığını Allah’tan bekleyerek ramazan gecelerinde namaz kılarsa geçmiş günahları bağışlanır.',
      narration: { collection: 'bukhari', number: 2009, book: 31, chapter: 1, grade: 'sahih' },
    },
  },
];
