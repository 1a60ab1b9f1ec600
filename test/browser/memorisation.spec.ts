import { createMemoRecord, createMemoSeed } from '../support/memoSeed';
import { pressButton } from './support/controls';
import { expect, test } from './support/test';

function launchReview(app, record) {
  return app.launch(`/memorisation/review/${record.id}`, createMemoSeed([record]));
}

test('a surah is found, added and listed as due today', async ({ page, app }) => {
  await app.launch('/memorisation', createMemoSeed([]));
  await pressButton(page, 'Ezber ekle');
  await page.getByRole('textbox', { name: 'Sûre ara' }).fill('MULK');
  await pressButton(page, /Mülk Sûresi/);
  await pressButton(page, 'Ezbere ekle');
  await expect(page.getByTestId('memo-record-surah:67')).toContainText('Seviye 0 · bugün');
});

test('a verse added from the reader returns to the reader', async ({ page, app }) => {
  await app.launch('/quran/112', createMemoSeed([]));
  await page.getByRole('button', { name: 'Ayeti ezberle' }).first().click();
  await page.getByRole('textbox', { name: 'Son ayet' }).fill(' ٣');
  await pressButton(page, 'Ezbere ekle');
  await expect(page).toHaveURL(/quran\/112/);
  await pressButton(page, 'Başla');
  await expect(page.getByRole('heading', { name: 'İhlâs 1-3' })).toBeVisible();
});

test('a verse range beyond the surah is refused with its cause', async ({ page, app }) => {
  await app.launch('/memorisation/add?source=ashir&ref=112:1');
  await page.getByRole('textbox', { name: 'Son ayet' }).fill('5');
  await expect(page.getByRole('alert')).toContainText('En fazla 4 olabilir.');
  await expect(page.getByRole('button', { name: 'Ezbere ekle' })).toBeDisabled();
});

test('an oversized custom text is refused and kept whole', async ({ page, app }) => {
  await app.launch('/memorisation/custom');
  const textField = page.getByRole('textbox', { name: 'Metin' });
  await page.getByRole('textbox', { name: 'Başlık' }).fill('Uzun metin');
  await textField.fill('a'.repeat(2001));
  await pressButton(page, 'Ezbere ekle');
  await expect(page.getByRole('alert')).toContainText(
    'En fazla 2.000 karakter olabilir; şu an 2.001 karakter.',
  );
  await expect(textField).toHaveValue('a'.repeat(2001));
});

test('three Good grades on their due dates give 1, 3 and 8 days and level 1', async ({ page, app }) => {
  await app.launch('/memorisation', createMemoSeed([createMemoRecord('surah', '112')]));
  for (const [date, intervalText] of [
    ['2027-01-07', 'yarın'],
    ['2027-01-08', '3 gün'],
    ['2027-01-11', '8 gün'],
  ]) {
    await expect(page.getByTestId('memo-record-surah:112')).toBeVisible();
    await app.reopenAt(`${date}T13:00+03:00`);
    await pressButton(page, 'Tekrara başla');
    await pressButton(page, `İyi ${intervalText}`);
    await pressButton(page, 'Bitir');
  }
  await expect(page.getByTestId('memo-record-surah:112')).toContainText('Seviye 1 · 19 Ocak');
});

test('a grade can be undone and replaced', async ({ page, app }) => {
  await launchReview(app, createMemoRecord('surah', '112', { intervalDays: 10 }));
  await pressButton(page, 'Tekrar yarın');
  await pressButton(page, 'Geri al');
  await pressButton(page, 'İyi 25 gün');
  await expect(page.getByRole('dialog')).toContainText('Sonraki tekrar: 1 Şubat');
});

test('Home leads through every due review, and then hides its card', async ({ page, app }) => {
  await app.launch(
    '/',
    createMemoSeed([createMemoRecord('surah', '112'), createMemoRecord('dua', 'rabbena-atina')]),
  );
  await pressButton(page, /2 ezberin tekrar vakti geldi/);
  await pressButton(page, 'İyi yarın');
  await pressButton(page, 'Sıradaki');
  await expect(page.getByRole('heading', { name: 'Rabbenâ âtinâ' })).toBeVisible();
  await pressButton(page, 'Zor yarın');
  await pressButton(page, 'Bitir');
  await expect(page.getByRole('tab', { name: 'Ana Sayfa' })).toBeVisible();
  await expect(page.getByTestId('due-reviews')).toHaveCount(0);
});

test('a hidden word is absent from the accessibility tree until it is tapped', async ({ page, app }) => {
  await launchReview(app, createMemoRecord('surah', '112', { level: 2 }));
  const reading = page.getByTestId('memo-reading').first();
  expect(await reading.ariaSnapshot()).not.toContain('Kul');
  await reading.getByRole('button', { name: 'Gizli kelime' }).first().tap();
  expect(await reading.ariaSnapshot()).toContain('Kul');
});

test('revealing an Arabic word keeps its position', async ({ page, app }) => {
  await launchReview(app, createMemoRecord('surah', '112', { level: 3 }));
  const word = page.getByTestId('memo-arabic').first().getByRole('button').nth(1);
  await word.tap({ trial: true });
  await page.evaluate(() => document.fonts.ready);
  const hiddenBox = await word.boundingBox();
  await word.tap();
  expect(await page.getByTestId('revealed-word').boundingBox()).toEqual(hiddenBox);
});

test('the hidden half is the same after a relaunch', async ({ page, app }) => {
  await launchReview(app, createMemoRecord('ashir', '2:255', { level: 1 }));
  const hiddenWords = page.getByTestId('hidden-word');
  await hiddenWords.first().waitFor();
  const expectedWords = await hiddenWords.allTextContents();
  await page.goto('/memorisation/review/ashir:2:255');
  await expect(hiddenWords).toHaveText(expectedWords);
});

test('the meaning stays visible at the last level', async ({ page, app }) => {
  await launchReview(
    app,
    createMemoRecord('custom', 'dua', {
      level: 3,
      customTitle: 'Dua',
      customText: 'رب زدني علما',
      customMeaning: 'İlmimi artır',
    }),
  );
  await expect(page.getByTestId('hidden-word')).toHaveCount(3);
  await expect(page.getByText('İlmimi artır')).toBeVisible();
});

test('a juz resumes on the page where it was left', async ({ page, app }) => {
  await launchReview(app, createMemoRecord('juz', '30'));
  await page.getByTestId('next-page').click();
  await pressButton(page, 'Geri');
  await pressButton(page, /1 ezberin tekrar vakti geldi/);
  await page.reload();
  await expect(page.getByTestId('review-page')).toHaveText('Sayfa 2 / 23');
});

test('a word revealed on one page reveals nothing on the next', async ({ page, app }) => {
  await launchReview(app, createMemoRecord('juz', '30', { level: 3 }));
  await page.getByTestId('hidden-word').first().tap();
  await expect(page.getByTestId('revealed-word')).toHaveCount(1);
  await page.getByTestId('next-page').click();
  await expect(page.getByTestId('review-page')).toHaveText('Sayfa 2 / 23');
  await expect(page.getByTestId('hidden-word').first()).toBeVisible();
  await expect(page.getByTestId('revealed-word')).toHaveCount(0);
});

test('practice at another level leaves the level and the due date unchanged', async ({ page, app }) => {
  await app.launch(
    '/memorisation',
    createMemoSeed([createMemoRecord('surah', '112', { dueDate: '2027-01-20' })]),
  );
  await pressButton(page, /İhlâs Sûresi Seviye/);
  await page.getByRole('radio', { name: '3' }).click();
  await expect(page.getByTestId('hidden-word').first()).toBeVisible();
  await pressButton(page, 'Bitir');
  await expect(page.getByTestId('memo-record-surah:112')).toContainText('Seviye 0 · 20 Ocak');
});

test('a deleted record is restored by undo', async ({ page, app }) => {
  await app.launch('/memorisation', createMemoSeed([createMemoRecord('surah', '67', { level: 2 })]));
  await pressButton(page, 'Mülk Sûresi: seçenekler');
  await pressButton(page, 'Sil');
  await expect(page.getByTestId('memo-record-surah:67')).toHaveCount(0);
  await pressButton(page, 'Geri al');
  await expect(page.getByTestId('memo-record-surah:67')).toContainText('Seviye 2');
});

test('a link to an unknown text names the cause', async ({ page, app }) => {
  await app.launch('/memorisation/add?source=juz&ref=31');
  await expect(page.getByText('Bağlantıdaki sûre, cüz, ayet aralığı ya da dua bulunamadı.')).toBeVisible();
});
