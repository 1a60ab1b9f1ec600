import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_TIER_LIMITS } from '../../../domain/entitlement';
import { groupByStatus, type MemoRecord, type MemoStatus } from '../../../domain/memorisation/record';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { activateMemoRecord } from '../../../state/memorisation/memoActions';
import { memoRecords, selectActiveMemoCount } from '../../../state/memorisation/records';
import { Button } from '../../../ui/Button';
import { SectionHeader } from '../../../ui/SectionHeader';
import { StackScreen } from '../../../ui/StackScreen';
import { Text } from '../../../ui/Text';
import type { ScreenProps } from '../../routes';
import { ListAd } from '../../shared/ListAd';
import { useIsSubscriber } from '../../shared/useIsSubscriber';
import { useToday } from '../../shared/useNow';
import { useRecordLimit } from '../../shared/useRecordLimit';
import { Introduction } from './Introduction';
import { RecordDialog } from './RecordDialog';
import { RecordRow } from './RecordRow';
import { TodayCard } from './TodayCard';

const STATUS_ORDER: readonly MemoStatus[] = ['due', 'upcoming', 'paused'];

export function MemorisationScreen({ navigation }: ScreenProps<'Memorisation'>) {
  const { t } = useTranslation(['memorisation', 'subscription']);
  const dispatch = useAppDispatch();
  const records = useAppSelector(memoRecords.selectAll);
  const addWithinLimit = useRecordLimit('memorisation', selectActiveMemoCount);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRecord = records.find(({ id }) => id === selectedId);

  return (
    <StackScreen
      title={t('title')}
      actions={
        <Button
          iconOnly
          icon="chart-box-outline"
          label={t('subscription:statistics.title')}
          onPress={() => navigation.navigate('Statistics')}
        />
      }
      footer={
        <Button icon="plus" label={t('add.title')} onPress={() => navigation.navigate('MemorisationAdd')} />
      }
    >
      {records.length === 0 ? (
        <Introduction />
      ) : (
        <RecordList records={records} onOpenOptions={setSelectedId} />
      )}
      {selectedRecord && (
        <RecordDialog
          record={selectedRecord}
          onResume={() => addWithinLimit(() => dispatch(activateMemoRecord(selectedRecord)))}
          onClose={() => setSelectedId(null)}
        />
      )}
    </StackScreen>
  );
}

function RecordList({ records, onOpenOptions }: { records: MemoRecord[]; onOpenOptions(id: string): void }) {
  const { t } = useTranslation('memorisation');
  const today = useToday();
  const groups = groupByStatus(records, today);
  const nextRecord = groups.due[0] ?? groups.upcoming[0];
  const items = STATUS_ORDER.flatMap((status) =>
    groups[status].length > 0 ? [status, ...groups[status]] : [],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      // The list would otherwise scroll to follow a record that moves to another section.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        nextRecord && <TodayCard nextRecord={nextRecord} dueCount={groups.due.length} today={today} />
      }
      ListFooterComponent={ListFooter}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.header}>
            <SectionHeader title={t(`list.sections.${item}`)} />
          </View>
        ) : (
          <View style={styles.row}>
            <RecordRow record={item} today={today} onOpenOptions={onOpenOptions} />
          </View>
        )
      }
    />
  );
}

function ListFooter() {
  const { t } = useTranslation('memorisation');
  const isSubscriber = useIsSubscriber();
  return (
    <>
      {!isSubscriber && (
        <Text variant="caption" tone="soft" centered style={styles.freeLimit}>
          {t('list.freeLimit', { limit: FREE_TIER_LIMITS.memorisation })}
        </Text>
      )}
      <ListAd />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingTop: 20, paddingBottom: 8 },
  header: { paddingTop: 12 },
  row: { paddingTop: 8 },
  freeLimit: { paddingTop: 16, paddingHorizontal: 16 },
});
