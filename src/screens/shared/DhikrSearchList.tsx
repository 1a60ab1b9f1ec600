import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Dhikr, getDhikr, resolveDhikrName } from '../../content/dhikr';
import { DHIKR_GROUPS, type DhikrGroup, listGroupDhikrs, searchDhikrs } from '../../content/dhikrSearch';
import { getFreeDhikrId, MAX_LABEL_LENGTH, type RefType, splitDhikrId } from '../../domain/counter/dhikrId';
import { useFormat } from '../../i18n/useFormat';
import { selectNamedCounters } from '../../state/counter/namedCounters';
import { useAppSelector } from '../../state/hooks';
import { ErrorBanner } from '../../ui/Banner';
import { ChipGroup } from '../../ui/Chip';
import { Divider } from '../../ui/Divider';
import type { IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/TextField';
import { useScrollToTopOnChange } from '../../ui/useScrollToTopOnChange';

export const REF_TYPE_ICONS: Record<RefType, IconName> = {
  dua: 'open-hands',
  surah: 'book-open-page-variant',
  name: 'star-four-points',
  free: 'beads',
};

/** Lists the countable texts by group, searches them all, and offers the query as a free dhikr's name. */
export function DhikrSearchList({ onSelect }: { onSelect(dhikr: Dhikr): void }) {
  const { t } = useTranslation('dhikr');
  const { language, joinDetails } = useFormat();
  const namedCounters = useAppSelector(selectNamedCounters);
  const [group, setGroup] = useState<DhikrGroup>('common');
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const queryKey = splitDhikrId(getFreeDhikrId(query)).refId;
  const isSearching = queryKey !== '';
  const listRef = useScrollToTopOnChange<Dhikr>(isSearching ? query : group);

  const dhikrs = useMemo(() => {
    const namedDhikrs = namedCounters
      .filter(({ id }) => splitDhikrId(id).refId.includes(queryKey))
      .map(({ id, label }) => getDhikr(id, label));
    if (isSearching) return [...namedDhikrs, ...searchDhikrs(query)];
    return group === 'common' ? [...listGroupDhikrs(group), ...namedDhikrs] : listGroupDhikrs(group);
  }, [namedCounters, group, query, queryKey, isSearching]);

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('picker.search')} value={typedQuery} onChangeText={setTypedQuery} />
        {!isSearching && (
          <ChipGroup
            label={t('picker.group')}
            options={DHIKR_GROUPS.map((value) => ({ value, label: t(`picker.groups.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        )}
      </View>
      <FlashList
        ref={listRef}
        data={dhikrs}
        keyExtractor={({ dhikrId }) => dhikrId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={
          isSearching ? <NewDhikrRow name={query} listedDhikrs={dhikrs} onSelect={onSelect} /> : null
        }
        renderItem={({ item }) => {
          const { refType } = splitDhikrId(item.dhikrId);
          const hasOwnCount = refType !== 'free' && item.defaultTarget > 1;
          return (
            <Row
              icon={!isSearching && group === 'common' ? 'beads' : REF_TYPE_ICONS[refType]}
              title={item.title[language]}
              subtitle={joinDetails(
                (isSearching || refType === 'free') && t(`refTypes.${refType}`),
                hasOwnCount && t('times', { count: item.defaultTarget }),
              )}
              onPress={() => onSelect(item)}
            />
          );
        }}
      />
    </>
  );
}

interface NewDhikrRowProps {
  name: string;
  listedDhikrs: readonly Dhikr[];
  onSelect(dhikr: Dhikr): void;
}

function NewDhikrRow({ name, listedDhikrs, onSelect }: NewDhikrRowProps) {
  const { t } = useTranslation(['dhikr', 'counter']);
  const { language } = useFormat();
  const dhikr = resolveDhikrName(name);
  if (listedDhikrs.some(({ dhikrId }) => dhikrId === dhikr.dhikrId)) return null;
  if (dhikr.label.length > MAX_LABEL_LENGTH)
    return <ErrorBanner message={t('counter:nameTooLong', { max: MAX_LABEL_LENGTH })} />;
  return (
    <>
      {listedDhikrs.length > 0 && <Divider />}
      <Row
        icon="plus"
        title={dhikr.title[language]}
        subtitle={t('picker.useName')}
        onPress={() => onSelect(dhikr)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 8, gap: 12 },
  list: { paddingHorizontal: 20, paddingBottom: 20 },
});
