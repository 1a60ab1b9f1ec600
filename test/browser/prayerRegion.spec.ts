import { createDiyanetSource } from '../../server/calendar/diyanet/source';
import { startFakeDiyanet } from '../server/support/fakeDiyanet';
import { BERLIN, createPrayerSlices } from '../support/prayerSeed';
import { expect, test as apiTest } from './support/apiTest';
import { pressButtonContaining } from './support/controls';

const NOW = '2027-01-07T14:00:00+03:00';
const FRESH_INSTALL = { settings: { onboardingComplete: false } };

const test = apiTest.extend({
  /** The real server and Diyanet client, reading a loopback Diyanet whose asr is always 16:30. */
  apiUrl: async ({ startApi }, provide) => {
    const clock = { now: () => Date.parse(NOW) };
    const diyanet = await startFakeDiyanet(clock);
    const api = await startApi({ clock, calendarSource: createDiyanetSource(diyanet.settings, clock) });
    await provide(api.url);
    await diyanet.close();
  },
});

/** Airplane mode. The preview's own files still load, as an installed app's do. */
function disconnectApi(page, apiUrl) {
  return page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
}

test('acceptance 6: with a downloaded calendar, Home counts down in airplane mode', async ({
  page,
  app,
  apiUrl,
}) => {
  await app.launch('/', { now: NOW, dev: { apiUrl } });
  await page.getByRole('button', { name: 'Konum seç', exact: true }).click();
  await page.getByRole('textbox').fill('uskudar');
  await pressButtonContaining(page, 'Üsküdar');
  await expect(page.getByTestId('time-asr')).toContainText('16:30');

  await disconnectApi(page, apiUrl);
  await app.setClock('2027-11-20T14:00:01+03:00');
  await page.reload();

  await expect(page.getByRole('timer')).toContainText('İkindiye kalan');
  await expect(page.getByTestId('countdown')).toHaveText(/^2:2\d:\d\d$/);
  await expect(page.getByText('Hesaplanan vakitler')).toBeHidden();
});

test('acceptance 10: when location is denied abroad, picking a listed city shows its times', async ({
  page,
  app,
  apiUrl,
}) => {
  const dev = { apiUrl, locationPermission: 'denied', timeZone: 'Europe/Berlin' };
  await app.launch('/', { now: '2026-06-21T12:00+02:00', slices: FRESH_INSTALL, dev });
  await pressButtonContaining(page, 'Devam');
  await page.getByRole('radio', { name: 'Koyu' }).waitFor();
  await pressButtonContaining(page, 'Devam');
  await pressButtonContaining(page, 'Konumumu kullan');
  await expect(page.getByRole('alert')).toContainText('Konum izni verilmedi');
  await pressButtonContaining(page, 'Berlin');
  await pressButtonContaining(page, 'Devam');
  await pressButtonContaining(page, 'Vird’e başla');

  await expect(page.getByTestId('home-region')).toContainText('Berlin, Almanya');
  // Diyanet printed 03:10 and 22:57 for this day. The method is accurate to a minute.
  await expect(page.getByTestId('time-imsak')).toContainText(/03:(09|10|11)/);
  await expect(page.getByTestId('time-isha')).toContainText(/22:(56|57|58)/);
});

test.describe('offline with no stored calendar', () => {
  test.beforeEach(async ({ page, app, apiUrl }) => {
    await disconnectApi(page, apiUrl);
    await app.launch('/', { now: NOW, slices: createPrayerSlices({ dayCount: 0 }), dev: { apiUrl } });
    await expect(page.getByText('Bir kez internete bağlanın')).toBeVisible();
  });

  test('the retry button downloads the calendar', async ({ page }) => {
    // Reconnects on the press itself, so that the refresh at launch cannot download first.
    await page.getByRole('button', { name: 'Yeniden dene' }).hover();
    await page.mouse.down();
    await page.unrouteAll();
    await page.mouse.up();
    await expect(page.getByTestId('time-asr')).toContainText('16:30');
  });

  test('computed times are labelled, and give way to official ones in the foreground', async ({
    page,
    app,
  }) => {
    await pressButtonContaining(page, 'Şimdilik hesaplanan vakitleri kullan');
    await expect(page.getByTestId('time-asr')).toContainText('15:37');
    await expect(page.getByText('Hesaplanan vakitler')).toBeVisible();

    await page.unrouteAll();
    await app.reopenAt(NOW);
    await expect(page.getByTestId('time-asr')).toContainText('16:30');
    await expect(page.getByText('Hesaplanan vakitler')).toBeHidden();
  });
});

test('prayer settings show how far the calendar reaches, and whose it is', async ({ page, app, apiUrl }) => {
  await app.launch('/prayer-settings', { now: NOW, slices: createPrayerSlices(), dev: { apiUrl } });
  await expect(page.getByText('30 Nisan 2027 tarihine kadar hazır')).toBeVisible();
  await expect(page.getByText('İstanbul merkezinin takvimi kullanılır')).toBeVisible();
  await pressButtonContaining(page, 'Şimdi güncelle');
  await expect(page.getByText('31 Aralık 2027 tarihine kadar hazır')).toBeVisible();
});

test('choosing a method changes the times', async ({ page, app }) => {
  await app.launch('/prayer-settings', { now: NOW, slices: createPrayerSlices({ region: BERLIN }) });
  const diyanetImsak = await page.getByTestId('time-imsak').textContent();
  await pressButtonContaining(page, 'Hesaplama yöntemi');
  await page.getByRole('radio', { name: 'Kuzey Amerika' }).click();
  await expect(page.getByTestId('time-imsak')).not.toHaveText(diyanetImsak);
});

test('one tap finds a place abroad without any request to the server', async ({ page, app, apiUrl }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await app.launch('/region', { now: NOW, dev: { apiUrl, position: { lat: 50.94, lon: 6.96 } } });
  await pressButtonContaining(page, 'Konumumu kullan');
  await expect(page.getByTestId('home-region')).toContainText('Köln çevresi');
  await expect(page.getByTestId('countdown')).toBeVisible();
  expect(requestUrls.filter((url) => url.startsWith(apiUrl))).toEqual([]);
});

test('a location timeout opens the world cities', async ({ page, app }) => {
  await app.launch('/region', { dev: { positionStatus: 'timeout' } });
  await pressButtonContaining(page, 'Konumumu kullan');
  await expect(page.getByRole('alert')).toContainText('zamanında bulunamadı');
  await expect(page.getByRole('button', { name: 'Mekke' })).toBeVisible();
});

test('picking a province and then a district returns to Home', async ({ page, app }) => {
  await app.launch('/region');
  await pressButtonContaining(page, 'Ankara');
  await pressButtonContaining(page, 'Beypazarı');
  await expect(page.getByTestId('home-region')).toContainText('Beypazarı, Ankara');
});

test('search finds a place typed without Turkish letters', async ({ page, app }) => {
  await app.launch('/region');
  for (const [query, expectedName] of [
    ['istanbul', 'İstanbul'],
    [' IGDIR ', 'Iğdır'],
  ]) {
    await page.getByRole('textbox').fill(query);
    await expect(page.getByTestId('region-row').first()).toContainText(expectedName);
  }
});

test('onboarding applies the chosen language, and its other steps can be skipped offline', async ({
  page,
  app,
}) => {
  await app.launch('/', { slices: FRESH_INSTALL });
  await page.getByRole('radio', { name: 'العربية' }).click();
  await pressButtonContaining(page, 'متابعة');
  await page.getByRole('heading', { name: 'اختر المظهر الذي يناسبك' }).waitFor();
  await pressButtonContaining(page, 'متابعة');
  await pressButtonContaining(page, 'ليس الآن');
  await pressButtonContaining(page, 'ابدأ وِردك');
  await expect(page.getByText('اختر موقعك لعرض المواقيت')).toBeVisible();
});

test('skipped onboarding does not return at the next launch', async ({ page, app }) => {
  await app.launch('/', { slices: FRESH_INSTALL });
  await pressButtonContaining(page, 'Tümünü atla');
  await expect(page.getByTestId('daily-verse')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('daily-verse')).toBeVisible();
});
