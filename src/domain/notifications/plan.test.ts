import fc from 'fast-check';
import { createReminder } from '../../../test/support/reminderSeed';
import { listDates, MS_PER_DAY, MS_PER_HOUR } from '../dates';
import { PRAYER_NAMES } from '../prayer/types';
import { findDueAdhan, planNotifications } from './plan';
import { ALERT_MODES, getDefaultPrayerAlert } from './records';
import { getTriggerTimestamp } from './schedule';
import { joinTime } from './timeOfDay';

const NOW = Date.parse('2027-01-07T12:00+03:00');
const TIMES = {
  imsak: '06:50',
  sunrise: '08:22',
  dhuhr: '13:15',
  asr: '15:37',
  maghrib: '17:58',
  isha: '19:24',
};
const getContent = () => ({ title: '', body: '', path: '' });

function createCalendar({ times = TIMES, missingDate = '', timeZone = 'Europe/Istanbul' } = {}) {
  return {
    timeZone,
    getDays: (from, dayCount) =>
      listDates(from, dayCount)
        .filter((date) => date !== missingDate)
        .map((date) => ({ date, ...times })),
  };
}

function createAlerts(fields = {}) {
  return PRAYER_NAMES.map((id) => ({ ...getDefaultPrayerAlert(id), ...fields }));
}

function createInput(overrides = {}) {
  return {
    now: NOW,
    deviceTimeZone: 'Europe/Istanbul',
    calendar: createCalendar(),
    isAdhanMuted: false,
    hasAdhanRecording: true,
    prayerAlerts: createAlerts(),
    dailyAlerts: [],
    reminders: [],
    content: {
      getPrayerContent: getContent,
      getBeforeEndContent: getContent,
      getDailyContent: getContent,
      getReminderContent: getContent,
      getOpenAppContent: getContent,
    },
    ...overrides,
  };
}

function listEntries(kind, overrides, platform = 'ios') {
  return planNotifications(createInput(overrides), platform).filter((entry) => entry.kind === kind);
}

function findTimestamp(id, overrides) {
  return planNotifications(createInput(overrides), 'ios').find((entry) => entry.id === id)?.trigger.timestamp;
}

describe('prayer times', () => {
  test.each([
    ['ios', 35],
    ['android', 150],
  ])('%s gets %i adhans', (platform, expectedCount) => {
    expect(listEntries('prayer', {}, platform)).toHaveLength(expectedCount);
  });

  test.each([
    ['by default', {}, 'adhan'],
    ['when muted', { isAdhanMuted: true }, 'silent'],
    ['as plain notifications', { prayerAlerts: createAlerts({ mode: 'notification' }) }, 'prayer'],
    ['without a recording', { hasAdhanRecording: false }, 'prayer'],
  ])('use one channel %s', (_name, overrides, expectedChannel) => {
    const channels = new Set(listEntries('prayer', overrides).map(({ channel }) => channel));
    expect([...channels]).toEqual([expectedChannel]);
  });

  test('nothing is planned when all are off', () => {
    expect(planNotifications(createInput({ prayerAlerts: createAlerts({ mode: 'off' }) }), 'ios')).toEqual(
      [],
    );
  });

  test('a day without times gets no adhan', () => {
    const entries = listEntries('prayer', { calendar: createCalendar({ missingDate: '2027-01-09' }) });
    expect(entries.filter(({ id }) => id.includes('2027-01-09'))).toEqual([]);
    expect(entries).toHaveLength(30);
  });

  test('an offset moves the notification', () => {
    const timestamp = findTimestamp('prayer/2027-01-07/dhuhr', {
      prayerAlerts: createAlerts({ offsetMinutes: -10 }),
    });
    expect(timestamp).toBe(Date.parse('2027-01-07T13:05+03:00'));
  });

  test('follow the region’s zone, not the device’s', () => {
    const timestamp = findTimestamp('prayer/2027-01-07/dhuhr', { deviceTimeZone: 'America/New_York' });
    expect(timestamp).toBe(Date.parse('2027-01-07T13:15+03:00'));
  });

  test('yesterday’s isha is planned when it falls after midnight', () => {
    const timestamp = findTimestamp('prayer/2027-01-06/isha', {
      now: Date.parse('2027-01-07T00:05+03:00'),
      calendar: createCalendar({ times: { ...TIMES, isha: '00:20' } }),
    });
    expect(timestamp).toBe(Date.parse('2027-01-07T00:20+03:00'));
  });

  test.each([
    ['13:15', 'prayer/2027-01-07/dhuhr'],
    ['13:16', undefined],
    [TIMES.sunrise, undefined],
  ])('the adhan due at %s is %s', (time, expectedId) => {
    expect(findDueAdhan(createInput({ now: Date.parse(`2027-01-07T${time}+03:00`) }))?.id).toBe(expectedId);
  });
});

test.each([
  ['the morning prayer, before sunrise', 'imsak', 30, '2027-01-08T07:52'],
  ['isha, before the next imsak', 'isha', 30, '2027-01-09T06:20'],
  ['a short prayer time, at its start', 'maghrib', 90, '2027-01-08T17:58'],
])('the before-end reminder fires for %s', (_name, prayer, beforeEndMinutes, expected) => {
  const timestamp = findTimestamp(`before-end/2027-01-08/${prayer}`, {
    prayerAlerts: createAlerts({ beforeEndMinutes }),
  });
  expect(timestamp).toBe(Date.parse(`${expected}+03:00`));
});

describe('reminders', () => {
  test('each weekday is one weekly repeat', () => {
    const entries = listEntries('reminder', { reminders: [createReminder(1, { days: [5, 0] })] });
    expect(entries.map(({ trigger }) => trigger)).toMatchObject([
      { type: 'weekly', weekday: 5 },
      { type: 'weekly', weekday: 0 },
    ]);
  });

  test('all seven days are one daily repeat, which needs no request to open the app', () => {
    const plan = planNotifications(createInput({ calendar: null, reminders: [createReminder(1)] }), 'ios');
    expect(plan.map(({ trigger }) => trigger.type)).toEqual(['daily']);
  });

  test('a disabled one is not planned', () => {
    expect(listEntries('reminder', { reminders: [createReminder(1, { enabled: false })] })).toEqual([]);
  });

  test('Android stays under 500 alarms with 100 of them', () => {
    const reminders = Array.from({ length: 100 }, (_, index) =>
      createReminder(index, { days: [1, 2, 3, 4, 5] }),
    );
    expect(planNotifications(createInput({ reminders }), 'android')).toHaveLength(480);
  });
});

describe('any iOS plan', () => {
  const times = fc.record({ hour: fc.nat(23), minute: fc.nat(59) }).map(joinTime);
  const schedules = fc.record({ time: times, days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }) });
  const createAlertArbitrary = (id) =>
    fc.record({
      id: fc.constant(id),
      mode: fc.constantFrom(...ALERT_MODES),
      offsetMinutes: fc.integer({ min: -60, max: 60 }),
      beforeEndMinutes: fc.nat(90),
    });
  const inputs = fc
    .record({
      now: fc.integer({ min: NOW, max: NOW + 365 * MS_PER_DAY }),
      deviceTimeZone: fc.constantFrom('Europe/Istanbul', 'Europe/Berlin', 'Pacific/Auckland'),
      prayerAlerts: fc.tuple(...PRAYER_NAMES.map(createAlertArbitrary)),
      dailyAlerts: times.map((time) => ['verse', 'hadith'].map((id) => ({ id, time, enabled: true }))),
      reminders: fc
        .array(schedules, { maxLength: 16, size: 'max' })
        .map((list) => list.map((schedule, index) => createReminder(index, schedule))),
    })
    .map(createInput);

  /** Android's limit is never reached by these inputs, so its plan shows what iOS had to omit. */
  function assertForEveryPlan(checkPlan) {
    const property = fc.property(inputs, (input) => {
      const listTimedEntries = (platform) =>
        planNotifications(input, platform).map((entry) => ({
          ...entry,
          hoursAhead: (getTriggerTimestamp(entry.trigger, input.now) - input.now) / MS_PER_HOUR,
        }));
      const plan = listTimedEntries('ios');
      const omitted = listTimedEntries('android').filter(({ id }) => !plan.some((entry) => entry.id === id));
      checkPlan(plan, omitted);
    });
    fc.assert(property, { numRuns: 40 });
  }

  test('leaves one of the 64 slots for the test notification', () => {
    assertForEveryPlan((plan) => expect(plan.length).toBeLessThan(64));
  });

  test('has unique ids', () => {
    assertForEveryPlan((plan) => expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length));
  });

  test('has nothing in the past', () => {
    assertForEveryPlan((plan) => expect(plan.filter(({ hoursAhead }) => hoursAhead <= 0)).toEqual([]));
  });

  test('omits nothing from the next 48 hours', () => {
    assertForEveryPlan((_plan, omitted) =>
      expect(omitted.filter(({ hoursAhead }) => hoursAhead <= 48)).toEqual([]),
    );
  });

  test('omits a prayer time of the week only after every other entry beyond 48 hours', () => {
    assertForEveryPlan((plan, omitted) => {
      const omitsPrayer = omitted.some(({ kind, hoursAhead }) => kind === 'prayer' && hoursAhead <= 7 * 24);
      const keepsOther = plan
        .slice(0, -1)
        .some(({ kind, hoursAhead }) => kind !== 'prayer' && hoursAhead > 48);
      expect(omitsPrayer && keepsOther).toBe(false);
    });
  });

  test('ends by asking the user to open the app', () => {
    assertForEveryPlan((plan) =>
      expect(plan.sort((a, b) => b.hoursAhead - a.hoursAhead)[0].kind).toBe('openApp'),
    );
  });
});
