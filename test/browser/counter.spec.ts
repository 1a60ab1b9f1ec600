import { expect, test } from './support/counter';

test('acceptance 2: 33 taps anywhere show completion and add a session', async ({ app, page, counter }) => {
  await app.launch('/counter/dua/subhanallah?target=33');
  for (let tapIndex = 0; tapIndex < 33; tapIndex += 1) {
    await counter.tapPad(1, { x: 5 + ((tapIndex * 95) % 385), y: 70 + tapIndex * 21 });
  }
  await expect(counter.completion).toContainText('33 Sübhânallah');
  await page.goto('/history');
  await expect(page.getByTestId('history-entry')).toHaveText([/Sübhânallah.*33/]);
});

test('acceptance 3: killed at 12, the app reopens on the counter at 12', async ({
  page,
  context,
  counter,
}) => {
  await page.goto('/counter/free?target=33');
  await counter.tapPad(12);
  await page.close();
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  await expect(reopenedPage.getByTestId('counter-value')).toHaveText('12');
});

test(
  'taps past the target press nothing until the hand has rested',
  { tag: '@isolated' },
  async ({ app, page, counter }) => {
    await page.clock.install();
    await app.launch('/counter/free?target=3');
    await counter.value.waitFor();
    await page.clock.pauseAt(Date.now() + 60_000);
    await counter.tapPad(3);
    const restartButton = page.getByRole('button', { name: 'Baştan başla' });
    const { x, y } = await restartButton.boundingBox();
    for (const intervalMs of [50, 50, 2500, 4000, 6000, 6000]) {
      await page.clock.fastForward(intervalMs);
      await counter.tapPad(1, { x: x + 60, y: y + 24 });
    }
    await expect(restartButton).toBeDisabled();
    await page.clock.fastForward(12_000);
    await expect(restartButton).toBeEnabled();
    await expect(counter.value).toHaveText('3');
  },
);

test('continuing counts past the target', async ({ app, counter }) => {
  await app.launch('/counter/free?target=3');
  await counter.tapPad(5);
  await counter.pressButton('Devam et');
  await counter.tapPad(1);
  await expect(counter.value).toHaveText('4');
});

test('undo takes back a reset and the taps around it', async ({ app, counter }) => {
  await app.launch('/counter/free?target=33');
  await counter.tapPad(5);
  await counter.pressButton('Sıfırla');
  await counter.pressButton('Evet, sıfırla');
  await counter.tapPad(1);
  for (const expectedValue of ['0', '5', '4']) {
    await counter.pressButton('Geri al');
    await expect(counter.value).toHaveText(expectedValue);
  }
});

test('a fractional target gets a message', async ({ app, page, counter }) => {
  await app.launch('/counter/name/33');
  await counter.pressButton('Hedef');
  await page.getByRole('textbox', { name: 'Hedef sayısı' }).fill('3,5');
  await counter.pressButton('Kaydet');
  await expect(page.getByRole('alert')).toContainText('Tam sayı yazın');
});

test('each text remembers its own target and count', async ({ app, page, counter }) => {
  await app.launch('/counter/name/33');
  await counter.pressButton('Hedef');
  await page.getByRole('textbox', { name: 'Hedef sayısı' }).fill(' ٤.٤٤٤ ');
  await counter.pressButton('Kaydet');
  await counter.tapPad(2);
  await page.goto('/counter/dua/subhanallah');
  await counter.tapPad(1);
  await page.goto('/counter/name/33');
  await expect(counter.value).toHaveText('2');
  await expect(counter.target).toHaveText('4.444');
});

test('an invalid target in a link is refused with its cause', async ({ app, page, counter }) => {
  await app.launch('/counter/free?target=100001');
  await expect(page.getByTestId('toast')).toContainText('En fazla 100.000 olabilir');
  await expect(counter.target).toHaveText('33');
});

for (const path of ['/counter/surah/115', '/counter/dua/%E0%A4%A', '/sequence/none']) {
  test(`the link ${path} shows the not-found screen`, async ({ app, page }) => {
    await app.launch(path);
    await expect(page.getByRole('heading', { name: 'Sayfa bulunamadı' })).toBeVisible();
  });
}

test('a whole tesbihat runs without looking, through a kill', async ({ app, page, counter }) => {
  await app.launch('/sequence/tesbihat', { now: '2027-01-07T13:30+03:00' });
  await counter.tapPad(50);
  await page.goto('/');
  await expect(page.getByText('7 / 9 · sıradaki: Allâhü ekber')).toBeVisible();
  await expect(counter.value).toHaveText('10');
  await counter.tapPad(56);
  await expect(counter.completion).toBeHidden();
  await counter.tapPad(1);
  await expect(counter.completion).toBeVisible();
});

test('a failing write is shown until it succeeds', async ({ app, page, counter }) => {
  await app.launch('/counter/free?target=33');
  await counter.tapPad(1);
  const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Disk full');
    };
  });
  await counter.tapPad(2);
  await expect(page.getByRole('alert')).toContainText('Kayıt yapılamıyor');
  await setItem.evaluate((original) => (Storage.prototype.setItem = original));
  await expect(page.getByRole('alert')).toBeHidden();
  await page.reload();
  await expect(counter.value).toHaveText('3');
});

test('a corrupt value can be set aside from the recovery screen', async ({ app, page, counter }) => {
  await app.launch('/counter/free?target=33');
  await counter.tapPad(12);
  await page.evaluate(() => localStorage.setItem('vird/goals', '{"byId'));
  await page.reload();
  await counter.pressButton('Sakla ve devam et');
  await expect(counter.value).toHaveText('12');
});

test('a crash shows a recovery screen that restarts the app', async ({ app, page, counter }) => {
  const counterWithoutRun = { id: 'free:', deleted: false };
  await app.launch('/counter/free', { slices: { counters: { byId: { 'free:': counterWithoutRun } } } });
  await counter.pressButton('Vird’i yeniden aç');
  await expect(page.getByRole('tab', { name: 'Ana Sayfa' })).toBeVisible();
});

test('A+ enlarges a long text without counting', async ({ app, page, counter }) => {
  await app.launch('/counter/surah/112');
  await counter.pressButton('Yazıyı büyüt');
  await expect(page.getByText('Kul hüvallâhü ehad')).toHaveCSS('font-size', '16.5px');
  await expect(counter.value).toHaveText('0');
});
