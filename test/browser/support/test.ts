import { test as baseTest } from '@playwright/test';
import { BLANK_PAGE_PATH, startPreviewServer } from '../../support/previewServer';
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

async function resetPage(page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(() => localStorage.clear());
}

export const test = baseTest.extend({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  sharedContexts: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter
    ({}, provide) => provide([]),
    { scope: 'worker' },
  ],
  // A reused page keeps the compiled bundle, which makes a launch three times cheaper. Tag a test @isolated
  // if it changes what resetPage cannot restore, such as page.clock.
  context: async ({ browser, baseURL, sharedContexts }, provide, testInfo) => {
    const isIsolated = testInfo.tags.includes('@isolated');
    const context =
      (isIsolated ? undefined : sharedContexts.pop()) ?? (await browser.newContext({ baseURL }));
    await provide(context);
    if (isIsolated || testInfo.status !== 'passed') return context.close();
    await Promise.all(context.pages().map(resetPage));
    sharedContexts.push(context);
  },
  page: async ({ context, viewport }, provide) => {
    const page = context.pages()[0] ?? (await context.newPage());
    await page.setViewportSize(viewport);
    await provide(page);
  },
  app: ({ page }, provide) => provide(createAppDriver(page)),
});
