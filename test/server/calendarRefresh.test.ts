import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/dates';
import { setUpCalendarFixture } from './support/calendarFixture';
import { waitUntil } from './support/waitUntil';

const fixture = setUpCalendarFixture();
const ZERO_TIMES = Object.fromEntries(
  ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'].map((name) => [name, '00:00']),
);

/** Uses a new server and closes it, which waits for the background refresh. */
async function requestCalendar(query = '') {
  const server = await fixture.startServer();
  const days = await server.getJson(`/calendar/9541${query}`);
  await server.close();
  return days;
}

test('fetches twelve months in one call, whatever `from` clients send', async () => {
  const server = await fixture.startServer();
  for (const from of ['1990-01-01', '2027-01-08', '2027-12-20', '2028-06-01']) {
    await server.fetchPath(`/calendar/9541?from=${from}&months=12`);
    fixture.now += MS_PER_DAY;
  }
  expect(fixture.diyanet.dateRangeRequests).toEqual([
    { cityId: 9541, startDate: '2027-01-01T00:00:00', endDate: '2027-12-31T00:00:00' },
  ]);
});

test('extends a calendar that has nine months left, without a request', async () => {
  await requestCalendar();
  fixture.now = Date.parse('2027-04-01T09:00:00Z');
  await fixture.startServer();
  await waitUntil(() => fixture.diyanet.dateRangeRequests.length === 2);

  expect((await requestCalendar('?from=2028-03-01')).at(-1).date).toBe('2028-03-31');
});

test('a refresh stores a corrected time', async () => {
  await requestCalendar();
  fixture.now += 90 * MS_PER_DAY;
  fixture.diyanet.rowOverrides = { '2027-06-01': { maghrib: '19:02' } };
  await requestCalendar();

  expect((await requestCalendar('?from=2027-06-01'))[0].maghrib).toBe('19:02');
});

test.each([
  ['18:62', { rowOverrides: { '2027-06-01': { maghrib: '18:62' } } }],
  ['all zeros', { rowOverrides: { '2027-06-01': ZERO_TIMES } }],
  ['times out of order', { rowOverrides: { '2027-06-01': { asr: '12:00' } } }],
  ['HTTP 429', { failure: { status: 429 } }],
  ['success: false', { failure: { status: 200, body: { data: null, success: false, message: 'Hata' } } }],
  ['no rows', { failure: { status: 200, body: { data: [], success: true, message: null } } }],
  ['HTML', { failure: { status: 200, body: '<html></html>' } }],
])('keeps the stored days when Diyanet sends %s', async (_description, fault) => {
  const storedDays = await requestCalendar('?from=2027-06-01');
  fixture.now += 90 * MS_PER_DAY;
  Object.assign(fixture.diyanet, fault);
  await requestCalendar();

  expect(fixture.diyanet.dateRangeRequests).toHaveLength(2);
  expect(await requestCalendar('?from=2027-06-01')).toEqual(storedDays);
});

test('stores the valid rows of a response that has an invalid one', async () => {
  fixture.diyanet.rowOverrides = { '2027-01-09': { maghrib: '18:62' } };
  const days = await requestCalendar();
  expect(days.slice(0, 2).map((day) => day.date)).toEqual(['2027-01-08', '2027-01-10']);
});

describe('after a failed fetch with nothing stored', () => {
  let server;
  let firstResponse;

  beforeEach(async () => {
    fixture.diyanet.failure = { status: 500 };
    server = await fixture.startServer();
    firstResponse = await server.fetchPath('/calendar/9541');
  });

  test('responds with 503 and Retry-After', () => {
    expect([firstResponse.status, firstResponse.headers.get('retry-after')]).toEqual([503, '120']);
  });

  test('another server makes no call during the backoff', async () => {
    fixture.now += MS_PER_MINUTE;
    await requestCalendar();
    expect(fixture.diyanet.dateRangeRequests).toHaveLength(1);
  });

  test('recovers after the backoff', async () => {
    fixture.diyanet.failure = null;
    fixture.now += 2 * MS_PER_MINUTE;
    expect((await server.fetchPath('/calendar/9541')).status).toBe(200);
  });

  test('a month of requests makes ten calls', async () => {
    const endTime = fixture.now + 30 * MS_PER_DAY;
    while (fixture.now < endTime) {
      fixture.now += 12 * MS_PER_HOUR;
      await server.fetchPath('/calendar/9541');
    }
    expect(fixture.diyanet.dateRangeRequests).toHaveLength(10);
  });
});
