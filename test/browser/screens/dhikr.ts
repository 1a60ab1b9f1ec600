import { createCounterSlices, createStreakTallies } from '../../support/dhikrSeed';
import { createSessionHistory, createTally } from '../../support/seedData';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';
const TEFRICIYE_RUN = { dhikrId: 'dua:salat-i-tefriciye', runKey: '2027-01-05' };
const NAMED_DHIKR = { dhikrId: 'free:annemicinyasafi', label: 'Annem için Yâ Şâfî' };

const COUNTERS = [
  { id: 'dua:estagfirullah', target: 100, runKey: TODAY, goal: 'daily' },
  { id: 'dua:salavat', target: 100, runKey: TODAY, goal: 'daily' },
  { id: 'surah:112', target: 11, runKey: TODAY, goal: 'daily' },
  { id: 'name:31', target: 129, runKey: TODAY, goal: 'once' },
  { id: TEFRICIYE_RUN.dhikrId, target: 4444, runKey: TEFRICIYE_RUN.runKey },
  { id: NAMED_DHIKR.dhikrId, label: NAMED_DHIKR.label, target: 391, runKey: TODAY },
];

const seedData = {
  slices: { ...createCounterSlices(COUNTERS), counterStatus: { lastDhikrId: TEFRICIYE_RUN.dhikrId } },
  tallies: [
    ...createSessionHistory(300, 100, TODAY),
    ...createStreakTallies('dua:estagfirullah', 100, 12, TODAY),
    ...createStreakTallies('dua:salavat', 100, 5, YESTERDAY),
    createTally({ dhikrId: 'dua:salavat', date: TODAY, count: 45 }),
    createTally({ dhikrId: 'surah:112', date: TODAY, count: 3 }),
    createTally({ dhikrId: 'surah:112', date: YESTERDAY, count: 7 }),
    createTally({ ...NAMED_DHIKR, date: TODAY, count: 120 }),
    createTally({ ...TEFRICIYE_RUN, date: '2027-01-05', count: 820 }),
    createTally({ ...TEFRICIYE_RUN, date: TODAY, count: 440 }),
  ],
};

export const dhikrScreens = [
  { name: 'dhikr-counters', path: '/dhikr', seedData },
  { name: 'dhikr-first-use', path: '/dhikr' },
  {
    name: 'dhikr-reorder-goals',
    path: '/dhikr',
    seedData,
    prepare: ({ page, t }) => page.getByRole('button', { name: t('dhikr:goals.manage') }).click(),
  },
  {
    name: 'dhikr-record',
    path: '/named-dhikrs',
    seedData,
    prepare: ({ page, t }) => page.getByRole('button', { name: t('dhikr:free.record') }).click(),
  },
  { name: 'dhikr-names', path: '/dhikr?section=names' },
  { name: 'dhikr-report', path: '/dhikr?section=report', seedData },
  { name: 'dhikr-totals', path: '/dhikr-totals', seedData },
  { name: 'dhikr-history', path: '/history', seedData },
  { name: 'dhikr-goal-picker', path: '/goal' },
  { name: 'dhikr-goal-editor', path: '/goal?dhikrId=dua:salavat', seedData },
];
