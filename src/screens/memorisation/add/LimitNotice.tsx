import { useTranslation } from 'react-i18next';
import { canAddRecord, FREE_TIER_LIMITS } from '../../../domain/entitlement';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveMemoCount } from '../../../state/memorisation/records';
import { selectEntitlement } from '../../../state/subscription/entitlement';
import { Banner } from '../../../ui/Banner';
import { useNow } from '../../shared/useNow';

/** Warns before the user types a text that the free tier has no capacity for. */
export function LimitNotice() {
  const { t } = useTranslation('subscription');
  const now = useNow();
  const hasCapacity = useAppSelector((state) =>
    canAddRecord('memorisation', selectActiveMemoCount(state), selectEntitlement(state), now),
  );
  if (hasCapacity) return null;
  return (
    <Banner
      icon="information-outline"
      message={t('limits.memorisation', { limit: FREE_TIER_LIMITS.memorisation })}
    />
  );
}
