import { createMemoRecord, createMemoSeed } from '../../support/memoSeed';

const seedData = createMemoSeed([
  createMemoRecord('surah', '112', {
    level: 1,
    intervalDays: 3,
    ease: 2.7,
    goodStreak: 2,
    reviewCounts: { 2026: 7 },
  }),
  createMemoRecord('juz', '30', { level: 3, intervalDays: 21, dueDate: '2027-01-05' }),
  createMemoRecord('ashir', '2:255', { level: 2, dueDate: '2027-01-19' }),
  createMemoRecord('custom', 'yunus', {
    active: false,
    level: 1,
    customTitle: 'İlim ilim bilmektir',
    customText: 'İlim ilim bilmektir\nİlim kendin bilmektir\nSen kendini bilmezsin\nYa nice okumaktır',
  }),
]);

export const memorisationScreens = [
  { name: 'memorisation-empty', path: '/memorisation' },
  { name: 'memorisation-list', path: '/memorisation', seedData },
  {
    name: 'memorisation-options',
    path: '/memorisation',
    seedData,
    prepare: ({ page }) => page.getByTestId('memo-record-surah:112').getByRole('button').last().click(),
  },
  {
    name: 'memorisation-picker',
    path: '/memorisation/add',
    seedData,
    prepare: ({ page, t }) => page.getByRole('radio', { name: t('memorisation:sources.ashir') }).click(),
  },
  { name: 'memorisation-preview', path: '/memorisation/add?source=ashir&ref=59:22-24' },
  { name: 'memorisation-custom', path: '/memorisation/custom' },
  { name: 'memorisation-review', path: '/memorisation/review/surah:112', seedData },
  { name: 'memorisation-juz', path: '/memorisation/review/juz:30', seedData },
  { name: 'memorisation-practice', path: '/memorisation/review/ashir:2:255', seedData },
  {
    name: 'memorisation-result',
    path: '/memorisation/review/surah:112',
    seedData,
    prepare: ({ page }) => page.getByTestId('grade-good').click(),
  },
];
