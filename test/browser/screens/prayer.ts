import { BERLIN, createPrayerSlices } from '../../support/prayerSeed';
import { createTally } from '../../support/seedData';

const slices = createPrayerSlices();

export const prayerScreens = [
  { name: 'home', path: '/', seedData: { slices } },
  {
    name: 'home-ramadan-holy-night',
    path: '/',
    seedData: {
      now: '2027-03-05T16:10:00+03:00',
      slices: { ...slices, counterStatus: { lastDhikrId: 'dua:subhanallah' } },
      tallies: [createTally({ dhikrId: 'dua:subhanallah', date: '2027-03-05', count: 21 })],
    },
  },
  { name: 'home-no-region', path: '/' },
  {
    name: 'home-connect-once',
    path: '/',
    seedData: {
      slices: {
        ...createPrayerSlices({ dayCount: 0 }),
        prayerStatus: { confirmedTimeZone: 'Europe/Istanbul' },
      },
      dev: { timeZone: 'Europe/Berlin' },
    },
    prepare: ({ page, t }) => page.getByText(t('prayer:missing.unreachable.title')).waitFor(),
  },
  { name: 'prayer-month', path: '/times', seedData: { slices, now: '2027-01-19T12:00+03:00' } },
  { name: 'prayer-settings', path: '/prayer-settings', seedData: { slices } },
  {
    name: 'prayer-method',
    path: '/prayer-settings',
    seedData: { slices: createPrayerSlices({ region: BERLIN }) },
    prepare: ({ page, t }) => page.getByRole('button', { name: t('prayer:settings.method') }).click(),
  },
  { name: 'prayer-provinces', path: '/region' },
  { name: 'prayer-districts', path: '/region/34', seedData: { slices } },
  { name: 'prayer-cities', path: '/region?failure=denied' },
  { name: 'onboarding-language', path: '/onboarding' },
  { name: 'onboarding-location', path: '/onboarding/location', seedData: { slices } },
  {
    name: 'onboarding-notifications',
    path: '/onboarding/notifications',
    seedData: { slices, dev: { notificationPermission: 'requestable' } },
  },
];
