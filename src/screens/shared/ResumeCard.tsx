import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DhikrId } from '../../domain/counter/dhikrId';
import { getRunStartDate } from '../../domain/counter/tally';
import { useFormat } from '../../i18n/useFormat';
import { counters } from '../../state/counter/records';
import { useAppSelector } from '../../state/hooks';
import { AccentCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { HistoryGate } from './HistoryGate';
import { useCounterProgress } from './useCounterProgress';
import { useOpenCounter } from './useOpenCounter';

/** Leads back to the dhikr that was counted last. Renders nothing before the first count. */
export function ResumeCard() {
  const dhikrId = useAppSelector((state) => state.counterStatus.lastDhikrId);
  const isDeleted = useAppSelector(
    (state) => dhikrId !== null && counters.selectTable(state)[dhikrId]?.deleted,
  );
  return dhikrId === null || isDeleted ? null : <LastDhikrCard dhikrId={dhikrId} />;
}

function LastDhikrCard({ dhikrId }: { dhikrId: DhikrId }) {
  const { t } = useTranslation('dhikr');
  const { language, joinDetails } = useFormat();
  const { palette } = useTheme();
  const openCounter = useOpenCounter();
  const { dhikr, run, count } = useCounterProgress(dhikrId);
  const isCompleted = count >= run.target;
  const isInProgress = count > 0 && !isCompleted;
  return (
    <HistoryGate sinceDate={getRunStartDate(run.runKey)}>
      <Touchable testID="resume-card" onPress={() => openCounter(dhikr)}>
        <AccentCard style={styles.card}>
          <View style={styles.details}>
            <View>
              <Text variant="caption" tone="soft">
                {t(isInProgress ? 'resume' : 'lastDhikr')}
              </Text>
              <Text variant="title" numberOfLines={2}>
                {dhikr.title[language]}
              </Text>
            </View>
            <ProgressBar fraction={count / run.target} color={palette.bead} />
            <Text variant="caption">
              {joinDetails(
                t('progress', { current: count, target: run.target }),
                isCompleted && t('completed'),
              )}
            </Text>
          </View>
          <View style={[styles.play, { backgroundColor: palette.highlight }]}>
            <Icon name={isCompleted ? 'replay' : 'play'} size={28} color={palette.onHighlight} />
          </View>
        </AccentCard>
      </Touchable>
    </HistoryGate>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  details: { flex: 1, gap: 8 },
  play: { width: 52, height: 52, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
