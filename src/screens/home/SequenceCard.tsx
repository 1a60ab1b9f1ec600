import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSequenceSteps } from '../../content/duas';
import { createPrayerSequence, estimatePrayerPeriod } from '../../domain/counter/prayerSequence';
import type { SequenceId } from '../../domain/duas/types';
import type { PrayerPeriod } from '../../domain/prayer/timeline';
import type { PrayerName } from '../../domain/prayer/types';
import { selectSequenceRuns, selectStepIndex } from '../../state/counter/sequences';
import { selectRunProgress } from '../../state/counter/tallySelectors';
import { useAppSelector } from '../../state/hooks';
import { selectPrayerPeriod } from '../../state/prayer/selectors';
import { ListCard } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { ProgressRing } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { useNow } from '../shared/useNow';

/** The morning list is offered until dhuhr, and the evening list from asr through the night. */
const DAILY_LISTS: Record<PrayerName, SequenceId | null> = {
  imsak: 'morning',
  dhuhr: null,
  asr: 'evening',
  maghrib: 'evening',
  isha: 'evening',
};
const ICONS: Record<SequenceId, IconName> = {
  tesbihat: 'beads',
  morning: 'weather-sunset-up',
  evening: 'weather-night',
};

/** This prayer time's guided sequences, with their progress. */
export function SequenceCard() {
  const { t } = useTranslation('counter');
  const now = useNow();
  const knownPeriod = useAppSelector((state) => selectPrayerPeriod(state, now));
  const period = knownPeriod ?? estimatePrayerPeriod(now);
  const dailyListId = DAILY_LISTS[period.prayer];
  return (
    <ListCard>
      <SequenceRow
        {...period}
        id="tesbihat"
        title={t(knownPeriod ? `sequence.tesbihatOf.${period.prayer}` : 'sequence.titles.tesbihat')}
      />
      {dailyListId && (
        <SequenceRow {...period} id={dailyListId} title={t(`sequence.titles.${dailyListId}`)} />
      )}
    </ListCard>
  );
}

interface SequenceRowProps extends PrayerPeriod {
  id: SequenceId;
  title: string;
}

const SequenceRow = memo(function SequenceRow({ id, title, prayer, date }: SequenceRowProps) {
  const { t } = useTranslation('prayer');
  const colors = useColors();
  const navigation = useNavigation();
  const sequence = useMemo(
    () => createPrayerSequence(id, getSequenceSteps(id), { prayer, date }),
    [id, prayer, date],
  );
  const stepIndex = useAppSelector((state) => selectStepIndex(state, sequence));
  const hasCounts = useAppSelector((state) =>
    selectSequenceRuns(state, sequence).some((run) => selectRunProgress(state, run).count > 0),
  );
  const stepCount = sequence.steps.length;
  const isDone = stepIndex === stepCount;
  const isStarted = hasCounts || stepIndex > 0;

  function formatStatus(): string {
    if (isDone) return t('home.sequence.done');
    if (isStarted) return t('home.sequence.progress', { step: stepIndex + 1, total: stepCount });
    return t('home.sequence.steps', { count: stepCount });
  }

  return (
    <Touchable
      testID={`sequence-${id}`}
      onPress={() => navigation.navigate('Sequence', { id })}
      style={styles.row}
    >
      <ProgressRing fraction={stepIndex / stepCount}>
        <Icon name={isDone ? 'check-bold' : ICONS[id]} color={colors.action} />
      </ProgressRing>
      <View style={styles.body}>
        <View style={styles.titles}>
          {id === 'tesbihat' && (
            <Text variant="label" size={12.5} tone="action">
              {t('home.sequence.title')}
            </Text>
          )}
          <Text variant="heading" maxScale={1.5}>
            {title}
          </Text>
          <Text variant="caption" tone="soft">
            {formatStatus()}
          </Text>
        </View>
        {!isDone && (
          <ActionPill
            label={t(isStarted ? 'home.sequence.resume' : 'home.sequence.start')}
            isPrimary={id === 'tesbihat'}
          />
        )}
      </View>
    </Touchable>
  );
});

/** Looks like a button, but the whole row is the control. */
function ActionPill({ label, isPrimary }: { label: string; isPrimary: boolean }) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: isPrimary ? colors.action : colors.tint }]}>
      <Text variant="heading" size={14.5} maxScale={1.4} tone={isPrimary ? 'onAction' : 'onTint'} centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  titles: { flexGrow: 1, flexShrink: 1 },
  pill: {
    minWidth: 76,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
  },
});
