import { hasAdhanRecording } from '../../../src/content/adhan';
import { getTimes } from '../../../src/domain/prayer/getTimes';
import { createPrayerSlices, USKUDAR } from '../../support/prayerSeed';
import { createReminder, FRIDAY_REMINDER, MONDAY_ROUTINE } from '../../support/reminderSeed';
import { createRecordTable } from '../../support/seedData';

const seedData = {
  slices: {
    ...createPrayerSlices(),
    reminders: createRecordTable([
      MONDAY_ROUTINE,
      FRIDAY_REMINDER,
      createReminder(1, { title: 'Yatmadan önce Mülk', time: '22:45', enabled: false }),
    ]),
    dailyAlerts: createRecordTable([{ id: 'verse', enabled: true, time: '09:00' }]),
    prayerAlerts: createRecordTable([
      { id: 'imsak', mode: 'adhan', offsetMinutes: -10, beforeEndMinutes: 30 },
      { id: 'dhuhr', mode: 'notification', offsetMinutes: 0, beforeEndMinutes: 0 },
      { id: 'isha', mode: 'off', offsetMinutes: 0, beforeEndMinutes: 0 },
    ]),
  },
};

const pressButton =
  (key) =>
  ({ page, t }) =>
    page.getByRole('button', { name: t(key) }).click();

export const remindersScreens = [
  { name: 'reminders-list', path: '/reminders', seedData },
  { name: 'reminders-empty', path: '/reminders', seedData: { dev: { notificationPermission: 'blocked' } } },
  { name: 'reminders-editor', path: '/reminders/edit', prepare: pressButton('common:save') },
  { name: 'reminders-routine-editor', path: `/reminders/edit?id=${MONDAY_ROUTINE.id}`, seedData },
  {
    name: 'reminders-time-picker',
    path: '/reminders/edit',
    prepare: pressButton('notifications:editor.changeTime'),
  },
  {
    name: 'reminders-opt-in',
    path: '/onboarding/notifications',
    seedData: { ...seedData, dev: { notificationPlatform: 'android' } },
  },
  {
    name: 'reminders-routines-section',
    path: '/dhikr',
    seedData,
    prepare: ({ page }) => page.getByText(MONDAY_ROUTINE.title).scrollIntoViewIfNeeded(),
  },
  { name: 'reminders-adhan', path: '/adhan', seedData },
  { name: 'reminders-prayer-alert', path: '/adhan', seedData, prepare: pressButton('prayer:prayers.imsak') },
  {
    name: 'reminders-adhan-playing',
    path: `/routines/${MONDAY_ROUTINE.id}`,
    seedData,
    async prepare({ page, app }) {
      await page.waitForFunction(() => globalThis.virdDev.pendingNotifications.get().length > 0);
      await app.setClock(`2027-01-07T${getTimes(USKUDAR, '2027-01-07').asr}:01+03:00`);
      if (hasAdhanRecording()) await page.getByTestId('adhan-bar').waitFor();
    },
  },
];
