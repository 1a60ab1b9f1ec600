import { useTranslation } from 'react-i18next';
import type { Run } from '../../domain/counter/tally';
import { useFormat } from '../../i18n/useFormat';
import { selectRunProgress } from '../../state/counter/tallySelectors';
import { useAppSelector } from '../../state/hooks';
import { useStreak } from '../shared/useStreak';
import { CompletionSummary } from './CompletionDialog';

export function DhikrCompletionSummary({ run, title }: { run: Run; title: string }) {
  const { t } = useTranslation('counter');
  const { joinDetails } = useFormat();
  const total = useAppSelector((state) => selectRunProgress(state, run).count);
  const streak = useStreak(run);
  return (
    <CompletionSummary
      title={t('completion.counted', {
        total,
        title: run.dhikrId === 'free:' ? t('completion.unnamed') : title,
      })}
      detail={joinDetails(t('savedToHistory'), streak > 1 && t('streak', { count: streak }))}
    />
  );
}
