import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Reminder, REMINDER_KINDS, type ReminderKind } from '../../../domain/notifications/records';
import { useAppSelector } from '../../../state/hooks';
import { selectReminders } from '../../../state/notifications/selectors';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { ListCard } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Row } from '../../../ui/Row';
import { SectionHeader } from '../../../ui/SectionHeader';
import { StackScreen } from '../../../ui/StackScreen';
import type { ScreenProps } from '../../routes';
import { ListAd } from '../../shared/ListAd';
import { PermissionBanner } from '../../shared/PermissionBanner';
import { useAddReminder } from '../useAddReminder';
import { DailyAlertRows } from './DailyAlertRows';
import { NextReminderCard } from './NextReminderCard';
import { ReminderCard } from './ReminderCard';

/** A kind is the heading of its section. */
type ListItem = ReminderKind | Reminder;

function listSectionItems(records: readonly Reminder[], kind: ReminderKind): ListItem[] {
  const sectionRecords = records.filter((record) => record.kind === kind);
  return sectionRecords.length > 0 ? [kind, ...sectionRecords] : [];
}

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { t } = useTranslation('notifications');
  const records = useAppSelector(selectReminders);
  const addReminder = useAddReminder();
  const items = useMemo(
    () => [...listSectionItems(records, 'routine'), ...listSectionItems(records, 'reminder')],
    [records],
  );

  return (
    <StackScreen
      title={t('list.title')}
      footer={
        <ButtonRow>
          {REMINDER_KINDS.map((kind) => (
            <Button
              key={kind}
              icon={kind === 'routine' ? 'playlist-plus' : 'bell-plus-outline'}
              label={t(`list.kinds.${kind}`)}
              aria-label={t(`list.add.${kind}`)}
              onPress={() => addReminder(kind)}
            />
          ))}
        </ButtonRow>
      }
    >
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => (typeof item === 'string' ? 'heading' : item.kind)}
        renderItem={renderListItem}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.section}>
            <PermissionBanner />
            <NextReminderCard records={records} />
            {records.length === 0 && (
              <EmptyState
                icon="bell-ring-outline"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View style={[styles.section, styles.item]}>
            <SectionHeader title={t('daily.title')} />
            <ListCard>
              <Row
                icon="volume-high"
                title={t('adhan.title')}
                subtitle={t('adhan.summary')}
                onPress={() => navigation.navigate('AdhanSettings')}
              />
              <DailyAlertRows />
            </ListCard>
            <ListAd />
          </View>
        }
        // The time picker is a React child of this list, which would otherwise intercept its first tap.
        keyboardShouldPersistTaps="handled"
      />
    </StackScreen>
  );
}

function KindHeader({ kind }: { kind: ReminderKind }) {
  const { t } = useTranslation('notifications');
  return <SectionHeader title={t(`list.sections.${kind}`)} />;
}

function renderListItem({ item }: { item: ListItem }) {
  return (
    <View style={styles.item}>
      {typeof item === 'string' ? <KindHeader kind={item} /> : <ReminderCard reminder={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 20, paddingBottom: 12 },
  section: { gap: 12 },
  item: { paddingTop: 12 },
});
