import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type HistoryDay, type HistoryEntry, listHistoryDays } from '../../domain/counter/historyDays';
import { getRunId } from '../../domain/counter/tally';
import { selectCurrentRuns } from '../../state/counter/currentRuns';
import { selectAllTallies } from '../../state/counter/tallySelectors';
import { useAppSelector } from '../../state/hooks';
import { CardListItem } from '../../ui/CardListItem';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/StackScreen';
import { HistoryGate } from '../shared/HistoryGate';
import { ListAd } from '../shared/ListAd';
import { StartCountingButton } from '../shared/StartCountingButton';
import { useToday } from '../shared/useNow';
import { DayHeader, EntryRow, OngoingRow } from './HistoryRows';

const DAYS_PER_PAGE = 30;

type HistoryRow =
  { type: 'header' | 'ongoing'; day: HistoryDay } | { type: 'entry'; day: HistoryDay; entry: HistoryEntry };

function listDayRows(day: HistoryDay): HistoryRow[] {
  const rows: HistoryRow[] = [{ type: 'header', day }];
  if (day.ongoingCount > 0) rows.push({ type: 'ongoing', day });
  for (const entry of day.entries) rows.push({ type: 'entry', day, entry });
  return rows;
}

function getRowKey(row: HistoryRow): string {
  return row.type === 'entry' ? getRunId(row.entry) : `${row.type}|${row.day.date}`;
}

export function HistoryScreen() {
  const { t } = useTranslation('dhikr');
  return (
    <StackScreen title={t('history.title')}>
      <HistoryGate>
        <HistoryList />
      </HistoryGate>
    </StackScreen>
  );
}

function HistoryList() {
  const { t } = useTranslation('dhikr');
  const today = useToday();
  const tallies = useAppSelector(selectAllTallies);
  const currentRuns = useAppSelector(selectCurrentRuns);
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);
  const days = useMemo(
    () => listHistoryDays(tallies, currentRuns, dayCount),
    [tallies, currentRuns, dayCount],
  );
  const rows = useMemo(() => days.flatMap(listDayRows), [days]);
  const isCardRow = (index: number) => index < rows.length && rows[index]?.type !== 'header';
  return (
    <FlashList
      testID="history-list"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={({ type }) => type}
      onEndReached={() => setDayCount(days.length + DAYS_PER_PAGE)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState icon="history" title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
          <StartCountingButton />
        </EmptyState>
      }
      ListFooterComponent={ListAd}
      renderItem={({ item: row, index }) =>
        row.type === 'header' ? (
          <DayHeader day={row.day} today={today} />
        ) : (
          <CardListItem isFirst={!isCardRow(index - 1)} isLast={!isCardRow(index + 1)}>
            {row.type === 'entry' ? (
              <EntryRow entry={row.entry} />
            ) : (
              <OngoingRow count={row.day.ongoingCount} />
            )}
          </CardListItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ list: { padding: 16 } });
