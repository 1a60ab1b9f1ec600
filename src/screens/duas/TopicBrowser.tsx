import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadDuaIndex } from '../../content/duas';
import { cleanText } from '../../domain/text/normalize';
import { SearchField } from '../../ui/TextField';
import { SearchResults } from './SearchResults';
import { TopicIndex } from './TopicIndex';

export function TopicBrowser() {
  const { t } = useTranslation('duas');
  const [input, setInput] = useState('');
  const query = useDeferredValue(cleanText(input));
  return (
    <>
      <View style={styles.search}>
        <SearchField
          testID="dua-search"
          label={t('search.label')}
          value={input}
          onChangeText={setInput}
          onFocus={loadDuaIndex}
        />
      </View>
      {query === '' ? <TopicIndex /> : <SearchResults query={query} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 4 } });
