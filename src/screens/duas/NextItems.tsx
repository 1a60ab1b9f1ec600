import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDhikr } from '../../content/dhikr';
import type { CategoryItem } from '../../content/duas';
import type { DuaCategoryId } from '../../domain/duas/types';
import { useFormat } from '../../i18n/useFormat';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import type { ScreenProps } from '../routes';

/** The next dua replaces the open one, so that Back still returns to the category. */
export function NextItems({ items, categoryId }: { items: CategoryItem[]; categoryId: DuaCategoryId }) {
  const { t } = useTranslation(['duas', 'dhikr']);
  const { language } = useFormat();
  const navigation = useNavigation<ScreenProps<'Dua'>['navigation']>();

  function openItem(item: CategoryItem): void {
    if ('dua' in item) navigation.setParams({ id: item.dua.id, category: categoryId });
    else navigation.navigate('Surah', { surah: item.surah });
  }

  return (
    <>
      <SectionHeader title={t('page.next')} />
      <ListCard>
        {items.map((item) => (
          <Row
            key={item.dhikrId}
            title={getDhikr(item.dhikrId).title[language]}
            subtitle={item.count > 1 ? t('dhikr:times', { count: item.count }) : undefined}
            onPress={() => openItem(item)}
          />
        ))}
      </ListCard>
    </>
  );
}
