import { getVerse, listEditions } from '../../content/quran';
import { createShareableVerse } from './shareableVerse';

const TURKISH = { language: 'tr', meaningEdition: 'elmalili' };

test.each([
  ['tr', 'Bakara sûresi, 255'],
  ['ar', 'سورة البقرة، ٢٥٥'],
])('the source in %s is %s', (language, expectedSource) => {
  const verse = getVerse({ surah: 2, ayah: 255 });
  expect(createShareableVerse(verse, { ...TURKISH, language }).source).toBe(expectedSource);
});

test('a substituted meaning credits the edition that is shared', () => {
  const verse = getVerse({ surah: 2, ayah: 286 });
  expect(createShareableVerse(verse, TURKISH).meaningCredit).toBe('Meal: Rowwad Tercüme Merkezi');
});

test('a meaning that covers two verses is shared with both', () => {
  const { passages } = createShareableVerse(getVerse({ surah: 56, ayah: 11 }), TURKISH);
  const expectedAyahs = listEditions().includes('elmalili') ? [11, 12] : [11];
  expect(passages.map(({ ayah }) => ayah)).toEqual(expectedAyahs);
});
