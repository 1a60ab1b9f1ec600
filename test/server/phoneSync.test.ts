import { MS_PER_DAY, toLocalDate } from '../../src/domain/dates';
import { markSynced } from '../../src/domain/sync/pending';
import { selectHasRejectedChanges } from '../../src/state/account/pendingChanges';
import { saveCounter, setCounterTarget } from '../../src/state/counter/counterActions';
import { deleteRun, loadFullHistory } from '../../src/state/counter/history';
import { goals } from '../../src/state/counter/records';
import { selectIsHistoryLoaded } from '../../src/state/counter/tallySelectors';
import { memoRecords } from '../../src/state/memorisation/records';
import { prayerStatusChanged } from '../../src/state/prayer/prayerStatus';
import { settingsChanged } from '../../src/state/settings';
import { createMemoryStorage, flushStorage } from '../support/fakeServices';
import { BERLIN } from '../support/prayerSeed';
import { createRecordTable, createSessionHistory } from '../support/seedData';
import { SAMPLE_RECORDS } from '../support/syncSeed';
import { createEmail, setUpAccountServers } from './support/accountFixture';
import { DHIKR, setUpPhones, syncInOrder } from './support/testPhone';

const api = setUpAccountServers();
const createPhone = setUpPhones(api);
let email;

beforeEach(() => {
  email = createEmail();
});

async function createSignedInPhone(seedData) {
  const phone = await createPhone(seedData);
  await phone.signIn(email);
  return phone;
}

function createHistory(tallyCount) {
  return createSessionHistory(tallyCount, 365, toLocalDate(api.clock.now()));
}

describe('two phones', () => {
  let first;
  let second;

  beforeEach(async () => {
    first = await createSignedInPhone();
    second = await createSignedInPhone();
  });

  test.each([true, false])('33 and 99 counted offline make 132 in a goal with daily=%s', async (daily) => {
    first.dispatch(saveCounter(DHIKR));
    first.dispatch(goals.saveRecord({ id: DHIKR.dhikrId, daily, order: 0 }));
    await syncInOrder(first, second);
    first.countTaps(33);
    second.countTaps(99);

    await syncInOrder(first, second, first, second, first);
    expect([first, second].flatMap((phone) => [phone.getRunCount(), phone.getTotalCount()])).toEqual([
      132, 132, 132, 132,
    ]);
  });

  test('a delete reaches the other phone', async () => {
    first.dispatch(goals.saveRecord(SAMPLE_RECORDS.goals));
    await syncInOrder(first, second);
    second.dispatch(goals.deleteRecord(SAMPLE_RECORDS.goals.id));
    await syncInOrder(second, first);
    expect(goals.selectAll(first.getState())).toEqual([]);
  });

  test('merging past the free limit keeps every goal', async () => {
    for (let order = 0; order < 10; order += 1) {
      (order < 5 ? first : second).dispatch(
        goals.saveRecord({ id: `name:${order + 1}`, daily: true, order }),
      );
    }
    await syncInOrder(first, second, first);
    expect([first, second].map((phone) => goals.selectAll(phone.getState()).length)).toEqual([10, 10]);
  });

  test("a new phone's default target does not overwrite the chosen one", async () => {
    first.dispatch(setCounterTarget(DHIKR, 500));
    api.clock.timestamp += 1000;
    second.countTaps(1);
    await syncInOrder(first, second, first);
    expect([first.getRun().target, second.getRun().target]).toEqual([500, 500]);
  });

  test("a new phone's first tap does not replace a run in progress", async () => {
    first.countTaps(700);
    api.clock.timestamp += MS_PER_DAY;
    await second.relaunchApp();
    second.countTaps(1);
    await syncInOrder(first, second, first);
    expect([first.getRunCount(), second.getRunCount()]).toEqual([700, 700]);
  });

  test('taps made during a request are kept', async () => {
    first.countTaps(5);
    first.proxy.beforeNextResponse = () => first.countTaps(3);
    await syncInOrder(first, first, second);
    expect([first.getTotalCount(), second.getTotalCount()]).toEqual([8, 8]);
  });

  test('an edit made during a request survives the older record in its response', async () => {
    first.dispatch(setCounterTarget(DHIKR, 500));
    api.clock.timestamp += 1000;
    second.proxy.beforeNextResponse = () => second.dispatch(setCounterTarget(DHIKR, 700));
    await syncInOrder(first, second, first);
    expect([first.getRun().target, second.getRun().target]).toEqual([700, 700]);
  });

  test("an undone delete keeps the other phone's offline taps", async () => {
    first.countTaps(5);
    await syncInOrder(first, second);
    api.clock.timestamp += 1000;
    first.countTaps(4);
    api.clock.timestamp += 1000;
    second.dispatch(second.dispatch(deleteRun(second.getRun())));
    await syncInOrder(second, first, second);
    expect([first.getTotalCount(), second.getTotalCount()]).toEqual([9, 9]);
  });

  test('a tap after the clock moves back to an unloaded month keeps the stored count', async () => {
    first.countTaps(5);
    await first.syncAccount();
    first.services.clock.offsetMs = 365 * MS_PER_DAY;
    await first.relaunchApp();
    first.services.clock.offsetMs = 0;
    first.countTaps(1);
    await syncInOrder(first, second);
    expect(second.getTotalCount()).toBe(6);
  });

  test('an oversized local record does not block the others', async () => {
    first.dispatch(
      memoRecords.saveRecord({ ...SAMPLE_RECORDS.memoRecords, customText: 'a'.repeat(2 ** 21) }),
    );
    first.countTaps(3);
    await syncInOrder(first, second);
    expect([selectHasRejectedChanges(first.getState()), second.getTotalCount()]).toEqual([true, 3]);
  });

  test('a record that the server rejects is sent again only after a relaunch', async () => {
    first.dispatch(goals.saveRecord(SAMPLE_RECORDS.goals));
    first.proxy.beforeNextResponse = ({ body }) => body.rejections.push({ index: 0, reason: 'limit' });
    await syncInOrder(first, first);
    await first.relaunchApp();
    await first.syncAccount();
    expect(first.proxy.requests.map(({ body }) => body.changes.length)).toEqual([1, 0, 1]);
  });

  test('a malformed record from the server is not stored', async () => {
    first.countTaps(3);
    second.proxy.beforeNextResponse = ({ body }) =>
      body.changes.unshift({ collection: 'tallies', record: { ...SAMPLE_RECORDS.tallies, count: 'many' } });
    await syncInOrder(first, second);
    await second.relaunchApp();
    await second.dispatch(loadFullHistory());
    expect(second.getTotalCount()).toBe(3);
  });

  test("a captive portal's response acknowledges nothing", async () => {
    first.countTaps(3);
    const recordsBefore = first.getRecords();
    first.proxy.beforeNextResponse = (response) => (response.body = '<html></html>');
    await first.syncAccount();
    expect([first.getState().syncStatus.phase, first.getRecords()]).toEqual(['failed', recordsBefore]);
  });

  test('mute, text size and device coordinates are not sent', async () => {
    first.dispatch(settingsChanged({ adhanMuted: true, fontScale: 1.5 }));
    first.dispatch(prayerStatusChanged({ deviceRegion: { ...BERLIN, kind: 'device' } }));
    await first.syncAccount();
    expect(first.proxy.requests.map(({ body }) => body)).toEqual([{ cursor: 0, changes: [] }]);
  });
});

test('a record of every collection reaches a new phone whole', async () => {
  const { tallies: tally, ...records } = SAMPLE_RECORDS;
  const slices = Object.fromEntries(
    Object.entries(records).map(([name, record]) => [name, createRecordTable([record])]),
  );
  const newPhone = await createSignedInPhone();
  await syncInOrder(await createSignedInPhone({ slices, tallies: [tally] }), newPhone);

  const expected = Object.entries(SAMPLE_RECORDS).map(([name, record]) => [
    name,
    { [record.id]: markSynced(record) },
  ]);
  expect(newPhone.getRecords()).toEqual(Object.fromEntries(expected));
});

describe('a long history', () => {
  test('is uploaded in pages', async () => {
    const phone = await createSignedInPhone({ tallies: createHistory(1100) });
    await phone.syncAccount();
    expect(phone.proxy.requests.map(({ body }) => body.changes.length)).toEqual([500, 500, 100]);
  });

  test('pauses between pages when the user taps', async () => {
    const phone = await createSignedInPhone({ tallies: createHistory(600) });
    phone.proxy.beforeNextResponse = () => phone.countTaps(1);
    await phone.syncAccount();
    expect([phone.getState().syncStatus.phase, phone.proxy.requests.length]).toEqual(['paused', 1]);
  });

  test('is downloaded with at most two writes per month', async () => {
    const newPhone = await createSignedInPhone();
    const setItem = jest.spyOn(newPhone.services.storage, 'setItem');
    await syncInOrder(await createSignedInPhone({ tallies: createHistory(1600) }), newPhone);

    const monthKeys = setItem.mock.calls.map(([key]) => key).filter((key) => key.includes('/tallies/'));
    const writeCounts = monthKeys.map((key) => monthKeys.filter((otherKey) => otherKey === key).length);
    expect(Object.keys(newPhone.getRecords().tallies)).toHaveLength(1600);
    expect(Math.max(...writeCounts)).toBeLessThanOrEqual(2);
  });

  test('is complete after a kill at any write of its download', async () => {
    const oldPhone = await createSignedInPhone({
      tallies: createHistory(4),
      slices: { goals: createRecordTable([SAMPLE_RECORDS.goals]) },
    });
    const newPhone = await createSignedInPhone();
    const { storage, secureStorage } = newPhone.services;
    const snapshots = [];
    storage.setItem = async (key, value) => void snapshots.push([...storage.values.set(key, value)]);
    await syncInOrder(oldPhone, newPhone);
    await flushStorage(newPhone.store);

    expect(snapshots.length).toBeGreaterThan(5);
    for (const snapshot of snapshots) {
      const relaunchedPhone = await createPhone(
        {},
        { storage: createMemoryStorage(snapshot), secureStorage },
      );
      await relaunchedPhone.syncAccount();
      await relaunchedPhone.dispatch(loadFullHistory());
      expect(relaunchedPhone.getRecords()).toEqual(oldPhone.getRecords());
    }
  });

  test('is neither loaded nor sent by a routine sync', async () => {
    const phone = await createSignedInPhone({ tallies: createHistory(50) });
    phone.countTaps(1);
    await phone.syncAccount();
    await phone.relaunchApp();
    phone.countTaps(1);
    await phone.syncAccount();

    expect(phone.proxy.requests.at(-1).body.changes).toMatchObject([{ record: { count: 2 } }]);
    expect([phone.getState().syncStatus.phase, selectIsHistoryLoaded(phone.getState())]).toEqual([
      'idle',
      false,
    ]);
  });

  test('uploads the delete of an old session after a relaunch', async () => {
    const tallies = createHistory(50);
    const phone = await createSignedInPhone({ tallies });
    await phone.syncAccount();
    phone.dispatch(deleteRun(tallies.at(-1)));
    await phone.relaunchApp();
    await phone.syncAccount();
    expect(phone.proxy.requests.at(-1).body.changes).toMatchObject([
      { record: { id: tallies.at(-1).id, deleted: true } },
    ]);
  });

  test('keeps the rest of an unloaded month when one of its tallies arrives', async () => {
    const tallies = createHistory(50);
    const [first, second] = [await createSignedInPhone({ tallies }), await createSignedInPhone()];
    await syncInOrder(first, second);
    await second.relaunchApp();
    first.dispatch(deleteRun(tallies.at(-9)));
    await syncInOrder(first, second);
    expect(second.getRecords()).toEqual(first.getRecords());
  });
});
