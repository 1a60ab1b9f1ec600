import chapterMeanings from './chapterMeanings.json';

// Every meaning here and in chapterMeanings.json is model-translated from the Arabic.

/** One list per chapter, one meaning per invocation. */
export const CHAPTER_MEANINGS: string[][] = Object.values(chapterMeanings);

export const BASMALA_MEANING = 'Rahmân ve Rahîm olan Allah’ın adıyla';

const REFRAIN_OPENING =
  'Sen her eksiklikten uzaksın, ey kendisinden başka ilâh olmayan! Aman diliyoruz, aman!';

/** The refrain's verb is "ecirnâ" in chapters 31–60, "neccinâ" in 61–90 and "hallisnâ" elsewhere. */
export function getRefrainMeaning(chapterNumber: number): string {
  if (chapterNumber >= 31 && chapterNumber <= 60) return `${REFRAIN_OPENING} Bizi ateşten koru.`;
  if (chapterNumber >= 61 && chapterNumber <= 90) return `${REFRAIN_OPENING} Bizi ateşten selamete çıkar.`;
  return `${REFRAIN_OPENING} Bizi ateşten kurtar.`;
}

/** Each line of the closing prayer runs from `firstWordIndex` to the start of the next line. */
export const CLOSING_LINES = [
  { firstWordIndex: 0, meaning: 'Allah’ım, Rabbimiz! Bizi ateşten kurtar, koru ve selamete çıkar.' },
  {
    firstWordIndex: 7,
    meaning: 'Bize afiyet ver, bizi affet ve bizi iyilerle birlikte kutsal yurdun olan cennete koy.',
  },
  { firstWordIndex: 15, meaning: 'Affınla, ey himaye eden! Lütfunla, ey çokça bağışlayan!' },
  {
    firstWordIndex: 21,
    meaning: 'Bu değerli, şerefli isimlerin ve bu yüce, ince sıfatların hakkı için senden diliyorum:',
  },
  {
    firstWordIndex: 30,
    meaning: 'Efendimiz Muhammed’e, ailesine ve ashabına, Muhammed’in iyilikleri sayısınca salât eyle.',
  },
  { firstWordIndex: 42, meaning: 'Allah’ın adıyla. Allah bana yeter. Allah’tan başka ilâh yoktur.' },
  { firstWordIndex: 50, meaning: 'Allah şahittir. De ki: O Allah’tır. Allah ne dilerse o olur.' },
  {
    firstWordIndex: 58,
    meaning: 'Rabbim Allah’tır. Allah ne mübarektir. Allah ne yücedir. Allah’a tevekkül ettim.',
  },
  { firstWordIndex: 67, meaning: 'Onlara karşı Allah sana yetecektir. O işitendir, bilendir.' },
  {
    firstWordIndex: 72,
    meaning: 'Sen her eksiklikten uzaksın, ey kendisinden başka ilâh olmayan! Aman diliyoruz, aman!',
  },
  { firstWordIndex: 80, meaning: 'Seni övmekle bitiremem. Sen kendini övdüğün gibisin.' },
  {
    firstWordIndex: 89,
    meaning: 'Ey Allah, ey Rahmân, ey Rahîm, ey çok bağışlayan, ey şükre bol karşılık veren!',
  },
  {
    firstWordIndex: 99,
    meaning:
      'Kendin için saydığın en güzel isimlerinle, yüce sıfatlarınla ve eksiksiz kelimelerinle senden diliyorum:',
  },
  {
    firstWordIndex: 110,
    meaning:
      'Beni, annemi babamı, dirisiyle ölüsüyle bütün mümin erkek ve kadınları, Müslüman erkek ve kadınları bağışla.',
  },
  {
    firstWordIndex: 128,
    meaning: 'Bize öyle bir rahmetle merhamet et ki bizi yarattıklarının merhametine muhtaç bırakmasın.',
  },
  { firstWordIndex: 137, meaning: 'İhtiyaçlarımızı gider, dünyada ve ahirette dileğimizi ver.' },
  {
    firstWordIndex: 145,
    meaning: 'Dünyadan ayrılırken ömrümüzü saadetle, şehadetle, ikramla ve müjdeyle tamamla.',
  },
  {
    firstWordIndex: 154,
    meaning:
      'Muhammed’i (Allah ona salât ve selam etsin) bizim adımıza, lâyık olduğu ve hak ettiği şekilde mükâfatlandır.',
  },
  {
    firstWordIndex: 166,
    meaning: 'Bizi göz açıp kapayıncaya kadar bile ne nefsimize ne de yarattıklarından birine bırak.',
  },
  { firstWordIndex: 179, meaning: 'Hâlimizi düzelt ve hiç uyumayan gözünle bizi gözet.' },
  { firstWordIndex: 188, meaning: 'Erişilmez kudretinle bizi koru, ey ululuk ve ikram sahibi!' },
  {
    firstWordIndex: 197,
    meaning:
      'Bizden ve bu isimleri üzerinde taşıyandan cinlerin, insanların ve şeytanların zararını uzaklaştır.',
  },
  {
    firstWordIndex: 209,
    meaning: 'Yerin sarsılmasını ve O’nun korkusundan dağların parçalanmasını da uzaklaştır.',
  },
  {
    firstWordIndex: 215,
    meaning: 'Veba ve salgın afetini, kem gözü, beden ağrılarını ve diğer afetleri de uzaklaştır.',
  },
  { firstWordIndex: 225, meaning: 'Bizi her şerden ve kötülükten koru.' },
  {
    firstWordIndex: 230,
    meaning:
      'Rahmetinle bize dünyada ve ahirette esenlik, afiyet ve hayır nasip et, ey merhametlilerin en merhametlisi!',
  },
  { firstWordIndex: 241, meaning: 'Allah, Efendimiz Muhammed’e, ailesine ve bütün ashabına salât etsin.' },
  { firstWordIndex: 249, meaning: 'Hamd, âlemlerin Rabbi olan Allah’a mahsustur.' },
];
