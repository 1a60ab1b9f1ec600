import { colord } from 'colord';
import packageJson from '../../package.json';
import { settings } from '../../src/i18n/tr/settings';
import { widgets } from '../../src/i18n/tr/widgets';
import { createPalette } from '../../src/ui/theme/palette';
import { expect, test } from './support/test';

const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('switching to Arabic mirrors the open screen and the tabs without a restart', async ({ app, page }) => {
  const getLeftEdge = async (role, name) =>
    (await page.getByRole(role, { name, exact: true }).boundingBox()).x;
  await app.launch('/more');
  await page.getByRole('button', { name: /^Ayarlar/ }).click();
  const launchTimestamp = await page.evaluate(() => performance.timeOrigin);
  expect(await getLeftEdge('button', 'Geri')).toBeLessThan(50);

  await chooseOption(page, 'العربية');
  expect(await getLeftEdge('button', 'رجوع')).toBeGreaterThan(300);
  await page.getByRole('button', { name: 'رجوع' }).click();
  expect(await getLeftEdge('tab', 'الرئيسية')).toBeGreaterThan(await getLeftEdge('tab', 'المزيد'));
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(launchTimestamp);
});

test('the dark theme applies at once', async ({ app, page }) => {
  await app.launch('/settings');
  await chooseOption(page, 'Koyu');
  await expect(page.getByTestId('verse-preview')).toHaveCSS('background-color', 'rgb(7, 28, 30)');
});

test('an accent applies at once', async ({ app, page }) => {
  await app.launch('/settings');
  await chooseOption(page, 'Mor');
  await expect(page.getByTestId('layer-reading')).toHaveCSS(
    'color',
    colord(createPalette('purple', 'light').action).toRgbString(),
  );
});

for (const { language, side, x } of [
  { language: 'tr', side: 'right', x: 322 },
  { language: 'ar', side: 'left', x: 4 },
]) {
  test(`the ${side} end of the slider doubles the preview text in ${language}`, async ({ app, page }) => {
    await app.launch('/settings', { slices: { settings: { language } } });
    await page.getByRole('slider').click({ position: { x, y: 10 } });
    await expect(page.getByTestId('layer-arabic')).toHaveCSS('font-size', '52px');
  });
}

test('volume counting that is switched on in the settings works in the counter', async ({ app, page }) => {
  await app.launch('/settings');
  await page.getByRole('switch', { name: 'Ses tuşlarıyla say' }).click();
  await page.getByRole('button', { name: 'Geri' }).click();
  await page.getByRole('tab', { name: 'Zikir' }).click();
  await page.getByRole('button', { name: '11', exact: true }).click();
  await page.getByTestId('counter-value').waitFor();
  await page.keyboard.press('ArrowUp');
  await expect(page.getByTestId('counter-value')).toHaveText('1');
});

test('every tool and link in More opens a screen', async ({ app, page }) => {
  const { tools, links } = settings.more;
  await app.launch('/more');
  for (const title of [
    ...Object.values(tools),
    ...Object.values(links).map((link) => link.title),
    widgets.title,
  ]) {
    await page.getByTestId('more-screen').getByText(title, { exact: true }).click();
    await expect(page, title).not.toHaveURL(/\/more$/);
    await page.getByRole('button', { name: 'Geri', exact: true }).click();
    await expect(page).toHaveURL(/\/more$/);
  }
});

test('More shows the app version', async ({ app, page }) => {
  await app.launch('/more');
  await expect(page.getByText(`Sürüm ${packageJson.version}`)).toBeVisible();
});
