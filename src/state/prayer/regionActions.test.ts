import { createFakeServices } from '../../../test/support/fakeServices';
import { BERLIN, createPrayerSlices, USKUDAR } from '../../../test/support/prayerSeed';
import { searchWorldCities } from '../../content/regions';
import { settingsChanged } from '../settings';
import { loadStore } from '../store';
import { startPrayerListeners } from './listeners';
import { regions } from './records';
import { confirmRegion, locateDevice, setCalculation, setListedRegion } from './regionActions';
import { selectHasTimeZoneChanged, selectPrayerDays, selectPrayerPeriod, selectRegion } from './selectors';

const KADIKOY_POSITION = { lat: 40.9901, lon: 29.0291 };
const BERLIN_POSITION = { lat: 52.5201, lon: 13.4051 };

async function launchApp({ region = USKUDAR, position = { ok: true, coordinates: BERLIN_POSITION } } = {}) {
  const services = createFakeServices(
    { location: { getPosition: async () => position } },
    { slices: createPrayerSlices({ region }) },
  );
  return { services, store: await loadStore(services) };
}

describe('locateDevice', () => {
  test('picks the district in Turkey', async () => {
    const { store } = await launchApp({ position: { ok: true, coordinates: KADIKOY_POSITION } });
    await store.dispatch(locateDevice());
    expect(selectRegion(store.getState())).toMatchObject({ kind: 'district', district: 'Kadıköy' });
  });

  test('uses the coordinates elsewhere', async () => {
    const { store } = await launchApp();
    await store.dispatch(locateDevice());
    expect(selectRegion(store.getState())).toMatchObject({ ...BERLIN_POSITION, tz: 'Europe/Berlin' });
  });

  test.each([KADIKOY_POSITION, BERLIN_POSITION])(
    'keeps %j out of the synced records',
    async (coordinates) => {
      const { store } = await launchApp({ position: { ok: true, coordinates } });
      const syncedRegions = store.getState().regions;
      await store.dispatch(locateDevice());
      store.dispatch(setCalculation({ method: 'egyptian' }));
      expect(store.getState().regions).toBe(syncedRegions);
    },
  );

  test('keeps the region when it fails', async () => {
    const { store } = await launchApp({ position: { ok: false, failure: 'timeout' } });
    expect(await store.dispatch(locateDevice())).toBe('timeout');
    expect(selectRegion(store.getState())).toEqual(USKUDAR);
  });

  test('is not cancelled by a sync that returns the same region while it is waiting', async () => {
    const { store } = await launchApp();
    const pendingLocation = store.dispatch(locateDevice());
    store.dispatch(
      regions.recordsReplaced([{ id: 'region', region: { ...USKUDAR }, updatedAt: 2, deleted: false }]),
    );
    await pendingLocation;
    expect(selectRegion(store.getState())).toMatchObject(BERLIN_POSITION);
  });

  test('does not override a region picked while it was waiting', async () => {
    const { store } = await launchApp({ position: { ok: true, coordinates: KADIKOY_POSITION } });
    const pendingLocation = store.dispatch(locateDevice());
    store.dispatch(setListedRegion(BERLIN));
    await pendingLocation;
    expect(selectRegion(store.getState())).toEqual(BERLIN);
  });
});

describe('setListedRegion', () => {
  test('replaces a located region', async () => {
    const { store } = await launchApp();
    await store.dispatch(locateDevice());
    store.dispatch(setListedRegion(USKUDAR));
    expect(selectRegion(store.getState())).toEqual(USKUDAR);
  });

  test.each([
    ['keeps the calculation within a country', 'Hamburg', { method: 'egyptian', asr: 'hanafi' }],
    ["takes another country's default calculation", 'Riyad', { method: 'ummAlQura', asr: 'standard' }],
  ])('%s', async (_description, cityName, expected) => {
    const { store } = await launchApp({ region: BERLIN });
    store.dispatch(setCalculation({ method: 'egyptian', asr: 'hanafi' }));
    store.dispatch(setListedRegion(searchWorldCities(cityName)[0]));
    expect(selectRegion(store.getState())).toMatchObject(expected);
  });
});

test.each([{ asr: 'hanafi' }, { method: 'egyptian' }])(
  'a district with %j is never labelled official',
  async (calculation) => {
    const { store } = await launchApp();
    store.dispatch(setCalculation(calculation));
    expect(selectPrayerDays(store.getState(), '2027-01-07', 1)[0].source).toBe('computed');
  },
);

test('a synced region whose time zone the device lacks counts as no region', async () => {
  const { store } = await launchApp({ region: { ...BERLIN, tz: 'Europe/Unknown' } });
  expect(selectRegion(store.getState())).toBeNull();
});

test('the prayer period is not recomputed after an unrelated action', async () => {
  const { store, services } = await launchApp();
  const period = selectPrayerPeriod(store.getState(), services.clock.now());
  store.dispatch(settingsChanged({ clickSound: true }));
  expect(period).not.toBeNull();
  expect(selectPrayerPeriod(store.getState(), services.clock.now())).toBe(period);
});

describe('the time zone question', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    startPrayerListeners(app.store, app.services);
  });

  function reopenInTimeZone(timeZone) {
    app.services.clock.getTimeZone = () => timeZone;
    app.services.lifecycle.setForeground(true);
  }

  function isQuestionShown() {
    return selectHasTimeZoneChanged(app.store.getState(), app.services.clock.getTimeZone());
  }

  test('is asked in a new time zone', () => {
    reopenInTimeZone('Europe/Berlin');
    expect(isQuestionShown()).toBe(true);
  });

  test('is not repeated once answered', () => {
    reopenInTimeZone('Europe/Berlin');
    app.store.dispatch(confirmRegion());
    reopenInTimeZone('Europe/Berlin');
    expect(isQuestionShown()).toBe(false);
  });

  test("is not asked on return to the region's own zone", () => {
    reopenInTimeZone('Europe/Berlin');
    app.store.dispatch(confirmRegion());
    reopenInTimeZone('Europe/Istanbul');
    expect(isQuestionShown()).toBe(false);
  });

  test('is asked again on a second trip to the same zone', () => {
    reopenInTimeZone('Europe/Berlin');
    app.store.dispatch(confirmRegion());
    reopenInTimeZone('Europe/Istanbul');
    reopenInTimeZone('Europe/Berlin');
    expect(isQuestionShown()).toBe(true);
  });
});
