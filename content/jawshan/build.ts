import { getChapterRange, JAWSHAN_PAGE_COUNT } from '../../src/domain/jawshan/pages';
import type { JawshanChapter, JawshanInfo, JawshanLine, JawshanPage } from '../../src/domain/jawshan/types';
import { generateReading } from '../../src/domain/reading';
import type { BuildContext } from '../context';
import { parseChapters } from './chapters';
import { parseClosingPrayer } from './closing';
import { BASMALA_MEANING, CHAPTER_MEANINGS, CLOSING_LINES, getRefrainMeaning } from './meanings';

const SOURCE_LINE = {
  tr: 'Cevşen-i Kebîr’in Türkiye’de okunan metni. Temel hadis kitaplarında senedi yoktur. Kapanış duasına sonradan eklenen, bir hocayı ve talebelerini anan ifade alınmamıştır. Türkçe anlamı bir yapay zekâ modeliyle çevrilmiştir.',
  ar: 'الجوشن الكبير بالنص المقروء في تركيا. ليس له إسناد في كتب الحديث المعتمدة. حُذفت من دعاء الختام عبارة متأخرة تذكر أحد الأساتذة وطلابه. تُرجم المعنى إلى التركية بنموذج ذكاء اصطناعي.',
};

function createLine(meaning: string, arabic: string | undefined): JawshanLine {
  return arabic === undefined ? { meaning } : { arabic, reading: generateReading(arabic), meaning };
}

function assertEqualCount(label: string, arabicItems: unknown[], meanings: unknown[]): void {
  if (arabicItems.length !== meanings.length) {
    throw new Error(`Jawshan ${label}: ${arabicItems.length} in Arabic, ${meanings.length} in Turkish.`);
  }
}

function createChapters(sourceText: string | null): JawshanChapter[] {
  const arabic = sourceText === null ? null : parseChapters(sourceText);
  if (arabic) assertEqualCount('chapters', arabic.chapters, CHAPTER_MEANINGS);

  return CHAPTER_MEANINGS.map((meanings, chapterIndex) => {
    const number = chapterIndex + 1;
    const arabicChapter = arabic?.chapters[chapterIndex];
    if (arabicChapter) assertEqualCount(`chapter ${number} invocations`, arabicChapter.invocations, meanings);
    return {
      number,
      basmala: number === 1 ? createLine(BASMALA_MEANING, arabic?.basmala) : undefined,
      invocations: meanings.map((meaning, index) => createLine(meaning, arabicChapter?.invocations[index])),
      refrain: createLine(getRefrainMeaning(number), arabicChapter?.refrain),
    };
  });
}

function createClosingLines(sqlDump: string | null): JawshanLine[] {
  const arabicLines = sqlDump === null ? null : parseClosingPrayer(sqlDump);
  return CLOSING_LINES.map(({ meaning }, index) => createLine(meaning, arabicLines?.[index]));
}

export function buildJawshan(context: BuildContext): void {
  const chaptersFile = context.getPinnedFile('jawshan-chapters.txt');
  const closingFile = context.getPinnedFile('jawshan-closing.sql');
  const hasArabic = chaptersFile !== null && closingFile !== null;
  const chapters = createChapters(hasArabic ? chaptersFile.toString('utf8') : null);
  const closingLines = createClosingLines(hasArabic ? closingFile.toString('utf8') : null);

  for (let pageNumber = 1; pageNumber <= JAWSHAN_PAGE_COUNT; pageNumber++) {
    const range = getChapterRange(pageNumber);
    const page: JawshanPage = range
      ? { kind: 'chapters', chapters: chapters.slice(range.from - 1, range.to) }
      : { kind: 'closing', lines: closingLines };
    context.writeJson(`jawshan/${pageNumber}.json`, page);
  }
  context.writeJson('jawshan/info.json', { hasArabic, source: SOURCE_LINE } satisfies JawshanInfo);
}
