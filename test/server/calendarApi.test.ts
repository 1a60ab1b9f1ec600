import { computedCalendarSource } from '../../dev/server/computedCalendarSource';
import { setUpCalendarFixture } from './support/calendarFixture';

const fixture = setUpCalendarFixture();
let server;

beforeEach(async () => {
  server = await fixture.startServer();
});

test('serves Diyanet rows as official PrayerDay rows', async () => {
  const [firstDay] = await server.getJson('/calendar/9541?from=2027-03-01&months=2');
  expect(firstDay).toEqual({
    regionId: '9541',
    date: '2027-03-01',
    imsak: '06:08',
    sunrise: '07:32',
    dhuhr: '13:21',
    asr: '16:30',
    maghrib: '19:01',
    isha: '20:20',
    source: 'official',
  });
});

test.each([
  ['', '2027-01-08', '2027-03-07'],
  ['?from=2027-03-01&months=1', '2027-03-01', '2027-03-31'],
  ['?from=2027-01-01&months=12', '2027-01-01', '2027-12-31'],
  ['?from=2027-11-15&months=12', '2027-11-15', '2027-12-31'],
])('the query "%s" gives the days from %s to %s', async (query, firstDate, lastDate) => {
  const days = await server.getJson(`/calendar/9541${query}`);
  expect([days[0].date, days.at(-1).date]).toEqual([firstDate, lastDate]);
});

test('`from` defaults to the date in Turkey', async () => {
  fixture.now = Date.parse('2027-01-08T21:30:00Z');
  expect((await server.getJson('/calendar/9541'))[0].date).toBe('2027-01-09');
});

test.each([
  ['9541?from=2027-02-30', 'from must be a date as YYYY-MM-DD'],
  ['9541?from=08.01.2027', 'from must be a date as YYYY-MM-DD'],
  ['9541?from=0000-01-01', 'from must not be in year 0'],
  ['9541?months=0', 'months must be an integer from 1 to 12'],
  ['9541?months=13', 'months must be an integer from 1 to 12'],
  ['9541?months=two', 'months must be an integer from 1 to 12'],
  ['istanbul', 'regionId must be a Diyanet place id'],
])('/calendar/%s gets a 400 that names the cause', async (path, cause) => {
  expect(await server.getJson(`/calendar/${path}`)).toMatchObject({
    statusCode: 400,
    message: expect.stringContaining(cause),
  });
});

test.each(['1234', '0', '09541'])('the unknown id %s gets a 404 without an upstream call', async (id) => {
  expect(await server.getJson(`/calendar/${id}`)).toMatchObject({
    statusCode: 404,
    message: `Unknown regionId ${id}`,
  });
  expect(fixture.diyanet.loginCount).toBe(0);
});

test('a range outside the calendar gets a 404', async () => {
  expect((await server.fetchPath('/calendar/9541?from=9999-12-31')).status).toBe(404);
});

test('a calendar is publicly cacheable', async () => {
  expect((await server.fetchPath('/calendar/9541')).headers.get('cache-control')).toBe(
    'public, max-age=3600',
  );
});

test('an error is not cacheable', async () => {
  expect((await server.fetchPath('/unknown')).headers.get('cache-control')).toBe('no-store');
});

test('a matching ETag gets a 304', async () => {
  const etag = (await server.fetchPath('/calendar/9541')).headers.get('etag');
  expect((await server.fetchPath('/calendar/9541', { 'if-none-match': etag })).status).toBe(304);
});

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['gzip;q=0.5', 'gzip'],
  ['gzip;q=0', null],
  ['identity', null],
])('Accept-Encoding "%s" gets Content-Encoding %s', async (accepted, expected) => {
  const response = await server.fetchPath('/calendar/9541', { 'accept-encoding': accepted });
  expect(response.headers.get('content-encoding')).toBe(expected);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', null],
])('with dev settings, the origin %s is allowed as %s', async (origin, expected) => {
  const response = await server.fetchPath('/calendar/9541', { origin });
  expect(response.headers.get('access-control-allow-origin')).toBe(expected);
});

test('computed rows in the database are not served with the official source', async () => {
  const devServer = await fixture.startServer({}, computedCalendarSource);
  expect((await devServer.getJson('/calendar/9541'))[0].source).toBe('computed');

  fixture.diyanet.failure = { status: 500 };
  expect((await server.fetchPath('/calendar/9541')).status).toBe(503);
});
