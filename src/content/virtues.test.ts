import { listSurahVirtues, listVirtues } from './virtues';

function listGradedReferences(surah) {
  return listSurahVirtues(surah).map(
    ({ narration }) => `${narration.collection} ${narration.number} ${narration.grade}`,
  );
}

test('covers at least 25 surahs', () => {
  expect(new Set(listVirtues().flatMap(({ surahs }) => surahs)).size).toBeGreaterThanOrEqual(25);
});

test('returns an empty list for a surah without a narration', () => {
  expect(listSurahVirtues(105)).toEqual([]);
});

test.each([32, 76])('lists the Friday dawn recitation under surah %i', (surah) => {
  expect(listGradedReferences(surah)).toContain('bukhari 891 sahih');
});

test('lists merits before recitations', () => {
  expect(listSurahVirtues(67).map(({ kind }) => kind)).toEqual(['merit', 'recitation']);
});

test('gives Ya-Sin its weak narration and omits the fabricated Tirmidhi 2887', () => {
  expect(listGradedReferences(36)).toEqual(['abudawud 3121 weak']);
});

test('notes that other graders accept the narration on ar-Rahman', () => {
  expect(listSurahVirtues(55)[0].notes[0].tr).toContain('hasen veya sahih');
});
