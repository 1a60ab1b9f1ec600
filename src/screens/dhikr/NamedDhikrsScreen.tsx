import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectEarliestRunDate } from '../../state/counter/currentRuns';
import { selectUnpinnedNamedCounters } from '../../state/counter/namedCounters';
import { counters } from '../../state/counter/records';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { CardListItem } from '../../ui/CardListItem';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/StackScreen';
import { HistoryGate } from '../shared/HistoryGate';
import { ListAd } from '../shared/ListAd';
import { useUndoToast } from '../shared/useUndoToast';
import { CounterRow } from './CounterRow';
import { RecordDhikrDialog } from './RecordDhikrDialog';

export function NamedDhikrsScreen() {
  const { t } = useTranslation('dhikr');
  const dispatchWithUndo = useUndoToast();
  const namedCounters = useAppSelector(selectUnpinnedNamedCounters);
  const earliestRunDate = useAppSelector((state) => selectEarliestRunDate(state, namedCounters));
  const [isDialogOpen, setDialogOpen] = useState(false);
  return (
    <StackScreen
      title={t('named.title')}
      footer={<Button icon="plus" label={t('free.record')} onPress={() => setDialogOpen(true)} />}
    >
      <HistoryGate sinceDate={earliestRunDate}>
        <FlashList
          data={namedCounters}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState icon="beads" title={t('named.emptyTitle')} message={t('named.emptyMessage')} />
          }
          ListFooterComponent={ListAd}
          renderItem={({ item: { id, label }, index }) => (
            <CardListItem isFirst={index === 0} isLast={index === namedCounters.length - 1}>
              <CounterRow
                testID="named-dhikr"
                dhikrId={id}
                control={
                  <Button
                    iconOnly
                    icon="trash-can-outline"
                    label={t('named.delete', { title: label })}
                    onPress={() => dispatchWithUndo(counters.deleteRecord(id), t('named.deleted'))}
                  />
                }
              />
            </CardListItem>
          )}
        />
      </HistoryGate>
      {isDialogOpen && <RecordDhikrDialog onClose={() => setDialogOpen(false)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 16, paddingVertical: 20 } });
