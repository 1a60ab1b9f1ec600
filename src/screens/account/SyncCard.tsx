import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toLocalDate, toLocalTime } from '../../domain/dates';
import { formatRelativeDay } from '../../i18n/scheduleFormat';
import { useFormat } from '../../i18n/useFormat';
import { selectHasUploadableChanges } from '../../state/account/pendingChanges';
import { syncAccount } from '../../state/account/syncAccount';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/types';
import { Button } from '../../ui/Button';
import { AccentCard } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { useToday } from '../shared/useNow';
import { EmailAddress } from './EmailAddress';
import { SyncIllustration } from './SyncIllustration';

const STATUS_ICONS = {
  running: 'cloud-sync-outline',
  failed: 'cloud-off-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
} as const;

function selectDisplayStatus(state: RootState): keyof typeof STATUS_ICONS {
  const { phase } = state.syncStatus;
  if (phase === 'running' || phase === 'failed') return phase;
  const isSynced =
    phase === 'idle' && state.account.lastSyncedAt !== null && !selectHasUploadableChanges(state);
  return isSynced ? 'synced' : 'pending';
}

export function SyncCard({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { language, formatTime, joinDetails } = useFormat();
  const today = useToday();
  const status = useAppSelector(selectDisplayStatus);
  const lastSyncedAt = useAppSelector((state) => state.account.lastSyncedAt);

  function formatTimestamp(timestamp: number): string {
    return joinDetails(
      formatRelativeDay(toLocalDate(timestamp), today, language),
      formatTime(toLocalTime(timestamp)),
    );
  }

  return (
    <AccentCard testID={`sync-${status}`}>
      <SyncIllustration icon={STATUS_ICONS[status]} />
      <View role="status" aria-live="polite">
        <Text variant="title" centered>
          {t(`sync.${status}`)}
        </Text>
        <Text testID="last-synced" variant="caption" maxScale={1.4} tone="soft" centered>
          {lastSyncedAt === null
            ? t('sync.never')
            : t('sync.lastSynced', { time: formatTimestamp(lastSyncedAt) })}
        </Text>
      </View>
      <Button
        icon="sync"
        label={t('sync.start')}
        busy={status === 'running'}
        onPress={() => dispatch(syncAccount())}
      />
      <Divider />
      <EmailAddress email={email} />
    </AccentCard>
  );
}
