import { createCounterSlices, createStreakTallies } from '../support/dhikrSeed';
import { createTally } from '../support/seedData';
import { expect, test } from './support/counter';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';
const NOW = `${TODAY}T09:00+03:00`;

function seedGoals(...dhikrIds) {
  const seeds = dhikrIds.map((id) => ({ id, target: 100, runKey: YESTERDAY, goal: 'daily' }));
  return { now: NOW, slices: createCounterSlices(seeds) };
}

test.describe('a daily goal at 20 yesterday', () => {
  const seedData = {
    ...seedGoals('dua:salavat'),
    tallies: [createTally({ dhikrId: 'dua:salavat', date: YESTERDAY, count: 20 })],
  };

  test.beforeEach(async ({ app, page }) => {
    await page.clock.install();
    await app.launch('/dhikr', { ...seedData, now: `${YESTERDAY}T23:30+03:00` });
    await expect(page.getByTestId('goal').getByText('20 / 100', { exact: true })).toBeVisible();
  });

  const expectResetGoal = (page) =>
    expect(page.getByTestId('goal').getByText('0 / 100', { exact: true })).toBeVisible();

  test('acceptance 4: shows 0 when the app is opened today', async ({ app, page }) => {
    await app.launch('/dhikr', { now: NOW });
    await expectResetGoal(page);
  });

  test('acceptance 4: shows 0 when the app returns from the background today', async ({ app, page }) => {
    await app.reopenAt(NOW);
    await expectResetGoal(page);
  });

  test('shows 0 when midnight passes on the Zikir tab', { tag: '@isolated' }, async ({ page }) => {
    await page.clock.fastForward('31:00');
    await expectResetGoal(page);
  });

  test('stays in the history of yesterday as unfinished', async ({ app, page }) => {
    await app.launch('/history', { now: NOW });
    await expect(page.getByTestId('history-day')).toHaveText(['Dün20']);
    await expect(page.getByTestId('history-entry')).toHaveText([/Salavât.*Yarım kaldı.*20/]);
  });
});

test('a goal is added by searching for its text', async ({ app, page, counter }) => {
  await app.launch('/dhikr', { now: NOW });
  await counter.pressButton('Hedef ekle');
  await page.getByRole('textbox').fill('IHLAS');
  await page.getByRole('button', { name: /İhlâs Sûresi/ }).click();
  await page.getByLabel('Hedef sayısı').fill('١١');
  await counter.pressButton('Kaydet');
  await expect(page.getByTestId('goal')).toHaveText([/İhlâs Sûresi.*Her gün.*0 \/ 11/]);
});

test('a named counter that is pinned keeps its name and count', async ({ app, page, counter }) => {
  await app.launch('/counter/free/Yâ Şâfî', { now: NOW });
  await counter.tapPad(4);
  await counter.pressButton('Hedef');
  await counter.pressButton('Hedeflerime ekle');
  await page.getByTestId('goal-form').waitFor();
  await counter.pressButton('Kaydet');
  await counter.pressButton('Geri');
  await page.getByRole('tab', { name: 'Zikir' }).click();
  await expect(page.getByTestId('goal')).toHaveText([/Yâ Şâfî.*4 \/ 33/]);
});

test('a streak includes months that start-up does not load', async ({ app, page }) => {
  await app.launch('/dhikr', {
    ...seedGoals('dua:salavat'),
    tallies: createStreakTallies('dua:salavat', 100, 120, YESTERDAY),
  });
  await expect(page.getByTestId('goal')).toContainText('120 gündür aralıksız');
});

test('goals are reordered', async ({ app, page, counter }) => {
  await app.launch('/dhikr', seedGoals('dua:salavat', 'name:31'));
  await counter.pressButton('Hedefleri düzenle');
  await counter.pressButton('Yukarı taşı: el-Latîf');
  await counter.pressButton('Bitti');
  await expect(page.getByTestId('goal')).toHaveText([/el-Latîf/, /Salavât/]);
});

test('deleting a goal can be undone', async ({ app, page, counter }) => {
  await app.launch('/dhikr', seedGoals('dua:salavat', 'name:31'));
  await counter.pressButton('Hedefleri düzenle');
  await page.getByTestId('goal').getByText('Salavât').click();
  await counter.pressButton('Hedefi sil');
  await expect(page.getByTestId('goal')).toHaveText([/el-Latîf/]);
  await counter.pressButton('Geri al');
  await expect(page.getByTestId('goal')).toHaveText([/Salavât/, /el-Latîf/]);
});

test('a goal link to an unknown text names the cause', async ({ app, page }) => {
  await app.launch('/goal?dhikrId=surah:115');
  await expect(page.getByText('Bu bağlantıdaki sûre, dua ya da isim bulunamadı.')).toBeVisible();
});

test.describe('with five goals in the free tier', () => {
  const seedData = seedGoals('name:1', 'name:2', 'name:3', 'name:4', 'name:5');

  test('the add button opens the paywall, and a purchase leads on to the editor', async ({
    app,
    page,
    counter,
  }) => {
    await app.launch('/dhikr', seedData);
    await counter.pressButton('Hedef ekle');
    await counter.pressButton('Abone ol');
    await expect(page.getByText('Zikir seçin')).toBeVisible();
  });

  test('saving a sixth opens the paywall, and a purchase saves it', async ({ app, page, counter }) => {
    await app.launch('/goal?dhikrId=dua:salavat', seedData);
    await page.getByLabel('Hedef sayısı').fill('1.000');
    await counter.pressButton('Kaydet');
    await counter.pressButton('Abone ol');
    await page.getByRole('tab', { name: 'Zikir' }).click();
    await expect(page.getByTestId('goal').nth(5)).toHaveText(/Salavât.*0 \/ 1\.000/);
  });

  test('an existing goal is edited without the paywall', async ({ app, page, counter }) => {
    await app.launch('/goal?dhikrId=name:1', seedData);
    await page.getByRole('radio', { name: 'Tek seferlik' }).click();
    await counter.pressButton('Kaydet');
    await page.getByRole('tab', { name: 'Zikir' }).click();
    await expect(page.getByTestId('goal').first()).toContainText('Tek seferlik');
  });
});
