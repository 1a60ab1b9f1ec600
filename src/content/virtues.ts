import type { Virtue } from '../domain/quran/virtue';

/** Each narration once, however many surahs it is about: merits first, then recitations. */
export function listVirtues(): readonly Virtue[] {
  return require('../../assets/content/virtues.json');
}

export function listSurahVirtues(surah: number): Virtue[] {
  return listVirtues().filter((virtue) => virtue.surahs.includes(surah));
}
