import fc from 'fast-check';

import { MAX_HIT_COUNT } from '../domain/quran/search/search';
import { formatVerseKey } from '../domain/quran/verseKey';
import { getVerse, getVerses, listEditions, listSurahs } from './quran';
import { getHitDetails, searchQuran } from './quranSearch';

const runQuery = (query) => searchQuran(query, 'elmalili');
const listHitKeys = (query) => runQuery(query).hits.map(formatVerseKey);

describe('surah names', () => {
  test.each([
    'yasin',
    'YASİN',
    'YASIN',
    'Yâsîn',
    ' ya  sin ',
    'yasin suresi',
    'Yasin-i Şerif',
    '36',
    '36. sure',
    '36 yasin',
    'سورة يس',
    '٣٦',
  ])('"%s" finds surah 36 first', (query) => {
    expect(runQuery(query).surahs[0].number).toBe(36);
  });

  test.each([
    ['tebareke', 67],
    ['amme', 78],
    ['ali imran', 3],
    ["en'am", 6],
    ['el-fatiha', 1],
    ['muzemmil', 73],
    ['nas', 114],
    ['bak', 2],
    ['بقره', 2],
    ['الاخلاص', 112],
  ])('"%s" finds surah %i first', (query, expectedSurah) => {
    expect(runQuery(query).surahs[0].number).toBe(expectedSurah);
  });

  test.each(['tr', 'ar'])('every surah is the first result for its %s name', (language) => {
    expect(listSurahs().filter((surah) => runQuery(surah.name[language]).surahs[0] !== surah)).toEqual([]);
  });
});

describe('references', () => {
  test.each([
    '2:255',
    '2 255',
    '2/255',
    '2.255',
    '2-255',
    ' 2 : 255 ',
    '2:255-257',
    'bakara 255',
    'BAKARA255',
    'Bakara 2/255',
    'Bakara Sûresi 255. ayet',
    '٢:٢٥٥',
    'البقرة ٢٥٥',
    'ayetel kürsi',
    'Âyet-el Kürsî',
    'آية الكرسي',
  ])('"%s" is 2:255', (query) => {
    expect(runQuery(query).reference).toEqual({ surah: 2, ayah: 255 });
  });

  test('a number after a name is a verse, even if it equals the surah number', () => {
    expect(runQuery('yasin 36').reference).toEqual({ surah: 36, ayah: 36 });
  });

  test.each([
    ['2:287', 287],
    ['bakara 300', 300],
    ['2:0', 0],
  ])('"%s" reports that verse %i is out of range', (query, ayah) => {
    expect(runQuery(query)).toMatchObject({
      reference: null,
      error: { kind: 'ayahOutOfRange', ayah, surah: { verseCount: 286 } },
    });
  });

  test('reports a surah number that is out of range', () => {
    expect(runQuery('115:1').error).toEqual({ kind: 'surahOutOfRange', surahNumber: 115 });
  });
});

describe('meaning', () => {
  test.each(['ŞÜKÜR', 'sukur', ' şükür! '])('"%s" has the hits of "şükür"', (query) => {
    expect(listHitKeys(query)).not.toEqual([]);
    expect(listHitKeys(query)).toEqual(listHitKeys('şükür'));
  });

  test('matches terms in any order', () => {
    expect(listHitKeys('namaz sabır')).toContain('2:45');
  });

  test.each(listEditions())('lists matches in the preferred edition %s first', (edition) => {
    expect(searchQuran('namaz', edition).hits[0].matchedIn).toBe(edition);
  });

  test('shows the other edition if only it matches', () => {
    const [hit] = runQuery('Hristiyanlar').hits;
    expect(getHitDetails(hit, 'Hristiyanlar', 'elmalili').meaning.edition).toBe('rowwad');
  });

  test('caps the hits and reports the total', () => {
    const { hits, totalHitCount } = runQuery('allah');
    expect(hits).toHaveLength(MAX_HIT_COUNT);
    expect(totalHitCount).toBeGreaterThan(1_800);
  });

  test('highlights the matching words of every hit', () => {
    const highlightedTexts = runQuery('musaya').hits.map((hit) => {
      const { meaning, highlights } = getHitDetails(hit, 'musaya', 'elmalili');
      return meaning.text.slice(highlights[0].start, highlights[0].end);
    });
    expect(highlightedTexts).not.toEqual([]);
    expect(highlightedTexts.filter((text) => !/^M[uû]s[aâ]['’]?ya$/.test(text))).toEqual([]);
  });
});

describe('Arabic', () => {
  test.each([
    ['الصلاة', { surah: 2, ayah: 3 }, [4]],
    ['لا ريب', { surah: 2, ayah: 2 }, [2, 3]],
  ])('highlights the Uthmani words that match %s', (query, key, expectedWordIndexes) => {
    const { verse, highlights } = getHitDetails({ ...key, matchedIn: 'arabic' }, query, 'elmalili');
    const words = verse.arabic.split(' ');
    expect(highlights.map(({ start, end }) => verse.arabic.slice(start, end))).toEqual(
      expectedWordIndexes.map((index) => words[index]),
    );
  });

  test.each([
    ['الصلاة', '2:3'],
    ['الصلاه', '2:3'],
    ['الزكاة', '2:43'],
    ['الربا', '2:275'],
    ['السماوات', '2:33'],
    ['السموات', '2:33'],
    ['ابراهيم', '2:124'],
    ['إبراهيم', '14:35'],
    ['العالمين', '1:2'],
    ['يا أيها', '2:21'],
    ['ياايها الناس', '2:21'],
    ['الرحمن', '1:1'],
    ['ذلك الكتاب', '2:2'],
    ['لا إله إلا هو الحي القيوم', '2:255'],
    ['والليل إذا يغشى', '92:1'],
    ['أرأيت الذي', '107:1'],
    ['بآياتنا', '2:39'],
    ['شيئا', '2:48'],
    ['إسرائيل', '2:40'],
    ['داوود', '2:251'],
    ['القرآن', '2:185'],
    ['التوراة', '3:3'],
    ['رؤوف', '9:128'],
    ['مسؤولا', '17:34'],
    ['فاسألوا', '16:43'],
    ['العلماء', '35:28'],
    ['المسجد الأقصى', '17:1'],
    ['موسى فرعون', '7:103'],
  ])('"%s" finds %s', (query, expectedKey) => {
    expect(listHitKeys(query)).toContain(expectedKey);
  });

  test('distinguishes words that differ by an alif', () => {
    expect(listHitKeys('قال هو')).not.toContain('112:1');
  });

  test('finds the longest verse from its pasted text', () => {
    expect(listHitKeys(getVerse({ surah: 2, ayah: 282 }).arabic)).toEqual(['2:282']);
  });

  test('finds any verse from its pasted text', () => {
    const verses = listSurahs().flatMap((surah) => getVerses(surah.number));
    fc.assert(
      fc.property(fc.constantFrom(...verses), (verse) => {
        expect(listHitKeys(verse.arabic)).toContain(formatVerseKey(verse));
      }),
    );
  });
});

describe('invalid input', () => {
  test.each(['', '   ', '.*', '([', '🙂'])('"%s" has no results', (query) => {
    expect(runQuery(query)).toEqual({ surahs: [], reference: null, error: null, hits: [], totalHitCount: 0 });
  });

  test('rejects an oversized query', () => {
    expect(runQuery('a'.repeat(100_000)).error.kind).toBe('queryTooLong');
  });

  test('any pair of numbers gives either that verse or an error', () => {
    fc.assert(
      fc.property(fc.nat(130), fc.nat(300), (surah, ayah) => {
        const { reference, error } = runQuery(`${surah}:${ayah}`);
        if (error) expect(() => getVerse({ surah, ayah })).toThrow(RangeError);
        else expect(getVerse(reference)).toMatchObject({ surah, ayah });
      }),
    );
  });
});
