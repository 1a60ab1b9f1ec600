type SpellingRule = [pattern: RegExp, replacement: string];

// Marks are escaped: U+064E fatha, U+064F damma, U+0650 kasra, U+0652 sukun, U+0653 madda, U+0654 hamza
// above, U+0640 tatweel, U+0670 superscript alif, U+06DF silent letter, U+06E6 and U+06E7 small ya.
const SPELLING_RULES: SpellingRule[] = [
  // A waw that directly carries a superscript alif is read as alif: الصلاة, الزكاة.
  [/\u064Eو\u0670/g, 'ا'],
  // A hamza without a seat takes one: بآيات, شيئا, الأفئدة, يسأل, أرأيت, رأى, الرؤيا.
  [/\u0640\u0654\u064Eا/g, 'آ'],
  [/ي[\u0652\u0653]\u0640\u0654(?!\u064Eس)/g, 'يئ'],
  [/\u0640\u0654\u064E|\u064E\u0640\u0654[\u064B\u0652]/g, 'أ'],
  [/\u0640\u0654/g, 'ئ'],
  [/ر\u064Eء\u064Eي/g, 'رأي'],
  [/ر\u064Eء\u064Eا\u0653?(?= |$)/g, 'رأى'],
  [/\u064Fء\u0652/g, 'ؤ'],
  // A final hamza loses its waw or ya seat: العلماء, يبدأ, تلقاء.
  [/[ا\u0670]\u0653(ؤ[\u064C\u064F]ا\u06DF|ئ\u0650(?= ))/g, 'اء'],
  [/\u064Eؤ[\u064C\u064F]ا\u06DF/g, 'أ'],
  // The imperative keeps its alif after a conjunction: فاسأل.
  [/([وف])\u064Eس\u0652أل/g, '$1اسأل'],
  // One lam stands for two: الليل, اللاتي, اللذان.
  [/ٱل\u0651\u064E(?=ي\u0652ل|\u0640\u0670|ذ\u064Eا)/g, 'الل'],
  // The rules below match text without vowel marks.
  [/[\u064B-\u0653\u0640]/g, ''],
  // The vocative particle is a separate word: يا أيها, ها أنتم.
  [/(^| )(و?ي|ه(?=\u0670أ))\u0670/g, '$1$2ا '],
  // Modern spelling also omits the alif of هذا, هؤلاء, هكذا, ذلك, لكن, أولئك, إله and الرحمن.
  [/(^| )([أوفبل]{0,3}ه)\u0670(?=ذ|ؤ|كذ)/g, '$1$2'],
  [/(ذ(?=\u0670لك)|ل(?=\u0670كن)|و\u06DFل(?=\u0670ئ)|[إء]ل(?=\u0670ه)|رحم(?=\u0670ن))\u0670/g, '$1'],
  // Any other superscript alif is a full alif, except on a final alif maqsura: موسى, العالمين.
  [/ى\u0670(?![\u0621-\u064A])/g, 'ى'],
  [/ى?\u0670/g, 'ا'],
  // A small ya inside a word is a full letter: إبراهيم.
  [/[\u06E6\u06E7](?=[\u0621-\u064A])/g, 'ي'],
  // Silent letters are dropped: ملئه, أفإن, ثمود. The alif of مائة stays.
  [/لإي\u06DF/g, 'لئ'],
  [/[يى]\u06DF|ا\u06DF(?!ئ)/g, ''],
  // Single words that follow no rule.
  [/ص\u06DC/g, 'س'],
  [/(أقص| لد| طغ| تتر)ا(?= )/g, '$1ى'],
  [/لزنى/g, 'لزنا'],
  [/سأو\u06DFر/g, 'سأر'],
];

/** Respells Uthmani text as people type it. For search keys only, never for display. */
export function convertToModernSpelling(arabic: string): string {
  return SPELLING_RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), arabic);
}
