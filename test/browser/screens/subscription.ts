import { addSubscription, createMemoRecord, createMemoSeed, TODAY } from '../../support/memoSeed';
import { createSessionHistory } from '../../support/seedData';

const seedData = addSubscription({
  ...createMemoSeed([
    createMemoRecord('surah', '112', { level: 3, reviewCounts: { 2026: 14 } }),
    createMemoRecord('surah', '67', { level: 1, reviewCounts: { 2026: 9 } }),
    createMemoRecord('ashir', '2:255', { level: 3, reviewCounts: { 2026: 17 } }),
  ]),
  // The filter leaves days without a count, and months of different totals.
  tallies: createSessionHistory(1800, 360, TODAY).filter(
    (_, index) => Math.sin(index * index) < Math.sin(index / 170) * 0.7,
  ),
});

function showPreviousYear({ page, t }) {
  return page.getByRole('button', { name: t('subscription:statistics.previousYear') }).click();
}

export const subscriptionScreens = [
  { name: 'subscription-paywall', path: '/plus?limit=memorisation' },
  {
    name: 'subscription-paywall-error',
    path: '/statistics',
    seedData: { dev: { storeStatus: 'refusing' } },
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('subscription:upgrade') }).click();
      await page.getByRole('button', { name: t('subscription:purchase') }).click();
    },
  },
  { name: 'subscription-locked', path: '/statistics' },
  { name: 'subscription-statistics', path: '/statistics', seedData, prepare: showPreviousYear },
  {
    name: 'subscription-month',
    path: '/statistics',
    seedData,
    async prepare({ page, t }) {
      await showPreviousYear({ page, t });
      await page.getByRole('button', { name: /Ağustos|أغسطس/ }).click();
    },
  },
  {
    name: 'subscription-summary',
    path: '/statistics',
    seedData,
    async prepare({ page, t }) {
      await showPreviousYear({ page, t });
      await page.getByRole('button', { name: t('subscription:summary.open') }).click();
    },
  },
];
