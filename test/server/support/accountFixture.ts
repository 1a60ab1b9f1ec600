import { randomUUID } from 'node:crypto';

import { runQuery } from '../../../dev/server/postgres';
import { MS_PER_DAY } from '../../../src/domain/dates';
import { connectSessionFactory, sendRequest } from './accountApi';
import { createThrowawayDatabase } from './database';
import { startTestServer } from './testServer';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Two servers on one database for a test file. Each test starts at noon on a new day, with fresh limits. */
export function setUpAccountServers(services = {}) {
  const clock = { timestamp: Date.parse('2027-01-06T12:00'), now: () => clock.timestamp };
  let database;
  let servers;
  let sessionFactory;

  const api = {
    clock,
    urls: [],
    databaseUrl: '',
    createSession: (email = createEmail()) => sessionFactory.createSession(email),
    runQuery: (statement) => runQuery(database.url, statement),
    sendRequest: (path, options, serverIndex = 0) => sendRequest(api.urls[serverIndex % 2] + path, options),
    async syncChanges({ token }, changes = [], cursor = 0, serverIndex = 0) {
      return (await api.sendRequest('/sync', { token, body: { cursor, changes } }, serverIndex)).body;
    },
  };

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    const settings = { databaseUrl: database.url, rateLimitPerMinute: 1e6, trustedProxies: ['127.0.0.1'] };
    servers = await Promise.all([0, 1].map(() => startTestServer(settings, { clock, ...services })));
    sessionFactory = connectSessionFactory(database.url, clock);
    api.urls = servers.map(({ url }) => url);
    api.databaseUrl = database.url;
  });
  beforeEach(() => {
    clock.timestamp = new Date(clock.timestamp + 2 * MS_PER_DAY).setHours(12, 0, 0, 0);
  });
  afterAll(async () => {
    await Promise.all([sessionFactory, ...servers].map((resource) => resource.close()));
    await database.drop();
  });
  return api;
}
