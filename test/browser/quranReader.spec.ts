import { getVerse, getVerseMeaning, listEditions } from '../../src/content/quran';
import { pressButtonContaining } from './support/controls';
import { expect, test } from './support/test';
import {
  expectVerseAtTop,
  getVerseItem,
  getVerseOffset,
  scrollDownToVerse,
  scrollVerseList,
} from './support/verseReader';

const DEFAULT_EDITION_NAME = listEditions().includes('elmalili') ? 'Elmalılı' : 'Rowwad';
const AYAT_AL_KURSI = getVerse({ surah: 2, ayah: 255 });

async function submitAyah(page, text) {
  await pressButtonContaining(page, 'ayete git');
  await page.getByRole('textbox', { name: 'Ayete git' }).fill(text);
  await page.keyboard.press('Enter');
}

test(
  'acceptance 1: offline after a fresh install, surah 2 opens with all layers and the meaning can be hidden',
  { tag: '@isolated' },
  async ({ page, context }) => {
    await page.goto('/quran');
    await page.getByTestId('surah-2').waitFor();
    await context.setOffline(true);
    await page.getByTestId('surah-2').click();

    const verse = getVerseItem(page, '2:2');
    await expect(verse.getByTestId('layer-arabic')).toContainText(getVerse({ surah: 2, ayah: 2 }).arabic);
    await expect(verse.getByTestId('layer-reading')).toContainText('Zâlikel kitâbü');
    await expect(verse.getByTestId('layer-meaning')).toHaveText(getVerse({ surah: 2, ayah: 2 }).meaning);

    await page.getByRole('checkbox', { name: 'Meal' }).click();
    await expect(page.getByTestId('layer-meaning')).toHaveCount(0);
    await expect(verse.getByTestId('layer-reading')).toBeVisible();
  },
);

test.describe('opened at 2:255', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch('/quran/2?ayah=255');
    await expectVerseAtTop(page, '2:255');
  });

  test('scrolling up moves the text by exactly the scrolled distance', async ({ page }) => {
    // FlashList holds the initial offset for a moment after the first layout.
    await expect(async () => {
      await scrollVerseList(page, -100);
      await expect(getVerseItem(page, '2:253')).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
    const initialOffset = await getVerseOffset(page, '2:253');
    for (let stepCount = 1; stepCount <= 6; stepCount += 1) {
      await scrollVerseList(page, -200);
      await expect.poll(() => getVerseOffset(page, '2:253')).toBeCloseTo(initialOffset + stepCount * 200, 0);
    }
  });

  test('layer and size changes keep the verse', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Arapça' }).click();
    await expectVerseAtTop(page, '2:255');
    await pressButtonContaining(page, 'Yazıyı büyüt');
    await expectVerseAtTop(page, '2:255');
  });

  test('the counter opens for the surah, and going back keeps the verse', async ({ page }) => {
    await pressButtonContaining(page, 'Bu sûreyi say');
    await expect(page).toHaveURL('/counter/surah/2');
    await expect(page.getByTestId('counter-text')).toContainText('Elif lâm mîm');
    await page.getByRole('button', { name: 'Geri', exact: true }).click();
    await expectVerseAtTop(page, '2:255');
  });

  test('a typed verse number scrolls to that verse', async ({ page }) => {
    await submitAyah(page, ' ١٥٣ ');
    await expectVerseAtTop(page, '2:153');
  });

  test('a verse number beyond the surah is refused', async ({ page }) => {
    await submitAyah(page, '287');
    await expect(page.getByRole('alert')).toContainText('En fazla 286 olabilir.');
  });

  test('the chosen edition is shown and named', async ({ page }) => {
    const verse = getVerseItem(page, '2:255');
    await verse.getByText(DEFAULT_EDITION_NAME).click();
    await page.getByRole('radio', { name: 'Rowwad' }).click();
    await expect(verse.getByTestId('verse-edition')).toHaveText('Rowwad');
    await expect(verse.getByTestId('layer-meaning')).toHaveText(
      getVerseMeaning(AYAT_AL_KURSI, 'rowwad').text,
    );
  });

  test('copying gives the stored Arabic', async ({ app, page }) => {
    await getVerseItem(page, '2:255').getByLabel('Ayeti kopyala').click();
    await expect(page.getByTestId('toast')).toHaveText('Ayet kopyalandı.');
    expect((await app.getDevValue('lastShared')).content).toContain(AYAT_AL_KURSI.arabic);
  });

  for (const [buttonName, kind, expectedContent] of [
    ['Metin', 'text', 'Bakara sûresi, 255'],
    ['Resim', 'image', 'data:image/png'],
  ]) {
    test(`the verse is shared as ${kind}`, async ({ app, page }) => {
      await getVerseItem(page, '2:255').getByLabel('Ayeti paylaş').click();
      await pressButtonContaining(page, buttonName);
      await expect
        .poll(() => app.getDevValue('lastShared'))
        .toEqual({ kind, content: expect.stringContaining(expectedContent) });
    });
  }
});

test('a link without a verse resumes where scrolling stopped', async ({ app, page }) => {
  await app.launch('/quran/2');
  await scrollDownToVerse(page, '2:7');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toMatch(/ayah\W+7\b/);
  await page.goto('/quran/2');
  await expectVerseAtTop(page, '2:7');
});

test('a substituted meaning names its edition', async ({ app, page }) => {
  await app.launch('/quran/74?ayah=4', { slices: { settings: { meaningEdition: 'rowwad' } } });
  await expect(getVerseItem(page, '74:4').getByTestId('meaning-note')).toContainText('yapay zekâ çevirisi');
});

test('the last verse reaches the top and leads to the next surah', async ({ app, page }) => {
  await app.launch('/quran/36?ayah=83');
  await expectVerseAtTop(page, '36:83');
  await pressButtonContaining(page, 'Sonraki sûre');
  await expectVerseAtTop(page, '37:1');
});

test('a juz runs across its surahs', async ({ app, page }) => {
  await app.launch('/juz/1');
  await scrollDownToVerse(page, '2:1');
  await expect(page.getByRole('heading', { name: 'Bakara', exact: true })).toBeVisible();
});

for (const [surah, expectedCount] of [
  [1, 0],
  [9, 0],
  [10, 1],
]) {
  test(`surah ${surah} has ${expectedCount} basmala lines`, async ({ app, page }) => {
    await app.launch(`/quran/${surah}`);
    await expectVerseAtTop(page, `${surah}:1`);
    await expect(page.getByTestId('basmala')).toHaveCount(expectedCount);
  });
}

test('a virtue shows its grade, source and note', async ({ app, page }) => {
  await app.launch('/quran/11');
  await pressButtonContaining(page, 'Fazilet');
  await expect(page.getByTestId('virtue')).toContainText(/Zayıf.*no\. 3297.*ihtiyatlı/);
});

test('a surah without a virtue says so', async ({ app, page }) => {
  await app.launch('/quran/105');
  await pressButtonContaining(page, 'Fazilet');
  await expect(page.getByRole('dialog')).toContainText('bir rivayete yer verilmedi');
});
