import { createCounterSlices } from '../support/dhikrSeed';
import { createSessionHistory, createTally } from '../support/seedData';
import { expect, test } from './support/counter';

const TODAY = '2027-01-07';
const NOW = `${TODAY}T14:00+03:00`;

function seedCounter({ dhikrId, label = '', target, count, date = TODAY }) {
  return {
    now: NOW,
    slices: createCounterSlices([{ id: dhikrId, label, target, runKey: date }]),
    tallies: [createTally({ dhikrId, label, date, count })],
  };
}

test('acceptance 8: tapping the 33rd name opens the counter with its count', async ({
  app,
  page,
  counter,
}) => {
  await app.launch('/dhikr', { now: NOW });
  await page.getByRole('tab', { name: 'Esmâ' }).click();
  await page.getByRole('textbox').fill('33');
  await page.getByTestId('name-33').click();
  await expect(page.getByRole('heading', { name: 'el-Halîm' })).toBeVisible();
  await expect(counter.target).toHaveText('88');
});

test('the resume card returns to the last dhikr at its count', async ({ app, page, counter }) => {
  await app.launch('/dhikr', { now: NOW });
  await page.getByTestId('common-dhikr').first().click();
  await counter.tapPad(5);
  await counter.pressButton('Geri');
  await page.getByRole('button', { name: /Kaldığınız yer Sübhânallah 5 \/ 33/ }).click();
  await expect(counter.value).toHaveText('5');
});

test('a quick target starts a new run after a completed one', async ({ app, counter }) => {
  await app.launch('/dhikr', seedCounter({ dhikrId: 'free:', target: 11, count: 11 }));
  await counter.pressButton('99');
  await expect(counter.target).toHaveText('99');
  await expect(counter.value).toHaveText('0');
});

test('a recorded dhikr is saved to the history under its name', async ({ app, page, counter }) => {
  const name = 'Annem için <b> 100% / ?';
  await app.launch('/dhikr', { now: NOW });
  await counter.pressButton('Özel');
  await page.getByLabel('Zikrin adı').fill(`  ${name} `);
  await page.getByLabel('Hedef sayısı').fill('3');
  await counter.pressButton('Başla');
  await counter.tapPad(3);
  await counter.completion.waitFor();
  await page.goto('/history');
  await expect(page.getByTestId('history-entry')).toContainText([name]);
});

test('the record dialog names the error of each field', async ({ app, page, counter }) => {
  await app.launch('/dhikr', { now: NOW });
  await counter.pressButton('Özel');
  await page.getByLabel('Zikrin adı').fill('a'.repeat(61));
  await page.getByLabel('Hedef sayısı').fill('3,5');
  await counter.pressButton('Başla');
  await expect(page.getByRole('alert')).toHaveText([/en fazla 60 karakter/, /Tam sayı yazın/]);
});

test.describe('a named dhikr that was left unfinished months ago', () => {
  test.beforeEach(async ({ app, counter }) => {
    await app.launch(
      '/dhikr',
      seedCounter({ dhikrId: 'free:yasafi', label: 'Yâ Şâfî', target: 391, count: 120, date: '2026-05-01' }),
    );
    await counter.pressButton('Kendi zikirlerim');
  });

  test('is resumed', async ({ page, counter }) => {
    await page.getByTestId('named-dhikr').getByText('Yâ Şâfî').click();
    await expect(counter.value).toHaveText('120');
  });

  test('is deleted, and restored by undo', async ({ page, counter }) => {
    await counter.pressButton('Sil: Yâ Şâfî');
    await expect(page.getByText('Kayıtlı zikriniz yok')).toBeVisible();
    await counter.pressButton('Geri al');
    await expect(page.getByTestId('named-dhikr')).toContainText('120 / 391');
  });
});

test.describe('the report', () => {
  const tallies = [
    createTally({ dhikrId: 'dua:subhanallah', date: TODAY, count: 33, completedAt: Date.parse(NOW) }),
    createTally({ dhikrId: 'dua:salavat', date: '2027-01-04', count: 100 }),
    createTally({ dhikrId: 'dua:salavat', date: '2027-01-03', count: 50 }),
    createTally({ dhikrId: 'name:31', date: '2025-06-01', count: 1000 }),
  ];
  const getFigures = (page) => page.getByTestId(/^report-(today|week|total)$/);

  test.beforeEach(({ app }) => app.launch('/dhikr?section=report', { now: NOW, tallies }));

  test('shows today, the week from Monday and all time', async ({ page }) => {
    await expect(getFigures(page)).toHaveText(['33', '133', '1.183']);
  });

  test('shows the bars of the chosen period', async ({ page }) => {
    await expect(page.getByTestId('dhikr-total')).toHaveText(['Salavât100', 'Sübhânallah33']);
    await page.getByRole('radio', { name: 'Tümü' }).click();
    await expect(page.getByTestId('dhikr-total')).toHaveText([
      'el-Latîf1.000',
      'Salavât150',
      'Sübhânallah33',
    ]);
  });

  test('loses an entry that is deleted from the history, until undo', async ({ page, counter }) => {
    await counter.pressButton('Geçmiş');
    await counter.pressButton('Kaydı sil: Sübhânallah, 33');
    await counter.pressButton('Kaydı sil: Salavât, 100');
    await counter.pressButton('Geri al');
    await counter.pressButton('Geri');
    await expect(getFigures(page)).toHaveText(['0', '100', '1.150']);
  });
});

test('scrolling the history reaches its first day', async ({ app, page }) => {
  await app.launch('/history', { now: NOW, tallies: createSessionHistory(100, 100, TODAY) });
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await page.getByText('29 Eylül 2026 Salı').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});

test('the empty report leads to the counters', async ({ app, page, counter }) => {
  await app.launch('/dhikr?section=report');
  await counter.pressButton('Zikre başla');
  await expect(page.getByTestId('free-counter')).toBeVisible();
});
