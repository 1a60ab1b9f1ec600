import type { VoluntaryPrayerEntry } from './types';

export const OCCASIONAL_PRAYERS: VoluntaryPrayerEntry[] = [
  {
    id: 'tasbih',
    name: { tr: 'Tesbih namazı', ar: 'صلاة التسبيح' },
    window: 'anyPermitted',
    rakahs: { tr: '4 rekât', ar: 'أربع ركعات' },
    instructions: {
      tr: 'Her rekâtta 75, toplam 300 defa “Sübhânallâhi velhamdü lillâhi ve lâ ilâhe illallâhü vallâhü ekber” denir: Fâtiha’dan önce (ilk rekâtta Sübhâneke’den sonra) 15, Fâtiha ve sûreden sonra 10, rükûda 10, rükûdan doğrulunca 10, ilk secdede 10, iki secde arasında 10, ikinci secdede 10 defa. Rükû ve secdelerde önce onların kendi tesbihleri söylenir.',
      ar: 'يقول المصلي «سبحان الله، والحمد لله، ولا إله إلا الله، والله أكبر» خمسًا وسبعين مرة في كل ركعة، فتلك ثلاثمائة: خمس عشرة قبل الفاتحة (بعد الثناء في الركعة الأولى)، وعشرًا بعد الفاتحة والسورة، وعشرًا في الركوع، وعشرًا بعد الرفع منه، وعشرًا في السجدة الأولى، وعشرًا بين السجدتين، وعشرًا في السجدة الثانية. ويبدأ في الركوع والسجود بتسبيحهما.',
    },
    note: {
      tr: 'Hanefîlerin uyguladığı bu sıra, Tirmizî’nin Abdullah b. Mübârek’ten aktardığı tariftir. Ebû Dâvûd’un rivayetinde 15 tesbih kıraatten sonra, son 10 tesbih ikinci secdeden sonra söylenir. Hadisin sıhhati âlimler arasında tartışmalıdır.',
      ar: 'هذا الترتيب الذي أخذ به الحنفية نقله الترمذي عن عبد الله بن المبارك. وفي رواية أبي داود تكون الخمس عشرة بعد القراءة، والعشر الأخيرة بعد السجدة الثانية. وقد اختلف العلماء في ثبوت الحديث.',
    },
    source: {
      arabic:
        'إِذَا أَنْتَ فَعَلْتَ ذَٰلِكَ غَفَرَ اللَّهُ لَكَ ذَنْبَكَ: أَوَّلَهُ وَآخِرَهُ، قَدِيمَهُ وَحَدِيثَهُ، خَطَأَهُ وَعَمْدَهُ، صَغِيرَهُ وَكَبِيرَهُ، سِرَّهُ وَعَلَانِيَتَهُ، عَشْرَ خِصَالٍ: أَنْ تُصَلِّيَ أَرْبَعَ رَكَعَاتٍ…',
      meaning:
        '(Resûlullah, amcası Abbas’a bu namazı öğretirken şöyle buyurdu:) Bunu yaparsan Allah günahının ilkini ve sonunu, eskisini ve yenisini, yanılarak ve bilerek işleneni, küçüğünü ve büyüğünü, gizlisini ve açığını, bu on türünü de bağışlar: Dört rekât namaz kılarsın…',
      narration: { collection: 'abudawud', number: 1297, book: 5, chapter: 14, grade: 'hasan' },
    },
  },
  {
    id: 'tahiyyatAlMasjid',
    name: { tr: 'Tahiyyetü’l-mescid', ar: 'تحية المسجد' },
    window: 'anyPermitted',
    rakahs: { tr: '2 rekât', ar: 'ركعتان' },
    instructions: {
      tr: 'Camiye girince, oturmadan önce kılınır. Girer girmez kılınan farz veya sünnet namaz da onun yerini tutar. Hanefî mezhebinde, nafile kılmanın mekruh olduğu vakitlerde ve hutbe okunurken kılınmaz.',
      ar: 'تُصلّى عند دخول المسجد قبل الجلوس، وتنوب عنها الفريضة أو السنّة إذا صُلّيت عند الدخول. ولا تُصلّى عند الحنفية في الأوقات التي يُكره فيها التنفّل ولا في أثناء الخطبة.',
    },
    source: {
      arabic: 'إِذَا دَخَلَ أَحَدُكُمُ الْمَسْجِدَ فَلْيَرْكَعْ رَكْعَتَيْنِ قَبْلَ أَنْ يَجْلِسَ',
      meaning: 'Biriniz mescide girdiğinde, oturmadan önce iki rekât namaz kılsın.',
      narration: { collection: 'bukhari', number: 444, book: 8, chapter: 60, grade: 'sahih' },
    },
  },
  {
    id: 'afterWudu',
    name: { tr: 'Abdest namazı', ar: 'سنّة الوضوء' },
    window: 'anyPermitted',
    rakahs: { tr: '2 rekât', ar: 'ركعتان' },
    instructions: {
      tr: 'Abdest aldıktan sonra, araya uzun bir süre girmeden, sabah namazının sünneti gibi iki rekât kılınır.',
      ar: 'يصلّي المتوضئ ركعتين كسنّة الفجر عقب وضوئه، قبل أن يطول الفصل.',
    },
    source: {
      arabic:
        'مَا مِنْ مُسْلِمٍ يَتَوَضَّأُ فَيُحْسِنُ وُضُوءَهُ، ثُمَّ يَقُومُ فَيُصَلِّي رَكْعَتَيْنِ، مُقْبِلٌ عَلَيْهِمَا بِقَلْبِهِ وَوَجْهِهِ، إِلَّا وَجَبَتْ لَهُ الْجَنَّةُ',
      meaning:
        'Bir Müslüman güzelce abdest alır, sonra kalkıp kalbiyle ve yüzüyle yönelerek iki rekât namaz kılarsa cennet ona vacip olur.',
      narration: { collection: 'muslim', number: 234, book: 2, chapter: 6, grade: 'sahih' },
    },
  },
  {
    id: 'istikhara',
    name: { tr: 'İstihare namazı', ar: 'صلاة الاستخارة' },
    window: 'anyPermitted',
    rakahs: { tr: '2 rekât', ar: 'ركعتان' },
    instructions: {
      tr: 'Bir işe karar vermeden önce kılınır. Fâtiha’dan sonra ilk rekâtta Kâfirûn, ikincide İhlâs sûresi okunur. Selâmdan sonra istihare duası okunur ve niyet edilen iş anılır.',
      ar: 'تُصلّى قبل الإقدام على أمر. يقرأ المصلي بعد الفاتحة سورة «الكافرون» في الأولى و«الإخلاص» في الثانية، ثم يدعو بعد السلام بدعاء الاستخارة ويسمّي حاجته.',
    },
    note: {
      tr: 'Bu iki sûre âlimlerin tavsiyesidir. Hadiste belirli bir sûre de, uyuyup rüya beklemek de geçmez.',
      ar: 'قراءة هاتين السورتين مما استحبّه العلماء، وليس في الحديث تعيين سورة ولا انتظار رؤيا.',
    },
    source: {
      arabic:
        'كَانَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ يُعَلِّمُنَا الِاسْتِخَارَةَ فِي الْأُمُورِ كُلِّهَا كَالسُّورَةِ مِنَ الْقُرْآنِ: إِذَا هَمَّ بِالْأَمْرِ فَلْيَرْكَعْ رَكْعَتَيْنِ',
      meaning:
        'Hz. Peygamber bize her işte istihare yapmayı, Kur’an’dan bir sûre öğretir gibi öğretirdi: “Kişi bir işe niyetlendiğinde iki rekât namaz kılsın.”',
      narration: { collection: 'bukhari', number: 6382, book: 80, chapter: 48, grade: 'sahih' },
    },
  },
  {
    id: 'tawba',
    name: { tr: 'Tövbe namazı', ar: 'صلاة التوبة' },
    window: 'anyPermitted',
    rakahs: { tr: '2 rekât', ar: 'ركعتان' },
    instructions: {
      tr: 'Güzelce abdest alınıp iki rekât kılınır. Ardından pişmanlıkla ve o günaha dönmeme kararıyla Allah’tan bağışlanma dilenir. Kul hakkı varsa sahibine ödenir veya helâllik istenir.',
      ar: 'يحسن التائب الوضوء ويصلّي ركعتين، ثم يستغفر الله نادمًا عازمًا على ألّا يعود. فإن تعلّق الذنب بحق أحد ردّه إليه أو استحلّه منه.',
    },
    source: {
      arabic: 'مَا مِنْ عَبْدٍ يُذْنِبُ ذَنْبًا، فَيُحْسِنُ الطُّهُورَ، ثُمَّ يَقُومُ فَيُصَلِّي رَكْعَتَيْنِ، ثُمَّ يَسْتَغْفِرُ اللَّهَ، إِلَّا غَفَرَ اللَّهُ لَهُ',
      meaning:
        'Bir kul günah işler de güzelce abdest alır, kalkıp iki rekât namaz kılar, sonra Allah’tan bağışlanma dilerse Allah onu mutlaka bağışlar.',
      narration: { collection: 'abudawud', number: 1521, book: 8, chapter: 26, grade: 'hasan' },
    },
  },
  {
    id: 'haja',
    name: { tr: 'Hâcet namazı', ar: 'صلاة الحاجة' },
    window: 'anyPermitted',
    rakahs: { tr: '2 veya 4 rekât', ar: 'ركعتان أو أربع' },
    instructions: {
      tr: 'Bir dileği olan kişi güzelce abdest alıp namazı kılar. Selâmdan sonra Allah’a hamdeder, salavât getirir ve dileğini O’ndan ister.',
      ar: 'يحسن صاحب الحاجة الوضوء ويصلّي، فإذا سلّم أثنى على الله وصلّى على نبيّه، ثم سأل الله حاجته.',
    },
    note: {
      tr: 'Bu rivayet çok zayıftır ve iki rekâttan söz eder. Yatsıdan sonra dört rekât kılınması geleneğe dayanır.',
      ar: 'هذه الرواية ضعيفة جدًّا، والمذكور فيها ركعتان. وأما صلاتها أربعًا بعد العشاء فمما جرى به العرف.',
    },
    source: {
      arabic: 'مَنْ كَانَتْ لَهُ حَاجَةٌ إِلَى اللَّهِ، أَوْ إِلَى أَحَدٍ مِنْ خَلْقِهِ، فَلْيَتَوَضَّأْ وَلْيُصَلِّ رَكْعَتَيْنِ',
      meaning:
        'Allah’tan yahut O’nun kullarından birinden bir dileği olan, abdest alıp iki rekât namaz kılsın.',
      narration: { collection: 'ibnmajah', number: 1384, book: 5, chapter: 189, grade: 'weak' },
    },
  },
];
