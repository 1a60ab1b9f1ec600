import { createThrowawayDatabase } from '../../server/support/database';
import { startTestServer } from '../../server/support/testServer';
import { test as appTest } from './test';

export { expect } from './test';

export const test = appTest.extend({
  /**
   * `startApi(services?, settings?)` starts the real server on this test's own PostgreSQL database.
   * Pass the result's `url` to the app as the dev value `apiUrl`.
   */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter
  startApi: async ({}, provide) => {
    const database = await createThrowawayDatabase();
    const servers = [];
    await provide(async (services = {}, settings = {}) => {
      const server = await startTestServer({ databaseUrl: database.url, ...settings }, services);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
    await database.drop();
  },
});
