import { readFileSync } from 'node:fs';
import path from 'node:path';

import { JAWSHAN_PAGE_COUNT } from '../../src/domain/jawshan/pages';
import type { JawshanInfo, JawshanPage } from '../../src/domain/jawshan/types';
import { OUTPUT_DIRECTORY } from '../paths';
import type { VerificationResult } from './result';

type ReferenceSection =
  { chapter: number; invocations: string[]; refrain: string } | { chapter: 'closing'; arabic: string };

/** The omitted clause, as word indexes into the reference's corrected closing prayer. */
const OMITTED_CLAUSE = { firstWordIndex: 115, wordCount: 6 };

function readJson<Data>(...pathSegments: string[]): Data {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

/** The sequence of letters, then the sequence of marks, with equivalent signs unified. */
function toComparisonKey(arabic: string): string {
  const text = arabic
    .replaceAll('\u06EA', '\u0656')
    .replaceAll('\u0649', '\u064A')
    .replaceAll('\u0670\u0653', '\u064E\u0653')
    .normalize('NFD');
  // NFD splits off a hamza (U+0654), which counts as a letter here.
  return text.replace(/[^\p{L}\u0654]/gu, '') + text.replace(/[\P{M}\u0654]/gu, '');
}

function listExpectedLines(section: ReferenceSection): string[] {
  if (section.chapter !== 'closing') return [...section.invocations, section.refrain];
  return [
    section.arabic.split(' ').toSpliced(OMITTED_CLAUSE.firstWordIndex, OMITTED_CLAUSE.wordCount).join(' '),
  ];
}

/** One list of Arabic lines per section. The reference holds the closing prayer as a single line. */
function listSections(page: JawshanPage): string[][] {
  if (page.kind === 'closing') return [[page.lines.map((line) => line.arabic).join(' ')]];
  return page.chapters.map(({ invocations, refrain }) =>
    [...invocations, refrain].map((line) => line.arabic ?? ''),
  );
}

export function compareJawshan(pages: JawshanPage[], reference: ReferenceSection[]): string[] {
  const sections = pages.flatMap(listSections);
  return reference.flatMap((referenceSection, sectionIndex) => {
    const label = `Jawshan section ${referenceSection.chapter}`;
    const actualLines = sections[sectionIndex] ?? [];
    const expectedLines = listExpectedLines(referenceSection);
    if (actualLines.length !== expectedLines.length) {
      return [`${label} has ${actualLines.length} lines, expected ${expectedLines.length}.`];
    }
    return expectedLines.flatMap((expected, lineIndex) => {
      const actual = actualLines[lineIndex] ?? '';
      return toComparisonKey(actual) === toComparisonKey(expected)
        ? []
        : [`${label}, line ${lineIndex + 1} is "${actual}", expected "${expected}".`];
    });
  });
}

/** Checks the built assets, because the Arabic text is not in the repository. */
export function verifyJawshan(referenceDirectory: string): VerificationResult {
  if (!readJson<JawshanInfo>(OUTPUT_DIRECTORY, 'jawshan', 'info.json').hasArabic) {
    return {
      summary: 'Jawshan not checked: built without its pinned files, so it has no Arabic',
      failures: [],
    };
  }
  const reference = readJson<ReferenceSection[]>(referenceDirectory, 'duas', 'jawshan-turkish.json');
  const pages = Array.from({ length: JAWSHAN_PAGE_COUNT }, (_, index) =>
    readJson<JawshanPage>(OUTPUT_DIRECTORY, 'jawshan', `${index + 1}.json`),
  );
  return {
    summary: `${reference.length} Jawshan sections checked for letters and vowel marks`,
    failures: compareJawshan(pages, reference),
  };
}
