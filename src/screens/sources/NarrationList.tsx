import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listNarrationSections, type NarrationSectionId } from '../../content/sources';
import { cleanText } from '../../domain/text/normalize';
import { EmptyState } from '../../ui/EmptyState';
import { DRAW_DISTANCE } from '../../ui/listLayout';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { useScrollToTopOnChange } from '../../ui/useScrollToTopOnChange';
import { NarrationEntryRow } from './NarrationEntryRow';
import { type EntryRow, listNarrationRows, type SectionRow } from './narrationRows';
import { NarrationSectionRow } from './NarrationSectionRow';

/** Every narration, in collapsible sections. It has no ad, because its rows hold the hadith's own text. */
export function NarrationList() {
  const { t } = useTranslation('duas');
  const [sections] = useState(listNarrationSections);
  const [input, setInput] = useState('');
  const [toggledIds, setToggledIds] = useState<NarrationSectionId[]>([]);
  const rows = listNarrationRows(sections, cleanText(input), toggledIds);
  const listRef = useScrollToTopOnChange<SectionRow | EntryRow>(input);

  function handleInputChange(text: string): void {
    setInput(text);
    setToggledIds([]);
  }

  function toggleSection(id: NarrationSectionId): void {
    setToggledIds(toggledIds.includes(id) ? toggledIds.filter((other) => other !== id) : [...toggledIds, id]);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('sources.search')} value={input} onChangeText={handleInputChange} />
      </View>
      <FlashList
        ref={listRef}
        testID="narrations"
        tabIndex={0}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) =>
          item.kind === 'section' ? (
            <NarrationSectionRow row={item} onPress={() => toggleSection(item.key)} />
          ) : (
            <NarrationEntryRow entry={item.entry} isLast={item.isLast} />
          )
        }
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('search.emptyTitle')} message={t('sources.emptyMessage')} />
        }
        ListFooterComponent={
          <Text variant="caption" tone="soft" style={styles.note}>
            {t('sources.gradeNote')}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 16, paddingTop: 20, paddingBottom: 4 },
  content: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 20 },
  note: { paddingHorizontal: 8 },
});
