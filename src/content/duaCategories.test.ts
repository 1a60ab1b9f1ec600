import { findDua, findDuaCategory, getDuaPlacement, listCategoryItems } from './duas';

function listHeadings(categoryId) {
  return listCategoryItems(findDuaCategory(categoryId)).flatMap(({ heading }) => heading?.tr ?? []);
}

function listNextIds(duaId, categoryId) {
  return getDuaPlacement(findDua(duaId), categoryId).nextItems.map(({ dhikrId }) => dhikrId);
}

describe('listCategoryItems', () => {
  test('gives each of the 15 prophets one heading', () => {
    const headings = listHeadings('prophets');
    expect(headings).toHaveLength(15);
    expect(new Set(headings).size).toBe(15);
  });

  test("gives a cross-listed prophet's prayer no heading", () => {
    expect(listHeadings('healing')).toEqual([]);
  });
});

describe('getDuaPlacement', () => {
  test.each([
    ['tesbihat', 3],
    ['dhikr', 100],
  ])('the count of Estağfirullah in %s is %i', (categoryId, expectedCount) => {
    expect(getDuaPlacement(findDua('estagfirullah'), categoryId).count).toBe(expectedCount);
  });

  test.each([undefined, 'unknown', 'travel'])('uses the primary category for categoryId=%s', (categoryId) => {
    expect(getDuaPlacement(findDua('salavat'), categoryId).category.id).toBe('salawat');
  });

  test('nextItems includes the surahs before the next dua', () => {
    expect(listNextIds('ayetel-kursi', 'morning')).toEqual([
      'surah:112',
      'surah:113',
      'surah:114',
      'dua:asbahna-ve-asbahal-mulk',
    ]);
  });

  test('nextItems includes the surahs that end a category', () => {
    expect(listNextIds('muhammed-siginma', 'protection')).toEqual(['surah:112', 'surah:113', 'surah:114']);
  });

  test('nextItems is empty for the last item', () => {
    expect(listNextIds('tehlil', 'tesbihat')).toEqual([]);
  });
});
