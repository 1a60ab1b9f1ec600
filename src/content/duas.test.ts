import {
  findDua,
  findDuaCategory,
  getSequenceSteps,
  listCommonDhikrs,
  listDuaCategories,
  listDuas,
} from './duas';
import { getVerse } from './quran';

describe('library', () => {
  test('ids are unique', () => {
    expect(new Set(listDuas().map(({ id }) => id)).size).toBe(listDuas().length);
  });

  test('ids are kebab-case', () => {
    expect(listDuas().filter(({ id }) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  test('no text has two ids', () => {
    expect(new Set(listDuas().map(({ arabic }) => arabic)).size).toBe(listDuas().length);
  });

  test.each(['title', 'arabicTitle', 'arabic', 'reading', 'meaning', 'source', 'arabicSource'])(
    'every dua has a %s',
    (field) => {
      expect(listDuas().filter((dua) => !dua[field])).toEqual([]);
    },
  );

  test('every narrated dua cites its chapter and number', () => {
    const narratedDuas = listDuas().filter(({ narration }) => narration);
    expect(narratedDuas.filter(({ source }) => !/, bab \d+ \(no\. \d+\)/.test(source))).toEqual([]);
  });

  test.each([
    ['morning', 15],
    ['evening', 15],
    ['salawat', 6],
    ['protection', 10],
    ['healing', 8],
    ['prophets', 35],
  ])('%s has at least %i items', (id, minItemCount) => {
    expect(findDuaCategory(id).items.length).toBeGreaterThanOrEqual(minItemCount);
  });

  test('has at least 50 narrated prayers for daily life', () => {
    const categoryIds = ['sleep', 'meals', 'home', 'worship', 'travel', 'distress', 'forgiveness', 'nature'];
    const duas = listDuas().filter(({ category, narration }) => narration && categoryIds.includes(category));
    expect(duas.length).toBeGreaterThanOrEqual(50);
  });

  test('every dua is listed in its primary category', () => {
    const unlistedDuas = listDuas().filter(
      ({ id, category }) => !findDuaCategory(category).items.some(({ dhikrId }) => dhikrId === `dua:${id}`),
    );
    expect(unlistedDuas).toEqual([]);
  });

  test('no category lists a dhikr twice', () => {
    for (const { items } of listDuaCategories()) {
      expect(new Set(items.map(({ dhikrId }) => dhikrId)).size).toBe(items.length);
    }
  });

  test("the Tafrijiyya's count is 4,444, marked as custom", () => {
    expect(findDua('salat-i-tefriciye')).toMatchObject({
      defaultCount: 4444,
      note: { tr: expect.stringContaining('geleneğe dayanır') },
    });
  });

  test('a weak narration says so in its note', () => {
    expect(findDua('eve-girerken').note.tr).toContain('zayıf');
  });

  test('an adapted wording says so in its source', () => {
    expect(findDua('asbahna-ve-asbahal-mulk').source).toContain('uyarlanmış');
  });
});

describe('Quranic texts', () => {
  test("Ayat al-Kursi is the Quran's own text", () => {
    expect(findDua('ayetel-kursi').arabic).toBe(getVerse({ surah: 2, ayah: 255 }).arabic);
  });

  test('a verse end is marked only where the verse ends', () => {
    for (const { firstVerse, verses } of listDuas().filter((dua) => dua.verses)) {
      const expectedAyahs = verses.map(({ arabic }, index) => {
        const verse = getVerse({ surah: firstVerse.surah, ayah: firstVerse.ayah + index });
        return verse.arabic.endsWith(arabic) ? verse.ayah : undefined;
      });
      expect(verses.map(({ ayah }) => ayah)).toEqual(expectedAyahs);
    }
  });

  test('no text starts with a hizb mark', () => {
    expect(listDuas().filter(({ arabic }) => arabic.startsWith('\u06DE'))).toEqual([]);
  });

  test('the verses join to the whole text', () => {
    for (const { arabic, verses } of listDuas().filter((dua) => dua.verses)) {
      expect(verses.map((verse) => verse.arabic).join(' ')).toBe(arabic);
    }
  });
});

describe('findDua', () => {
  test('reads a common dhikr from the small file', () => {
    expect(findDua('subhanallah')).toBe(listCommonDhikrs()[0]);
  });

  test.each(['unknown', '', 'constructor'])('returns undefined for id "%s"', (id) => {
    expect(findDua(id)).toBeUndefined();
  });
});

describe('getSequenceSteps', () => {
  test('the tesbihat follows the Turkish order', () => {
    expect(getSequenceSteps('tesbihat')).toEqual([
      { dhikrId: 'dua:estagfirullah', count: 3 },
      { dhikrId: 'dua:allahumme-entes-selam', count: 1 },
      { dhikrId: 'dua:salavat', count: 1 },
      { dhikrId: 'dua:subhanallahi-vel-hamdu-lillah', count: 1 },
      { dhikrId: 'dua:ayetel-kursi', count: 1 },
      { dhikrId: 'dua:subhanallah', count: 33 },
      { dhikrId: 'dua:elhamdulillah', count: 33 },
      { dhikrId: 'dua:allahu-ekber', count: 33 },
      { dhikrId: 'dua:tehlil', count: 1 },
    ]);
  });

  test.each(['morning', 'evening'])('%s counts the last three surahs as surahs', (id) => {
    expect(getSequenceSteps(id).filter(({ dhikrId }) => dhikrId.startsWith('surah:'))).toEqual([
      { dhikrId: 'surah:112', count: 3 },
      { dhikrId: 'surah:113', count: 3 },
      { dhikrId: 'surah:114', count: 3 },
    ]);
  });
});
