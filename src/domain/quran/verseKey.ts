import type { VerseKey } from './types';

export function formatVerseKey({ surah, ayah }: VerseKey): string {
  return `${surah}:${ayah}`;
}
