import {
  createFakeServices,
  createMemoryStorage,
  flushStorage,
  relaunchStore,
} from '../../../test/support/fakeServices';
import { createRecordTable, createSessionHistory, createTally } from '../../../test/support/seedData';
import { incrementCounter } from '../counter/counterActions';
import { compactJournal, loadFullHistory } from '../counter/history';
import { selectAllTallies, selectDayCount } from '../counter/tallySelectors';
import { loadStore } from '../store';
import { CorruptValueError, quarantineValue } from './reader';

const DHIKR = { dhikrId: 'dua:subhanallah', label: '', defaultTarget: 33 };
const TODAY = '2027-01-07';
const MONTH_KEY = 'vird/tallies/2027-01';

const getDayCount = (store) => selectDayCount(store.getState(), DHIKR.dhikrId, TODAY);
const getDeviceId = (store) => store.dispatch((_dispatch, _getState, context) => context.deviceId);

function createServicesAt12() {
  return createFakeServices(
    {},
    {
      tallies: [createTally({ dhikrId: DHIKR.dhikrId, date: TODAY, count: 12 })],
      slices: { goals: createRecordTable([{ id: DHIKR.dhikrId, daily: true, order: 0 }]) },
    },
  );
}

async function runWithTimers(promise) {
  await Promise.allSettled([promise, jest.advanceTimersByTimeAsync(60_000)]);
  return promise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('reading', () => {
  test('a read that takes 6 s is awaited', async () => {
    const services = createServicesAt12();
    const { getItem } = services.storage;
    services.storage.getItem = (key) =>
      new Promise((resolve) => setTimeout(() => resolve(getItem(key)), 6000));
    expect(getDayCount(await runWithTimers(loadStore(services)))).toBe(12);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('I/O error'))],
    ['returns a corrupt value', async () => '{"version":1,"ro'],
    ['returns null', async () => null],
  ])('a read that %s once is retried', async (_description, readBadly) => {
    const services = createServicesAt12();
    const { getItem } = services.storage;
    const attemptedKeys = new Set();
    services.storage.getItem = (key) =>
      attemptedKeys.has(key) ? getItem(key) : readBadly(attemptedKeys.add(key));
    expect(getDayCount(await runWithTimers(loadStore(services)))).toBe(12);
  });

  test.each([
    [MONTH_KEY, '{"version":1,"rows":[["2027'],
    [MONTH_KEY, '{"version":1,"rows":[[12]]}'],
    [MONTH_KEY, '{"version":2,"rows":[]}'],
    ['vird/goals', 'null'],
    ['vird/goals', ''],
    ['vird/goals', '{"byId":7,"_persist":{"version":1}}'],
  ])('key %s holding %j rejects the load and writes nothing', async (key, value) => {
    const services = createServicesAt12();
    const entriesBefore = [...services.storage.values.set(key, value)];
    await expect(runWithTimers(loadStore(services))).rejects.toThrow(CorruptValueError);
    expect([...services.storage.values]).toEqual(entriesBefore);
  });

  test('quarantining keeps the corrupt value and opens the rest', async () => {
    const services = createServicesAt12();
    services.storage.values.set('vird/goals', '{"byId');
    await quarantineValue(services.storage, 'vird/goals', 1);
    expect(getDayCount(await runWithTimers(loadStore(services)))).toBe(12);
    expect(services.storage.values.get('vird-quarantine/1/vird/goals')).toBe('{"byId');
  });
});

describe('a failed write', () => {
  let services;
  let store;
  let setItem;

  beforeEach(async () => {
    services = createServicesAt12();
    store = await runWithTimers(loadStore(services));
    setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    store.dispatch(incrementCounter(DHIKR));
    await jest.advanceTimersByTimeAsync(5000);
  });

  test('is reported until it succeeds', async () => {
    expect(store.getState().storageStatus.isWriteFailing).toBe(true);
    setItem.mockRestore();
    await runWithTimers(flushStorage(store));
    expect(store.getState().storageStatus.isWriteFailing).toBe(false);
  });

  test('is retried without another tap', async () => {
    setItem.mockRestore();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getDayCount(await loadStore(services))).toBe(13);
  });
});

describe('with 30,000 sessions', () => {
  const tallies = createSessionHistory(30_000, 3650, TODAY);

  test('start-up reads two months of history', async () => {
    const store = await loadStore(createFakeServices({}, { tallies }));
    expect(Object.keys(store.getState().tallies.months).sort()).toEqual(['2026-12', '2027-01']);
  });

  test('a tap starts one write of under 2 KB at once', async () => {
    const services = createFakeServices({}, { tallies });
    const store = await loadStore(services);
    store.dispatch(incrementCounter(DHIKR));
    await flushStorage(store);
    const setItem = jest.spyOn(services.storage, 'setItem');
    store.dispatch(incrementCounter(DHIKR));
    expect(setItem).toHaveBeenCalledTimes(1);
    expect(setItem.mock.calls[0][1].length).toBeLessThan(2000);
  });

  test('counting with the clock set into an unloaded month keeps that month', async () => {
    const services = createFakeServices({}, { tallies });
    let store = await loadStore(services);
    services.clock.timestamp = Date.parse('2020-05-05T12:00');
    for (let index = 1; index <= 10; index += 1) {
      store.dispatch(incrementCounter({ ...DHIKR, dhikrId: `name:${index}` }));
      store.dispatch(compactJournal());
    }
    store = await relaunchStore(store, services);
    await store.dispatch(loadFullHistory());
    expect(selectAllTallies(store.getState())).toHaveLength(30_010);
  });
});

describe('the device id', () => {
  test('survives a relaunch', async () => {
    const services = createServicesAt12();
    expect(getDeviceId(await loadStore(services))).toBe(getDeviceId(await loadStore(services)));
  });

  test.each([
    ['a restored backup that keeps the keychain', 'cacheStorage'],
    ['the loss of all saved data', 'storage'],
  ])('is new after %s', async (_description, emptiedService) => {
    const services = createServicesAt12();
    const deviceId = getDeviceId(await loadStore(services));
    expect(getDeviceId(await loadStore({ ...services, [emptiedService]: createMemoryStorage() }))).not.toBe(
      deviceId,
    );
  });
});
