import type { Language, LocalizedText } from '../language';
import { foldText } from '../text/normalize';

/** Alphabetical order in `language`. `places` must be in Turkish order, as the bundled tables are. */
export function sortByName<T extends { name: LocalizedText }>(
  places: readonly T[],
  language: Language,
): readonly T[] {
  if (language === 'tr') return places;
  // Folded Arabic letters have their code points in alphabetical order.
  return places
    .map((place) => ({ place, key: foldText(place.name.ar) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ place }) => place);
}
