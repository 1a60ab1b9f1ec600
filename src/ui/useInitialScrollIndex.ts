import { useCallback, useState } from 'react';

/**
 * The props of a FlashList that opens at `index`, which is read on mount only.
 *
 * FlashList estimates heights by item type. Rows overlap if the estimate for those above
 * `initialScrollIndex` changes during the first layout, so they get a type of their own.
 */
export function useInitialScrollIndex<Item>(index: number, getItemKind?: (item: Item) => string) {
  const [initialScrollIndex] = useState(index);
  const getItemType = useCallback(
    (item: Item, itemIndex: number) =>
      itemIndex < initialScrollIndex ? 'above' : (getItemKind?.(item) ?? 'below'),
    [initialScrollIndex, getItemKind],
  );
  return { initialScrollIndex, getItemType };
}
