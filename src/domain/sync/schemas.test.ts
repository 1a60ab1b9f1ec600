import fc from 'fast-check';
import { SAMPLE_RECORDS } from '../../../test/support/syncSeed';
import { listDuas } from '../../content/duas';
import { listSurahs } from '../../content/quran';
import { listDistricts, listProvinces, listSuggestedCities } from '../../content/regions';
import { getFreeDhikrId, MAX_LABEL_LENGTH } from '../counter/dhikrId';
import { takePage } from './protocol';
import { RECORD_SCHEMAS } from './recordSchemas';
import { parseChange } from './schemas';
import { isExistingVerse } from './verseCounts';

function parseSample(collection, fields = {}) {
  return parseChange({ collection, record: { ...SAMPLE_RECORDS[collection], ...fields } });
}

test.each(Object.keys(RECORD_SCHEMAS))('a record of %s keeps every field but syncedAt', (collection) => {
  expect(parseSample(collection, { syncedAt: 1 })).toEqual({
    ok: true,
    change: { collection, record: SAMPLE_RECORDS[collection] },
  });
});

test.each(Object.keys(RECORD_SCHEMAS))(
  'an id of %s cannot be a property of Object.prototype',
  (collection) => {
    expect(
      Object.getOwnPropertyNames(Object.prototype).filter((id) => parseSample(collection, { id }).ok),
    ).toEqual([]);
  },
);

test.each([
  ['tallies', { id: 'other' }],
  ['tallies', { count: -1 }],
  ['tallies', { date: '2027-02-30' }],
  ['tallies', { completedAt: 1e300 }],
  ['counters', { target: 100_001 }],
  ['counters', { runKey: 'run' }],
  ['goals', { id: 'hymn:1' }],
  ['bookmarks', { ayah: 287 }],
  ['regions', { region: { ...SAMPLE_RECORDS.regions.region, kind: 'device' } }],
  ['reminders', { time: '24:00' }],
  ['reminders', { steps: [] }],
  ['memoRecords', { ref: '1:5-8', source: 'ashir' }],
  ['memoRecords', { ref: '31', source: 'juz' }],
])('a record of %s with %j is rejected, and the reason names the field', (collection, fields) => {
  expect(parseSample(collection, fields).reason).toContain(Object.keys(fields)[0]);
});

test('a counter is valid with any name that the user can type', () => {
  const labels = fc
    .string({ unit: 'binary', maxLength: MAX_LABEL_LENGTH, size: 'max' })
    .map((text) => text.slice(0, MAX_LABEL_LENGTH));
  fc.assert(
    fc.property(labels, (label) => parseSample('counters', { id: getFreeDhikrId(label), label }).ok),
    { examples: [['한'.repeat(MAX_LABEL_LENGTH)]] },
  );
});

test('every district and suggested city is a valid region', () => {
  const regions = [...listProvinces().flatMap(({ code }) => listDistricts(code)), ...listSuggestedCities()];
  expect(regions.filter((region) => !parseSample('regions', { region }).ok)).toEqual([]);
});

test('every dua is a valid favourite', () => {
  expect(listDuas().filter(({ id }) => !parseSample('duaFavorites', { id }).ok)).toEqual([]);
});

test('the verse counts match the bundled Quran', () => {
  const mismatches = listSurahs().filter(
    ({ number: surah, verseCount }) =>
      !isExistingVerse({ surah, ayah: verseCount }) || isExistingVerse({ surah, ayah: verseCount + 1 }),
  );
  expect(mismatches).toEqual([]);
});

test.each([
  [10, 500],
  [4000, 75],
  [400_000, 1],
])('a page of records of length %i holds %i', (jsonLength, expectedCount) => {
  expect(takePage(Array(600).fill(jsonLength), (length) => length)).toHaveLength(expectedCount);
});
