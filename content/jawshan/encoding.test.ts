import { normalizeEncoding } from './encoding';

test.each([
  ['draws the long î as a subscript alef', 'كَر\u06EAيم', 'كَر\u0656يم'],
  ["moves the article's sukun to its lam", 'ا\u0652لاَرْض', 'ال\u0652اَرْض'],
  ['moves a damma from a long vowel to its consonant', 'نو\u064Fر', 'ن\u064Fور'],
  ['keeps the damma of a consonantal waw', 'عَفْوُكَ', 'عَفْوُكَ'],
  ['moves a superscript alef to its consonant', 'عَلى\u0670', 'عَل\u0670ى'],
  ['moves a madda to its long vowel', 'سَمَ\u0653اء', 'سَمَا\u0653ء'],
  ['keeps the madda of a superscript alef', 'عَل\u0670\u0653ي', 'عَل\u0670\u0653ى'],
  ['composes a hamza with its carrier', 'قَارِى\u064F\u0654', 'قَارِئُ'],
  ['adds dots to a consonantal yeh', 'هِىَ', 'هِيَ'],
  ['removes dots from an alef maksura', 'عَلَي', 'عَلَى'],
  ['keeps the yeh of a diphthong', 'يَدَيْ', 'يَدَيْ'],
  ['joins the conjunction to its word', 'هُوَ وَ هِيَ', 'هُوَ وَهِيَ'],
  ['separates the vocative from its word', 'يَانُورُ', 'يَا نُورُ'],
])('%s', (_, input, expected) => {
  expect(normalizeEncoding(input)).toBe(expected);
});
