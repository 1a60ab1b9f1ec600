import { createDiyanetSource } from '../../../server/calendar/diyanet/source';
import { createThrowawayDatabase } from './database';
import { startFakeDiyanet } from './fakeDiyanet';
import { startTestServer } from './testServer';
import { runQuery } from '../../../dev/server/postgres';

/** Gives each test an empty database, a fake Diyanet and a settable clock, and closes the servers it starts. */
export function setUpCalendarFixture() {
  const servers = [];
  const clock = { now: () => fixture.now };
  const fixture = {
    now: 0,
    database: null,
    diyanet: null,

    async startServer(settings = {}, calendarSource = createDiyanetSource(fixture.diyanet.settings, clock)) {
      const server = await startTestServer(
        { databaseUrl: fixture.database.url, ...settings },
        { clock, calendarSource },
      );
      servers.push(server);
      const fetchPath = (path, headers = {}) => fetch(server.url + path, { headers });
      return { ...server, fetchPath, getJson: async (path) => (await fetchPath(path)).json() };
    },
  };

  beforeAll(async () => {
    fixture.database = await createThrowawayDatabase();
  });
  beforeEach(async () => {
    fixture.now = Date.parse('2027-01-08T09:00:00Z');
    fixture.diyanet = await startFakeDiyanet(clock);
    await runQuery(fixture.database.url, 'drop schema public cascade; create schema public');
  });
  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.close()));
    await fixture.diyanet?.close();
  });
  afterAll(() => fixture.database?.drop());

  return fixture;
}
