import { findNamesByText } from '../domain/names/search';
import { createNameKeys, findSurahsByName } from '../domain/quran/search/names';
import { type Dhikr, getDhikr } from './dhikr';
import { listCommonDhikrs, listDuas, searchDuas } from './duas';
import { listNames } from './names';
import { listSurahNameKeys, listSurahs } from './quran';

export const DHIKR_GROUPS = ['common', 'duas', 'surahs', 'names'] as const;
export type DhikrGroup = (typeof DHIKR_GROUPS)[number];

const getDuaDhikr = ({ id }: { id: string }) => getDhikr(`dua:${id}`);
const getSurahDhikr = ({ number }: { number: number }) => getDhikr(`surah:${number}`);
const getNameDhikr = ({ index }: { index: number }) => getDhikr(`name:${index}`);

export function listGroupDhikrs(group: DhikrGroup): Dhikr[] {
  switch (group) {
    case 'common':
      return listCommonDhikrs().map(getDuaDhikr);
    case 'duas':
      return listDuas().map(getDuaDhikr);
    case 'surahs':
      return listSurahs().map(getSurahDhikr);
    case 'names':
      return listNames().map(getNameDhikr);
  }
}

/** Surahs and names match by name alone, so they come before the duas, which also match by their text. */
export function searchDhikrs(query: string): Dhikr[] {
  return [
    ...findSurahsByName(createNameKeys(query), listSurahs(), listSurahNameKeys()).map(getSurahDhikr),
    ...findNamesByText(listNames(), query).map(getNameDhikr),
    ...searchDuas(query).map(getDuaDhikr),
  ];
}
