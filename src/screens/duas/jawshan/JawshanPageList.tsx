import { FlashList, type ViewToken } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { getJawshanInfo, getJawshanPage } from '../../../content/jawshan';
import { getPageNumber } from '../../../domain/jawshan/pages';
import { getVisibleLayers, type JawshanRow, listPageRows } from '../../../domain/jawshan/rows';
import { saveJawshanChapter } from '../../../state/duas/jawshanPosition';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectLayers } from '../../../state/settings';
import { ChapterHeading } from './ChapterHeading';
import { JawshanLineRow } from './JawshanLineRow';
import { PageFooter } from './PageFooter';

// The threshold ignores a sliver of the previous chapter above a heading.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 150 };

interface JawshanPageListProps {
  /** The list shows this chapter's page, scrolled to the chapter. Remount the list to change it. */
  startChapter: number;
  onJump(chapter: number): void;
}

/** One page of the Jawshan. It saves the topmost visible chapter as the reading position. */
export function JawshanPageList({ startChapter, onJump }: JawshanPageListProps) {
  const dispatch = useAppDispatch();
  const layers = getVisibleLayers(useAppSelector(selectLayers), getJawshanInfo());
  const scale = useAppSelector((state) => state.settings.fontScale);
  const pageNumber = getPageNumber(startChapter);
  const rows = useMemo(() => listPageRows(getJawshanPage(pageNumber)), [pageNumber]);
  const startIndex = rows.findIndex(({ chapter }) => chapter === startChapter);

  // A layout effect, so that the top bar never shows the previous position.
  useLayoutEffect(() => dispatch(saveJawshanChapter(startChapter)), [dispatch, startChapter]);

  function saveTopmostChapter({
    viewableItems: [topmost],
  }: {
    viewableItems: ViewToken<JawshanRow>[];
  }): void {
    if (topmost) dispatch(saveJawshanChapter(topmost.item.chapter));
  }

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
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      initialScrollIndex={startIndex > 0 ? startIndex : undefined}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={saveTopmostChapter}
      ListFooterComponent={<PageFooter pageNumber={pageNumber} onJump={onJump} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20 } });
