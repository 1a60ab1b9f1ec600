import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getNamesSource, listNames } from '../../content/names';
import { searchNames } from '../../domain/names/search';
import type { Name } from '../../domain/names/types';
import { useFormat } from '../../i18n/useFormat';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { useScrollToTopOnChange } from '../../ui/useScrollToTopOnChange';
import { ListAd } from '../shared/ListAd';
import { NarrationCitation } from '../shared/NarrationCitation';
import { NameRow } from './NameRow';

function renderName({ item }: { item: Name }) {
  return <NameRow name={item} />;
}

export function NamesSection() {
  const { t } = useTranslation('dhikr');
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const names = useMemo(() => searchNames(listNames(), query), [query]);
  const listRef = useScrollToTopOnChange<Name>(query);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('names.search')} value={typedQuery} onChangeText={setTypedQuery} />
      </View>
      <FlashList
        ref={listRef}
        data={names}
        renderItem={renderName}
        keyExtractor={({ index }) => String(index)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('names.emptyTitle')} message={t('names.emptyMessage')} />
        }
        ListFooterComponent={names.length > 0 ? NamesFooter : null}
      />
    </>
  );
}

function NamesFooter() {
  const { language } = useFormat();
  const { citation, narration, note } = getNamesSource();
  return (
    <View style={styles.footer}>
      <Divider />
      <NarrationCitation citation={citation} grade={narration.grade} />
      <Text variant="caption" tone="soft">
        {note[language]}
      </Text>
      <ListAd />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 4 },
  list: { paddingHorizontal: 20, paddingBottom: 20 },
  footer: { gap: 12 },
});
