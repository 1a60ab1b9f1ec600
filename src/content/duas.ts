import { createDuaIndex, type DuaIndex, searchDuaIndex } from '../domain/duas/search';
import type { DhikrItem, Dua, DuaCategory, SequenceId } from '../domain/duas/types';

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

export function getSequenceSteps(id: SequenceId): DhikrItem[] {
  const category = findDuaCategory(id);
  if (!category) throw new RangeError(`No sequence has id=${id}`);
  return category.items;
}

export function searchDuas(query: string): Dua[] {
  searchIndex ??= createDuaIndex(listDuas(), listDuaCategories());
  return searchDuaIndex(searchIndex, query);
}
