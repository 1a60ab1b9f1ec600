import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabScreen } from '../../ui/TabScreen';
import { SearchField } from '../../ui/TextField';
import type { TabProps } from '../routes';
import { BookmarkList } from './browse/BookmarkList';
import { JuzList } from './browse/JuzList';
import { SearchResults } from './browse/SearchResults';
import { SurahList } from './browse/SurahList';

const SECTIONS = ['surahs', 'juz', 'bookmarks'] as const;
type Section = (typeof SECTIONS)[number];

function SectionList({ section }: { section: Section }) {
  if (section === 'surahs') return <SurahList />;
  return section === 'juz' ? <JuzList /> : <BookmarkList />;
}

export function QuranScreen({ route: { params } }: TabProps<'Quran'>) {
  const { t } = useTranslation('quran');
  const [section, setSection] = useState<Section>('surahs');
  const [query, setQuery] = useState(params?.q ?? '');
  const deferredQuery = useDeferredValue(query.trim());

  // Each link gives a new params object, also when it repeats the previous query.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.q !== undefined) setQuery(params.q);
  }

  function selectSection(nextSection: Section): void {
    setSection(nextSection);
    setQuery('');
  }

  return (
    <TabScreen
      calligraphy="القُرْآنُ الكَرِيمُ"
      title={t('title')}
      surface="deep"
      tabs={{
        options: SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) })),
        value: section,
        onChange: selectSection,
      }}
    >
      <View style={styles.search}>
        <SearchField testID="quran-search" label={t('search.label')} value={query} onChangeText={setQuery} />
      </View>
      {deferredQuery === '' ? <SectionList section={section} /> : <SearchResults query={deferredQuery} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 4 } });
