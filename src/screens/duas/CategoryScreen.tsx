import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDhikr } from '../../content/dhikr';
import { type CategoryItem, findDuaCategory, listCategoryItems } from '../../content/duas';
import { getSurah } from '../../content/quran';
import { joinDhikrTitles } from '../../content/sources';
import { type DuaCategory, type DuaCategoryId, isSequenceId } from '../../domain/duas/types';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { DRAW_DISTANCE, listStyles } from '../../ui/listLayout';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import type { ScreenProps } from '../routes';
import { ListAd } from '../shared/ListAd';
import { NarrationCitation } from '../shared/NarrationCitation';
import { NotFoundScreen } from '../shared/NotFoundScreen';
import { DuaRow } from './DuaRow';
import { getItemCountKey } from './getItemCountKey';
import { GroupHeading } from './GroupHeading';
import { TextRow } from './TextRow';

export function CategoryScreen({ navigation, route: { params } }: ScreenProps<'DuaCategory'>) {
  const { t } = useTranslation('duas');
  const { language } = useFormat();
  const category = findDuaCategory(params.id);
  if (!category) return <NotFoundScreen message={t('category.notFound')} />;

  return (
    <StackScreen
      title={category.title[language]}
      subtitle={t(getItemCountKey(category.id), { count: category.items.length })}
      surface="deep"
      footer={
        isSequenceId(category.id) && (
          <Button
            icon="play"
            label={t('category.start')}
            onPress={() => navigation.navigate('Sequence', { id: category.id })}
          />
        )
      }
    >
      <CategoryList key={category.id} category={category} />
    </StackScreen>
  );
}

function CategoryList({ category }: { category: DuaCategory }) {
  const { language } = useFormat();
  const items = useMemo(() => listCategoryItems(category), [category]);
  return (
    <FlashList
      testID="dua-category"
      data={items}
      keyExtractor={({ dhikrId }) => dhikrId}
      renderItem={({ item, index }) => (
        <>
          {item.heading ? <GroupHeading title={item.heading[language]} /> : index > 0 && <Divider />}
          <ItemRow item={item} number={index + 1} categoryId={category.id} />
        </>
      )}
      ListFooterComponent={
        <View style={styles.footer}>
          <CategoryNotes category={category} />
          <ListAd />
        </View>
      }
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={listStyles.content}
    />
  );
}

interface ItemRowProps {
  item: CategoryItem;
  number: number;
  categoryId: DuaCategoryId;
}

function ItemRow({ item, number, categoryId }: ItemRowProps) {
  const { t } = useTranslation('quran');
  const { language } = useFormat();
  const navigation = useNavigation();
  if ('dua' in item)
    return <DuaRow dua={item.dua} categoryId={categoryId} number={number} count={item.count} />;
  return (
    <TextRow
      title={getDhikr(item.dhikrId).title[language]}
      preview={t('verseCount', { count: getSurah(item.surah).verseCount })}
      number={number}
      count={item.count}
      onPress={() => navigation.navigate('Surah', { surah: item.surah })}
    />
  );
}

function CategoryNotes({ category: { note, sources } }: { category: DuaCategory }) {
  const { t } = useTranslation('duas');
  const { language } = useFormat();
  if (!note && sources.length === 0) return null;
  return (
    <Card title={t('category.about')}>
      {note && <Text size={13.5}>{note[language]}</Text>}
      {sources.map(({ citation, narration, dhikrIds }) => (
        <View key={citation.tr} style={styles.source}>
          <Text variant="label">{joinDhikrTitles(dhikrIds)[language]}</Text>
          <NarrationCitation citation={citation} grade={narration.grade} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 12, gap: 12 }, source: { gap: 4 } });
