import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listNarrationSections } from './sources';

const CONTENT_DIRECTORY = path.join(__dirname, '../../assets/content');
// Repeats entries of duas.json for the counter's cold start.
const DUPLICATE_FILE = path.join('duas', 'common.json');

const entries = listNarrationSections().flatMap((section) => section.entries);

/** Scans the generated files, so that a new kind of narrated content fails the test until it is listed. */
function listBundledNarrations() {
  return readdirSync(CONTENT_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.json') && file !== DUPLICATE_FILE)
    .map((file) => readFileSync(path.join(CONTENT_DIRECTORY, file), 'utf8'))
    .flatMap((json) => json.match(/\{[^{}]*"collection":[^{}]*\}/g) ?? []);
}

test('lists every narration in the generated content, once for each use', () => {
  const listedNarrations = entries.map(({ narration }) => JSON.stringify(narration));
  expect(listedNarrations.sort()).toEqual(listBundledNarrations().sort());
});

test('no section is empty', () => {
  expect(listNarrationSections().filter((section) => section.entries.length === 0)).toEqual([]);
});

test('every entry has a title or a text', () => {
  expect(entries.filter(({ title, text }) => !title && !text)).toEqual([]);
});

test("every citation states its narration's number", () => {
  expect(
    entries.filter(({ citation, narration }) => !citation.tr.includes(`no. ${narration.number})`)),
  ).toEqual([]);
});

test("a category's narration names the items that it supports", () => {
  const entry = entries.find(
    ({ narration }) => narration.collection === 'abudawud' && narration.number === 5082,
  );
  expect(entry.title.tr).toBe('Sabah zikirleri: İhlâs Sûresi, Felak Sûresi, Nâs Sûresi');
});
