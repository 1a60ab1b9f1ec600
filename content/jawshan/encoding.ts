/** The sources are encoded for Turkish fonts. These rules give the same words in standard Unicode. */
const ENCODING_RULES: [pattern: RegExp, replacement: string][] = [
  // The long î sign is a subscript alef.
  [/\u06EA/g, '\u0656'],
  // Marks stored on a neighbouring letter: the article's sukun, damma, superscript alef and fathatan.
  [/\u0627\u0652\u0644/g, '\u0627\u0644\u0652'],
  [/(?<=[\u0626\u0628-\u064A])\u0648\u064F/g, '\u064F\u0648'],
  [/\u0649(\u0670\u0653?)/g, '$1\u0649'],
  [/\u0644\u0627\u0670/g, '\u0644\u0670\u0627'],
  [/\u0627\u064B/g, '\u064B\u0627'],
  // Alef maksura in place of a hamza carrier or a yeh.
  [/\u0649([\u064E\u064F]?)\u0654/g, '\u0626$1'],
  [/\u0649(?=\p{M})|(?<=[\u0650\u0656])\u0649/gu, '\u064A'],
  // A fatha in place of the superscript alef that a madda lengthens.
  [/\u064E(?=\u0653\u0626)/g, '\u0670'],
  // An unmarked yeh in place of alef maksura.
  [/(?<=\u0670)\u064A(?=\p{L})/gu, '\u0649'],
  [/(?<=[\u064E\u0670]\p{M}*)\u064A(?= |$)/gu, '\u0649'],
  // A madda stored on the consonant belongs on its long vowel; otherwise it is drawn over the short vowel.
  [/\u0653([\u0627\u0648\u064A])(?!\p{M})/gu, '$1\u0653'],
  // The conjunction "wa" joins the next word, and the vocative "ya" does not.
  [/(?<=^| )(\u0648\u064E) /g, '$1'],
  [/^(\u064A\u064E\u0627)(?=\p{L})/gu, '$1 '],
];

export function normalizeEncoding(arabic: string): string {
  return ENCODING_RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), arabic);
}
