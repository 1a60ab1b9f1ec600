import { getSequenceSteps } from '../../src/content/duas';
import { BERLIN, createPrayerSlices } from '../support/prayerSeed';
import { createTally } from '../support/seedData';
import { expect, test } from './support/test';

const slices = createPrayerSlices();
const AFTERNOON = '2027-01-07T14:12:01+03:00';

/** Runs in the page: resolves to the text of every element that changes during `tickCount` ticks. */
function recordChangedTexts(tickCount) {
  return new Promise((resolve) => {
    const changedTexts = [];
    new MutationObserver((mutations) => {
      changedTexts.push(...mutations.map(({ target }) => target.textContent));
      if (changedTexts.length >= tickCount) resolve(changedTexts);
    }).observe(document.getElementById('root'), {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
  });
}

test('Home shows the region, both dates and the time left', async ({ page, app }) => {
  await app.launch('/', { now: AFTERNOON, slices });
  await expect(page.getByTestId('home-region')).toContainText('Üsküdar, İstanbul');
  await expect(page.getByTestId('home-region')).toContainText('7 Ocak Perşembe · 29 Recep 1448');
  await expect(page.getByRole('timer')).toHaveText(/^İkindiye kalan1:2\d:\d\d$/);
});

test('at maghrib the countdown, the Hijri date and the dhikr all move on', async ({ page, app }) => {
  await app.launch('/', { now: AFTERNOON, slices });
  await page.getByRole('timer').waitFor();
  await app.reopenAt('2027-01-07T17:57:58+03:00');
  await expect(page.getByRole('timer')).toContainText('Yatsıya kalan');
  await expect(page.getByTestId('home-region')).toContainText('7 Ocak Perşembe · 30 Recep 1448');
  await expect(page.getByTestId('sequence-tesbihat')).toContainText('Akşam tesbihatı');
});

test("the countdown is in the region's zone, and right on the night the clocks change", async ({
  page,
  app,
}) => {
  // The phone is in Istanbul. Berlin's clocks skip from 02:00 to 03:00, and imsak is at 04:52.
  await app.launch('/', { now: '2027-03-28T00:52:01+01:00', slices: createPrayerSlices({ region: BERLIN }) });
  await expect(page.getByTestId('time-imsak')).toContainText('04:52');
  await expect(page.getByTestId('countdown')).toHaveText(/^2:5\d:\d\d$/);
});

test('a tick changes nothing but the digits', async ({ page, app }) => {
  await app.launch('/', { now: AFTERNOON, slices });
  await page.getByRole('timer').waitFor();
  await page.evaluate(recordChangedTexts, 2);
  await app.reopenAt(AFTERNOON);
  const changedTexts = await page.evaluate(recordChangedTexts, 2);
  expect(changedTexts.filter((text) => !/^[\d:]+$/.test(text))).toEqual([]);
});

for (const [situation, hideHome] of [
  ['on another tab', ({ page }) => page.getByRole('tab', { name: 'Daha' }).click()],
  ['in the background', ({ app }) => app.setDevValue('isForeground', false)],
]) {
  test(`the countdown stops ${situation}`, { tag: '@isolated' }, async ({ page, app }) => {
    await page.clock.install();
    await app.launch('/', { now: AFTERNOON, slices });
    await page.getByRole('timer').waitFor();
    await hideHome({ page, app });
    await page.clock.runFor(1000);
    const digitsWhenHidden = await page.getByTestId('countdown').textContent();
    await page.clock.runFor(5000);
    expect(await page.getByTestId('countdown').textContent()).toBe(digitsWhenHidden);
  });
}

test('in Ramadan it counts down to iftar, and then to the end of suhoor', async ({ page, app }) => {
  await app.launch('/', { now: '2027-02-10T14:00+03:00', slices });
  await expect(page.getByRole('timer')).toHaveText(/^İftara kalan4:3\d:\d\dİkindiye kalan 2 sa/);
  await app.reopenAt('2027-02-10T22:00+03:00');
  await expect(page.getByRole('timer')).toContainText('Sahurun bitmesine kalan');
  await expect(page.getByText('Yarın Ramazan’ın 4. günü')).toBeVisible();
});

test("a holy night's name stays until imsak", async ({ page, app }) => {
  await app.launch('/', { now: '2027-01-22T12:00+03:00', slices });
  await expect(page.getByTestId('occasion')).toHaveText('Bu gece Berat Kandili');
  await app.reopenAt('2027-01-23T05:00+03:00');
  await expect(page.getByTestId('occasion')).toHaveText('Berat Kandili');
  await app.reopenAt('2027-01-23T07:00+03:00');
  await expect(page.getByTestId('occasion')).toBeHidden();
});

test("this time's dhikr opens the tesbihat, and shows as done until the next prayer", async ({
  page,
  app,
}) => {
  await app.launch('/', { now: AFTERNOON, slices });
  const tesbihat = page.getByTestId('sequence-tesbihat');
  await tesbihat.click();
  const tapCount = getSequenceSteps('tesbihat').reduce((sum, { count }) => sum + count, 0);
  await page.getByTestId('counter-pad').click({ clickCount: tapCount });
  await page.getByRole('button', { name: 'Bitir', exact: true }).click();
  await expect(tesbihat).toContainText('Tamamlandı');

  await app.reopenAt('2027-01-07T16:00+03:00');
  await expect(tesbihat).toContainText(/İkindi tesbihatı.*Başla/);
});

test('the morning and evening lists appear at their times', async ({ page, app }) => {
  const dailyLists = page.getByTestId(/^sequence-(morning|evening)$/);
  await app.launch('/', { now: '2027-01-07T09:00+03:00', slices });
  await expect(dailyLists).toContainText('Sabah zikirleri');
  await app.reopenAt(AFTERNOON);
  await expect(dailyLists).toBeHidden();
  await app.reopenAt('2027-01-07T16:00+03:00');
  await expect(dailyLists).toContainText('Akşam zikirleri');
});

test('after a change of time zone, Home asks about the region until it is answered', async ({
  page,
  app,
}) => {
  const prayerStatus = { confirmedTimeZone: 'Europe/Istanbul' };
  await app.launch('/', { now: AFTERNOON, slices: { ...slices, prayerStatus } });
  await page.getByRole('timer').waitFor();
  await app.setDevValue('timeZone', 'Europe/Berlin');
  await app.reopenAt(AFTERNOON);
  await expect(page.getByTestId('time-zone-banner')).toContainText('Konumunuz da değişti mi?');
  await page.getByRole('button', { name: 'Aynı kalsın' }).click();
  await expect(page.getByTestId('time-zone-banner')).toBeHidden();
});

test('the last dhikr is one tap from a cold start', async ({ page, app }) => {
  await app.launch('/', {
    now: AFTERNOON,
    slices: { ...slices, counterStatus: { lastDhikrId: 'dua:subhanallah' } },
    tallies: [createTally({ dhikrId: 'dua:subhanallah', date: '2027-01-07', count: 12 })],
  });
  await page.getByTestId('resume-card').click();
  await expect(page.getByTestId('counter-value')).toHaveText('12');
});

test("tapping the times opens the month's table at today", async ({ page, app }) => {
  await app.launch('/', { now: '2027-01-28T12:00+03:00', slices });
  await page.getByTestId('time-asr').click();
  await expect(page.getByTestId('times-row-2027-01-28')).toBeInViewport();
  await page.getByRole('button', { name: 'Sonraki ay' }).click();
  await expect(page.getByTestId('times-row-2027-02-08')).toContainText('Ramazan’ın İlk Günü');
});

test('every shortcut and the daily verse lead to their screens', async ({ page, app }) => {
  await app.launch('/', { now: AFTERNOON, slices });
  for (const [role, name, expectedUrl] of [
    ['button', 'Cevşen', /jawshan/],
    ['button', 'Kıble', /qibla/],
    ['button', 'Ezber', /memori/],
    ['button', 'Vakitler', /times/],
    ['link', /sûresi/, /quran\/\d+\?ayah=\d+/],
  ]) {
    await page.getByRole(role, { name }).click();
    await expect(page).toHaveURL(expectedUrl);
    await page.getByRole('button', { name: 'Geri', exact: true }).click();
  }
  await page.getByRole('button', { name: 'Esmâ' }).click();
  await expect(page).toHaveURL(/dhikr\?section=names/);
});
