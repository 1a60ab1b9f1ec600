import type { KerahatNarration } from '../../src/domain/prayer/voluntaryPrayer';

export const KERAHAT_NARRATION: Omit<KerahatNarration, 'citation'> = {
  arabic:
    'ثَلَاثُ سَاعَاتٍ كَانَ رَسُولُ اللَّهِ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ يَنْهَانَا أَنْ نُصَلِّيَ فِيهِنَّ، أَوْ أَنْ نَقْبُرَ فِيهِنَّ مَوْتَانَا: حِينَ تَطْلُعُ الشَّمْسُ بَازِغَةً حَتَّى تَرْتَفِعَ، وَحِينَ يَقُومُ قَائِمُ الظَّهِيرَةِ حَتَّى تَمِيلَ الشَّمْسُ، وَحِينَ تَضَيَّفُ الشَّمْسُ لِلْغُرُوبِ حَتَّى تَغْرُبَ',
  meaning:
    'Resûlullah şu üç vakitte namaz kılmamızı ve ölülerimizi defnetmemizi yasaklardı: güneş doğmaya başladığından yükselinceye kadar, tam tepeye dikildiğinden batıya meyledinceye kadar ve batmaya yüz tuttuğundan batıncaya kadar.',
  narration: { collection: 'muslim', number: 831, book: 6, chapter: 51, grade: 'sahih' },
  note: {
    tr: 'O günün ikindi farzı kılınmamışsa akşamdan önceki kerahat vaktinde de kılınır. Hanefî mezhebinde imsaktan güneşin doğuşuna kadar (sabahın sünneti dışında) ve ikindinin farzından akşamın farzına kadar da nafile namaz kılınmaz.',
    ar: 'من لم يصلِّ عصر يومه صلّاها ولو في وقت الكراهة قبل الغروب. ويُكره التنفّل عند الحنفية أيضًا من طلوع الفجر إلى الشروق، إلا سنّة الفجر، ومن بعد فرض العصر إلى أداء فرض المغرب.',
  },
};
