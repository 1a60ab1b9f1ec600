import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { FREE_ENTITLEMENT } from '../../domain/entitlement';
import { BillingError } from '../../services/billing';
import { loadStore } from '../store';
import { purchaseSubscription, refreshStoreEntitlement, restoreSubscription } from './billingActions';
import {
  accountEntitlementCleared,
  accountEntitlementReceived,
  selectEntitlement,
  selectStoreReceipt,
} from './entitlement';

const STORE_ENTITLEMENT = { pro: true, expiresAt: Date.parse('2027-02-07'), source: 'store' };
const ACCOUNT_ENTITLEMENT = { pro: true, expiresAt: Date.parse('2027-06-01'), source: 'account' };
const PURCHASE = { ...STORE_ENTITLEMENT, receipt: 'receipt' };
const NO_PURCHASE = { ...FREE_ENTITLEMENT, receipt: null };

async function createFixture(billingOverrides = {}) {
  const billing = {
    getEntitlement: async () => NO_PURCHASE,
    restore: async () => NO_PURCHASE,
    purchase: async () => PURCHASE,
    ...billingOverrides,
  };
  const services = createFakeServices({ billing });
  return { services, store: await loadStore(services) };
}

test('a purchase and its receipt survive a relaunch', async () => {
  const { store, services } = await createFixture();
  expect(await store.dispatch(purchaseSubscription())).toBe('subscribed');
  const state = (await relaunchStore(store, services)).getState();
  expect(selectEntitlement(state)).toEqual(STORE_ENTITLEMENT);
  expect(selectStoreReceipt(state)).toBe('receipt');
});

test.each([
  ['refused', new BillingError('refused')],
  ['cancelled', new BillingError('cancelled')],
  ['unreachable', new Error('Unexpected adapter error')],
])('a purchase that is %s leaves the user free', async (expectedResult, error) => {
  const { store } = await createFixture({ purchase: () => Promise.reject(error) });
  expect(await store.dispatch(purchaseSubscription())).toBe(expectedResult);
  expect(selectEntitlement(store.getState())).toEqual(FREE_ENTITLEMENT);
});

test('a purchase that resolves without a subscription counts as refused', async () => {
  const { store } = await createFixture({ purchase: async () => NO_PURCHASE });
  expect(await store.dispatch(purchaseSubscription())).toBe('refused');
});

test('a build without billing reports that it is unavailable', async () => {
  const store = await loadStore(createFakeServices());
  expect(await store.dispatch(purchaseSubscription())).toBe('unavailable');
});

test('restoring an expired subscription finds nothing', async () => {
  const { store } = await createFixture({ restore: async () => ({ ...PURCHASE, expiresAt: 1 }) });
  expect(await store.dispatch(restoreSubscription())).toBe('notFound');
});

test('an unreachable store keeps the stored entitlement', async () => {
  const { store } = await createFixture({
    getEntitlement: () => Promise.reject(new BillingError('unreachable')),
  });
  await store.dispatch(purchaseSubscription());
  await store.dispatch(refreshStoreEntitlement());
  expect(selectEntitlement(store.getState())).toEqual(STORE_ENTITLEMENT);
});

test('a refund ends the subscription at the next refresh', async () => {
  const { store } = await createFixture();
  await store.dispatch(purchaseSubscription());
  await store.dispatch(refreshStoreEntitlement());
  expect(selectEntitlement(store.getState())).toEqual(FREE_ENTITLEMENT);
});

test('a refresh that started before a purchase does not overwrite it', async () => {
  let resolveRefresh;
  const { store } = await createFixture({
    getEntitlement: () => new Promise((resolve) => (resolveRefresh = resolve)),
  });
  const refresh = store.dispatch(refreshStoreEntitlement());
  await store.dispatch(purchaseSubscription());
  resolveRefresh(NO_PURCHASE);
  await refresh;
  expect(selectEntitlement(store.getState())).toEqual(STORE_ENTITLEMENT);
});

test("an empty store response keeps the account's entitlement", async () => {
  const { store } = await createFixture();
  store.dispatch(accountEntitlementReceived(ACCOUNT_ENTITLEMENT));
  await store.dispatch(refreshStoreEntitlement());
  expect(selectEntitlement(store.getState())).toEqual(ACCOUNT_ENTITLEMENT);
});

test("signing out keeps the store's entitlement", async () => {
  const { store } = await createFixture();
  await store.dispatch(purchaseSubscription());
  store.dispatch(accountEntitlementReceived(ACCOUNT_ENTITLEMENT));
  store.dispatch(accountEntitlementCleared());
  expect(selectEntitlement(store.getState())).toEqual(STORE_ENTITLEMENT);
});
