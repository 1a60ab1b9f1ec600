import { getVerseMeaning, listMeanings } from './meaning';

const mergedPair = [8, 9].map((ayah) => ({
  ayah,
  meaning: 'merged text',
  edition: 'elmalili',
  mergedAyahs: [8, 9],
  alternative: { text: `text ${ayah}`, edition: 'rowwad' },
}));
const mergedMeaning = { text: 'merged text', edition: 'elmalili', fromAyah: 8, toAyah: 9 };

test('names Rowwad for a verse without an Elmalılı text', () => {
  const verse = { ayah: 3, meaning: 'text', edition: 'rowwad' };
  expect(getVerseMeaning(verse, 'elmalili')).toEqual({
    text: 'text',
    edition: 'rowwad',
    fromAyah: 3,
    toAyah: 3,
  });
});

test('lists a merged pair once, with both verse numbers', () => {
  expect(listMeanings(mergedPair, 'elmalili')).toEqual([mergedMeaning]);
});

test.each(mergedPair)('lists the merged text for verse $ayah alone', (verse) => {
  expect(listMeanings([verse], 'elmalili')).toEqual([mergedMeaning]);
});

test('lists the verses of a merged pair separately in Rowwad', () => {
  expect(listMeanings(mergedPair, 'rowwad')).toEqual([
    { text: 'text 8', edition: 'rowwad', fromAyah: 8, toAyah: 8 },
    { text: 'text 9', edition: 'rowwad', fromAyah: 9, toAyah: 9 },
  ]);
});
