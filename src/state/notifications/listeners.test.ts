import { createNotificationFixture } from '../../../test/support/fakeNotifications';
import { BERLIN, createPrayerSlices, createSeedCalendar, USKUDAR } from '../../../test/support/prayerSeed';
import { MONDAY_ROUTINE } from '../../../test/support/reminderSeed';
import { createRecordTable } from '../../../test/support/seedData';
import { getDefaultPrayerAlert } from '../../domain/notifications/records';
import { incrementRun } from '../counter/runActions';
import { calendarStored } from '../prayer/calendars';
import { setListedRegion } from '../prayer/regionActions';
import { settingsChanged } from '../settings';
import { startNotificationListeners } from './listeners';
import { prayerAlerts, reminders } from './records';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function startFixture(slices = {}) {
  const fixture = await createNotificationFixture({
    slices: { reminders: createRecordTable([MONDAY_ROUTINE]), ...slices },
  });
  async function listPending(kind) {
    await jest.advanceTimersByTimeAsync(0);
    return (await fixture.scheduler.listPending()).filter((entry) => entry.kind === kind);
  }
  startNotificationListeners(fixture.store, fixture.services);
  await jest.advanceTimersByTimeAsync(0);
  return { ...fixture, listPending };
}

test.each([
  ['muting', settingsChanged({ adhanMuted: true }), { channel: 'silent' }],
  ['a new language', settingsChanged({ language: 'ar' }), { title: expect.stringContaining('حان وقت صلاة') }],
  ['a new region', setListedRegion(BERLIN), { body: expect.stringContaining('Berlin') }],
])('%s updates every scheduled adhan', async (_name, action, expectedFields) => {
  const { store, listPending } = await startFixture();
  store.dispatch(action);
  expect(await listPending('prayer')).toMatchObject(Array(35).fill(expectedFields));
});

test('a new edition updates every scheduled daily verse', async () => {
  const { store, listPending } = await startFixture({
    dailyAlerts: createRecordTable([{ id: 'verse', enabled: true, time: '09:00' }]),
  });
  store.dispatch(settingsChanged({ meaningEdition: 'rowwad' }));
  expect(await listPending('daily')).toMatchObject(
    Array(7).fill({ body: expect.stringContaining('Rowwad') }),
  );
});

test('a downloaded calendar is scheduled', async () => {
  const { store, listPending } = await startFixture(createPrayerSlices({ dayCount: 0 }));
  store.dispatch(calendarStored(createSeedCalendar(USKUDAR, '2027-01-07', 30)));
  expect(await listPending('prayer')).toHaveLength(35);
});

test('a prayer that sync turns off is cancelled', async () => {
  const { store, listPending } = await startFixture();
  const record = { ...getDefaultPrayerAlert('asr'), mode: 'off', updatedAt: 2, deleted: false };
  store.dispatch(prayerAlerts.recordsReplaced([record]));
  expect(await listPending('prayer')).toHaveLength(28);
});

test('a routine that sync deletes is cancelled', async () => {
  const { store, listPending } = await startFixture();
  expect(await listPending('reminder')).toHaveLength(1);
  store.dispatch(reminders.recordsReplaced([{ ...MONDAY_ROUTINE, updatedAt: 2, deleted: true }]));
  expect(await listPending('reminder')).toEqual([]);
});

test('a return to the foreground extends the plan', async () => {
  const { services, listPending } = await startFixture();
  services.clock.timestamp = Date.parse('2027-01-10T12:00+03:00');
  services.lifecycle.setForeground(true);
  expect((await listPending('prayer')).at(-1).id).toBe('prayer/2027-01-17/imsak');
});

test('a change of time zone in the foreground reschedules within a minute', async () => {
  const { services, listPending } = await startFixture();
  services.clock.getTimeZone = () => 'Europe/Berlin';
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await listPending('reminder')).toMatchObject([{ trigger: { timeZone: 'Europe/Berlin' } }]);
});

test('a device zone that the runtime rejects falls back to its offset', async () => {
  const { services, listPending } = await startFixture();
  services.clock.getTimeZone = () => 'Unknown/Zone';
  services.lifecycle.setForeground(true);
  const [{ trigger }] = await listPending('reminder');
  expect(trigger.timeZone).toMatch(/^(UTC|[+-]\d\d:\d\d)$/);
});

test('a counter tap starts no run', async () => {
  const { store, scheduler } = await startFixture();
  const listPending = jest.spyOn(scheduler, 'listPending');
  store.dispatch(incrementRun({ dhikrId: 'free:', label: '', target: 33, runKey: '2027-01-07' }));
  await jest.advanceTimersByTimeAsync(0);
  expect(listPending).not.toHaveBeenCalled();
});
