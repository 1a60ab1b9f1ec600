import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listSurahs } from '../../../content/quran';
import { getHitDetails, searchQuran } from '../../../content/quranSearch';
import { SURAH_COUNT } from '../../../domain/quran/mushaf';
import type { SearchError } from '../../../domain/quran/search/reference';
import type { VerseHit } from '../../../domain/quran/search/search';
import type { SelectableEdition, Surah, VerseKey } from '../../../domain/quran/types';
import { Banner } from '../../../ui/Banner';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { useMeaningEdition } from '../useMeaningEdition';
import { useQuranLabels } from '../useQuranLabels';
import { BrowseList } from './BrowseList';
import { ContinueRow } from './ContinueRow';
import { LayerPreviewRow } from './LayerPreviewRow';
import { SurahRow } from './SurahRow';
import { VersePreviewRow } from './VersePreviewRow';

// Every keystroke redraws the rows, so few are kept outside the viewport.
const RESULTS_DRAW_DISTANCE = 50;

type ResultRow =
  | { kind: 'error'; error: SearchError }
  | { kind: 'reference'; verseKey: VerseKey }
  | { kind: 'surah'; surah: Surah }
  | { kind: 'summary'; shownCount: number; count: number }
  | { kind: 'hit'; hit: VerseHit };

function listRows(query: string, edition: SelectableEdition): ResultRow[] {
  if (query === '') return listSurahs().map((surah) => ({ kind: 'surah', surah }));
  const { error, reference, surahs, hits, totalHitCount } = searchQuran(query, edition);
  const rows: ResultRow[] = [];
  if (error) rows.push({ kind: 'error', error });
  if (reference) rows.push({ kind: 'reference', verseKey: reference });
  for (const surah of surahs) rows.push({ kind: 'surah', surah });
  if (hits.length > 0) rows.push({ kind: 'summary', shownCount: hits.length, count: totalHitCount });
  for (const hit of hits) rows.push({ kind: 'hit', hit });
  return rows;
}

function SearchErrorBanner({ error }: { error: SearchError }) {
  const { t } = useTranslation('quran');
  const { getSurahName } = useQuranLabels();

  function formatError(): string {
    switch (error.kind) {
      case 'surahOutOfRange':
        return t('errors.surah', { max: SURAH_COUNT });
      case 'ayahOutOfRange':
        return t('errors.ayah', { name: getSurahName(error.surah.number), max: error.surah.verseCount });
      case 'queryTooLong':
        return t('errors.queryTooLong');
    }
  }

  return (
    <View style={styles.notice}>
      <Banner icon="information-outline" message={formatError()} />
    </View>
  );
}

/** Every surah, or the results of `query`. One list serves both, so typing reuses its rows. */
export const SurahSearchList = memo(function SurahSearchList({ query }: { query: string }) {
  const { t } = useTranslation('quran');
  const edition = useMeaningEdition();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const rows = useMemo(() => listRows(query, edition), [query, edition]);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);

  function renderRow({ item }: { item: ResultRow }) {
    switch (item.kind) {
      case 'error':
        return <SearchErrorBanner error={item.error} />;
      case 'reference':
        return <LayerPreviewRow verseKey={item.verseKey} />;
      case 'surah':
        return <SurahRow surah={item.surah} />;
      case 'summary':
        return (
          <Text role="status" variant="label" tone="mark" style={styles.notice}>
            {t(item.count > item.shownCount ? 'search.cappedSummary' : 'search.summary', {
              total: item.count,
              shown: item.shownCount,
            })}
          </Text>
        );
      case 'hit': {
        const { verse, meaning, highlights } = getHitDetails(item.hit, query, edition);
        return (
          <VersePreviewRow
            verse={verse}
            meaning={item.hit.matchedIn === 'arabic' ? undefined : meaning}
            highlights={highlights}
          />
        );
      }
    }
  }

  return (
    <BrowseList
      ref={listRef}
      testID="quran-results"
      data={rows}
      drawDistance={query === '' ? undefined : RESULTS_DRAW_DISTANCE}
      ListHeaderComponent={query === '' ? ContinueRow : undefined}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState icon="magnify" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
      }
    />
  );
});

const styles = StyleSheet.create({ notice: { paddingVertical: 12 } });
