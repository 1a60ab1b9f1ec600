import type { Dua, DuaCategory } from '../../src/domain/duas/types';
import type { BuildContext } from '../context';
import { CATEGORIES, COMMON_DHIKR_IDS } from './categories';
import { createDua, createNarrationSource } from './createDua';
import type { CategoryEntry, ItemEntry } from './types';

const DUA_PREFIX = 'dua:';

function getDua(duas: Dua[], id: string): Dua {
  const dua = duas.find((candidate) => candidate.id === id);
  if (!dua) throw new Error(`No dua has id=${id}`);
  return dua;
}

function getDefaultCount(duas: Dua[], { dhikrId }: ItemEntry): number {
  if (!dhikrId.startsWith(DUA_PREFIX)) return 1;
  return getDua(duas, dhikrId.slice(DUA_PREFIX.length)).defaultCount ?? 1;
}

function createCategory({ id, title, note, entries, items = [] }: CategoryEntry, duas: Dua[]): DuaCategory {
  const leadingItems = entries
    .map((entry): ItemEntry => ({ dhikrId: `${DUA_PREFIX}${entry.id}` }))
    .filter(({ dhikrId }) => !items.some((item) => item.dhikrId === dhikrId));
  const distinctEvidence = new Set(items.flatMap((item) => item.evidence ?? []));
  return {
    id,
    title,
    note,
    items: [...leadingItems, ...items].map((item) => ({
      dhikrId: item.dhikrId,
      count: item.count ?? getDefaultCount(duas, item),
    })),
    sources: [...distinctEvidence].map((evidence) => ({
      ...createNarrationSource(evidence),
      dhikrIds: items.filter((item) => item.evidence === evidence).map(({ dhikrId }) => dhikrId),
    })),
  };
}

export function buildDuas(context: BuildContext): void {
  const duas = CATEGORIES.flatMap(({ id, entries }) => entries.map((entry) => createDua(context, entry, id)));
  const categories = CATEGORIES.map((category) => createCategory(category, duas));
  const commonDhikrs = COMMON_DHIKR_IDS.map((id) => getDua(duas, id));
  context.writeJson('duas.json', duas);
  context.writeJson('duas/categories.json', categories);
  context.writeJson('duas/common.json', commonDhikrs);
}
