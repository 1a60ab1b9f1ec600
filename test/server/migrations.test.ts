// Every later version must start on the released database. Never edit the fixture: add a migration.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runQuery } from '../../dev/server/postgres';
import { sendRequest } from './support/accountApi';
import { createThrowawayDatabase } from './support/database';
import { startTestServer } from './support/testServer';

const clock = { now: () => Date.parse('2027-02-09T12:00Z') };

let database;
let server;

beforeAll(async () => {
  database = await createThrowawayDatabase();
  await runQuery(database.url, readFileSync(path.join(__dirname, '../fixtures/database-v1.sql'), 'utf8'));
  server = await startTestServer({ databaseUrl: database.url }, { clock });
});

afterAll(async () => {
  await server?.close();
  await database.drop();
});

async function fetchAccountData() {
  const options = { token: 'fixture-token', body: { cursor: 0, changes: [] } };
  return (await sendRequest(`${server.url}/sync`, options)).body;
}

function listColumns(databaseUrl) {
  return runQuery(
    databaseUrl,
    `select table_name, column_name, data_type, is_nullable, column_default
     from information_schema.columns where table_schema = 'public' order by 1, 2`,
  );
}

test('a released session downloads its records', async () => {
  expect((await fetchAccountData()).changes).toMatchObject([
    { collection: 'counters', record: { id: 'dua:salat-i-tefriciye', target: 4444 } },
    { collection: 'goals', record: { id: 'dua:salat-i-tefriciye', daily: false } },
    { collection: 'duaFavorites', record: { id: 'salat-i-tefriciye' } },
    { collection: 'tallies', record: { date: '2027-02-02', count: 1500 } },
    { collection: 'tallies', record: { date: '2027-02-03', count: 1500 } },
    { collection: 'tallies', record: { date: '2027-02-04', count: 1444 } },
  ]);
});

test('a released purchase keeps its entitlement', async () => {
  expect((await fetchAccountData()).entitlement).toMatchObject({
    pro: true,
    expiresAt: Date.parse('2027-03-10'),
  });
});

test('released calendar rows are kept', async () => {
  const rows = await runQuery(
    database.url,
    "select region_id, maghrib from calendar_days where date = '2027-02-09'",
  );
  expect(rows).toEqual([{ region_id: '9541', maghrib: '18:37' }]);
});

test('the upgraded database has the same columns as a new one', async () => {
  const newDatabase = await createThrowawayDatabase();
  try {
    const newServer = await startTestServer({ databaseUrl: newDatabase.url });
    await newServer.close();
    expect(await listColumns(database.url)).toEqual(await listColumns(newDatabase.url));
  } finally {
    await newDatabase.drop();
  }
});
