import { once } from 'node:events';
import { createServer } from 'node:net';

import { findCode, sendRequest } from './support/accountApi';
import { createThrowawayDatabase } from './support/database';
import { startFakeDiyanet } from './support/fakeDiyanet';
import { startFakeSmtp } from './support/fakeSmtp';
import { spawnServer } from './support/serverProcess';
import { waitUntil } from './support/waitUntil';

const processes = [];
let database;
let diyanet;
let smtp;

function spawnEntry(entryPath, variables) {
  const serverProcess = spawnServer(entryPath, { DIYANET_URL: diyanet.settings.baseUrl, ...variables });
  processes.push(serverProcess);
  return serverProcess;
}

function spawnProductionEntry() {
  return spawnEntry('server/main.ts', {
    DATABASE_URL: database.url,
    TRUSTED_PROXIES: 'none',
    DIYANET_EMAIL: diyanet.settings.email,
    DIYANET_PASSWORD: diyanet.settings.password,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'vird@example.com',
    LOG_LEVEL: 'debug',
  });
}

async function signInOverSmtp(url) {
  const email = 'ali@example.com';
  await sendRequest(`${url}/auth/sign-in`, { body: { email } });
  return (await sendRequest(`${url}/auth/sign-in`, { body: { email, code: findCode(smtp.messages[0]) } }))
    .body;
}

beforeEach(async () => {
  diyanet = await startFakeDiyanet();
  smtp = await startFakeSmtp();
  database = await createThrowawayDatabase();
});
afterEach(async () => {
  await Promise.all(processes.splice(0).map((serverProcess) => serverProcess.stop()));
  await diyanet.close();
  smtp.close();
  await database?.drop();
});

describe('the production entry', () => {
  test('refuses to start without its settings, and names them', async () => {
    const server = spawnEntry('server/main.ts', {});
    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toMatch(
      /DATABASE_URL.*TRUSTED_PROXIES.*DIYANET_EMAIL.*DIYANET_PASSWORD.*SMTP_URL.*MAIL_FROM/s,
    );
  });

  test('200 concurrent requests over two processes make one upstream call', async () => {
    diyanet.delayMs = 500;
    const urls = await Promise.all([
      spawnProductionEntry().waitForUrl(),
      spawnProductionEntry().waitForUrl(),
    ]);
    const statuses = await Promise.all(
      Array.from({ length: 200 }, async (_, index) => {
        const response = await fetch(`${urls[index % 2]}/calendar/9541?months=${1 + (index % 11)}`);
        await response.arrayBuffer();
        return response.status;
      }),
    );

    expect(statuses).toEqual(Array(200).fill(200));
    expect(diyanet.dateRangeRequests).toHaveLength(1);
  });

  test('on SIGTERM, finishes the active request and exits with 0', async () => {
    diyanet.delayMs = 500;
    const server = spawnProductionEntry();
    const response = fetch(`${await server.waitForUrl()}/calendar/9541`);
    await waitUntil(() => diyanet.dateRangeRequests.length === 1);

    expect(await server.stop()).toBe(0);
    expect((await response).status).toBe(200);
  });

  test('logs an upstream failure without a token or password', async () => {
    diyanet.failure = { status: 500, body: diyanet.settings.password };
    const server = spawnProductionEntry();
    await fetch(`${await server.waitForUrl()}/calendar/9541`);
    await server.stop();

    const secrets = [diyanet.settings.password, database.url, ...diyanet.issuedTokens];
    expect(server.getOutput()).toContain('Diyanet DateRange failed: HTTP 500');
    expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
  });

  test('mails the sign-in code over SMTP', async () => {
    const session = await signInOverSmtp(await spawnProductionEntry().waitForUrl());
    expect(smtp.messages[0]).toMatch(/From: Vird <vird@example.com>.*To: ali@example.com/s);
    expect(session.token).toEqual(expect.any(String));
  });

  test('logs no code, token or address, even if the SMTP server quotes the mail', async () => {
    const server = spawnProductionEntry();
    const url = await server.waitForUrl();
    const { token } = await signInOverSmtp(url);
    await sendRequest(`${url}/sync`, { token, body: { cursor: 'invalid' } });
    smtp.isRejecting = true;
    await sendRequest(`${url}/auth/sign-in`, { body: { email: 'ali@example.com' } });
    await server.stop();

    const messages = server.getOutput().replace(/"(time|pid)":\d+/g, '');
    expect(messages).toContain('Sending a sign-in mail failed: EMESSAGE');
    expect(
      [token, 'ali@', ...smtp.messages.map(findCode)].filter((secret) => messages.includes(secret)),
    ).toEqual([]);
  });

  test('grants no entitlement for a dev receipt', async () => {
    const url = await spawnProductionEntry().waitForUrl();
    const { token } = await signInOverSmtp(url);
    const body = { receipt: 'dev-receipt:4000000000000' };
    expect((await sendRequest(`${url}/account/purchases`, { token, body })).status).toBe(501);
  });

  test('has no dev mailbox', async () => {
    const url = await spawnProductionEntry().waitForUrl();
    expect((await fetch(`${url}/dev/mailbox`)).status).toBe(404);
  });

  test('reports 503 on the health route when the database is gone', async () => {
    const url = await spawnProductionEntry().waitForUrl();
    await database.drop();
    expect((await fetch(`${url}/health`)).status).toBe(503);
  });
});

describe('the dev entry', () => {
  test('creates a missing database and serves computed rows', async () => {
    await database.drop();
    const url = await spawnEntry('dev/server/main.ts', { DATABASE_URL: database.url }).waitForUrl();
    const [firstDay] = await (await fetch(`${url}/calendar/9541`)).json();
    expect(firstDay).toMatchObject({ regionId: '9541', source: 'computed' });
  });

  test('prints one line and exits with 0 when PostgreSQL does not respond', async () => {
    const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const server = spawnEntry('dev/server/main.ts', {
      DATABASE_URL: `postgres://postgres@127.0.0.1:${listener.address().port}/vird`,
    });
    const exitCode = await server.waitForExitCode();
    listener.close();

    expect(exitCode).toBe(0);
    expect(server.getOutput()).toMatch(/^Cannot use PostgreSQL.*set DATABASE_URL.*\n$/);
  });
});
