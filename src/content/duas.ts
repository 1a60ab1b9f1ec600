import { splitDhikrId } from '../domain/counter/dhikrId';
import { createDuaIndex, type DuaIndex, searchDuaIndex } from '../domain/duas/search';
import type { DhikrItem, Dua, DuaCategory, SequenceId } from '../domain/duas/types';
import type { LocalizedText } from '../domain/language';

/** A category's entry with its text. `heading` is set on the first entry of each group. */
export type CategoryItem = DhikrItem & { heading?: LocalizedText } & ({ dua: Dua } | { surah: number });

interface DuaPlacement {
  category: DuaCategory;
  itemIndex: number;
  /** How many times the dua is recited in `category`. */
  count: number;
  /** The entries that follow, up to and including the next dua. */
  nextItems: CategoryItem[];
}

let searchIndex: DuaIndex | undefined;

export function listDuas(): Dua[] {
  return require('../../assets/content/duas.json');
}

export function listCommonDhikrs(): Dua[] {
  return require('../../assets/content/duas/common.json');
}

/** Looks in the common dhikrs first, so that the counter's cold start does not load the whole library. */
export function findDua(id: string): Dua | undefined {
  const hasId = (dua: Dua) => dua.id === id;
  return listCommonDhikrs().find(hasId) ?? listDuas().find(hasId);
}

export function listDuaCategories(): DuaCategory[] {
  return require('../../assets/content/duas/categories.json');
}

export function findDuaCategory(id: string): DuaCategory | undefined {
  return listDuaCategories().find((category) => category.id === id);
}

export function listCategoryItems(category: DuaCategory): CategoryItem[] {
  let previousGroup: LocalizedText | undefined;
  return category.items.map((item) => {
    const { refType, refId } = splitDhikrId(item.dhikrId);
    if (refType === 'surah') return { ...item, surah: Number(refId) };

    const dua = findDua(refId);
    if (!dua) throw new RangeError(`Category ${category.id} lists unknown dua id=${refId}`);
    const group = dua.category === category.id ? dua.group : undefined;
    const heading = group?.tr === previousGroup?.tr ? undefined : group;
    previousGroup = group;
    return { ...item, dua, heading };
  });
}

/** Uses the dua's primary category if `categoryId` is absent, unknown or does not list the dua. */
export function getDuaPlacement(dua: Dua, categoryId?: string): DuaPlacement {
  const isDuaItem = ({ dhikrId }: DhikrItem) => dhikrId === `dua:${dua.id}`;
  const category =
    listDuaCategories().find(({ id, items }) => id === categoryId && items.some(isDuaItem)) ??
    findDuaCategory(dua.category);
  const item = category?.items.find(isDuaItem);
  if (!category || !item) throw new RangeError(`Category ${dua.category} does not list dua id=${dua.id}`);

  const itemIndex = category.items.indexOf(item);
  const laterItems = listCategoryItems(category).slice(itemIndex + 1);
  const nextDuaIndex = laterItems.findIndex((laterItem) => 'dua' in laterItem);
  const nextItems = nextDuaIndex === -1 ? laterItems : laterItems.slice(0, nextDuaIndex + 1);
  return { category, itemIndex, count: item.count, nextItems };
}

export function getSequenceSteps(id: SequenceId): DhikrItem[] {
  const category = findDuaCategory(id);
  if (!category) throw new RangeError(`No sequence has id=${id}`);
  return category.items;
}

export function searchDuas(query: string): Dua[] {
  return searchDuaIndex(loadDuaIndex(), query);
}

/** Builds the index on first use. Call it while the keyboard opens, ahead of the first keystroke. */
export function loadDuaIndex(): DuaIndex {
  searchIndex ??= createDuaIndex(listDuas(), listDuaCategories());
  return searchIndex;
}
