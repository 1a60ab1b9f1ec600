import { findDua } from '../../src/content/duas';
import { createRecordTable } from '../support/seedData';
import { getButtonContaining } from './support/controls';
import { expect, test } from './support/test';

test("a category leads to a text, and on to the counter with that text's target", async ({ page, app }) => {
  await app.launch('/duas');
  await getButtonContaining(page, 'Salavâtlar').click();
  await getButtonContaining(page, 'Salât-ı Tefrîciye').click();
  await getButtonContaining(page, 'Say · hedef 4.444').click();
  await expect(page.getByTestId('counter-target')).toHaveText('4.444');
});

test('the text page keeps a target that the user has set', async ({ page, app }) => {
  await app.launch('/counter/dua/salavat?target=500');
  await page.getByTestId('counter-pad').click();
  await expect(page.getByTestId('counter-value')).toHaveText('1');
  await page.goto('/duas/salavat');
  await getButtonContaining(page, 'Say · hedef 500').click();
  await expect(page.getByTestId('counter-target')).toHaveText('500');
});

test('the start button of a sequence opens its first step', async ({ page, app }) => {
  await app.launch('/duas/category/tesbihat');
  await getButtonContaining(page, 'Sırayla okumaya başla').click();
  await expect(page).toHaveURL('/sequence/tesbihat');
  await expect(page.getByTestId('counter-target')).toHaveText('3');
});

test('search finds a dua typed in capitals without accents', async ({ page, app }) => {
  await app.launch('/duas');
  await page.getByTestId('dua-search').fill(' ISTIHARE ');
  await getButtonContaining(page, 'İstihâre duası').click();
  await expect(page).toHaveURL('/duas/istihare-duasi');
});

test('search finds the Jawshan, which is not a dua', async ({ page, app }) => {
  await app.launch('/duas');
  await page.getByTestId('dua-search').fill('cevsen duasi');
  await getButtonContaining(page.getByTestId('dua-results'), 'Cevşen-i Kebîr').click();
  await expect(page).toHaveURL('/jawshan');
});

test('a favourite is listed after a relaunch', async ({ page, app }) => {
  await app.launch('/duas/borc-duasi');
  await getButtonContaining(page, 'Favorilere ekle').click();
  await expect(getButtonContaining(page, 'Favorilerden çıkar')).toBeVisible();
  await page.goto('/duas');
  await page.getByRole('tab', { name: 'Favori' }).click();
  await expect(page.getByTestId('dua-row')).toContainText('Borçtan kurtulma duası');
});

test('removing a favourite can be undone', async ({ page, app }) => {
  await app.launch('/duas', { slices: { duaFavorites: createRecordTable([{ id: 'telbiye', addedAt: 1 }]) } });
  await page.getByRole('tab', { name: 'Favori' }).click();
  await getButtonContaining(page, 'Favorilerden çıkar').click();
  await expect(page.getByText('Henüz favoriniz yok')).toBeVisible();
  await getButtonContaining(page, 'Geri al').click();
  await expect(page.getByTestId('dua-row')).toContainText('Telbiye');
});

test('the text page shows the source, the grade and the note', async ({ page, app }) => {
  const { source, note } = findDua('beden-afiyeti');
  await app.launch('/duas/Beden Âfiyeti');
  await expect(page.getByTestId('dua-source')).toHaveText(`KaynakZayıf${source}${note.tr}`);
});

test("hiding the meaning hides the meaning's credit too", async ({ page, app }) => {
  await app.launch('/duas/ayetel-kursi');
  await expect(page.getByText('yapay zekâ çevirisi')).toBeAttached();
  await page.getByRole('checkbox', { name: 'Meal' }).click();
  await expect(page.getByTestId('layer-meaning')).toHaveCount(0);
  await expect(page.getByText('yapay zekâ çevirisi')).toHaveCount(0);
});

test('Back returns to the category after moving on to the next dua', async ({ page, app }) => {
  await app.launch('/duas/category/travel');
  await getButtonContaining(page, 'Yolculuk duası').click();
  await getButtonContaining(page.getByTestId('dua-page'), 'Araca binerken').click();
  await expect(page.getByRole('heading', { name: 'Araca binerken' })).toBeInViewport();
  await page.getByRole('button', { name: 'Geri', exact: true }).click();
  await expect(page.getByTestId('dua-page')).toHaveCount(0);
  await expect(page.getByTestId('dua-category')).toBeVisible();
});

test('a shared dua carries its text and its source', async ({ page, app }) => {
  const { arabic, source } = findDua('borc-duasi');
  await app.launch('/duas/borc-duasi');
  await getButtonContaining(page, 'Paylaş').click();
  await getButtonContaining(page, 'Metin').click();
  const { content } = await app.getDevValue('lastShared');
  expect(content).toContain(arabic);
  expect(content).toContain(source);
});

test('a dua with a large count opens in the goal editor as a one-off goal', async ({ page, app }) => {
  await app.launch('/duas/salat-i-tefriciye');
  await getButtonContaining(page, 'Hedeflerime ekle').click();
  await expect(page).toHaveURL(/\/goal\?.*salat-i-tefriciye/);
  await expect(page.getByRole('radio', { name: 'Tek seferlik' })).toBeChecked();
});

test('a dua can be added to memorisation', async ({ page, app }) => {
  await app.launch('/duas/borc-duasi');
  await getButtonContaining(page, 'Ezberle').click();
  await getButtonContaining(page, 'Ezbere ekle').click();
  await expect(getButtonContaining(page, 'Ezbere ekle')).toBeHidden();
  await page.goto('/memorisation');
  await expect(page.getByTestId('memo-record-dua:borc-duasi')).toContainText('Borçtan kurtulma duası');
});

for (const [path, expectedMessage] of [
  ['/duas/unknown', 'Bu bağlantıdaki dua bulunamadı.'],
  ['/duas/category/unknown', 'Bu bağlantıdaki dua konusu bulunamadı.'],
  ['/jawshan?chapter=102', 'Bu bağlantıdaki bab bulunamadı.'],
]) {
  test(`${path} names what was not found`, async ({ page, app }) => {
    await app.launch(path);
    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}
