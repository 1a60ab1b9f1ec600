import { MS_PER_MINUTE } from '../../src/domain/dates';
import { setUpCalendarFixture } from './support/calendarFixture';

const fixture = setUpCalendarFixture();
const SETTINGS = { rateLimitPerMinute: 2 };
const PROXY_SETTINGS = { ...SETTINGS, trustedProxies: ['127.0.0.1'] };

async function getStatuses(server, requestCount, headers = {}) {
  const statuses = [];
  while (statuses.length < requestCount)
    statuses.push((await server.fetchPath('/calendar/9541', headers)).status);
  return statuses;
}

test('refuses requests above the limit', async () => {
  expect(await getStatuses(await fixture.startServer(SETTINGS), 3)).toEqual([200, 200, 429]);
});

test('the limit resets after a minute', async () => {
  const server = await fixture.startServer(SETTINGS);
  await getStatuses(server, 3);
  fixture.now += MS_PER_MINUTE;
  expect(await getStatuses(server, 1)).toEqual([200]);
});

test('servers share their counts through PostgreSQL', async () => {
  const firstServer = await fixture.startServer(SETTINGS);
  await getStatuses(firstServer, 2);
  await firstServer.close();
  expect(await getStatuses(await fixture.startServer(SETTINGS), 1)).toEqual([429]);
});

test('behind a trusted proxy, each client has its own limit', async () => {
  const server = await fixture.startServer(PROXY_SETTINGS);
  await getStatuses(server, 2, { 'x-forwarded-for': '203.0.113.1' });
  expect(await getStatuses(server, 1, { 'x-forwarded-for': '203.0.113.2' })).toEqual([200]);
});

test('behind a trusted proxy, only the address that the proxy appended counts', async () => {
  const server = await fixture.startServer(PROXY_SETTINGS);
  await getStatuses(server, 2, { 'x-forwarded-for': '203.0.113.1' });
  expect(await getStatuses(server, 1, { 'x-forwarded-for': '203.0.113.2, 203.0.113.1' })).toEqual([429]);
});

test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
  const server = await fixture.startServer(SETTINGS);
  await getStatuses(server, 2);
  expect(await getStatuses(server, 1, { 'x-forwarded-for': '203.0.113.2' })).toEqual([429]);
});

test('the health route is not limited', async () => {
  const server = await fixture.startServer(SETTINGS);
  await getStatuses(server, 3);
  expect(await server.getJson('/health')).toEqual({ status: 'ok' });
});
