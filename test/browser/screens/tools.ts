import { createPrayerSlices } from '../../support/prayerSeed';
import { createRecordTable } from '../../support/seedData';

const slices = {
  ...createPrayerSlices(),
  qada: createRecordTable([
    { id: 'imsak', owed: 1240, completed: 586 },
    { id: 'dhuhr', owed: 412, completed: 683 },
    { id: 'asr', owed: 530, completed: 565 },
    { id: 'maghrib', owed: 0, completed: 365 },
    { id: 'isha', owed: 870, completed: 225 },
    { id: 'witr', owed: 870, completed: 225 },
  ]),
};

export const toolsScreens = [
  { name: 'tools-qada', path: '/qada', seedData: { slices } },
  {
    name: 'tools-qada-edit',
    path: '/qada',
    prepare: ({ page }) => page.getByTestId('qada-imsak').getByRole('button').first().click(),
  },
  {
    name: 'tools-qada-span',
    path: '/qada/span',
    prepare: ({ page, t }) => page.getByRole('button', { name: t('tools:span.add') }).click(),
  },
  { name: 'tools-qibla', path: '/qibla', seedData: { slices, dev: { heading: 152 } } },
  { name: 'tools-qibla-denied', path: '/qibla', seedData: { slices, dev: { locationPermission: 'denied' } } },
  { name: 'tools-hijri-calendar', path: '/hijri-calendar', seedData: { slices } },
  { name: 'tools-ramadan', path: '/ramadan', seedData: { slices, now: '2027-02-26T15:12:51+03:00' } },
  {
    name: 'tools-voluntary-prayers',
    path: '/voluntary-prayers',
    seedData: { slices, now: '2027-01-07T11:12:00+03:00' },
  },
  { name: 'tools-voluntary-prayer', path: '/voluntary-prayers/awwabin', seedData: { slices } },
  { name: 'tools-kerahat', path: '/kerahat', seedData: { slices, now: '2027-01-07T17:20:00+03:00' } },
  { name: 'tools-widgets', path: '/widgets', seedData: { slices } },
];
