import { useCallback, useMemo, useState } from 'react';

export interface RevealedWords {
  isAllRevealed: boolean;
  isRevealed(wordId: string): boolean;
  toggleWord(wordId: string): void;
  /** Also discards every single-word toggle. */
  setAllRevealed(isAllRevealed: boolean): void;
}

/** Held above the list, because the list recycles its cards. */
export function useRevealedWords(): RevealedWords {
  const [isAllRevealed, setAllRevealed] = useState(false);
  const [toggledIds, setToggledIds] = useState<readonly string[]>([]);
  const toggleWord = useCallback(
    (wordId: string) =>
      setToggledIds((ids) => (ids.includes(wordId) ? ids.filter((id) => id !== wordId) : [...ids, wordId])),
    [],
  );
  return useMemo(
    () => ({
      isAllRevealed,
      isRevealed: (wordId) => isAllRevealed !== toggledIds.includes(wordId),
      toggleWord,
      setAllRevealed(nextIsAllRevealed) {
        setAllRevealed(nextIsAllRevealed);
        setToggledIds([]);
      },
    }),
    [isAllRevealed, toggledIds, toggleWord],
  );
}
