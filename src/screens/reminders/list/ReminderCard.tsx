import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDhikr } from '../../../content/dhikr';
import type { Reminder } from '../../../domain/notifications/records';
import { formatWeekdays } from '../../../i18n/scheduleFormat';
import { useFormat } from '../../../i18n/useFormat';
import { useAppDispatch } from '../../../state/hooks';
import { reminders } from '../../../state/notifications/records';
import { Button } from '../../../ui/Button';
import { ListCard } from '../../../ui/Card';
import { Switch } from '../../../ui/Switch';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

export function ReminderCard({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation('notifications');
  const { language, formatTime, joinDetails } = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { id, kind, title, time, days, enabled, item, steps } = reminder;
  const itemTitle = item && getDhikr(item.dhikrId, item.label).title[language];
  return (
    <ListCard>
      <View style={styles.row}>
        <Touchable style={styles.summary} onPress={() => navigation.navigate('ReminderEditor', { id })}>
          <Text
            variant="display"
            size={28}
            maxScale={1.2}
            tone={enabled ? 'action' : 'soft'}
            style={styles.time}
          >
            {formatTime(time)}
          </Text>
          <View style={styles.titles}>
            <Text variant="heading" tone={enabled ? 'text' : 'soft'}>
              {title}
            </Text>
            <Text variant="caption" tone="soft">
              {joinDetails(formatWeekdays(days, language), itemTitle !== title && itemTitle)}
            </Text>
          </View>
        </Touchable>
        <Switch
          label={title}
          value={enabled}
          onChange={(value) => dispatch(reminders.saveRecord({ ...reminder, enabled: value }))}
        />
      </View>
      {kind === 'routine' && (
        <View style={[styles.row, styles.stepsRow]}>
          <Text variant="caption" tone="soft" numberOfLines={2} style={styles.steps}>
            {joinDetails(...steps.map((step) => getDhikr(step.dhikrId, step.label).title[language]))}
          </Text>
          <Button
            variant="plain"
            icon="play"
            label={t('routine.start')}
            aria-label={joinDetails(t('routine.start'), title)}
            onPress={() => navigation.navigate('Routine', { id })}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingVertical: 12,
  },
  time: { minWidth: 76 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  stepsRow: { paddingTop: 4 },
  steps: { flex: 1 },
});
