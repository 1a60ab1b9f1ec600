// The fixture is the storage of version 1.0.0 after a week of use, 2 to 8 February 2027.
// Every later version must open it. Never edit it: migrate the data, and add a fixture for each new format.
import fixture from '../../../test/fixtures/stored-data-v1.json';
import {
  createFakeServices,
  createMemoryStorage,
  flushStorage,
  relaunchStore,
} from '../../../test/support/fakeServices';
import { getDhikr } from '../../content/dhikr';
import { getMemoTitle } from '../../content/memorisation/texts';
import { sumByDate, sumByDhikr } from '../../domain/counter/report';
import { selectSignedInAccount } from '../account/account';
import { selectUploadableChanges } from '../account/pendingChanges';
import { selectCounterRun } from '../counter/counterSelectors';
import { selectOrderedGoals } from '../counter/goalActions';
import { loadFullHistory } from '../counter/history';
import { selectNamedCounters } from '../counter/namedCounters';
import { selectAllTallies, selectRunProgress } from '../counter/tallySelectors';
import { selectFavoriteDuas } from '../duas/favorites';
import { selectJawshanChapter } from '../duas/jawshanPosition';
import { memoRecords } from '../memorisation/records';
import { selectReviewPageIndex } from '../memorisation/reviewPositions';
import { selectDailyAlerts, selectPrayerAlerts, selectReminders } from '../notifications/selectors';
import { selectPrayerDays, selectRegion } from '../prayer/selectors';
import { selectQadaTotal } from '../qada/qada';
import { selectBookmarks } from '../quran/bookmarks';
import { selectResumePosition } from '../quran/positions';
import { loadStore } from '../store';
import { selectEntitlement } from '../subscription/entitlement';

const LAST_EVENING = '2027-02-08T22:00';

function createFixtureServices(now) {
  const entries = Object.entries(fixture.values).map(([key, value]) => [key, JSON.stringify(value)]);
  return createFakeServices({ storage: createMemoryStorage(entries) }, { now });
}

describe.each(['first', 'second'])('the %s launch', (launch) => {
  let state;

  beforeAll(async () => {
    const services = createFixtureServices(LAST_EVENING);
    const firstStore = await loadStore(services);
    const store = launch === 'first' ? firstStore : await relaunchStore(firstStore, services);
    await store.dispatch(loadFullHistory());
    state = store.getState();
  });

  test('has each day’s total', () => {
    expect(Object.fromEntries(sumByDate(selectAllTallies(state)))).toEqual({
      '2027-02-02': 2224,
      '2027-02-03': 1707,
      '2027-02-04': 1652,
      '2027-02-05': 20,
      '2027-02-06': 119,
      '2027-02-07': 191,
      '2027-02-08': 20,
    });
  });

  test('has each dhikr’s total under its title', () => {
    const totals = sumByDhikr(selectAllTallies(state)).map(({ dhikrId, label, count }) => [
      getDhikr(dhikrId, label).title.tr,
      count,
    ]);
    expect(Object.fromEntries(totals)).toEqual({
      'Salât-ı Tefrîciye': 4444,
      Estağfirullah: 464,
      Sübhânallah: 264,
      Elhamdülillah: 264,
      'Allâhü ekber': 264,
      'el-Halîm': 176,
      'يا لطيف': 12,
      'Âyetü’l-Kürsî': 9,
      'Allâhümme ente’s-selâm': 8,
      Salavât: 8,
      'Sübhânallâhi ve’l-hamdü lillâh': 8,
      Tehlil: 8,
      'İhlâs Sûresi': 2,
      'Yâsîn Sûresi': 1,
      Âmenerrasûlü: 1,
    });
  });

  test('has the goals and their progress', () => {
    const goals = selectOrderedGoals(state).map(({ id, daily }) => {
      const run = selectCounterRun(state, getDhikr(id));
      return { id, daily, target: run.target, count: selectRunProgress(state, run).count };
    });
    expect(goals).toEqual([
      { id: 'dua:estagfirullah', daily: true, target: 100, count: 20 },
      { id: 'dua:salat-i-tefriciye', daily: false, target: 4444, count: 4444 },
    ]);
  });

  test('has the named counter', () => {
    expect(selectNamedCounters(state)).toMatchObject([{ label: 'يا لطيف', target: 33 }]);
  });

  test('reopens the counter that was open', () => {
    expect(state.counterStatus.openPath).toBe('counter/dua/estagfirullah');
  });

  test('has the settings', () => {
    expect(state.settings).toMatchObject({
      language: 'tr',
      theme: 'light',
      accent: 'green',
      meaningEdition: 'rowwad',
      volumeCount: true,
      onboardingComplete: true,
    });
  });

  test('has the region and its calendar', () => {
    expect(selectRegion(state)).toMatchObject({ id: 'tr-34-uskudar', method: 'diyanet' });
    expect(selectPrayerDays(state, '2027-02-08', 1)).toMatchObject([{ imsak: '06:35', maghrib: '18:36' }]);
  });

  test('has the reminder and the routine', () => {
    expect(selectReminders(state)).toMatchObject([
      { title: 'Yâsîn Sûresi', days: [4], time: '20:30', enabled: true, item: { dhikrId: 'surah:36' } },
      {
        title: 'Gece virdim',
        time: '21:30',
        enabled: true,
        steps: [
          { dhikrId: 'surah:112', count: 1 },
          { dhikrId: 'name:33', count: 88 },
        ],
      },
    ]);
  });

  test('has the alert choices', () => {
    expect(selectPrayerAlerts(state).map(({ mode }) => mode)).toEqual([
      'notification',
      'adhan',
      'adhan',
      'adhan',
      'adhan',
    ]);
    expect(selectDailyAlerts(state)).toMatchObject([
      { id: 'verse', enabled: true },
      { id: 'hadith', enabled: true },
    ]);
  });

  test('has the memorisation records', () => {
    const records = memoRecords
      .selectAll(state)
      .map((record) => ({ ...record, title: getMemoTitle(record).tr }));
    expect(records).toMatchObject([
      { title: 'İhlâs Sûresi', level: 1, intervalDays: 8, dueDate: '2027-02-14' },
      { title: 'Kısa dua', customText: 'Rabbi yessir ve lâ tüassir', dueDate: '2027-02-07' },
      { title: '30. Cüz', level: 0, dueDate: '2027-02-08' },
      { title: 'Âyetü’l-Kürsî', level: 0, dueDate: '2027-02-08' },
    ]);
  });

  test('has the bookmark and the favourite', () => {
    expect(selectBookmarks(state)).toMatchObject([{ surah: 36, ayah: 13 }]);
    expect(selectFavoriteDuas(state)).toMatchObject([{ id: 'salat-i-tefriciye' }]);
  });

  test('has the position in each reader', () => {
    expect(selectResumePosition(state, { kind: 'surah', number: 36 })).toMatchObject({ ayah: 13 });
    expect(selectJawshanChapter(state)).toBe(12);
    expect(selectReviewPageIndex(state, { id: 'juz:30', reviewCount: 0, isPractice: false })).toBe(1);
  });

  test('has the qada tally', () => {
    expect(selectQadaTotal(state)).toEqual({ owed: 11, completed: 2 });
  });

  test('has the account and its subscription', () => {
    expect(selectSignedInAccount(state)).toMatchObject({ email: 'user@example.com' });
    expect(selectEntitlement(state)).toMatchObject({ pro: true, expiresAt: Date.parse('2027-03-10') });
  });

  test('has only the last three taps left to upload', () => {
    expect(selectUploadableChanges(state, Infinity)).toMatchObject([
      { collection: 'tallies', record: { count: 3 } },
    ]);
  });
});

test.each([
  ['on the same day', LAST_EVENING],
  ['years later', '2031-06-01T12:00'],
])('a launch %s changes no stored value except the current date', async (_name, now) => {
  const services = createFixtureServices(now);
  const store = await loadStore(services);
  await store.dispatch(loadFullHistory());
  await flushStorage(store);

  const today = now.slice(0, 10);
  const storedEntries = [...services.storage.values].map(([key, json]) => [key, JSON.parse(json)]);
  // toMatchObject allows a later version to add keys and fields.
  expect(Object.fromEntries(storedEntries)).toMatchObject({
    ...fixture.values,
    'vird/counterStatus': { ...fixture.values['vird/counterStatus'], goalDate: today, observedDate: today },
  });
});
