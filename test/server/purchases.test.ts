import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '../../src/domain/dates';
import { FREE_ENTITLEMENT } from '../../src/domain/entitlement';
import { setUpAccountServers } from './support/accountFixture';
import { startTestServer } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const verifyReceipt = jest.fn();
const api = setUpAccountServers({ purchaseVerifier: { verifyReceipt } });
let session;
let purchase;

beforeEach(async () => {
  await api.runQuery('delete from purchases');
  session = await api.createSession();
  const entitlement = { pro: true, expiresAt: api.clock.now() + 30 * MS_PER_DAY, source: 'store' };
  purchase = { purchaseId: randomUUID(), entitlement };
  verifyReceipt.mockReset().mockResolvedValue(purchase);
});

function submitReceipt({ token }, receipt = 'receipt') {
  return api.sendRequest('/account/purchases', { token, body: { receipt } });
}

async function fetchEntitlement(reader = session) {
  return (await api.syncChanges(reader)).entitlement;
}

/** A server checks the due purchases when it starts, and closing waits for that check. */
async function runCheckAfterDays(dayCount) {
  api.clock.timestamp += dayCount * MS_PER_DAY;
  verifyReceipt.mockClear();
  const server = await startTestServer(
    { databaseUrl: api.databaseUrl },
    { clock: api.clock, purchaseVerifier: { verifyReceipt } },
  );
  await waitUntil(() => verifyReceipt.mock.calls.length > 0);
  await server.close();
}

test('a verified purchase entitles the account on another phone', async () => {
  await submitReceipt(session);
  expect(await fetchEntitlement(await api.createSession(session.account.email))).toEqual(
    purchase.entitlement,
  );
});

test('an entitlement in a sync request is ignored', async () => {
  const { entitlement } = purchase;
  const changes = [
    { collection: 'entitlement', record: { id: 'a', updatedAt: 1, deleted: false, ...entitlement } },
  ];
  await api.sendRequest('/sync', { ...session, body: { cursor: 0, changes, entitlement } });
  expect(await fetchEntitlement()).toEqual(FREE_ENTITLEMENT);
});

test('an invalid receipt grants nothing', async () => {
  verifyReceipt.mockResolvedValue(null);
  expect([(await submitReceipt(session)).status, await fetchEntitlement()]).toEqual([422, FREE_ENTITLEMENT]);
});

test('an unreachable store grants nothing', async () => {
  verifyReceipt.mockRejectedValue(new Error('timeout'));
  expect([(await submitReceipt(session)).status, await fetchEntitlement()]).toEqual([503, FREE_ENTITLEMENT]);
});

test('one purchase entitles one of the accounts that submit its receipts concurrently', async () => {
  const sessions = [session, await api.createSession(), await api.createSession()];
  const responses = await Promise.all(
    sessions.map((submitter, index) => submitReceipt(submitter, `receipt-${index}`)),
  );
  const entitlements = await Promise.all(sessions.map((reader) => fetchEntitlement(reader)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(entitlements.filter(({ pro }) => pro)).toHaveLength(1);
});

test('deleting the account releases its purchase', async () => {
  await submitReceipt(session);
  await api.sendRequest('/account', { ...session, method: 'DELETE' });
  expect((await submitReceipt(await api.createSession())).body).toEqual(purchase.entitlement);
});

test('a renewal is found without the phone that purchased', async () => {
  await submitReceipt(session);
  purchase.entitlement.expiresAt += 30 * MS_PER_DAY;
  await runCheckAfterDays(30);
  expect(await fetchEntitlement()).toEqual(purchase.entitlement);
});

test('a refund ends the entitlement within a day', async () => {
  await submitReceipt(session);
  purchase.entitlement.pro = false;
  await runCheckAfterDays(1);
  expect(await fetchEntitlement()).toEqual(FREE_ENTITLEMENT);
});

test('a failed check keeps the entitlement', async () => {
  await submitReceipt(session);
  verifyReceipt.mockRejectedValue(new Error('timeout'));
  await runCheckAfterDays(1);
  expect(await fetchEntitlement()).toEqual(purchase.entitlement);
});
