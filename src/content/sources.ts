import type { DhikrId } from '../domain/counter/dhikrId';
import type { NarratedText } from '../domain/duas/narration';
import type { Dua, NarrationSource } from '../domain/duas/types';
import type { LocalizedText } from '../domain/language';
import { listDailyHadith } from './dailyHadith';
import { getDhikr } from './dhikr';
import { listDuaCategories, listDuas } from './duas';
import { getNamesSource } from './names';
import { getSurah } from './quran';
import { listVirtues } from './virtues';
import { getKerahatNarration, listVoluntaryPrayers } from './voluntaryPrayers';

export type NarrationSectionId =
  'duas' | 'notes' | 'categories' | 'names' | 'dailyHadith' | 'virtues' | 'prayers';

/** One use of a narration in the app. */
export interface NarrationEntry extends NarrationSource {
  /** What the narration is cited for. A daily hadith has only its `text`. */
  title?: LocalizedText;
  /** The narrated wording, where no dua page shows it. */
  text?: Pick<NarratedText, 'arabic' | 'meaning'>;
  /** The dua whose page cites the narration. */
  duaId?: string;
}

export interface NarrationSection {
  id: NarrationSectionId;
  entries: NarrationEntry[];
}

function joinNames(names: LocalizedText[]): LocalizedText {
  return { tr: names.map(({ tr }) => tr).join(', '), ar: names.map(({ ar }) => ar).join('، ') };
}

export function joinDhikrTitles(dhikrIds: DhikrId[]): LocalizedText {
  return joinNames(dhikrIds.map((dhikrId) => getDhikr(dhikrId).title));
}

function createDuaEntry(dua: Dua, source: NarrationSource): NarrationEntry {
  return { ...source, title: { tr: dua.title, ar: dua.arabicTitle }, duaId: dua.id };
}

function createTextEntry(text: NarratedText, title?: LocalizedText): NarrationEntry {
  return { narration: text.narration, citation: text.citation, title, text };
}

function listWordingEntries(): NarrationEntry[] {
  return listDuas().flatMap((dua) => {
    const citation = { tr: dua.source, ar: dua.arabicSource };
    return dua.narration ? createDuaEntry(dua, { narration: dua.narration, citation }) : [];
  });
}

function listNoteEntries(): NarrationEntry[] {
  return listDuas().flatMap((dua) => (dua.noteSource ? createDuaEntry(dua, dua.noteSource) : []));
}

function listCategoryEntries(): NarrationEntry[] {
  return listDuaCategories().flatMap(({ title, sources }) =>
    sources.map(({ narration, citation, dhikrIds }) => {
      const items = joinDhikrTitles(dhikrIds);
      return {
        narration,
        citation,
        title: { tr: `${title.tr}: ${items.tr}`, ar: `${title.ar}: ${items.ar}` },
      };
    }),
  );
}

function createNamesEntry(): NarrationEntry {
  const { narration, citation } = getNamesSource();
  return {
    narration,
    citation,
    title: { tr: 'Doksan dokuz ismin listesi', ar: 'سرد الأسماء التسعة والتسعين' },
  };
}

function listVirtueEntries(): NarrationEntry[] {
  return listVirtues().map((virtue) =>
    createTextEntry(virtue, joinNames(virtue.surahs.map((surah) => getSurah(surah).name))),
  );
}

function listPrayerEntries(): NarrationEntry[] {
  return [
    ...listVoluntaryPrayers().map(({ source, name }) => createTextEntry(source, name)),
    createTextEntry(getKerahatNarration(), { tr: 'Kerâhat vakitleri', ar: 'أوقات الكراهة' }),
  ];
}

/** Every narration that the app cites, once for each use. */
export function listNarrationSections(): NarrationSection[] {
  return [
    { id: 'duas', entries: listWordingEntries() },
    { id: 'notes', entries: listNoteEntries() },
    { id: 'categories', entries: listCategoryEntries() },
    { id: 'names', entries: [createNamesEntry()] },
    { id: 'dailyHadith', entries: listDailyHadith().map((hadith) => createTextEntry(hadith)) },
    { id: 'virtues', entries: listVirtueEntries() },
    { id: 'prayers', entries: listPrayerEntries() },
  ];
}
