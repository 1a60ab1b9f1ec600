import type { ReactNode } from 'react';
import { getVerse, getVerseMeaning } from '../../../content/quran';
import type { VerseKey } from '../../../domain/quran/types';
import { useAppSelector } from '../../../state/hooks';
import { selectLayers } from '../../../state/settings';
import { useMeaningEdition } from '../useMeaningEdition';
import { VersePreviewRow } from './VersePreviewRow';

/** Previews a verse's meaning, or its Arabic if the meaning layer is hidden. */
export function LayerPreviewRow({ verseKey, control }: { verseKey: VerseKey; control?: ReactNode }) {
  const layers = useAppSelector(selectLayers);
  const edition = useMeaningEdition();
  const verse = getVerse(verseKey);
  return (
    <VersePreviewRow
      verse={verse}
      meaning={layers.meaning ? getVerseMeaning(verse, edition) : undefined}
      control={control}
    />
  );
}
