import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** A FlashList `ref` that scrolls to the first row when `filter` changes, so that the best match is visible. */
export function useScrollToTopOnChange<Item>(filter: string) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);
  return listRef;
}
