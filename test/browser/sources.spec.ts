import { listEditions } from '../../src/content/quran';
import { expect, test } from './support/test';

test("shows Tanzil's copyright notice and link", async ({ page, app }) => {
  await app.launch('/sources');
  await expect(page.getByText('Copyright © 2007–2025 Tanzil Project')).toBeVisible();
  await expect(page.getByRole('link', { name: 'tanzil.net' })).toBeVisible();
});

test('credits QuranEnc with its version', async ({ page, app }) => {
  await app.launch('/sources');
  await expect(page.getByText('Rowwad Translation Center, QuranEnc.com, v1.0.0')).toBeVisible();
});

test('credits Elmalılı only in a build that has that edition', async ({ page, app }) => {
  await app.launch('/sources');
  await expect(page.getByTestId('credits')).toBeVisible();
  await expect(page.getByText('Meal: Elmalılı')).toBeVisible({
    visible: listEditions().includes('elmalili'),
  });
});

test('a narration found by its number leads to its dua', async ({ page, app }) => {
  await app.launch('/sources');
  await page.getByRole('radio', { name: 'Rivayetler' }).click();
  await page.getByRole('textbox').fill('6306');
  await page.getByRole('button', { name: 'Buhârî, Deavât, bab 2 (no. 6306)' }).click();
  await expect(page).toHaveURL('/duas/seyyidul-istigfar');
});
