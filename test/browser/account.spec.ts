import { toArabicDigits } from '../../src/domain/text/digits';
import { fetchLatestMail, findCode } from '../server/support/accountApi';
import { PHONE_CONTEXT } from '../support/chromium';
import { NOW, TODAY } from '../support/memoSeed';
import { MONDAY_ROUTINE } from '../support/reminderSeed';
import { createRecordTable, createTally } from '../support/seedData';
import { expect, test as apiTest } from './support/apiTest';
import { createAppDriver } from './support/test';

const EMAIL = 'ali@example.com';
const SESSION_SEED = {
  tallies: [
    createTally({ dhikrId: 'dua:subhanallah', date: TODAY, count: 33, completedAt: Date.parse(NOW) }),
  ],
};

function createPhoneDriver(page, api) {
  const pressButton = (name) => page.getByRole('button', { name }).click();
  const phone = {
    page,
    app: createAppDriver(page),
    pressButton,
    pressDialogButton: (name) => page.getByRole('dialog').getByRole('button', { name }).click(),
    fetchCode: async (email = EMAIL) => findCode((await fetchLatestMail(api.url, email)).text),
    async submitEmail(text) {
      await page.getByLabel('E-posta adresi').fill(text);
      await pressButton('Kod gönder');
    },
    async openCodeStep(email = EMAIL) {
      await page.goto('/account');
      await pressButton('Giriş yap');
      await phone.submitEmail(email);
      await page.getByLabel('Giriş kodu').waitFor();
    },
    async submitCredentials(email) {
      await phone.openCodeStep(email);
      await page.getByLabel('Giriş kodu').fill(await phone.fetchCode(email));
    },
    async signIn() {
      await phone.submitCredentials(EMAIL);
      await phone.waitForSync();
    },
    waitForSync: () => page.getByTestId('sync-synced').waitFor(),
    async expectSessionCount(expectedCount) {
      await page.goto('/history');
      await expect(page.getByTestId('history-entry')).toHaveCount(expectedCount);
    },
  };
  return phone;
}

const test = apiTest.extend({
  api: async ({ startApi }, provide) => {
    const clockOffsetMs = Date.parse(NOW) - Date.now();
    await provide(await startApi({ clock: { now: () => Date.now() + clockOffsetMs } }));
  },
  /** `launchPhone(path, seedData?)` opens the app in a new browser context, against `api`. */
  launchPhone: async ({ api, browser, baseURL }, provide) => {
    const contexts = [];
    await provide(async (path, seedData = {}) => {
      const context = await browser.newContext({ ...PHONE_CONTEXT, baseURL });
      contexts.push(context);
      const phone = createPhoneDriver(await context.newPage(), api);
      await phone.app.launch(path, { now: NOW, ...seedData, dev: { apiUrl: api.url } });
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

test('acceptance 12: after signing in on a second phone, the memo records and sessions appear', async ({
  launchPhone,
}) => {
  const first = await launchPhone('/memorisation/add?source=surah&ref=112');
  await first.pressButton('Ezbere ekle');
  await first.page.getByRole('button', { name: 'Ezbere ekle', exact: true }).waitFor({ state: 'hidden' });
  await first.page.goto('/counter/dua/subhanallah?target=3');
  await first.page.getByTestId('counter-pad').click({ clickCount: 3 });
  await first.page.getByRole('dialog').waitFor();
  await first.signIn();

  const second = await launchPhone('/account');
  await second.signIn();
  await second.page.goto('/memorisation');
  await expect(second.page.getByTestId('memo-record-surah:112')).toContainText('İhlâs');
  await second.page.goto('/history');
  await expect(second.page.getByTestId('history-entry')).toHaveText(/Sübhânall.*3/s);
});

test('the account screen shows when it last synced', async ({ launchPhone }) => {
  const phone = await launchPhone('/account');
  await phone.signIn();
  await expect(phone.page.getByTestId('last-synced')).toHaveText(/Son eşitleme: Bugün · 12:0\d/);
});

test('an Arabic user signs in with an untidy address and a spaced code in Arabic digits', async ({
  api,
  launchPhone,
}) => {
  const { page, pressButton } = await launchPhone('/sign-in', { slices: { settings: { language: 'ar' } } });
  await page.getByLabel('البريد الإلكتروني').fill(' Ali@Example.COM ');
  await pressButton('أرسل الرمز');
  await page.getByLabel('رمز الدخول').waitFor();
  const mail = await fetchLatestMail(api.url, EMAIL);
  await page.getByLabel('رمز الدخول').fill([...toArabicDigits(findCode(mail.text))].join(' '));

  expect(mail.subject).toContain('رمز الدخول');
  await expect(page.getByTestId('sync-synced')).toContainText(EMAIL);
});

test('a malformed address is explained beside the field', async ({ launchPhone }) => {
  const phone = await launchPhone('/sign-in');
  await phone.submitEmail('ali example.com');
  await expect(phone.page.getByRole('alert')).toContainText('e-posta adresine benzemiyor');
});

test('offline, sign-in names the cause and keeps the typed address', async ({ launchPhone }) => {
  const phone = await launchPhone('/sign-in');
  await phone.page.route('**/auth/sign-in', (route) => route.abort());
  await phone.submitEmail(EMAIL);
  await expect(phone.page.getByRole('alert')).toContainText('Sunucuya ulaşılamadı');
  await expect(phone.page.getByLabel('E-posta adresi')).toHaveValue(EMAIL);
});

test('after a resend the old code is refused and the new one works', async ({ launchPhone }) => {
  const phone = await launchPhone('/account');
  await phone.openCodeStep();
  const oldCode = await phone.fetchCode();
  await phone.pressButton('Yeni kod gönder');
  await phone.page.getByText('yeni bir kod gönderdik').waitFor();

  await phone.page.getByLabel('Giriş kodu').fill(oldCode);
  await expect(phone.page.getByRole('alert')).toContainText('Kod hatalı');
  await phone.page.getByLabel('Giriş kodu').fill(await phone.fetchCode());
  await expect(phone.page.getByTestId('sync-synced')).toBeVisible();
});

test('too many code requests show how long to wait', async ({ launchPhone }) => {
  const phone = await launchPhone('/account');
  await phone.openCodeStep();
  for (let index = 0; index < 5; index += 1) await phone.pressButton('Yeni kod gönder');
  await expect(phone.page.getByRole('alert')).toContainText(/(1 saat|5\d dakika) sonra yeniden deneyin/);
});

test('a routine deleted on one phone loses its notification on the other', async ({ launchPhone }) => {
  const first = await launchPhone('/account', { slices: { reminders: createRecordTable([MONDAY_ROUTINE]) } });
  await first.signIn();
  const second = await launchPhone('/account');
  await second.signIn();
  const getPendingNotifications = () => second.app.getDevValue('pendingNotifications');
  await expect.poll(getPendingNotifications).toMatchObject([{ title: MONDAY_ROUTINE.title }]);

  await first.page.goto('/reminders');
  await first.pressButton(`${MONDAY_ROUTINE.time} ${MONDAY_ROUTINE.title}`);
  const deletionResponse = first.page.waitForResponse((response) =>
    response.request().postData()?.includes('"deleted":true'),
  );
  await first.pressButton('Sil');
  await deletionResponse;
  await second.app.reopenAt(NOW);
  await expect.poll(getPendingNotifications).toEqual([]);
});

test('a purchase on one phone subscribes the other', async ({ launchPhone }) => {
  const first = await launchPhone('/account');
  await first.page.getByTestId('subscription-card').getByRole('button').first().click();
  await first.pressDialogButton('Abone ol');
  await first.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await first.signIn();

  const second = await launchPhone('/account');
  await second.signIn();
  await expect(second.page.getByTestId('subscription-card').getByRole('button')).toHaveText([/İstatistik/]);
});

test.describe('when a different account signs in', () => {
  const OTHER_EMAIL = 'other@example.com';
  let phone;

  test.beforeEach(async ({ launchPhone }) => {
    phone = await launchPhone('/account', SESSION_SEED);
    await phone.signIn();
    await phone.pressButton('Çıkış yap');
    await phone.pressDialogButton('Çıkış yap');
    await phone.submitCredentials(OTHER_EMAIL);
    await expect(phone.page.getByRole('dialog')).toContainText(EMAIL);
  });

  test('merging uploads the first account’s session', async () => {
    const request = phone.page.waitForRequest('**/sync');
    await phone.pressDialogButton('Birleştir');
    expect((await request).postDataJSON().changes).toMatchObject([{ record: { count: 33 } }]);
  });

  test('declining to merge removes it from the phone', async () => {
    await phone.pressDialogButton('Telefondan sil');
    await phone.waitForSync();
    await phone.page.goto('/counter/dua/subhanallah');
    await expect(phone.page.getByTestId('counter-value')).toHaveText('0');
  });

  test('cancelling keeps it, in guest use', async () => {
    await phone.pressDialogButton('Vazgeç');
    await phone.page.goto('/account');
    await expect(phone.page.getByTestId('guest-card')).toBeVisible();
    await phone.expectSessionCount(1);
  });
});

test('deleting the account returns the other phone to guest use with its data', async ({ launchPhone }) => {
  const first = await launchPhone('/account', SESSION_SEED);
  await first.signIn();
  const second = await launchPhone('/account');
  await second.signIn();

  await first.pressButton('Hesabı sil');
  await first.pressDialogButton('Kalıcı olarak sil');
  await expect(first.page.getByTestId('toast')).toHaveText('Hesabınız silindi.');
  await second.app.reopenAt(NOW);
  await expect(second.page.getByText('Oturumunuz sona erdi')).toBeVisible();
  await second.expectSessionCount(1);
});

test('the dev panel shows the mailed code', async ({ launchPhone }) => {
  const phone = await launchPhone('/account');
  await phone.page.setViewportSize({ width: 1280, height: 900 });
  await phone.openCodeStep();
  await expect(phone.page.getByRole('region', { name: 'Mailbox' })).toContainText(await phone.fetchCode());
});
