import { CATEGORIES } from '../duas/categories';
import { compareCustomaryTexts, listCitedTexts, listUnsupportedCounts } from './duas';

const narration = { collection: 'muslim', number: 1, book: 1, chapter: 1, grade: 'sahih' };
const entry = { id: 'lesson', arabic: 'كَتَبَ الدَّرْسَ', narration, count: 3 };

describe('listCitedTexts', () => {
  test('requires the narration to state the count', () => {
    expect(listCitedTexts({ entries: [entry] })[0].narratedCount).toBe(3);
  });

  test('does not require a customary count', () => {
    expect(
      listCitedTexts({ entries: [{ ...entry, isCountCustomary: true }] })[0].narratedCount,
    ).toBeUndefined();
  });

  test('restores the narrated wording of an adapted text', () => {
    const adaptation = { substitutions: [{ recited: 'كَتَبَ', narrated: 'قَرَأَ' }] };
    expect(listCitedTexts({ entries: [{ ...entry, adaptation }] })[0].arabic).toBe('قَرَأَ الدَّرْسَ');
  });

  test('skips no narrated dua of the library', () => {
    const narratedIds = CATEGORIES.flatMap(({ entries }) =>
      entries.filter((dua) => dua.narration).map(({ id }) => id),
    );
    expect(CATEGORIES.flatMap(listCitedTexts).map(({ id }) => id)).toEqual(
      expect.arrayContaining(narratedIds),
    );
  });
});

describe('listUnsupportedCounts', () => {
  test("reports a step's count without evidence", () => {
    const category = { id: 'morning', entries: [], items: [{ dhikrId: 'surah:1', count: 7 }] };
    expect(listUnsupportedCounts(category)).toEqual(['morning/surah:1: count has no source']);
  });

  test("reports a Quranic text's count without evidence", () => {
    const category = { id: 'healing', entries: [{ id: 'verse', range: {}, count: 7 }] };
    expect(listUnsupportedCounts(category)).toEqual(['healing/verse: count has no source']);
  });
});

describe('compareCustomaryTexts', () => {
  const references = [{ arabic: 'اَكَلَ وَ شَرِبَ' }];

  test('accepts Turkish spelling in the reference', () => {
    expect(compareCustomaryTexts([{ id: 'meal', arabic: 'أَكَلَ، وَشَرِبَ' }], references)).toEqual([]);
  });

  test('reports a changed word', () => {
    expect(compareCustomaryTexts([{ id: 'meal', arabic: 'أَكَلَ وَنَامَ' }], references)).toEqual([
      'meal: wording is not in the reference',
    ]);
  });
});
