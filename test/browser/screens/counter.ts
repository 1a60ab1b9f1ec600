import { createRecordTable, createTally } from '../../support/seedData';

const TODAY = '2027-01-07';

function seedCount(dhikrId, count) {
  return { tallies: [createTally({ dhikrId, date: TODAY, count })] };
}

const pressButton =
  (key) =>
  ({ page, t }) =>
    page.getByRole('button', { name: t(key), exact: true }).click();

export const counterScreens = [
  { name: 'counter', path: '/counter/dua/subhanallah', seedData: seedCount('dua:subhanallah', 21) },
  { name: 'counter-free', path: '/counter/free?target=11', seedData: seedCount('free:', 4) },
  {
    name: 'counter-long-text',
    path: '/counter/dua/salat-i-tefriciye',
    seedData: seedCount('dua:salat-i-tefriciye', 1260),
  },
  { name: 'counter-surah', path: '/counter/surah/36?target=41', seedData: seedCount('surah:36', 3) },
  {
    name: 'counter-completion',
    path: '/counter/dua/subhanallah',
    seedData: {
      slices: { goals: createRecordTable([{ id: 'dua:subhanallah', daily: true, order: 0 }]) },
      tallies: ['2027-01-05', '2027-01-06', TODAY].map((date) =>
        createTally({ dhikrId: 'dua:subhanallah', date, count: 33 }),
      ),
    },
  },
  { name: 'counter-options', path: '/counter/name/33', prepare: pressButton('counter:options.title') },
  { name: 'counter-target', path: '/counter/name/33', prepare: pressButton('counter:target.label') },
  { name: 'counter-reset', path: '/counter/name/33', prepare: pressButton('counter:reset.label') },
  { name: 'counter-dimmed', path: '/counter/name/33', prepare: pressButton('counter:dimmed.enter') },
  {
    name: 'counter-sequence',
    path: `/sequence/tesbihat?prayer=dhuhr&date=${TODAY}`,
    async prepare(context) {
      for (let stepIndex = 0; stepIndex < 6; stepIndex += 1)
        await pressButton('counter:sequence.skip')(context);
      await context.page.getByTestId('counter-pad').click({ clickCount: 21 });
    },
  },
  { name: 'not-found', path: '/no/such/page' },
];
