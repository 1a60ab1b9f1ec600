import type { Dua, DuaCategoryId, NarrationSource } from '../../src/domain/duas/types';
import type { LocalizedText } from '../../src/domain/language';
import type { VerseRange } from '../../src/domain/quran/types';
import { generateReading } from '../../src/domain/reading';
import type { BuildContext } from '../context';
import { formatCitation } from '../narration/citation';
import { resolvePassage } from '../quran/passage';
import { formatVerseReference } from '../quran/reference';
import type { DuaEntry, Evidence } from './types';

const CUSTOMARY_COUNT_NOTE: LocalizedText = {
  tr: 'Önerilen sayı bir hadise değil, geleneğe dayanır.',
  ar: 'العدد المقترح مبني على العادة لا على حديث.',
};
// The grade is the lowest of several, so "weak" alone would suggest that all graders agree.
const WEAK_GRADE_NOTE: LocalizedText = {
  tr: 'Bu rivayeti en az bir hadis âlimi zayıf saymıştır.',
  ar: 'ضعّف هذه الرواية واحد من أهل الحديث أو أكثر.',
};

function joinTexts(texts: LocalizedText[], separator: string): LocalizedText {
  return { tr: texts.map(({ tr }) => tr).join(separator), ar: texts.map(({ ar }) => ar).join(separator) };
}

function formatSource(entry: DuaEntry): LocalizedText {
  if ('range' in entry) return formatVerseReference(entry.range);
  if ('source' in entry) return entry.source;
  const citation = formatCitation(entry.narration);
  return entry.adaptation ? joinTexts([citation, entry.adaptation.description], '. ') : citation;
}

function formatNote(entry: DuaEntry): LocalizedText | undefined {
  const { note, isCountCustomary } = entry;
  const sentences = note ? [note] : [];
  if (isCountCustomary) sentences.push(CUSTOMARY_COUNT_NOTE);
  if ('narration' in entry && entry.narration.grade === 'weak') sentences.push(WEAK_GRADE_NOTE);
  return sentences.length > 0 ? joinTexts(sentences, ' ') : undefined;
}

function splitIntoVerses({ surah, fromAyah, toAyah, fromWord, toWord }: VerseRange): VerseRange[] {
  return Array.from({ length: toAyah - fromAyah + 1 }, (_, index) => fromAyah + index).map((ayah) => ({
    surah,
    fromAyah: ayah,
    toAyah: ayah,
    fromWord: ayah === fromAyah ? fromWord : undefined,
    toWord: ayah === toAyah ? toWord : undefined,
  }));
}

function createText(
  context: BuildContext,
  entry: DuaEntry,
): Pick<Dua, 'arabic' | 'reading' | 'verses' | 'firstVerse'> {
  if ('arabic' in entry) return { arabic: entry.arabic, reading: generateReading(entry.arabic) };

  const { arabic, reading } = resolvePassage(context, entry.range);
  const verses = splitIntoVerses(entry.range).map((range) => ({
    arabic: resolvePassage(context, range).arabic,
    ayah: range.toWord === undefined ? range.toAyah : undefined,
  }));
  return { arabic, reading, verses, firstVerse: { surah: entry.range.surah, ayah: entry.range.fromAyah } };
}

export function createNarrationSource({ narration }: Evidence): NarrationSource {
  return { narration, citation: formatCitation(narration) };
}

export function createDua(context: BuildContext, entry: DuaEntry, category: DuaCategoryId): Dua {
  const source = formatSource(entry);
  return {
    id: entry.id,
    category,
    title: entry.title.tr,
    arabicTitle: entry.title.ar,
    ...createText(context, entry),
    meaning: entry.meaning,
    meaningEdition: 'vird',
    source: source.tr,
    arabicSource: source.ar,
    defaultCount: entry.count,
    narration: 'narration' in entry ? entry.narration : undefined,
    note: formatNote(entry),
    noteSource: entry.evidence && createNarrationSource(entry.evidence),
    group: entry.group,
    keywords: entry.keywords,
  };
}
