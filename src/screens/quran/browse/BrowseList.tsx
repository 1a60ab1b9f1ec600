import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../ui/Divider';
import { ListAd } from '../../shared/ListAd';

const DEFAULT_DRAW_DISTANCE = 250;
// A new query replaces the rows, so the list must not follow a row that moves.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** A list on the Quran tab, below the search field. */
export function BrowseList<Item>({
  drawDistance = DEFAULT_DRAW_DISTANCE,
  ...listProps
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      drawDistance={drawDistance}
      {...listProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={ListAd}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, paddingBottom: 12 } });
