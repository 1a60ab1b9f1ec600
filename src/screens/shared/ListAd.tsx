import { useServices } from '../../services/context';
import { useIsSubscriber } from './useIsSubscriber';

/** For the end of a list screen only: never on the counter, and never beside a recited text. */
export function ListAd() {
  const { AdSlot } = useServices();
  const isSubscriber = useIsSubscriber();
  return AdSlot && !isSubscriber ? <AdSlot /> : null;
}
