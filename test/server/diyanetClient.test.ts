import { createDiyanetSource } from '../../server/calendar/diyanet/source';
import { MS_PER_HOUR } from '../../src/domain/dates';
import { startFakeDiyanet } from './support/fakeDiyanet';

const TODAY = '2027-01-08';
const clock = { now: () => now };
let now;
let diyanet;
let source;

beforeEach(async () => {
  now = Date.parse(TODAY);
  diyanet = await startFakeDiyanet(clock);
  source = createDiyanetSource(diyanet.settings, clock);
});
afterEach(() => diyanet.close());

test('concurrent fetches share one login', async () => {
  await Promise.all(['9541', '9206', '9560'].map((regionId) => source.fetchCalendar(regionId, TODAY)));
  expect(diyanet.loginCount).toBe(1);
});

test('refreshes an expired token', async () => {
  await source.fetchCalendar('9541', TODAY);
  now += MS_PER_HOUR;
  await source.fetchCalendar('9206', TODAY);
  expect(diyanet).toMatchObject({ loginCount: 1, refreshCount: 1 });
});

test('logs in again when the refresh fails', async () => {
  await source.fetchCalendar('9541', TODAY);
  now += MS_PER_HOUR;
  diyanet.validTokens = null;
  await source.fetchCalendar('9206', TODAY);
  expect(diyanet).toMatchObject({ loginCount: 2, refreshCount: 1 });
});

test('retries with a new token after a 401', async () => {
  await source.fetchCalendar('9541', TODAY);
  diyanet.validTokens = null;
  expect(await source.fetchCalendar('9206', TODAY)).toHaveLength(365);
});

test('reports a refused login', async () => {
  const refusedSource = createDiyanetSource({ ...diyanet.settings, password: 'wrong' }, clock);
  await expect(refusedSource.fetchCalendar('9541', TODAY)).rejects.toThrow('Diyanet Login failed: HTTP 401');
});
