import { FREE_ENTITLEMENT } from '../../../src/domain/entitlement';
import { addSession } from '../../support/accountSeed';
import { createTally } from '../../support/seedData';

const SESSION = { token: 'token', account: { id: 'first', email: 'okuyucu.uzun.adres@example.com' } };
const OTHER_SESSION = { token: 'token', account: { id: 'second', email: 'okuyucu@example.com' } };
const SIGNED_IN_SEED = addSession(
  { slices: { account: { lastSyncedAt: Date.parse('2027-01-05T21:40+03:00') } } },
  SESSION,
);

function pressButton({ page, t }, key) {
  return page.getByRole('button', { name: t(key) }).click();
}

async function openCodeStep({ page, t }) {
  await page.route('**/auth/sign-in', (route) => route.fulfill({ json: OTHER_SESSION }));
  await page.getByLabel(t('account:email.label')).fill(OTHER_SESSION.account.email);
  await pressButton({ page, t }, 'account:email.submit');
  await page.getByLabel(t('account:code.label')).fill('4821');
}

export const accountScreens = [
  { name: 'account-guest', path: '/account' },
  {
    name: 'account-synced',
    path: '/account',
    seedData: SIGNED_IN_SEED,
    async prepare({ page, t }) {
      const json = { cursor: 0, hasMore: false, changes: [], rejections: [], entitlement: FREE_ENTITLEMENT };
      await page.route('**/sync', (route) => route.fulfill({ json }));
      await pressButton({ page, t }, 'account:sync.start');
      await page.getByTestId('sync-synced').waitFor();
    },
  },
  {
    name: 'account-offline',
    path: '/account',
    seedData: SIGNED_IN_SEED,
    prepare: ({ page }) => page.getByTestId('sync-failed').waitFor(),
  },
  {
    name: 'account-deletion',
    path: '/account',
    seedData: SIGNED_IN_SEED,
    prepare: (context) => pressButton(context, 'account:deletion.title'),
  },
  { name: 'account-email', path: '/sign-in' },
  { name: 'account-code', path: '/sign-in', prepare: openCodeStep },
  {
    name: 'account-merge',
    path: '/sign-in',
    seedData: {
      slices: { account: { owner: SESSION.account } },
      tallies: [createTally({ dhikrId: 'free:', date: '2027-01-07', count: 33 })],
    },
    async prepare({ page, t }) {
      await openCodeStep({ page, t });
      await page.getByLabel(t('account:code.label')).fill('482193');
      await page.getByRole('dialog').waitFor();
    },
  },
];
