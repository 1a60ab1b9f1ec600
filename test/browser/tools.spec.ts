import { getTimes } from '../../src/domain/prayer/getTimes';
import { BERLIN, createPrayerSlices, USKUDAR } from '../support/prayerSeed';
import { createRecordTable } from '../support/seedData';
import { getButton } from './support/controls';
import { expect, test } from './support/test';

const NOW = '2027-01-07T11:00:00+03:00';
const SEED_DATA = { now: NOW, slices: createPrayerSlices() };

test.describe('qada', () => {
  async function fillDate(page, title, [day, month, year]) {
    await page.getByLabel(`${title}: Gün`).fill(day);
    await page.getByLabel(`${title}: Ay`).fill(month);
    await page.getByLabel(`${title}: Yıl`).fill(year);
  }

  test('a tally stops at zero, and undo restores it', async ({ page, app }) => {
    await app.launch('/qada', {
      slices: { qada: createRecordTable([{ id: 'witr', owed: 1, completed: 0 }]) },
    });
    await getButton(page, 'Kıldım: Vitir').click();
    await expect(getButton(page, 'Kıldım: Vitir')).toBeDisabled();
    await getButton(page, 'Geri al').click();
    await expect(page.getByTestId('qada-witr')).toContainText('1 kaldı');
  });

  test('a typed count is validated and saved', async ({ page, app }) => {
    await app.launch('/qada');
    await page.getByRole('button', { name: /^Sabah/ }).click();
    await page.getByLabel('Kalan').fill('-3');
    await getButton(page, 'Kaydet').click();
    await expect(page.getByRole('alert')).toContainText('En az 0 olmalı.');
    await page.getByLabel('Kalan').fill(' ١.٢٠٠');
    await getButton(page, 'Kaydet').click();
    await getButton(page, 'Bir kaza ekle: Sabah').click();
    await expect(page.getByTestId('qada-total')).toHaveText('1.201');
  });

  test('a span of dates is added to the selected prayers', async ({ page, app }) => {
    await app.launch('/qada', { now: NOW });
    await getButton(page, 'Tarihten hesapla').click();
    await fillDate(page, 'İlk gün', ['1', '1', '2024']);
    await fillDate(page, 'Son gün', ['31', '12', '2024']);
    await page.getByRole('checkbox', { name: 'Vitir' }).click();
    await getButton(page, 'Kazalara ekle').click();
    await expect(page.getByTestId('qada-asr')).toContainText('366 kaldı');
    await expect(page.getByTestId('qada-witr')).toContainText('Kaza yok');
  });
});

test.describe('qibla', () => {
  // Diyanet's calendar for Berlin gives 10:50.
  test('without a sensor, the bearing and the qibla clock remain', async ({ page, app }) => {
    await app.launch('/qibla', {
      now: '2026-03-29T08:00:00+02:00',
      slices: createPrayerSlices({ region: BERLIN }),
      dev: { compassStatus: 'noSensor' },
    });
    await expect(page.getByText('Kuzeyden saat yönünde 137°')).toBeVisible();
    await expect(page.getByTestId('qibla-clock')).toContainText(/10:(49|50|51)/);
  });

  test('the compass vibrates once for each alignment', async ({ page, app }) => {
    await app.launch('/qibla', SEED_DATA);
    await expect(page.getByText('Sağa dönün')).toBeVisible();
    for (const heading of [150, 147, 152, 156, 151, 200, 153]) await app.setDevValue('heading', heading);
    await expect(page.getByText('Kıbleye dönüksünüz')).toBeVisible();
    expect(await app.getDevValue('feedbackEvents')).toEqual(['lap', 'lap']);
  });

  test('the compass stops in the background and under another screen', async ({ page, app }) => {
    await app.launch('/qibla', SEED_DATA);
    await expect(page.getByText('Sağa dönün')).toBeVisible();
    await app.setDevValue('isForeground', false);
    for (const heading of [152, 0]) await app.setDevValue('heading', heading);
    await app.setDevValue('isForeground', true);
    await getButton(page, 'Konumu değiştir').click();
    await expect(page).not.toHaveURL(/qibla/);
    await app.setDevValue('heading', 152);
    expect(await app.getDevValue('feedbackEvents')).toEqual([]);
  });

  test('the compass starts once the permission is granted', async ({ page, app }) => {
    await app.launch('/qibla', { ...SEED_DATA, dev: { locationPermission: 'undetermined', heading: 200 } });
    await getButton(page, 'İzin ver').click();
    await expect(page.getByText('Sola dönün')).toBeVisible();
  });

  test('east stays on the right in Arabic', async ({ page, app }) => {
    await app.launch('/qibla', { now: NOW, slices: { ...SEED_DATA.slices, settings: { language: 'ar' } } });
    const east = await page.getByTestId('compass-east').boundingBox();
    const west = await page.getByTestId('compass-west').boundingBox();
    expect(east.x).toBeGreaterThan(west.x);
  });
});

test.describe('Hijri calendar', () => {
  test('Miraç is listed twice in 2027, with the days left', async ({ page, app }) => {
    await app.launch('/hijri-calendar', { now: NOW });
    await expect(page.getByTestId('religious-day-miraj')).toHaveText([
      /4 Ocak Pazartesi.*Geçti/,
      /24 Aralık Cuma.*351 gün/,
    ]);
  });

  test('a religious day opens its month in the grid', async ({ page, app }) => {
    await app.launch('/hijri-calendar', { now: NOW });
    await page.getByTestId('religious-day-qadr').getByRole('button').click();
    await expect(page.getByLabel('26 Ramazan · 5 Mart Cuma · Kadir Gecesi')).toBeInViewport();
  });

  test('a holy night is still tonight after midnight', async ({ page, app }) => {
    await app.launch('/hijri-calendar', { ...SEED_DATA, now: '2027-03-06T01:00:00+03:00' });
    await expect(page.getByTestId('religious-day-qadr')).toContainText('Bu gece');
  });
});

test("the Ramadan table marks today's imsak and maghrib", async ({ page, app }) => {
  const { imsak, maghrib } = getTimes(USKUDAR, '2027-02-26');
  await app.launch('/ramadan', { ...SEED_DATA, now: '2027-02-26T15:00:00+03:00' });
  await expect(page.getByLabel(new RegExp(`^Bugün, 26 Şubat.*${imsak}.*${maghrib}`))).toBeInViewport();
  await expect(page.getByText(`İftar ${maghrib}`)).toBeVisible();
  await getButton(page, 'Önceki günleri göster').click();
  await expect(page.getByTestId(/^times-row/)).toHaveCount(29);
});

test('a voluntary prayer in its window is marked, and opens with its graded source', async ({
  page,
  app,
}) => {
  await app.launch('/voluntary-prayers', SEED_DATA);
  await expect(page.getByTestId('kerahat-summary')).toContainText('13:05 – 13:15');
  await page.getByRole('button', { name: /Kuşluk.*09:07 – 13:05.*Şimdi/ }).click();
  await expect(page.getByText(/Müslim.*720/)).toBeVisible();
  await expect(page.getByText('Sahih', { exact: true })).toBeVisible();
  await expect(page.getByText('on iki rekât zayıf bir rivayete dayanır')).toBeVisible();
});

test.describe('widget links', () => {
  async function waitForTimeline(app) {
    await expect.poll(() => app.getDevValue('widgetTimeline')).not.toBeNull();
    return app.getDevValue('widgetTimeline');
  }

  const toWebPath = (url) => url.replace(/^vird:\/+/, '/');

  test('the verse widget opens its verse', async ({ page, app }) => {
    await app.launch('/qada', SEED_DATA);
    const [{ url, meaning }] = (await waitForTimeline(app)).verseEntries;
    await page.goto(toWebPath(url));
    await expect(page.getByText(meaning)).toBeInViewport();
  });

  test('a prayer widget opens Home, even if the app was closed on the counter', async ({ page, app }) => {
    await app.launch('/counter/free?target=33', SEED_DATA);
    const [{ url }] = (await waitForTimeline(app)).prayerEntries;
    await page.goto(toWebPath(url));
    await expect(page.getByTestId('countdown')).toBeVisible();
  });
});
