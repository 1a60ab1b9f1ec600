import { generateReading } from '../../src/domain/reading';
import { resolvePassage } from './passage';
import { assertTanzilChecksum, loadTanzilVerses } from './tanzil';

const ELMALILI_FILE = Buffer.from(
  JSON.stringify([
    { sure: 2, ayet: 223, metin: 'correct text' },
    { sure: 2, ayet: 224, metin: 'faulty text' },
    { sure: 15, ayet: 92, metin: '(92-93) pair with a faulty second verse' },
    { sure: 15, ayet: 93, metin: '(92-93) pair with a faulty second verse' },
    { sure: 81, ayet: 8, metin: '(8-9) merged text' },
    { sure: 81, ayet: 9, metin: '(8-9) merged text' },
  ]),
);
const context = { getPinnedFile: () => ELMALILI_FILE };
const fallbackContext = { getPinnedFile: () => null };

const createRange = (surah, fromAyah, toAyah = fromAyah) => ({ surah, fromAyah, toAyah });
const getText = (surah, ayah) =>
  loadTanzilVerses().find((verse) => verse.surah === surah && verse.ayah === ayah).text;

describe('Arabic', () => {
  test('joins whole verses with one space', () => {
    expect(resolvePassage(context, createRange(112, 1, 2)).arabic).toBe(
      `${getText(112, 1)} ${getText(112, 2)}`,
    );
  });

  test('does not count pause marks as words', () => {
    // In 2:2, a pause mark follows words 4 and 5.
    const passage = resolvePassage(context, { ...createRange(2, 2), fromWord: 5, toWord: 6 });
    expect(passage.arabic).toBe(getText(2, 2).split(' ').slice(5, 8).join(' '));
  });

  test('applies fromWord to the first verse and toWord to the last', () => {
    const passage = resolvePassage(context, { ...createRange(112, 1, 2), fromWord: 4, toWord: 1 });
    expect(passage.arabic).toBe(`${getText(112, 1).split(' ')[3]} ${getText(112, 2).split(' ')[0]}`);
  });

  test('generates the reading from the selected words', () => {
    const passage = resolvePassage(context, { ...createRange(2, 201), fromWord: 4 });
    expect(passage.reading).toBe(generateReading(passage.arabic));
  });

  test.each([
    createRange(115, 1),
    createRange(1, 0, 2),
    createRange(1, 7, 8),
    createRange(1, 3, 2),
    { ...createRange(1, 1), fromWord: 0 },
    { ...createRange(1, 1), toWord: 5 },
    { ...createRange(1, 1), fromWord: 3, toWord: 2 },
  ])('rejects the range %j', (range) => {
    expect(() => resolvePassage(context, range)).toThrow(RangeError);
  });

  test('fails the checksum after NFC normalisation', () => {
    const normalizedTexts = loadTanzilVerses().map((verse) => verse.text.normalize('NFC'));
    expect(() => assertTanzilChecksum(normalizedTexts)).toThrow('sha256');
  });
});

describe('meaning', () => {
  test('is Elmalılı by default', () => {
    expect(resolvePassage(context, createRange(2, 223))).toMatchObject({
      meaning: 'correct text',
      edition: 'elmalili',
    });
  });

  test('contains a merged pair once, without its prefix', () => {
    expect(resolvePassage(context, createRange(81, 8, 9)).meaning).toBe('merged text');
  });

  test('is Rowwad if preferred', () => {
    expect(resolvePassage(context, createRange(2, 223), 'rowwad').edition).toBe('rowwad');
  });

  test('is Rowwad without the pinned file', () => {
    expect(resolvePassage(fallbackContext, createRange(2, 223)).edition).toBe('rowwad');
  });

  test.each([
    ['a faulty verse', createRange(2, 223, 224)],
    ['half of a merged pair', createRange(81, 8)],
    ['a merged pair with a faulty verse', createRange(15, 92, 93)],
  ])('is Rowwad if the range contains %s', (_, range) => {
    expect(resolvePassage(context, range).edition).toBe('rowwad');
  });

  test('is the replacement where Rowwad is faulty', () => {
    expect(resolvePassage(fallbackContext, createRange(87, 14)).edition).toBe('vird');
  });

  test('rejects a range that no single edition covers', () => {
    expect(() => resolvePassage(fallbackContext, createRange(87, 14, 15))).toThrow('mixes editions');
  });
});
