import { useTranslation } from 'react-i18next';
import type { DhikrId } from '../../domain/counter/dhikrId';
import { useFormat } from '../../i18n/useFormat';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/Progress';
import { Row, type RowProps } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { useIsNarrowLayout } from '../../ui/windowLayout';
import { useCounterProgress } from '../shared/useCounterProgress';
import { useOpenCounter } from '../shared/useOpenCounter';

interface CounterRowProps extends Pick<RowProps, 'subtitle' | 'control' | 'testID'> {
  dhikrId: DhikrId;
  /** Fills the ring whatever the current run's count. */
  isGoalMet?: boolean;
}

/** A stored counter with its progress. Pressing it opens the counter. */
export function CounterRow({ dhikrId, isGoalMet, subtitle, ...rowProps }: CounterRowProps) {
  const { t } = useTranslation('dhikr');
  const { language, formatPercent } = useFormat();
  const colors = useColors();
  const openCounter = useOpenCounter();
  const { dhikr, run, count } = useCounterProgress(dhikrId);
  const fraction = isGoalMet ? 1 : count / run.target;
  const progressText = t('progress', { current: count, target: run.target });
  const isProgressInSubtitle = useIsNarrowLayout() || subtitle === undefined;
  return (
    <Row
      {...rowProps}
      title={dhikr.title[language]}
      subtitle={[isProgressInSubtitle && progressText, subtitle].filter(Boolean).join('\n')}
      leading={
        <ProgressRing fraction={fraction}>
          {fraction >= 1 ? (
            <Icon name="check" color={colors.action} />
          ) : (
            <Text variant="label" size={11} maxScale={1.1} tone="action">
              {formatPercent(count, run.target)}
            </Text>
          )}
        </ProgressRing>
      }
      trailing={
        !isProgressInSubtitle && (
          <Text tone="soft" size={14}>
            {progressText}
          </Text>
        )
      }
      onPress={() => openCounter(dhikr)}
    />
  );
}
