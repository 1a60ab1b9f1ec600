import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../domain/dates';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { selectEntitlement } from '../../state/subscription/entitlement';
import { useIsSubscriber } from '../shared/useIsSubscriber';

/** One line that says whether the subscription is active, lapsed or absent. */
export function useSubscriptionStatus(): string {
  const { t } = useTranslation('subscription');
  const { formatDate } = useFormat();
  const { pro, expiresAt } = useAppSelector(selectEntitlement);
  if (!useIsSubscriber()) return t(pro ? 'status.lapsed' : 'status.free');
  if (expiresAt === null) return t('status.active');
  return t('status.activeUntil', { date: formatDate(toLocalDate(expiresAt), { withYear: true }) });
}
