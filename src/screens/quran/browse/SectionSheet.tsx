import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { preloadSearchIndexes } from '../../../content/quranSearch';
import { SearchField } from '../../../ui/TextField';
import type { TabParams } from '../../routes';
import { BookmarkList } from './BookmarkList';
import { JuzList } from './JuzList';
import { SurahSearchList } from './SurahSearchList';

export const SECTIONS = ['surahs', 'juz', 'bookmarks'] as const;
export type Section = (typeof SECTIONS)[number];

function SectionList({ section, query }: { section: Section; query: string }) {
  if (section === 'surahs' || query !== '') return <SurahSearchList query={query} />;
  return section === 'juz' ? <JuzList /> : <BookmarkList />;
}

/** The search field above a section's list. A query replaces the list with its results. */
export function SectionSheet({ section, params }: { section: Section; params: TabParams['Quran'] }) {
  const { t } = useTranslation('quran');
  const [query, setQuery] = useState(params?.q ?? '');
  const deferredQuery = useDeferredValue(query.trim());

  // A link sets the query, and a change of section clears it. Each link gives a new params object.
  const [previous, setPrevious] = useState({ section, params });
  if (section !== previous.section || params !== previous.params) {
    setPrevious({ section, params });
    setQuery(params === previous.params ? '' : (params?.q ?? ''));
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          testID="quran-search"
          label={t('search.label')}
          value={query}
          onChangeText={setQuery}
          onFocus={preloadSearchIndexes}
        />
      </View>
      <SectionList section={section} query={deferredQuery} />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 4 } });
