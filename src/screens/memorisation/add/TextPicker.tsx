import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  LIBRARY_SOURCES,
  type LibrarySource,
  listMemoChoices,
  type MemoChoice,
} from '../../../content/memorisation/search';
import { getMemoRecordId } from '../../../domain/memorisation/record';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../state/hooks';
import { memoRecords } from '../../../state/memorisation/records';
import { Button } from '../../../ui/Button';
import { ChipGroup } from '../../../ui/Chip';
import { Divider } from '../../../ui/Divider';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { StackScreen } from '../../../ui/StackScreen';
import { Star, StarNumber } from '../../../ui/Star';
import { SearchField } from '../../../ui/TextField';
import { useTheme } from '../../../ui/theme/context';
import { useScrollToTopOnChange } from '../../../ui/useScrollToTopOnChange';
import { ListAd } from '../../shared/ListAd';
import { SOURCE_ICONS } from '../sourceIcons';
import { useMemoFormat } from '../useMemoFormat';

export function TextPicker() {
  const { t } = useTranslation('memorisation');
  const navigation = useNavigation();
  const [source, setSource] = useState<LibrarySource>('surah');
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const choices = useMemo(() => listMemoChoices(source, query), [source, query]);
  const listRef = useScrollToTopOnChange<MemoChoice>(`${source}|${query}`);

  function changeSource(nextSource: LibrarySource): void {
    setSource(nextSource);
    setTypedQuery('');
  }

  const customTextButton = (
    <Button
      variant="secondary"
      icon={SOURCE_ICONS.custom}
      label={t('custom.open')}
      onPress={() => navigation.navigate('MemorisationCustomText')}
    />
  );

  return (
    <StackScreen
      title={t('add.title')}
      surface="deep"
      toolbar={
        <ChipGroup
          label={t('add.source')}
          options={LIBRARY_SOURCES.map((value) => ({ value, label: t(`sources.${value}`) }))}
          value={source}
          onChange={changeSource}
        />
      }
      // While the user types, the keyboard leaves the results little height.
      footer={typedQuery === '' && customTextButton}
    >
      <View style={styles.search}>
        <SearchField label={t(`add.search.${source}`)} value={typedQuery} onChangeText={setTypedQuery} />
      </View>
      <FlashList
        ref={listRef}
        data={choices}
        keyExtractor={({ text, rangeSurah }) => String(rangeSurah?.number ?? getMemoRecordId(text))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('add.noMatchTitle')} message={t('add.noMatchMessage')}>
            {customTextButton}
          </EmptyState>
        }
        ListFooterComponent={ListAd}
        renderItem={({ item }) => <ChoiceRow {...item} />}
      />
    </StackScreen>
  );
}

function ChoiceRow({ text, rangeSurah }: MemoChoice) {
  const { t } = useTranslation('memorisation');
  const navigation = useNavigation();
  const { palette } = useTheme();
  const { language, joinDetails } = useFormat();
  const { formatDetails } = useMemoFormat();
  const { source, ref } = text;
  const isAdded = useAppSelector(
    (state) => !rangeSurah && memoRecords.selectById(state, getMemoRecordId(text)) !== undefined,
  );
  const rowNumber = source === 'surah' || source === 'juz' ? Number(ref) : rangeSurah?.number;
  return (
    <Row
      title={(rangeSurah?.name ?? text.title)[language]}
      subtitle={
        rangeSurah ? t('add.chooseRange') : joinDetails(formatDetails(text), isAdded && t('add.inList'))
      }
      leading={
        rowNumber === undefined ? (
          <Star size={44}>
            <Icon name={SOURCE_ICONS[source]} size={18} />
          </Star>
        ) : (
          <StarNumber value={rowNumber} />
        )
      }
      trailing={isAdded ? <Icon name="check-circle" color={palette.bead} /> : undefined}
      onPress={() => navigation.dispatch(StackActions.push('MemorisationAdd', { source, ref }))}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 4 },
  list: { paddingHorizontal: 20 },
});
