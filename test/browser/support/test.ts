import { test as baseTest } from '@playwright/test';
import { startPreviewServer } from '../../support/previewServer';
import { seedStorage } from '../../support/seedData';

export { expect } from '@playwright/test';

/** Drives the app in `page`, and the stand-ins behind it. */
export function createAppDriver(page) {
  const setDevValue = (name, value) =>
    page.evaluate(([name, value]) => globalThis.virdDev[name].set(value), [name, value]);
  return {
    setDevValue,
    getDevValue: (name) => page.evaluate((name) => globalThis.virdDev[name].get(), name),
    /** Stores `seedData` (see SeedData), then launches the app at `path`. */
    async launch(path, seedData = {}) {
      await seedStorage(page, seedData);
      await page.goto(path);
    },
    /** Sends the app to the background, and brings it back at the given ISO timestamp. */
    reopenAt: (timestamp) => setDevValue('reopenAt', Date.parse(timestamp)),
    /** Moves the clock while the app stays in the foreground. */
    setClock: (timestamp) => setDevValue('clockOffsetMs', Date.parse(timestamp) - Date.now()),
  };
}

export const test = baseTest.extend({
  // Set PREVIEW_URL to test against a running `npm run dev` instead of dist/preview.
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter
    async ({}, provide) => {
      if (process.env.PREVIEW_URL) return provide(process.env.PREVIEW_URL);
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  app: ({ page }, provide) => provide(createAppDriver(page)),
});
