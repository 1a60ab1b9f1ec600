import { sendStroke, sendTouch } from '../support/touch';
import { expect, PAD_POINT, test } from './support/counter';

const FREE_COUNTER = '/counter/free?target=1000';

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`the pad covers 75% of a ${viewport.width} wide screen`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.launch('/sequence/tesbihat', { dev: { fontScale: 2 } });
    const { width, height } = await page.getByTestId('counter-pad').boundingBox();
    expect((width * height) / (viewport.width * viewport.height)).toBeGreaterThanOrEqual(0.75);
  });
}

test('two overlapping thumbs count once each', async ({ app, cdp, counter }) => {
  await app.launch(FREE_COUNTER);
  await counter.value.waitFor();
  const thumbs = [
    { id: 0, x: 100, y: 600 },
    { id: 1, x: 290, y: 600 },
  ];
  await sendTouch(cdp, 'touchStart', [thumbs[0]]);
  for (let tapIndex = 0; tapIndex < 39; tapIndex += 1) {
    await sendTouch(cdp, 'touchStart', thumbs);
    await sendTouch(cdp, 'touchEnd', [thumbs[tapIndex % 2]]);
  }
  await sendTouch(cdp, 'touchEnd');
  await expect(counter.value).toHaveText('40');
});

test('a finger counts when it lands, and not again as it slides and lifts', async ({ app, cdp, counter }) => {
  await app.launch(FREE_COUNTER);
  await counter.value.waitFor();
  await sendTouch(cdp, 'touchStart', [PAD_POINT]);
  await expect(counter.value).toHaveText('1');
  for (const y of [670, 820, 600]) await sendTouch(cdp, 'touchMove', [{ x: 195, y }]);
  await sendTouch(cdp, 'touchEnd');
  await counter.tapPad(1);
  await expect(counter.value).toHaveText('2');
});

test('a swipe or a cancelled touch at the edge does not count', async ({ app, cdp, counter }) => {
  await app.launch(FREE_COUNTER);
  await counter.value.waitFor();
  await sendStroke(cdp, { x: 4, y: 400 }, { x: 60, y: 400 }, { x: 160, y: 400 });
  await sendTouch(cdp, 'touchStart', [{ x: 386, y: 400 }]);
  await sendTouch(cdp, 'touchCancel');
  await counter.tapPad(3, { x: 4, y: 400 });
  await expect(counter.value).toHaveText('3');
});

test('a tap on a long text counts, and scrolling it does not', async ({ app, page, cdp, counter }) => {
  await app.launch('/counter/surah/36?target=41');
  await counter.tapPad(3, { x: 195, y: 300 });
  await expect(page.getByTestId('counter-text')).toHaveCSS('overflow-y', 'auto');
  await sendStroke(cdp, ...[420, 380, 300, 200, 120].map((y) => ({ x: 195, y })));
  await expect
    .poll(() => page.getByTestId('counter-text').evaluate((element) => element.scrollTop))
    .toBeGreaterThan(100);
  await expect(counter.value).toHaveText('3');
});

test('the tremor guard ignores a double touch', { tag: '@isolated' }, async ({ app, page, counter }) => {
  await app.launch(FREE_COUNTER, { slices: { settings: { tremorGuard: true } } });
  await counter.value.waitFor();
  for (const elapsedMs of [0, 80, 600, 700, 1200]) {
    await page.clock.setFixedTime(Date.parse('2027-01-07T12:00Z') + elapsedMs);
    await counter.tapPad(1);
  }
  await expect(counter.value).toHaveText('3');
});

test('a screen reader counts through the count button', async ({ app, page, counter }) => {
  await app.launch('/counter/free?target=33');
  await page.getByRole('button', { name: '0 / 33' }).dispatchEvent('click');
  await page.getByRole('button', { name: '1 / 33' }).press('Enter');
  await expect(counter.value).toHaveText('2');
});

test('acceptance 5: with volume counting on, volume up 3 times adds 3', async ({ app, page, counter }) => {
  await app.launch(FREE_COUNTER);
  await counter.value.waitFor();
  await page.keyboard.press('ArrowUp');
  await page.getByRole('switch', { name: 'Ses tuşu' }).click();
  for (let pressIndex = 0; pressIndex < 3; pressIndex += 1) await page.keyboard.press('ArrowUp');
  await expect(counter.value).toHaveText('3');
});

test('a held volume key counts once', async ({ app, page, counter }) => {
  await app.launch(FREE_COUNTER);
  await page.getByRole('switch', { name: 'Ses tuşu' }).click();
  for (let repeatIndex = 0; repeatIndex < 5; repeatIndex += 1) await page.keyboard.down('ArrowDown');
  await page.keyboard.up('ArrowDown');
  await expect(counter.value).toHaveText('1');
});

test('volume keys do not count in the background or after leaving', async ({ app, page, counter }) => {
  await app.launch(FREE_COUNTER, { slices: { settings: { volumeCount: true } } });
  await counter.tapPad(1);
  await app.setDevValue('isForeground', false);
  await page.keyboard.press('ArrowUp');
  await app.setDevValue('isForeground', true);
  await counter.pressButton('Geri');
  await page.keyboard.press('ArrowUp');
  await page.goto(FREE_COUNTER);
  await expect(counter.value).toHaveText('1');
});

test('the black screen counts, and ends with a long press', async ({ app, page, counter }) => {
  await app.launch(FREE_COUNTER);
  await counter.pressButton('Karart');
  await counter.tapPad(3);
  const exitButton = page.getByRole('button', { name: 'Ekranı açmak için basılı tutun' });
  await exitButton.click();
  await exitButton.hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Karart' })).toBeVisible();
  await page.mouse.up();
  await expect(counter.value).toHaveText('3');
});

test('the touch lock ignores touches and counts volume keys', async ({ app, page, counter }) => {
  await app.launch(FREE_COUNTER);
  await counter.pressButton('Sayaç ayarları');
  await page.getByRole('button', { name: 'Dokunma kilidi' }).click();
  await counter.tapPad(3);
  await page.keyboard.press('ArrowUp');
  await expect(counter.value).toHaveText('1');
});

test('a tap, a lap and the target vibrate differently', async ({ app, counter }) => {
  await app.launch('/counter/free?target=35');
  await counter.tapPad(35);
  expect((await app.getDevValue('feedbackEvents')).slice(-4)).toEqual(['tap', 'lap', 'tap', 'target']);
});

test('the screen stays awake only while the counter is open', async ({ app, counter }) => {
  await app.launch(FREE_COUNTER);
  await expect.poll(() => app.getDevValue('wakeLockCount')).toBe(1);
  await counter.pressButton('Geri');
  await expect.poll(() => app.getDevValue('wakeLockCount')).toBe(0);
});
