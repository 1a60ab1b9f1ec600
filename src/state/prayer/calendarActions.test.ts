import Fastify from 'fastify';
import { createFakeServices, relaunchStore } from '../../../test/support/fakeServices';
import { BERLIN, createPrayerSlices, USKUDAR } from '../../../test/support/prayerSeed';
import { listDistricts } from '../../content/regions';
import { listDates } from '../../domain/dates';
import { loadStore } from '../store';
import { allowComputedTimes, refreshCalendar } from './calendarActions';
import { MAX_CALENDAR_COUNT } from './calendars';
import { startPrayerListeners } from './listeners';
import { setListedRegion } from './regionActions';
import { selectCalendar, selectPrayerDays } from './selectors';

const TODAY = '2027-01-07';
const SERVED_TIMES = {
  imsak: '06:01',
  sunrise: '07:02',
  dhuhr: '13:03',
  asr: '15:04',
  maghrib: '18:05',
  isha: '19:06',
};
const PROVINCE_CENTERS = ['01', '02', '03', '04', '05', '06'].map((code) => listDistricts(code)[0]);

let api;

function createRows(regionId, from, dayCount = 365) {
  return listDates(from, dayCount).map((date) => ({ regionId, date, ...SERVED_TIMES, source: 'official' }));
}

beforeEach(async () => {
  const server = Fastify({ forceCloseConnections: true });
  api = {
    requestUrls: [],
    handleRequest: ({ params, query }) => createRows(params.id, query.from),
    close: () => server.close(),
  };
  server.get('/calendar/:id', async (request, reply) => {
    api.requestUrls.push(request.url);
    return api.handleRequest(request, reply);
  });
  api.url = await server.listen({ host: '127.0.0.1', port: 0 });
});
afterEach(() => api.close());

async function launchApp(seedOptions) {
  const seedData = {
    now: `${TODAY}T12:00+03:00`,
    slices: createPrayerSlices({ from: TODAY, ...seedOptions }),
  };
  const services = createFakeServices({ apiUrl: api.url }, seedData);
  return { services, store: await loadStore(services) };
}

function getDay(store, date = TODAY) {
  return selectPrayerDays(store.getState(), date, 1)[0];
}

async function visitRegions(store, regions) {
  for (const region of regions) {
    store.dispatch(setListedRegion(region));
    await store.dispatch(refreshCalendar());
  }
}

describe('downloading', () => {
  test('requests twelve months from the start of the month', async () => {
    const { store } = await launchApp({ dayCount: 0 });
    await store.dispatch(refreshCalendar());
    expect(api.requestUrls).toEqual(['/calendar/9541?from=2027-01-01&months=12']);
  });

  test('the downloaded days survive a relaunch', async () => {
    const { store, services } = await launchApp({ dayCount: 0 });
    await store.dispatch(refreshCalendar());
    expect(getDay(await relaunchStore(store, services), '2027-12-31')).toEqual(
      createRows('9541', '2027-12-31', 1)[0],
    );
  });

  test.each([
    [7, 0],
    [6, 1],
  ])('with %i days stored after today it makes %i requests', async (remainingDayCount, expectedCount) => {
    const { store } = await launchApp({ dayCount: 1 + remainingDayCount });
    await store.dispatch(refreshCalendar());
    expect(api.requestUrls).toHaveLength(expectedCount);
  });

  test('concurrent refreshes share one request', async () => {
    const { store } = await launchApp({ dayCount: 0 });
    await Promise.all([store.dispatch(refreshCalendar()), store.dispatch(refreshCalendar({ force: true }))]);
    expect(api.requestUrls).toHaveLength(1);
  });

  test('a region outside Turkey makes no request', async () => {
    const { store } = await launchApp({ region: BERLIN });
    await store.dispatch(refreshCalendar({ force: true }));
    expect(api.requestUrls).toEqual([]);
  });

  test("a response that arrives after a change of region does not become the new region's times", async () => {
    const { store } = await launchApp({ dayCount: 0 });
    const download = store.dispatch(refreshCalendar());
    store.dispatch(setListedRegion(PROVINCE_CENTERS[0]));
    await download;
    expect(getDay(store)).toBeUndefined();
  });
});

describe('a failed download', () => {
  const [validRow] = createRows('9541', TODAY, 1);

  test.each([
    ['an error status', (_request, reply) => reply.code(503).send()],
    ['an HTML page', () => '<html>Sign in to this network</html>'],
    ['an empty list', () => []],
    ['an invalid time', () => [{ ...validRow, maghrib: '18:62' }]],
    ['times out of order', () => [{ ...validRow, asr: '12:00' }]],
    ["another region's rows", () => [{ ...validRow, regionId: '9206' }]],
  ])('keeps the stored days after %s', async (_description, handleRequest) => {
    const { store } = await launchApp({ dayCount: 3 });
    const storedCalendar = selectCalendar(store.getState());
    api.handleRequest = handleRequest;
    expect(await store.dispatch(refreshCalendar())).toBe('serverError');
    expect(selectCalendar(store.getState())).toBe(storedCalendar);
  });

  test('reports a dropped connection as unreachable', async () => {
    const { store } = await launchApp({ dayCount: 3 });
    api.handleRequest = (request) => request.socket.destroy();
    expect(await store.dispatch(refreshCalendar())).toBe('unreachable');
  });
});

describe('computed times for a district', () => {
  test('are absent until the user asks for them', async () => {
    const { store } = await launchApp({ dayCount: 0 });
    expect(getDay(store)).toBeUndefined();
  });

  test('fill only the days that are not stored, labelled as computed', async () => {
    const { store } = await launchApp({ dayCount: 1 });
    store.dispatch(allowComputedTimes());
    expect(selectPrayerDays(store.getState(), TODAY, 2).map(({ source }) => source)).toEqual([
      'official',
      'computed',
    ]);
  });

  test('are replaced by downloaded rows', async () => {
    const { store } = await launchApp({ dayCount: 0 });
    store.dispatch(allowComputedTimes());
    await store.dispatch(refreshCalendar());
    expect(getDay(store)).toMatchObject({ ...SERVED_TIMES, source: 'official' });
  });
});

describe('stored calendars', () => {
  test('a calendar survives a change of region and back without a request', async () => {
    const { store } = await launchApp();
    await visitRegions(store, [PROVINCE_CENTERS[0]]);
    store.dispatch(setListedRegion(USKUDAR));
    expect(getDay(store)).toMatchObject({ regionId: '9541', source: 'official' });
  });

  test('their number is bounded', async () => {
    const { store } = await launchApp();
    await visitRegions(store, PROVINCE_CENTERS);
    expect(store.getState().calendars.recent).toHaveLength(MAX_CALENDAR_COUNT);
  });

  test('a region that the user keeps returning to is never evicted', async () => {
    const { store, services } = await launchApp();
    startPrayerListeners(store, services);
    await visitRegions(
      store,
      PROVINCE_CENTERS.flatMap((region) => [region, USKUDAR]),
    );
    expect(api.requestUrls.filter((url) => url.includes('9541'))).toEqual([]);
  });

  test('a download drops the days before the previous month', async () => {
    const { store } = await launchApp({ from: '2026-10-01', dayCount: 100 });
    await store.dispatch(refreshCalendar());
    expect(Object.keys(selectCalendar(store.getState()).rows).sort()[0]).toBe('2026-12-01');
  });
});
