import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { searchDuas } from '../../content/duas';
import { createSearchKey, filterByQuery } from '../../domain/duas/search';
import type { Dua } from '../../domain/duas/types';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { DRAW_DISTANCE, listStyles } from '../../ui/listLayout';
import { Text } from '../../ui/Text';
import { useScrollToTopOnChange } from '../../ui/useScrollToTopOnChange';
import { ListAd } from '../shared/ListAd';
import { DuaRow } from './DuaRow';
import { TopicRow } from './TopicRow';
import { useTopics } from './useTopics';

function renderDua({ item }: { item: Dua }) {
  return <DuaRow dua={item} />;
}

/** The topics whose titles match `query`, then the matching duas. */
export const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation('duas');
  const listRef = useScrollToTopOnChange<Dua>(query);
  const topics = filterByQuery(useTopics(), query, ({ title }) => createSearchKey(title));
  const duas = useMemo(() => searchDuas(query), [query]);
  const resultCount = topics.length + duas.length;

  const header =
    resultCount === 0 ? (
      <EmptyState icon="magnify" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
    ) : (
      <>
        <Text role="status" variant="caption" tone="soft">
          {t('search.resultCount', { count: resultCount })}
        </Text>
        {topics.map((topic) => (
          <View key={topic.id}>
            <TopicRow topic={topic} />
            <Divider />
          </View>
        ))}
      </>
    );
  return (
    <FlashList
      ref={listRef}
      testID="dua-results"
      data={duas}
      keyExtractor={({ id }) => id}
      renderItem={renderDua}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={ListAd}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={listStyles.content}
    />
  );
});
