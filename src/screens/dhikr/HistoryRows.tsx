import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDhikr } from '../../content/dhikr';
import type { HistoryDay, HistoryEntry } from '../../domain/counter/historyDays';
import { addDays, type IsoDate, isSameYear, toLocalTime } from '../../domain/dates';
import { useFormat } from '../../i18n/useFormat';
import { deleteRun } from '../../state/counter/history';
import { Button } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { Row, type RowProps } from '../../ui/Row';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { MIN_TOUCH_SIZE } from '../../ui/theme/tokens';
import { useIsNarrowLayout } from '../../ui/windowLayout';
import { useUndoToast } from '../shared/useUndoToast';
import { CountBadge } from './CountBadge';

export function DayHeader({ day: { date, count }, today }: { day: HistoryDay; today: IsoDate }) {
  const { t } = useTranslation('dhikr');
  const { formatDate, formatNumber } = useFormat();
  const relativeNames = { [today]: t('report.today'), [addDays(today, -1)]: t('history.yesterday') };
  return (
    <View accessible role="heading" testID="history-day" style={styles.header}>
      <Text variant="heading" style={styles.headerTitle}>
        {relativeNames[date] ?? formatDate(date, { withWeekday: true, withYear: !isSameYear(date, today) })}
      </Text>
      <CountBadge text={formatNumber(count)} />
    </View>
  );
}

export function EntryRow({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation('dhikr');
  const { language, formatDate, formatTime, joinDetails } = useFormat();
  const dispatchWithUndo = useUndoToast();
  const { count, isFinished, completedAt, firstDate, lastDate } = entry;
  const title = getDhikr(entry.dhikrId, entry.label).title[language];
  return (
    <CountRow
      testID="history-entry"
      statusIcon={isFinished ? 'check' : 'pause'}
      isFinished={isFinished}
      title={title}
      subtitle={joinDetails(
        !isFinished && t('history.unfinished'),
        completedAt !== null && formatTime(toLocalTime(completedAt)),
        firstDate !== lastDate &&
          t('history.startDate', {
            date: formatDate(firstDate, { withYear: !isSameYear(firstDate, lastDate) }),
          }),
      )}
      count={count}
      control={
        <Button
          iconOnly
          icon="trash-can-outline"
          label={t('history.delete', { title, total: count })}
          onPress={() => dispatchWithUndo(deleteRun(entry), t('history.deleted'))}
        />
      }
    />
  );
}

export function OngoingRow({ count }: { count: number }) {
  const { t } = useTranslation('dhikr');
  return (
    <CountRow
      testID="history-ongoing"
      statusIcon="dots-horizontal"
      isFinished={false}
      title={t('history.ongoing')}
      subtitle={t('history.ongoingHint')}
      count={count}
    />
  );
}

interface CountRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'control' | 'testID'> {
  statusIcon: IconName;
  isFinished: boolean;
  count: number;
}

function CountRow({ statusIcon, isFinished, count, subtitle, control, ...rowProps }: CountRowProps) {
  const { t } = useTranslation('dhikr');
  const { formatNumber, joinDetails } = useFormat();
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  if (isNarrow)
    return <Row {...rowProps} subtitle={joinDetails(t('times', { count }), subtitle)} control={control} />;
  return (
    <Row
      {...rowProps}
      subtitle={subtitle}
      leading={
        <Star size={36} fill={isFinished ? colors.action : 'none'}>
          <Icon name={statusIcon} size={18} color={isFinished ? colors.onAction : colors.soft} />
        </Star>
      }
      trailing={
        <Text variant="heading" tone={isFinished ? 'text' : 'soft'}>
          {formatNumber(count)}
        </Text>
      }
      control={<View style={styles.control}>{control}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8 },
  headerTitle: { flex: 1 },
  control: { width: MIN_TOUCH_SIZE, marginEnd: -8 },
});
