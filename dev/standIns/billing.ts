import { MS_PER_DAY } from '../../src/domain/dates';
import { FREE_ENTITLEMENT } from '../../src/domain/entitlement';
import { type Billing, BillingError, type StoreEntitlement } from '../../src/services/billing';
import { createDevValue } from '../values';
import { clock } from './system';

const DAYS_UNTIL_EXPIRY = { subscribed: 30, lapsed: -1 };

const subscription = createDevValue<'free' | 'subscribed' | 'lapsed'>('subscription', 'free', {
  choices: ['free', 'subscribed', 'lapsed'],
});
const storeStatus = createDevValue('storeStatus', 'working', {
  choices: ['working', 'refusing', 'unreachable'],
});

function assertStoreIsWorking(): void {
  if (storeStatus.get() === 'refusing') throw new BillingError('refused');
  if (storeStatus.get() === 'unreachable') throw new BillingError('unreachable');
}

async function getEntitlement(): Promise<StoreEntitlement> {
  assertStoreIsWorking();
  const status = subscription.get();
  if (status === 'free') return { ...FREE_ENTITLEMENT, receipt: null };
  // Whole days keep the receipt unchanged between requests on the same day.
  const expiresAt = (Math.floor(clock.now() / MS_PER_DAY) + DAYS_UNTIL_EXPIRY[status]) * MS_PER_DAY;
  return { pro: true, expiresAt, source: 'dev-store', receipt: `dev-receipt:${expiresAt}` };
}

export const billing: Billing = {
  getEntitlement,
  restore: getEntitlement,
  async purchase() {
    assertStoreIsWorking();
    subscription.set('subscribed');
    return getEntitlement();
  },
};
