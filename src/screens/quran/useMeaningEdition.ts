import { listEditions } from '../../content/quran';
import type { SelectableEdition } from '../../domain/quran/types';
import { useAppSelector } from '../../state/hooks';

/** The chosen edition if this build has it. Every build has Rowwad. */
export function useMeaningEdition(): SelectableEdition {
  const edition = useAppSelector((state) => state.settings.meaningEdition);
  return listEditions().includes(edition) ? edition : 'rowwad';
}
