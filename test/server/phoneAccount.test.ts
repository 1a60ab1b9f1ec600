import { deleteAccount, selectOtherOwner, signOut } from '../../src/state/account/accountActions';
import { revokeOrphanedSession, SESSION_KEY } from '../../src/state/account/storedSession';
import { bookmarks } from '../../src/state/quran/records';
import { selectEntitlement, storeEntitlementReceived } from '../../src/state/subscription/entitlement';
import { createMemoryStorage, flushStorage } from '../support/fakeServices';
import { createSessionHistory } from '../support/seedData';
import { SAMPLE_RECORDS } from '../support/syncSeed';
import { createEmail, setUpAccountServers } from './support/accountFixture';
import { setUpPhones, syncInOrder } from './support/testPhone';

const api = setUpAccountServers();
const createPhone = setUpPhones(api);
let email;
let phone;
let session;

beforeEach(async () => {
  email = createEmail();
  phone = await createPhone();
  session = await phone.signIn(email);
  phone.countTaps(33);
  await phone.syncAccount();
});

async function createSyncedPhone(accountEmail) {
  const newPhone = await createPhone();
  await newPhone.signIn(accountEmail);
  await newPhone.syncAccount();
  return newPhone;
}

async function isTokenValid() {
  return (await api.sendRequest('/sync', { ...session, body: { cursor: 0, changes: [] } })).status === 200;
}

async function switchAccount(nextEmail, choice) {
  await phone.dispatch(signOut());
  await phone.signIn(nextEmail, choice);
}

describe('the token', () => {
  test('is only in secure storage', async () => {
    await flushStorage(phone.store);
    const hasToken = ({ values }) => [...values.values()].join().includes(session.token);
    expect([phone.services.secureStorage, phone.services.storage].map(hasToken)).toEqual([true, false]);
  });

  test('is revoked and removed at sign-out', async () => {
    await phone.dispatch(signOut());
    expect([await isTokenValid(), phone.services.secureStorage.values.has(SESSION_KEY)]).toEqual([
      false,
      false,
    ]);
  });

  test('is revoked at the next open after an offline sign-out', async () => {
    phone.proxy.fault = 'dropRequest';
    await phone.dispatch(signOut());
    phone.proxy.fault = 'none';
    await phone.relaunchApp();
    await phone.dispatch(revokeOrphanedSession());
    expect(await isTokenValid()).toBe(false);
  });

  test('that the keychain kept over a reinstall is revoked, not used', async () => {
    const reinstalled = await createPhone(
      {},
      { storage: createMemoryStorage(), secureStorage: phone.services.secureStorage },
    );
    await reinstalled.dispatch(revokeOrphanedSession());
    expect([reinstalled.getState().account.status, await isTokenValid()]).toEqual(['guest', false]);
  });
});

test('a 401 returns to guest use with the records untouched', async () => {
  phone.countTaps(2);
  const recordsBefore = phone.getRecords();
  await api.sendRequest('/auth/sign-out', session);
  await phone.syncAccount();
  expect([phone.getState().account.status, phone.getRecords()]).toEqual(['expired', recordsBefore]);
});

test('an unreachable server leaves the user signed in', async () => {
  phone.proxy.fault = 'dropRequest';
  await phone.syncAccount();
  expect(phone.getState()).toMatchObject({
    account: { status: 'signedIn' },
    syncStatus: { phase: 'failed' },
  });
});

describe('a phone restored from a backup', () => {
  let restored;

  beforeEach(async () => {
    await flushStorage(phone.store);
    restored = await createPhone({}, { storage: createMemoryStorage(phone.services.storage.values) });
    await restored.syncAccount();
  });

  test('asks for a new sign-in and keeps its counts', () => {
    expect([restored.getState().account.status, restored.getTotalCount()]).toEqual(['expired', 33]);
  });

  test("adds its taps to the original phone's", async () => {
    phone.countTaps(5);
    restored.countTaps(7);
    await restored.signIn(email);
    await syncInOrder(phone, restored, phone);
    expect([phone.getTotalCount(), restored.getTotalCount()]).toEqual([45, 45]);
  });
});

describe('a different account', () => {
  test('is detected after a sign-out, and the same account is not', async () => {
    await phone.dispatch(signOut());
    const accounts = [(await api.createSession()).account, session.account];
    expect(accounts.map((account) => selectOtherOwner(phone.getState(), account))).toEqual([
      session.account,
      null,
    ]);
  });

  test.each([
    ['merge', 33],
    ['discard', 0],
  ])('after the choice %s holds %i counts', async (choice, expectedCount) => {
    const otherEmail = createEmail();
    await switchAccount(otherEmail, choice);
    await phone.syncAccount();
    expect((await createSyncedPhone(otherEmail)).getTotalCount()).toBe(expectedCount);
  });

  test('gets no unloaded month after a discard', async () => {
    phone = await createPhone({ tallies: createSessionHistory(5, 5, '2020-01-01') });
    await phone.signIn(createEmail(), 'discard');
    await phone.relaunchApp();
    await phone.syncAccount();
    expect(phone.proxy.requests.map(({ body }) => body.changes)).toEqual([[]]);
  });

  test("does not get the first account's deletions", async () => {
    const otherEmail = createEmail();
    await api.syncChanges(await api.createSession(otherEmail), [
      { collection: 'bookmarks', record: SAMPLE_RECORDS.bookmarks },
    ]);
    phone.dispatch(bookmarks.saveRecord(SAMPLE_RECORDS.bookmarks));
    phone.dispatch(bookmarks.deleteRecord(SAMPLE_RECORDS.bookmarks.id));
    await switchAccount(otherEmail, 'merge');
    await phone.syncAccount();
    expect(bookmarks.selectAll(phone.getState())).toHaveLength(1);
  });

  test("does not overwrite the first account's tally when counting after a discard", async () => {
    await switchAccount(createEmail(), 'discard');
    api.clock.timestamp += 1000;
    phone.countTaps(3);
    await switchAccount(email, 'merge');
    await phone.syncAccount();
    expect(phone.getTotalCount()).toBe(36);
  });

  test("does not receive the first account's late response", async () => {
    const otherPhone = await createSyncedPhone(email);
    otherPhone.countTaps(5);
    phone.proxy.beforeNextResponse = () => switchAccount(createEmail(), 'discard');
    await syncInOrder(otherPhone, phone);
    expect([phone.getTotalCount(), phone.getState().account.cursor]).toEqual([0, 0]);
  });

  test("is not signed out by the first account's late 401", async () => {
    await api.sendRequest('/auth/sign-out', session);
    phone.proxy.beforeNextResponse = () => switchAccount(createEmail(), 'merge');
    await phone.syncAccount();
    expect(phone.getState().account.status).toBe('signedIn');
  });
});

describe('deleting the account', () => {
  test('empties the server and keeps the local counts', async () => {
    await phone.dispatch(deleteAccount());
    expect([(await createSyncedPhone(email)).getTotalCount(), phone.getTotalCount()]).toEqual([0, 33]);
  });

  test('makes another phone upload everything to a new account with that address', async () => {
    await (await createSyncedPhone(email)).dispatch(deleteAccount());
    await phone.syncAccount();
    await phone.signIn(email);
    await phone.syncAccount();
    expect((await createSyncedPhone(email)).getTotalCount()).toBe(33);
  });

  test('fails offline and leaves the user signed in', async () => {
    phone.proxy.fault = 'dropRequest';
    await expect(phone.dispatch(deleteAccount())).rejects.toMatchObject({ reason: 'unreachable' });
    expect(phone.getState().account.status).toBe('signedIn');
  });
});

describe('a purchase', () => {
  async function syncPurchase(receiptPrefix = 'dev-receipt:') {
    const expiresAt = api.clock.now() + 1e9;
    phone.dispatch(
      storeEntitlementReceived({ pro: true, expiresAt, source: 'store', receipt: receiptPrefix + expiresAt }),
    );
    await phone.syncAccount();
  }

  test('reaches a new phone', async () => {
    await syncPurchase();
    expect(selectEntitlement((await createSyncedPhone(email)).getState()).pro).toBe(true);
  });

  test('with an invalid receipt does not reach a new phone', async () => {
    await syncPurchase('invalid:');
    expect(selectEntitlement((await createSyncedPhone(email)).getState()).pro).toBe(false);
  });

  test('leaves the new phone at sign-out', async () => {
    await syncPurchase();
    const newPhone = await createSyncedPhone(email);
    await newPhone.dispatch(signOut());
    expect(selectEntitlement(newPhone.getState()).pro).toBe(false);
  });

  test('is not submitted again after a relaunch', async () => {
    await syncPurchase();
    await phone.relaunchApp();
    await phone.syncAccount();
    expect(phone.proxy.requests.filter(({ path }) => path === '/account/purchases')).toHaveLength(1);
  });

  test('of another account is reported without failing the sync', async () => {
    await syncPurchase();
    await switchAccount(createEmail(), 'merge');
    await phone.syncAccount();
    expect(phone.getState().syncStatus).toMatchObject({ phase: 'idle', hasPurchaseConflict: true });
  });
});
