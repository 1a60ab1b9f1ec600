import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, useWindowDimensions } from 'react-native';
import type { VerseScope } from '../../../domain/quran/records';
import type { Verse } from '../../../domain/quran/types';
import { formatVerseKey } from '../../../domain/quran/verseKey';
import { useInitialScrollIndex } from '../../../ui/useInitialScrollIndex';
import { ReaderFooter } from './ReaderFooter';
import { VerseItem } from './VerseItem';

const DRAW_DISTANCE = 250;
const MIN_VERSE_HEIGHT = 76;
/** A verse of which only the bar is visible has been read. */
const VERSE_BAR_HEIGHT = 60;

interface VerseListProps {
  scope: VerseScope;
  verses: Verse[];
  /** Read on mount only. */
  initialVerse: Verse;
  onScroll(topVerse: Verse, isEndVisible: boolean): void;
}

function renderVerse({ item }: { item: Verse }) {
  return <VerseItem verse={item} />;
}

function getItemBottom(list: FlashListRef<Verse>, index: number): number {
  const layout = list.getLayout(index);
  return layout ? layout.y + layout.height : Infinity;
}

export function VerseList({ scope, verses, initialVerse, onScroll }: VerseListProps) {
  const listRef = useRef<FlashListRef<Verse>>(null);
  const windowHeight = useWindowDimensions().height;
  const { initialScrollIndex, getItemType } = useInitialScrollIndex<Verse>(verses.indexOf(initialVerse));

  const handleScroll = useCallback(
    ({ nativeEvent: { contentOffset, layoutMeasurement } }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const list = listRef.current;
      if (!list) return;
      const firstIndex = list.getFirstVisibleIndex();
      const isFirstRead = getItemBottom(list, firstIndex) - contentOffset.y < VERSE_BAR_HEIGHT;
      const topVerse = verses[isFirstRead ? firstIndex + 1 : firstIndex] ?? verses.at(-1);
      const isEndVisible =
        getItemBottom(list, verses.length - 1) - VERSE_BAR_HEIGHT <=
        contentOffset.y + layoutMeasurement.height;
      if (topVerse) onScroll(topVerse, isEndVisible);
    },
    [verses, onScroll],
  );

  // A verse near the end can reach the top of the viewport only if the footer fills the rest.
  const footerHeight =
    initialScrollIndex > 0
      ? Math.max(0, windowHeight - (verses.length - initialScrollIndex) * MIN_VERSE_HEIGHT)
      : 0;
  const footer = useMemo(
    () => <ReaderFooter scope={scope} minHeight={footerHeight} />,
    [scope, footerHeight],
  );

  return (
    <FlashList
      ref={listRef}
      testID="verse-list"
      tabIndex={0}
      data={verses}
      keyExtractor={formatVerseKey}
      getItemType={getItemType}
      renderItem={renderVerse}
      drawDistance={DRAW_DISTANCE}
      initialScrollIndex={initialScrollIndex}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      ListFooterComponent={footer}
    />
  );
}
