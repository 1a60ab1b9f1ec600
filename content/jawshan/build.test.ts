import { buildJawshan } from './build';
import { CHAPTER_MEANINGS } from './meanings';

const WORD = 'كَتَبَ';
const INVOCATION_COUNTS = CHAPTER_MEANINGS.map((meanings) => meanings.length);

function createChaptersFile(invocationCounts) {
  const chapters = invocationCounts.map((count) => `${WORD}١`.repeat(count) + WORD);
  return Buffer.from(`${WORD} `.repeat(4) + chapters.join('###\n'));
}

function runBuild(chaptersFile, closingFile) {
  const assets = {};
  buildJawshan({
    getPinnedFile: (name) => (name === 'jawshan-chapters.txt' ? chaptersFile : closingFile),
    writeJson: (path, data) => (assets[path] = data),
  });
  return assets;
}

test.each([
  ['both pinned files', null, null],
  ['the chapters file', null, Buffer.from('')],
  ['the closing file', createChaptersFile(INVOCATION_COUNTS), null],
])('writes meanings only without %s', (_, chaptersFile, closingFile) => {
  const assets = runBuild(chaptersFile, closingFile);
  expect(assets['jawshan/info.json'].hasArabic).toBe(false);
  expect(assets['jawshan/1.json'].chapters[1].invocations[0]).toEqual({ meaning: 'Ey efendilerin efendisi' });
});

test('fails if a chapter has more invocations than meanings', () => {
  const chaptersFile = createChaptersFile(INVOCATION_COUNTS.with(1, 11));
  expect(() => runBuild(chaptersFile, Buffer.from(''))).toThrow(
    'chapter 2 invocations: 11 in Arabic, 10 in Turkish',
  );
});

test('fails if a chapter is missing', () => {
  const chaptersFile = createChaptersFile(INVOCATION_COUNTS.slice(0, 99));
  expect(() => runBuild(chaptersFile, Buffer.from(''))).toThrow('chapters: 99 in Arabic, 100 in Turkish');
});

test('fails if the dump has no closing prayer', () => {
  expect(() => runBuild(createChaptersFile(INVOCATION_COUNTS), Buffer.from(''))).toThrow(
    'no closing prayer row',
  );
});
