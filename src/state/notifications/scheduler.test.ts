import { createNotificationFixture } from '../../../test/support/fakeNotifications';
import { relaunchStore } from '../../../test/support/fakeServices';
import { createSeedCalendar } from '../../../test/support/prayerSeed';
import { listDistricts } from '../../content/regions';
import { MS_PER_DAY } from '../../domain/dates';
import { getDefaultPrayerAlert } from '../../domain/notifications/records';
import { getTimes } from '../../domain/prayer/getTimes';
import { toTimestamp } from '../../domain/prayer/timeZone';
import { PRAYER_NAMES } from '../../domain/prayer/types';
import { calendarStored } from '../prayer/calendars';
import { setListedRegion } from '../prayer/regionActions';
import { requestNotificationPermission } from './permission';
import { prayerAlerts } from './records';
import { syncNotifications } from './scheduler';
import { sendTestNotification } from './testNotification';

const countScheduleCalls = ({ calls }) => calls.filter((call) => call.startsWith('schedule')).length;

async function createSyncedFixture(platform, permissions = {}) {
  const fixture = await createNotificationFixture({ platform });
  Object.assign(fixture.permissions, permissions);
  await fixture.store.dispatch(syncNotifications());
  fixture.scheduler.calls.length = 0;
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

test('three overlapping runs and a move to Ankara leave one future entry per prayer, all Ankara’s', async () => {
  const { store, scheduler, services } = await createNotificationFixture();
  const ankara = listDistricts('06').find(({ name }) => name.tr === 'Çankaya');
  store.dispatch(calendarStored(createSeedCalendar(ankara, '2027-01-01', 30)));

  const runs = [store.dispatch(syncNotifications())];
  while (countScheduleCalls(scheduler) < 10) await Promise.resolve();
  runs.push(store.dispatch(syncNotifications()));
  services.clock.timestamp = Date.parse('2027-01-07T16:30+03:00');
  store.dispatch(setListedRegion(ankara));
  await Promise.all([...runs, store.dispatch(syncNotifications())]);

  const entries = (await scheduler.listPending()).filter(({ kind }) => kind === 'prayer');
  expect(entries).toHaveLength(35);
  for (const { id, body, trigger } of entries) {
    const [, date, prayer] = id.split('/');
    expect(body).toContain('Ankara');
    expect(trigger.timestamp).toBe(toTimestamp(date, getTimes(ankara, date)[prayer], ankara.tz));
    expect(trigger.timestamp).toBeGreaterThan(services.clock.now());
  }
});

test.each(['ios', 'android'])('an unchanged plan makes no calls on %s', async (platform) => {
  const { store, scheduler, services } = await createSyncedFixture(platform);
  services.clock.timestamp += 60_000;
  await store.dispatch(syncNotifications());
  expect(scheduler.calls).toEqual([]);
});

test.each([
  ['ios', 0],
  ['android', 151],
])('a cold start on %s schedules %i entries again', async (platform, expectedCount) => {
  const { store, scheduler, services } = await createSyncedFixture(platform);
  await (await relaunchStore(store, services)).dispatch(syncNotifications());
  expect(countScheduleCalls(scheduler)).toBe(expectedCount);
});

test('granting exact alarms schedules every entry again', async () => {
  const { store, scheduler, permissions } = await createSyncedFixture('android', { hasExactAlarms: false });
  permissions.hasExactAlarms = true;
  await store.dispatch(syncNotifications());
  expect(countScheduleCalls(scheduler)).toBe(151);
});

test('the iOS list never exceeds its limit while a full plan is replaced', async () => {
  const { store, scheduler, services } = await createNotificationFixture();
  for (const id of PRAYER_NAMES) {
    store.dispatch(prayerAlerts.saveRecord({ ...getDefaultPrayerAlert(id), beforeEndMinutes: 20 }));
  }
  await store.dispatch(syncNotifications());
  services.clock.timestamp += 3 * MS_PER_DAY;
  await store.dispatch(syncNotifications());
  expect(scheduler.peakPendingCount).toBe(63);
});

test('one rejected entry does not prevent the others', async () => {
  const { store, scheduler } = await createNotificationFixture();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('The timestamp has passed'));
  await store.dispatch(syncNotifications());
  expect(await scheduler.listPending()).toHaveLength(35);
});

test('the run after a failed one schedules the whole plan', async () => {
  const { store, scheduler } = await createNotificationFixture();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(scheduler, 'listPending').mockRejectedValueOnce(new Error('Service unavailable'));
  await store.dispatch(syncNotifications());
  await store.dispatch(syncNotifications());
  expect(await scheduler.listPending()).toHaveLength(36);
});

test('nothing is scheduled without permission', async () => {
  const { scheduler } = await createSyncedFixture('ios', { notifications: 'blocked' });
  expect(await scheduler.listPending()).toEqual([]);
});

test('granting the prompt schedules the plan', async () => {
  const { store, scheduler } = await createSyncedFixture('ios', { notifications: 'requestable' });
  await store.dispatch(requestNotificationPermission());
  await new Promise(setImmediate);
  expect(await scheduler.listPending()).toHaveLength(36);
});

test('a run leaves the test notification pending', async () => {
  const { store, scheduler } = await createSyncedFixture('ios');
  await store.dispatch(sendTestNotification());
  await store.dispatch(syncNotifications());
  expect(scheduler.calls).toEqual(['schedule test']);
});

test('the test notification is refused without permission', async () => {
  const { store } = await createSyncedFixture('ios', { notifications: 'blocked' });
  expect(await store.dispatch(sendTestNotification())).toBe(false);
});
