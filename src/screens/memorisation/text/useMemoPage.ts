import { useMemo } from 'react';
import { getMemoPage } from '../../../content/memorisation/pages';
import type { MemoText } from '../../../content/memorisation/texts';
import type { MemoPage } from '../../../domain/memorisation/page';
import { useAppSelector } from '../../../state/hooks';
import { selectLayers } from '../../../state/settings';

/** The reading follows the reader's layer setting. So does the Turkish meaning, in the Arabic interface only. */
export function useMemoPage(text: MemoText, pageIndex: number): MemoPage {
  const edition = useAppSelector((state) => state.settings.meaningEdition);
  const includesReading = useAppSelector((state) => selectLayers(state).reading);
  const includesMeaning = useAppSelector(
    (state) => state.settings.language === 'tr' || selectLayers(state).meaning,
  );
  return useMemo(
    () => getMemoPage(text, pageIndex, { edition, includesReading, includesMeaning }),
    [text, pageIndex, edition, includesReading, includesMeaning],
  );
}
