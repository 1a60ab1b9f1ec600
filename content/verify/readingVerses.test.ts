import { generateReading } from '../../src/domain/reading';
import { loadTanzilVerses } from '../quran/tanzil';

const verseTexts = new Map(loadTanzilVerses().map(({ surah, ayah, text }) => [`${surah}:${ayah}`, text]));

test.each([
  ['1:1', 'Bismillâhirrahmânirrahîm'],
  ['1:2', 'Elhamdü lillâhi rabbil âlemîn'],
  ['2:1', 'Elif lâm mîm'],
  ['2:2', 'Zâlikel kitâbü lâ raybe fîh, hüden lil müttekîn'],
  ['19:1', 'Kâf hâ yâ ayn sâd'],
  ['112:1', 'Kul hüvallâhü ehad'],
  ['112:3', 'Lem yelid velem yûled'],
])('reads %s as "%s"', (key, expected) => {
  expect(generateReading(verseTexts.get(key))).toBe(expected);
});

test.each([
  ['an assimilation between words', '2:5', 'min rabbihim'],
  ['an assimilation inside a word', '109:4', 'abedtüm'],
  ['an assimilation into lillâh', '6:12', 'kul lillâh,'],
  ['an iqlab meem', '2:27', "min ba'di"],
  ['a small waw', '104:3', 'mâlehû ahledeh'],
  ['a small ya', '25:69', 'fîhî mühânâ'],
  ['a small high ya', '2:124', 'ibrâhîme'],
  ['a small nun', '21:88', "nüncil mü'minîn"],
  ['a small seen', '7:69', 'bestah'],
  ['a waw under a dagger alif', '2:43', 'veâtüzzekâte'],
  ['a dotless ya with a sukun', '2:20', "şey'in kadîr"],
  ['a rounded zero', '2:5', 'Ülâike'],
  ['a rectangular zero in mid-phrase', '109:4', 'ene âbidün'],
  ['a rectangular zero at a stop', '33:66', 'rasûlâ'],
  ['the imala', '11:41', 'mecrêhâ'],
  ['the ishmam', '12:11', "te'mennâ"],
  ['the eased hamza', '41:44', "ea'cemiyyün"],
  ['a hamza on a dagger alif', '2:72', "feddâra'tüm"],
  ['the interrogative before the article', '10:51', "âl'âne"],
  ['an article without its alif', '26:176', 'ashâbül eyketil'],
  ['a root lam after a joining alif', '37:142', 'Feltekamehül'],
  ['the vocative', '109:1', 'yâ eyyühel kâfirûn'],
  ['hâ entüm', '3:66', 'Hâ entüm'],
  ['the short pronoun of 39:7', '39:7', 'yerdahü leküm'],
  ['a start with a damma', '7:55', "Üd'û"],
  ['a start with a kasra', '96:1', "İkra'"],
  ['a start with two hamzas', '46:4', ', îtûnî'],
  ['a sakta', '83:14', 'bel râne'],
  ['a long run of joined words', '2:16', 'Ülâikellezîneşteravud dalâlete'],
])('reads %s', (_name, key, expected) => {
  expect(generateReading(verseTexts.get(key))).toContain(expected);
});

test('reads a word range with a start and a stop', () => {
  const words = verseTexts.get('1:7').split(' ');
  expect(generateReading(words.slice(1, 3).join(' '))).toBe("Ellezîne en'amt");
});

test('writes every verse in Turkish letters', () => {
  const readings = [...verseTexts.values()].map(generateReading);
  expect(readings.filter((reading) => !/^[A-ZÂÎÛÜİĞŞ][Aa-zâêîûüığş', ]+$/.test(reading))).toEqual([]);
});
