import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { RecoveryLayout } from './RecoveryLayout';

export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation('common');
  return (
    <RecoveryLayout>
      <EmptyState icon="alert-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={onRestart} />
      </EmptyState>
    </RecoveryLayout>
  );
}
