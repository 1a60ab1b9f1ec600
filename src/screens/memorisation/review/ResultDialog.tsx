import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IsoDate } from '../../../domain/dates';
import { groupByStatus, type MemoRecord } from '../../../domain/memorisation/record';
import { useAppSelector } from '../../../state/hooks';
import { memoRecords } from '../../../state/memorisation/records';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { DialogEmblem } from '../../../ui/DialogEmblem';
import { Text } from '../../../ui/Text';
import { LevelBeads } from '../LevelBeads';
import { useMemoFormat } from '../useMemoFormat';

interface ResultDialogProps {
  /** The record after the grade. */
  record: MemoRecord;
  today: IsoDate;
  isLevelRaised: boolean;
  onUndo(): void;
}

export function ResultDialog({ record, today, isLevelRaised, onUndo }: ResultDialogProps) {
  const { t } = useTranslation(['memorisation', 'common']);
  const navigation = useNavigation();
  const { formatTitle, formatDueDate } = useMemoFormat();
  const [nextRecord] = groupByStatus(useAppSelector(memoRecords.selectAll), today).due;

  return (
    <Dialog
      title={
        isLevelRaised
          ? t('result.levelRaised', { level: t(`levels.level${record.level}`) })
          : t('result.saved')
      }
      ignoresBackdrop
      onClose={navigation.goBack}
      actions={[
        <Button
          key="finish"
          variant={nextRecord ? 'secondary' : 'primary'}
          label={t('review.finish')}
          onPress={navigation.goBack}
        />,
        nextRecord && (
          <Button
            key="next"
            label={t('result.next')}
            onPress={() => navigation.dispatch(CommonActions.setParams({ id: nextRecord.id }))}
          />
        ),
      ]}
      footer={
        <Button variant="plain" icon="undo" label={t('common:undo')} onPress={onUndo} style={styles.undo} />
      }
    >
      <DialogEmblem icon={isLevelRaised ? 'chevron-double-up' : 'check'} />
      <View>
        <Text variant="title" size={20} maxScale={1.2} centered>
          {formatTitle(record)}
        </Text>
        <Text size={14} maxScale={1.3} tone="soft" centered>
          {t('nextReview', { date: formatDueDate(record.dueDate, today) })}
        </Text>
      </View>
      <LevelBeads schedule={record} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ undo: { marginTop: 8, marginBottom: -12 } });
