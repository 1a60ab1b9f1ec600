import { FlashList, type ViewToken } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getJawshanInfo, getJawshanPage } from '../../../content/jawshan';
import { getPageNumber } from '../../../domain/jawshan/pages';
import { getVisibleLayers, type JawshanRow, listPageRows } from '../../../domain/jawshan/rows';
import type { Layers } from '../../../domain/settings';
import { saveJawshanChapter } from '../../../state/duas/jawshanPosition';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectLayers } from '../../../state/settings';
import { DRAW_DISTANCE } from '../../../ui/listLayout';
import { useInitialScrollIndex } from '../../../ui/useInitialScrollIndex';
import { ChapterHeading } from './ChapterHeading';
import { JawshanLineRow } from './JawshanLineRow';
import { PageFooter } from './PageFooter';

// The threshold excludes a row of which only the bottom edge is visible.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 150 };

interface JawshanPageListProps {
  /** The list shows this chapter's page, scrolled to the chapter. Read on mount only. */
  startChapter: number;
  onJump(chapter: number): void;
}

/** One page of the Jawshan. It saves the visible chapter as the reading position. */
export function JawshanPageList({ startChapter, onJump }: JawshanPageListProps) {
  const dispatch = useAppDispatch();
  const layers = getVisibleLayers(useAppSelector(selectLayers), getJawshanInfo());
  const scale = useAppSelector((state) => state.settings.fontScale);
  const pageNumber = getPageNumber(startChapter);
  const rows = useMemo(() => listPageRows(getJawshanPage(pageNumber)), [pageNumber]);
  const [topIndex, setTopIndex] = useState(() => rows.findIndex(({ chapter }) => chapter === startChapter));

  // A layout effect, so that the top bar never shows the previous position.
  useLayoutEffect(() => dispatch(saveJawshanChapter(startChapter)), [dispatch, startChapter]);

  const trackPosition = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<JawshanRow>[] }) => {
      const topRow = viewableItems[0]?.item;
      if (!topRow) return;
      setTopIndex(rows.indexOf(topRow));
      // A page's last chapter can be too short to reach the top, so its last row selects it.
      const lastRow = viewableItems.find(({ index }) => index === rows.length - 1)?.item;
      dispatch(saveJawshanChapter((lastRow ?? topRow).chapter));
    },
    [dispatch, rows],
  );

  // `layers` and `scale` invalidate every measured height, so the list remounts at `topIndex`.
  return (
    <RowList
      key={JSON.stringify([layers, scale])}
      pageNumber={pageNumber}
      rows={rows}
      topIndex={topIndex}
      layers={layers}
      scale={scale}
      onViewableItemsChanged={trackPosition}
      onJump={onJump}
    />
  );
}

interface RowListProps {
  pageNumber: number;
  rows: JawshanRow[];
  /** Read on mount only. */
  topIndex: number;
  layers: Layers;
  scale: number;
  onViewableItemsChanged(info: { viewableItems: ViewToken<JawshanRow>[] }): void;
  onJump(chapter: number): void;
}

function getRowKind(row: JawshanRow): string {
  return row.kind;
}

function RowList({
  pageNumber,
  rows,
  topIndex,
  layers,
  scale,
  onViewableItemsChanged,
  onJump,
}: RowListProps) {
  const { initialScrollIndex, getItemType } = useInitialScrollIndex(topIndex, getRowKind);
  // Measuring rows above the viewport during the initial scroll shifts it, so none is mounted before a drag.
  const [drawDistance, setDrawDistance] = useState(0);

  const renderRow = useCallback(
    ({ item }: { item: JawshanRow }) =>
      item.kind === 'heading' ? (
        <ChapterHeading chapter={item.chapter} />
      ) : (
        <JawshanLineRow row={item} layers={layers} scale={scale} />
      ),
    [layers, scale],
  );

  return (
    <FlashList
      testID="jawshan-page"
      tabIndex={0}
      data={rows}
      keyExtractor={(_row, index) => String(index)}
      getItemType={getItemType}
      renderItem={renderRow}
      drawDistance={drawDistance}
      onScrollBeginDrag={() => setDrawDistance(DRAW_DISTANCE)}
      initialScrollIndex={initialScrollIndex}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={onViewableItemsChanged}
      ListFooterComponent={<PageFooter pageNumber={pageNumber} onJump={onJump} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20 } });
