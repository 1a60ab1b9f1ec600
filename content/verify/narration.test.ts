import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { verifyNarratedTexts } from './narration';

// An invented sentence, not a hadith: "The student wrote the lesson three times."
const ROW = {
  numbers: [10, 11],
  numberConfirmed: true,
  bookNumber: 8,
  chapterNumber: 1,
  headingIndex: 2,
  grades: [{ grade: 'Sahih' }],
  arabic: 'كَتَبَ الطَّالِبُ الدَّرْسَ ثَلاَثَ مَرَّاتٍ',
};
const NARRATION = { collection: 'abudawud', number: 10, book: 8, chapter: 1, grade: 'sahih' };

let referenceDirectory;

beforeEach(() => {
  referenceDirectory = mkdtempSync(join(tmpdir(), 'narration-'));
  mkdirSync(join(referenceDirectory, 'hadith'));
});

afterEach(() => rmSync(referenceDirectory, { recursive: true }));

function listFailures({ rows = [{}], narration = {}, ...text } = {}) {
  const lines = rows.map((row) => JSON.stringify({ ...ROW, ...row }));
  writeFileSync(join(referenceDirectory, 'hadith', 'abudawud.jsonl.gz'), gzipSync(lines.join('\n')));
  const citedText = { arabic: 'الطَّالِبُ الدَّرْسَ', narration: { ...NARRATION, ...narration }, ...text };
  return verifyNarratedTexts([citedText], referenceDirectory).failures;
}

function createGradedRows(...grades) {
  return [{ grades: grades.map((grade) => ({ grade })) }];
}

test('accepts a text that occurs in the cited hadith', () => {
  expect(listFailures()).toEqual([]);
});

test('accepts any number that the entry covers', () => {
  expect(listFailures({ narration: { number: 11 } })).toEqual([]);
});

test('accepts a wording from the second chain under one number', () => {
  expect(listFailures({ rows: [{ arabic: 'فَتَحَ الْبَابَ' }, {}] })).toEqual([]);
});

test('accepts a count that the hadith states', () => {
  expect(listFailures({ narratedCount: 3 })).toEqual([]);
});

test("uses the heading index where Abu Dawud's chapter numbers do not restart", () => {
  expect(
    listFailures({ rows: [{ chapterNumber: 512, headingIndex: 26 }], narration: { chapter: 26 } }),
  ).toEqual([]);
});

test('fails on a changed word, and names it', () => {
  expect(listFailures({ id: 'lesson', arabic: 'كَتَبَ الطَّالِبُ الدَّرْسَ سَبْعَ' })).toEqual([
    'lesson (abudawud 10): word 4 is "سَبْعَ", reference has "ثَلَاثَ"',
  ]);
});

test.each([
  [
    "another hadith's number",
    { rows: [{}, { numbers: [12], arabic: 'فَتَحَ الْبَابَ' }], narration: { number: 12 } },
    'word 1',
  ],
  ['a number that does not exist', { narration: { number: 99 } }, 'number is not in the reference'],
  ['an unconfirmed number', { rows: [{ numberConfirmed: false }] }, 'number is unconfirmed'],
  ['a wrong book', { narration: { book: 9 } }, 'book is 9, reference has 8'],
  ['a wrong chapter', { narration: { chapter: 2 } }, 'chapter is 2, reference has 1'],
  ['a count that the hadith does not state', { narratedCount: 7 }, 'count 7 is not in the reference'],
  [
    'sahih where one grader says hasan',
    { rows: createGradedRows('Sahih', 'Hasan Sahih') },
    'reference has hasan',
  ],
  ['sahih where one grader says weak', { rows: createGradedRows('Sahih', 'Daif') }, 'reference has weak'],
  [
    'a hadith that one grader calls fabricated',
    { rows: createGradedRows('Daif', 'Mawdu'), narration: { grade: 'weak' } },
    'reference has fabricated',
  ],
  ['an ungraded hadith', { rows: createGradedRows() }, 'reference has ungraded'],
])('fails on %s', (_, overrides, expectedMessage) => {
  expect(listFailures(overrides)).toEqual([expect.stringContaining(expectedMessage)]);
});
