import { getJawshanInfo } from '../../src/content/jawshan';
import { createRecordTable } from '../support/seedData';
import { expect, test } from './support/test';

function seedChapter(chapter, settings = {}) {
  return { slices: { jawshanPositions: createRecordTable([{ id: 'jawshan', chapter }]), settings } };
}

function getHeading(page, name) {
  return page.getByTestId('jawshan-page').getByRole('heading', { name, exact: true });
}

/** Scrolls in steps, because the list measures its rows only as they come into view. */
async function scrollUntil(page, stepPixels, assertion) {
  await expect(async () => {
    await page.getByTestId('jawshan-page').evaluate((list, pixels) => list.scrollBy(0, pixels), stepPixels);
    await assertion({ timeout: 400 });
  }).toPass({ intervals: [0] });
}

test('the chapter that was scrolled to reopens after a relaunch', async ({ page, app }) => {
  await app.launch('/jawshan', seedChapter(24));
  const position = page.getByTestId('jawshan-position');
  await expect(getHeading(page, '24. bab')).toBeInViewport();
  await scrollUntil(page, 3000, (options) => expect(position).toHaveText('30. bab', options));
  await page.reload();
  await expect(getHeading(page, '30. bab')).toBeInViewport();
});

test("a resumed page scrolls back to the page's first chapter", async ({ page, app }) => {
  await app.launch('/jawshan', seedChapter(24));
  await scrollUntil(page, -3000, (options) => expect(getHeading(page, '21. bab')).toBeInViewport(options));
  await expect(page.getByTestId('jawshan-position')).toHaveText('21. bab');
});

test('a resumed chapter starts at its first invocation at the largest text size', async ({ page, app }) => {
  await app.launch('/jawshan', { ...seedChapter(24, { fontScale: 1.5 }), dev: { fontScale: 2 } });
  await expect(getHeading(page, '24. bab')).toBeInViewport();
  await expect(page.getByText('Ey hükmedenlerin en iyi hükmedeni')).toBeInViewport();
});

test('enlarging the text keeps the position', async ({ page, app }) => {
  await app.launch('/jawshan', seedChapter(57));
  await expect(getHeading(page, '57. bab')).toBeInViewport();
  const largerButton = page.getByRole('button', { name: 'Yazıyı büyüt' });
  while (await largerButton.isEnabled()) await largerButton.click();
  await expect(getHeading(page, '57. bab')).toBeInViewport();
});

test('the chapter dialog opens a chapter on another page', async ({ page, app }) => {
  await app.launch('/jawshan');
  await page.getByRole('button', { name: 'Bab seçin' }).click();
  await page.getByRole('radio', { name: '81–90' }).click();
  await page.getByRole('button', { name: '86. bab' }).click();
  await expect(getHeading(page, '86. bab')).toBeInViewport();
});

test('chapter 100 leads to the closing prayer', async ({ page, app }) => {
  await app.launch('/jawshan?chapter=١٠٠');
  const nextButton = page.getByRole('button', { name: 'Sıradaki: Kapanış duası' });
  // The footer moves as the rows above it are measured, which would cancel a press that is under way.
  await expect(async () => {
    await nextButton.scrollIntoViewIfNeeded();
    const box = await nextButton.boundingBox();
    await nextButton.click({ trial: true });
    expect(await nextButton.boundingBox()).toEqual(box);
  }).toPass();
  await nextButton.click();
  await expect(getHeading(page, 'Kapanış duası')).toBeInViewport();
});

test('a page is not empty when only the Arabic layer is on, with or without the pinned files', async ({
  page,
  app,
}) => {
  const { hasArabic } = getJawshanInfo();
  await app.launch('/jawshan', seedChapter(1, { layers: { arabic: true, reading: false, meaning: false } }));
  await expect(page.getByTestId(hasArabic ? 'layer-arabic' : 'layer-meaning').first()).toBeVisible();
  await expect(page.getByText('yalnızca Türkçe anlamı')).toBeVisible({ visible: !hasArabic });
});
