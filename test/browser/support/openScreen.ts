import { i18n } from '../../../src/i18n';
import { createAppDriver } from './test';

/** Launches the app on one entry of SCREENS, in the given language, theme and system text size. */
export async function openScreen(page, screen, { language, theme, fontScale }) {
  const app = createAppDriver(page);
  const { slices = {}, dev = {}, ...seedData } = screen.seedData ?? {};
  await app.launch(screen.path, {
    now: '2027-01-07T14:12:51+03:00',
    ...seedData,
    slices: { ...slices, settings: { language, theme, ...slices.settings } },
    dev: { fontScale, ...dev },
  });
  await page.getByRole('button').first().waitFor({ state: 'attached' });
  await screen.prepare?.({ page, app, t: i18n.getFixedT(language) });
  await page.waitForFunction(() => !document.querySelector('[aria-modal]:not([role])'));
}
