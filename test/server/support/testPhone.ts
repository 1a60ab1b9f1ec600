import { getRunProgress } from '../../../src/domain/counter/tally';
import { completeSignIn } from '../../../src/state/account/accountActions';
import { syncAccount } from '../../../src/state/account/syncAccount';
import { SYNCED_SLICES } from '../../../src/state/account/syncedSlices';
import { incrementCounter } from '../../../src/state/counter/counterActions';
import { selectCounterRun } from '../../../src/state/counter/counterSelectors';
import { selectAllTallies, selectRunProgress } from '../../../src/state/counter/tallySelectors';
import { loadStore } from '../../../src/state/store';
import { createFakeServices, relaunchStore } from '../../support/fakeServices';
import { startFaultProxy } from './faultProxy';

export const DHIKR = { dhikrId: 'dua:subhanallah', label: '', defaultTarget: 1000 };

/** Returns `createPhone`: the app's real store on in-memory storage, behind a fault proxy to one of `api`'s servers. */
export function setUpPhones(api) {
  const proxies = [];
  afterEach(() => proxies.splice(0).forEach((proxy) => proxy.close()));

  return async function createPhone(seedData = {}, overrides = {}) {
    const proxy = await startFaultProxy(api.urls[proxies.length % api.urls.length]);
    proxies.push(proxy);
    const clock = {
      offsetMs: 0,
      now: () => api.clock.now() + clock.offsetMs,
      getTimeZone: () => 'Europe/Istanbul',
    };
    const services = createFakeServices({ apiUrl: proxy.url, clock, ...overrides }, seedData);

    const phone = {
      proxy,
      services,
      store: await loadStore(services),
      dispatch: (action) => phone.store.dispatch(action),
      getState: () => phone.store.getState(),
      syncAccount: () => phone.dispatch(syncAccount()),
      async signIn(email, choice = 'merge') {
        const session = await api.createSession(email);
        await phone.dispatch(completeSignIn(session, choice));
        return session;
      },
      async relaunchApp() {
        phone.store = await relaunchStore(phone.store, services);
      },
      countTaps(tapCount, dhikr = DHIKR) {
        for (let index = 0; index < tapCount; index += 1) phone.dispatch(incrementCounter(dhikr));
      },
      getRun: () => selectCounterRun(phone.getState(), DHIKR),
      getRunCount: () => selectRunProgress(phone.getState(), phone.getRun()).count,
      getTotalCount: () => getRunProgress(selectAllTallies(phone.getState())).count,
      /** Every loaded record, by collection and id. */
      getRecords: () => ({
        tallies: Object.fromEntries(selectAllTallies(phone.getState()).map((tally) => [tally.id, tally])),
        ...Object.fromEntries(
          SYNCED_SLICES.map(({ name, selectTable }) => [name, selectTable(phone.getState())]),
        ),
      }),
    };
    return phone;
  };
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.syncAccount();
}
