import { weakMapMemoize } from '@reduxjs/toolkit';
import type { NarrationEntry, NarrationSection, NarrationSectionId } from '../../content/sources';
import { createSearchKey, filterByQuery } from '../../domain/duas/search';

export interface SectionRow {
  kind: 'section';
  key: NarrationSectionId;
  entryCount: number;
  isExpanded: boolean;
}

export interface EntryRow {
  kind: 'entry';
  key: string;
  entry: NarrationEntry;
  isLast: boolean;
}

const getSearchKey = weakMapMemoize(({ title, citation, text }: NarrationEntry) =>
  createSearchKey(title?.tr, title?.ar, citation.tr, citation.ar, text?.meaning, text?.arabic),
);

/**
 * Sections start collapsed, or expanded while `query` filters them.
 * `toggledIds` lists the sections that the user has switched from that default.
 */
export function listNarrationRows(
  sections: NarrationSection[],
  query: string,
  toggledIds: readonly NarrationSectionId[],
): (SectionRow | EntryRow)[] {
  const isSearching = query !== '';
  return sections.flatMap(({ id, entries: allEntries }) => {
    const entries = isSearching ? filterByQuery(allEntries, query, getSearchKey) : allEntries;
    if (entries.length === 0) return [];

    const isExpanded = toggledIds.includes(id) ? !isSearching : isSearching;
    const sectionRow: SectionRow = { kind: 'section', key: id, entryCount: entries.length, isExpanded };
    if (!isExpanded) return [sectionRow];
    const entryRows = entries.map((entry, index): EntryRow => ({
      kind: 'entry',
      key: `${id}:${index}`,
      entry,
      isLast: index === entries.length - 1,
    }));
    return [sectionRow, ...entryRows];
  });
}
