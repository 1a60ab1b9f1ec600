import { isSubscriber } from '../../domain/entitlement';
import { useAppSelector } from '../../state/hooks';
import { selectEntitlement } from '../../state/subscription/entitlement';
import { useNow } from './useNow';

export function useIsSubscriber(): boolean {
  return isSubscriber(useAppSelector(selectEntitlement), useNow());
}
