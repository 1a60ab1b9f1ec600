import { createRecordTable } from '../support/seedData';
import { sendStroke } from '../support/touch';
import { expect, test } from './support/test';
import { expectVerseAtTop, getVerseItem } from './support/verseReader';

function seedPosition(id, reader) {
  return {
    slices: { readingPositions: createRecordTable([{ id, reader, surah: 2, ayah: 255, finished: false }]) },
  };
}

test('continuing opens the saved verse, also after another verse was looked up', async ({ app, page }) => {
  await app.launch('/quran/3?ayah=189', seedPosition('juz:3', 'juz'));
  await expectVerseAtTop(page, '3:189');
  await page.getByRole('button', { name: 'Geri', exact: true }).click();
  await page.getByRole('tab', { name: 'Kur’an' }).click();
  await page.getByText('Kaldığınız yer: Bakara 255').click();
  await expectVerseAtTop(page, '2:255');
});

test('continuing opens the saved page', async ({ app, page }) => {
  await app.launch('/quran', seedPosition('mushaf', 'mushaf'));
  await page.getByTestId('quran-continue').click();
  await expect(page).toHaveURL('/mushaf/42');
});

test('a resumed surah can be restarted', async ({ app, page }) => {
  await app.launch('/quran/2', seedPosition('surah:2', 'surah'));
  await page.getByRole('button', { name: 'Başa dön' }).click();
  await expectVerseAtTop(page, '2:1');
});

test('the surah list keeps its scroll position while another tab is open', async ({ app, page }) => {
  await app.launch('/quran');
  await page.getByTestId('surah-2').hover();
  await page.mouse.wheel(0, 2500);
  await expect(page.getByTestId('surah-38')).toBeInViewport();
  await page.getByRole('tab', { name: 'Daha' }).click();
  await expect(page.getByTestId('quran-search')).toBeHidden();
  await page.getByRole('tab', { name: 'Kur’an' }).click();
  await expect(page.getByTestId('surah-38')).toBeInViewport();
});

test('an expanded juz opens at one of its surahs', async ({ app, page }) => {
  await app.launch('/quran');
  await page.getByRole('tab', { name: 'Cüz' }).click();
  await page.getByLabel('3. cüzün sûreleri', { exact: true }).click();
  await page.getByText('Âl-i İmrân 1–92').click();
  await expectVerseAtTop(page, '3:1');
});

test('a bookmarked verse is listed after going back', async ({ app, page }) => {
  await app.launch('/quran');
  await page.getByRole('tab', { name: 'Kayıtlı' }).click();
  await page.getByText('Okumaya başlayın').click();
  await getVerseItem(page, '1:2').getByLabel('Ayeti kaydet').click();
  await page.getByRole('button', { name: 'Geri', exact: true }).click();
  await expect(page.getByTestId('preview-1:2')).toContainText('Fâtiha 2');
});

test('removing a bookmark can be undone', async ({ app, page }) => {
  await app.launch('/quran', {
    slices: { bookmarks: createRecordTable([{ id: '1:2', surah: 1, ayah: 2 }]) },
  });
  await page.getByRole('tab', { name: 'Kayıtlı' }).click();
  await page.getByLabel('Kaydı kaldır').click();
  await expect(page.getByText('Kayıtlı ayetiniz yok')).toBeVisible();
  await page.getByRole('button', { name: 'Geri al' }).click();
  await expect(page.getByTestId('preview-1:2')).toBeVisible();
});

test('one field finds names, references, meanings and Arabic', async ({ app, page }) => {
  await app.launch('/quran');
  for (const [query, expectedText] of [
    ['YASİN', 'Yâsîn'],
    ['2:255', 'Bakara 255'],
    ['örümcek', 'Ankebût 41'],
    ['الله الصمد', 'İhlâs 2'],
    ['bakara 300', '1 ile 286 arasında'],
    ['zzzzqq', 'Sonuç bulunamadı'],
  ]) {
    await page.getByTestId('quran-search').fill(query);
    await expect(page.getByTestId('quran-results').getByText(expectedText).first()).toBeInViewport();
  }
});

test('a result of a search link opens its verse', async ({ app, page }) => {
  await app.launch('/quran?q=bakara%20255');
  await page.getByTestId('preview-2:255').click();
  await expectVerseAtTop(page, '2:255');
});

test('an invalid link names the valid range', async ({ app, page }) => {
  for (const [path, expectedText] of [
    ['/quran/115', '1 ile 114'],
    ['/quran/1?ayah=8', '1 ile 7'],
    ['/juz/abc', '1 ile 30'],
    ['/mushaf/605', '1 ile 604'],
  ]) {
    await app.launch(path);
    await expect(page.getByText(expectedText)).toBeVisible();
  }
});

test('the basmala has its own line on the first page', async ({ app, page }) => {
  await app.launch('/mushaf/1');
  expect(await page.getByTestId('mushaf-page').innerText()).toContain('\u06DD١\n');
});

test('a tap on a verse of a page shows its bar', async ({ app, page }) => {
  await app.launch('/mushaf/604');
  await page.getByTestId('page-verse-113:1').click();
  await expect(page.getByTestId('selected-verse').getByRole('heading')).toHaveText('Felak 1');
  await expect(page.getByLabel('Ayeti kaydet')).toBeVisible();
});

for (const [language, nextLabel] of [
  ['tr', 'Sonraki sayfa'],
  ['ar', 'الصفحة التالية'],
]) {
  test.describe(`the mushaf in ${language}`, () => {
    test.beforeEach(async ({ app, page }) => {
      await app.launch('/mushaf/42', { slices: { settings: { language } } });
      await page.getByTestId('page-verse-2:257').waitFor({ state: 'attached' });
    });

    test('a swipe to the right turns to the next page', async ({ page, context }) => {
      const points = [60, 80, 100, 160, 220, 300].map((x) => ({ x, y: 400 }));
      await sendStroke(await context.newCDPSession(page), ...points);
      await expect(page).toHaveURL('/mushaf/43');
      await expect(page.getByTestId('page-verse-2:257')).toBeInViewport({ ratio: 0.9 });
    });

    test('the button on the left turns to the next page', async ({ page }) => {
      const nextButton = page.getByLabel(nextLabel);
      expect((await nextButton.boundingBox()).x).toBeLessThan(page.viewportSize().width / 2);
      await nextButton.click();
      await expect(page.getByTestId('page-verse-2:257')).toBeInViewport({ ratio: 0.9 });
    });
  });
}
