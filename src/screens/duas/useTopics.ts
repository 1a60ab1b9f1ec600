import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listDuaCategories } from '../../content/duas';
import type { DuaCategoryId } from '../../domain/duas/types';
import { useFormat } from '../../i18n/useFormat';
import type { IconName } from '../../ui/Icon';
import { getItemCountKey } from './getItemCountKey';

interface TopicAppearance {
  group: 'sequence' | 'collection' | 'dailyLife';
  icon: IconName;
  /** A short vocalised Arabic name, drawn beside a Turkish title. */
  calligraphy?: string;
}

/** An entry of the Duas tab: a category, the Jawshan or the Names. */
export interface Topic extends TopicAppearance {
  id: string;
  title: string;
  subtitle: string;
  openScreen(): void;
}

const CATEGORY_APPEARANCES: Record<DuaCategoryId, TopicAppearance> = {
  morning: { group: 'sequence', icon: 'weather-sunset-up' },
  evening: { group: 'sequence', icon: 'weather-night' },
  tesbihat: { group: 'sequence', icon: 'beads' },
  dhikr: { group: 'collection', icon: 'beads', calligraphy: 'الأَذْكَار' },
  salawat: { group: 'collection', icon: 'flower-tulip-outline', calligraphy: 'الصَّلَوَات' },
  protection: { group: 'collection', icon: 'shield-outline', calligraphy: 'التَّحْصِين' },
  healing: { group: 'collection', icon: 'leaf', calligraphy: 'الشِّفَاء' },
  prophets: { group: 'collection', icon: 'book-open-page-variant-outline', calligraphy: 'الأَنْبِيَاء' },
  friday: { group: 'collection', icon: 'calendar-star-outline', calligraphy: 'الجُمُعَة' },
  worship: { group: 'dailyLife', icon: 'mosque-outline' },
  sleep: { group: 'dailyLife', icon: 'bed-outline' },
  meals: { group: 'dailyLife', icon: 'silverware-fork-knife' },
  home: { group: 'dailyLife', icon: 'home-outline' },
  travel: { group: 'dailyLife', icon: 'bag-suitcase-outline' },
  distress: { group: 'dailyLife', icon: 'lifebuoy' },
  forgiveness: { group: 'dailyLife', icon: 'open-hands' },
  guidance: { group: 'dailyLife', icon: 'sign-direction' },
  nature: { group: 'dailyLife', icon: 'weather-pouring' },
  bereavement: { group: 'dailyLife', icon: 'sprout-outline' },
};

export function useTopics(): Topic[] {
  const { t } = useTranslation('duas');
  const { language } = useFormat();
  const navigation = useNavigation();

  const categories = listDuaCategories().map(({ id, title, items }): Topic => ({
    ...CATEGORY_APPEARANCES[id],
    id,
    title: title[language],
    subtitle: t(getItemCountKey(id), { count: items.length }),
    openScreen: () => navigation.navigate('DuaCategory', { id }),
  }));
  const jawshan: Topic = {
    id: 'jawshan',
    group: 'collection',
    icon: 'shield-star-outline',
    calligraphy: 'الجَوْشَن',
    title: t('jawshan.title'),
    subtitle: t('jawshan.summary'),
    openScreen: () => navigation.navigate('Jawshan'),
  };
  const names: Topic = {
    id: 'names',
    group: 'collection',
    icon: 'star-four-points-outline',
    calligraphy: 'الأَسْمَاء',
    title: t('names.title'),
    subtitle: t('names.summary'),
    openScreen: () => navigation.navigate('Tabs', { screen: 'Dhikr', params: { section: 'names' } }),
  };
  return [...categories, jawshan, names];
}
