import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { CorruptValueError, quarantineValue } from '../../state/persistence/reader';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { RecoveryLayout } from './RecoveryLayout';

interface ReadFailureProps {
  error: unknown;
  onRetry(): void;
}

export function ReadFailure({ error, onRetry }: ReadFailureProps) {
  const { t } = useTranslation('common');
  const { storage, clock } = useServices();
  const isCorrupt = error instanceof CorruptValueError;
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('storage.readFailedTitle')}
      message={t(isCorrupt ? 'storage.corruptMessage' : 'storage.readFailedMessage')}
    >
      <Button label={t('retry')} onPress={onRetry} />
      {isCorrupt && (
        <Button
          variant="plain"
          label={t('storage.quarantine')}
          onPress={() => quarantineValue(storage, error.key, clock.now()).then(onRetry, onRetry)}
        />
      )}
    </EmptyState>
  );
}

export function ReadFailureScreen(props: ReadFailureProps) {
  return (
    <RecoveryLayout>
      <ReadFailure {...props} />
    </RecoveryLayout>
  );
}
