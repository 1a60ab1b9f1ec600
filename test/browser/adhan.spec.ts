import { hasAdhanRecording } from '../../src/content/adhan';
import { getButton } from './support/controls';
import { createNotificationSeed, tapNotification, waitForNotification } from './support/notifications';
import { expect, test } from './support/test';

const DHUHR = { id: 'prayer/2027-01-07/dhuhr' };
const DHUHR_TIME = '2027-01-07T13:15:01+03:00';

async function deliverDhuhrInBackground(app) {
  await waitForNotification(app, 'pending', DHUHR);
  await app.reopenAt(DHUHR_TIME);
  return waitForNotification(app, 'delivered', DHUHR);
}

test('acceptance 11: with the adhan muted, a silent notification appears at prayer time', async ({
  page,
  app,
}) => {
  await app.launch('/', createNotificationSeed());
  await waitForNotification(app, 'pending', DHUHR);
  await getButton(page, 'Ezanı sessize al').click();
  await waitForNotification(app, 'pending', { ...DHUHR, channel: 'silent' });
  expect(await deliverDhuhrInBackground(app)).toMatchObject({
    title: 'Öğle namazı vakti',
    body: 'Üsküdar, İstanbul · 13:15',
    sound: 'none',
  });
});

test('tapping a prayer’s notification opens its tesbihat, also during a later prayer', async ({
  page,
  app,
}) => {
  await app.launch('/', createNotificationSeed());
  await deliverDhuhrInBackground(app);
  await app.reopenAt('2027-01-07T16:00+03:00');
  await tapNotification({ page, app }, DHUHR, { isColdStart: true });
  await expect(page.getByRole('heading', { name: 'Öğle tesbihatı' })).toBeVisible();
});

test('a prayer’s choices are scheduled', async ({ page, app }) => {
  await app.launch('/adhan', createNotificationSeed());
  await page.getByTestId('prayer-alert-dhuhr').click();
  await page.getByRole('radio', { name: 'Bildirim' }).click();
  await getButton(page, 'Bildirim zamanı: azalt').click();
  await getButton(page, 'Vakit çıkmadan hatırlat: artır').click();
  await expect(page.getByRole('group', { name: 'Bildirim önizlemesi' })).toContainText('Bugün 13:14');
  await getButton(page, 'Kaydet').click();
  await waitForNotification(app, 'pending', {
    ...DHUHR,
    channel: 'prayer',
    title: 'Öğle namazına 1 dakika kaldı',
  });
  await waitForNotification(app, 'pending', { id: 'before-end/2027-01-07/dhuhr' });
});

for (const [permissionName, dev, action, settingsPage, grantedValue] of [
  ['notificationPermission', { notificationPermission: 'blocked' }, 'Ayarları aç', 'app', 'granted'],
  ['exactAlarms', { notificationPlatform: 'android' }, 'Alarm iznini aç', 'exactAlarms', true],
]) {
  test(`Home’s banner leads to the ${settingsPage} settings, and clears on return`, async ({ page, app }) => {
    await app.launch('/', createNotificationSeed({ dev }));
    await getButton(page, action).click();
    expect(await app.getDevValue('openedAlertSettings')).toBe(settingsPage);
    await app.setDevValue(permissionName, grantedValue);
    await app.reopenAt('2027-01-07T12:05+03:00');
    await expect(page.getByTestId('permission-banner')).toBeHidden();
  });
}

test('onboarding on Android asks for notifications and then for exact alarms', async ({ page, app }) => {
  const dev = { notificationPlatform: 'android', notificationPermission: 'requestable' };
  await app.launch('/onboarding/notifications', createNotificationSeed({ dev }));
  await getButton(page, 'İzin ver').click();
  await getButton(page, 'Alarm iznini aç').click();
  expect(await app.getDevValue('openedAlertSettings')).toBe('exactAlarms');
});

test('the test notification asks for permission and arrives', async ({ page, app }) => {
  await app.launch('/adhan', createNotificationSeed({ dev: { notificationPermission: 'requestable' } }));
  await getButton(page, 'Deneme bildirimi gönder').click();
  await waitForNotification(app, 'pending', { id: 'test' });
  await expect(page.getByTestId('permission-banner')).toBeHidden();
  await app.setClock('2027-01-07T12:05+03:00');
  await waitForNotification(app, 'delivered', {
    id: 'test',
    sound: hasAdhanRecording() ? 'adhan' : 'default',
  });
});

test('background refresh extends the plan while the app stays closed', async ({ app }) => {
  await app.launch('/adhan', createNotificationSeed());
  await waitForNotification(app, 'pending', DHUHR);
  await app.setDevValue('isForeground', false);
  await app.setClock('2027-01-12T14:00+03:00');
  await app.setDevValue('backgroundRunCount', 1);
  await waitForNotification(app, 'pending', { id: 'prayer/2027-01-19/dhuhr' });
});

test.describe('the whole adhan', () => {
  test.skip(!hasAdhanRecording(), 'This build has no adhan recording');

  async function startAdhan({ page, app }, path) {
    await app.launch(path, createNotificationSeed({ slices: { settings: { volumeCount: true } } }));
    await waitForNotification(app, 'pending', DHUHR);
    await app.setClock(DHUHR_TIME);
    await expect(page.getByTestId('adhan-bar')).toContainText('Öğle namazı vakti');
    await expect.poll(() => app.getDevValue('isAdhanPlaying')).toBe(true);
  }

  for (const [name, stopAdhan] of [
    ['its stop button', ({ page }) => getButton(page, 'Ezanı durdur').click()],
    ['Home’s sound button', ({ page }) => getButton(page, 'Ezanı sessize al').click()],
    ['leaving the app', ({ app }) => app.reopenAt('2027-01-07T13:15:30+03:00')],
  ]) {
    test(`plays once, and ${name} stops it`, async ({ page, app }) => {
      await startAdhan({ page, app }, '/');
      await stopAdhan({ page, app });
      await expect(page.getByTestId('adhan-bar')).toBeHidden();
      expect(await app.getDevValue('isAdhanPlaying')).toBe(false);
      expect(await app.getDevValue('adhanPlayCount')).toBe(1);
    });
  }

  async function expectOnlySecondKeyToCount(page) {
    await expect(page.getByTestId('counter-value')).toHaveText('0');
    await page.keyboard.press('ArrowUp');
    await expect(page.getByTestId('adhan-bar')).toBeHidden();
    await expect(page.getByTestId('counter-value')).toHaveText('0');
    await page.keyboard.press('ArrowUp');
    await expect(page.getByTestId('counter-value')).toHaveText('1');
  }

  test('is stopped by a volume key without counting', async ({ page, app }) => {
    await startAdhan({ page, app }, '/counter/free?target=33');
    await expectOnlySecondKeyToCount(page);
  });

  test('keeps the volume keys when a counter opens during it', async ({ page, app }) => {
    await startAdhan({ page, app }, '/');
    await tapNotification({ page, app }, DHUHR);
    await expectOnlySecondKeyToCount(page);
  });

  test('is not previewed in silent mode', async ({ page, app }) => {
    await app.launch('/adhan', createNotificationSeed({ dev: { silentMode: true } }));
    await getButton(page, 'Ezanı dinle').click();
    await expect(page.getByText('Telefon sessizde. Dinlemek için sesini açın.')).toBeVisible();
    expect(await app.getDevValue('adhanPlayCount')).toBe(0);
  });
});

test('an open dialog does not cover the screen that a notification opens', async ({ page, app }) => {
  await app.launch('/adhan', createNotificationSeed());
  await deliverDhuhrInBackground(app);
  await page.getByTestId('prayer-alert-dhuhr').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await tapNotification({ page, app }, DHUHR);
  await expect(page.getByRole('heading', { name: 'Öğle tesbihatı' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
