import type { Page } from '@playwright/test';
import { groupBy } from '../../src/domain/collections';
import type { DhikrId } from '../../src/domain/counter/dhikrId';
import { getTallyId, type Tally } from '../../src/domain/counter/tally';
import { addDays, getYearMonth, type IsoDate } from '../../src/domain/dates';
import { FORMAT_VERSION, KEY_PREFIX } from '../../src/state/persistence/format';
import { encodeTallies } from '../../src/state/persistence/tallyCodec';
import { MONTH_KEY_PREFIX } from '../../src/state/persistence/tallyStorage';
import { BLANK_PAGE_PATH } from './previewServer';

// Chromium refuses this port, so the app is offline unless a test gives it a server.
const UNREACHABLE_API_URL = 'http://127.0.0.1:1';

export interface SeedData {
  /** Stored fields by slice name. Onboarding is complete unless `settings` says otherwise. */
  slices?: Record<string, object>;
  tallies?: readonly Tally[];
  /** The stand-ins' values, by the names given to createDevValue. */
  dev?: Record<string, unknown>;
  /** The ISO timestamp that the app's clock starts from. */
  now?: string;
}

/** A record slice's stored fields, with the sync fields filled in. */
export function createRecordTable<T extends { id: string }>(records: readonly T[]): object {
  return {
    byId: Object.fromEntries(
      records.map((record) => [record.id, { updatedAt: 1, deleted: false, ...record }]),
    ),
  };
}

export function createTally(fields: Pick<Tally, 'dhikrId' | 'date' | 'count'> & Partial<Tally>): Tally {
  const updatedAt = Date.parse(`${fields.date}T09:00Z`);
  const tally = {
    runKey: fields.date,
    deviceId: '0a1b2c3d',
    label: '',
    completedAt: null,
    updatedAt,
    deleted: false,
    ...fields,
  };
  return { ...tally, id: getTallyId(tally) };
}

/** Completed sessions, spread evenly over the `dayCount` days before `today`. */
export function createSessionHistory(sessionCount: number, dayCount: number, today: IsoDate): Tally[] {
  const dhikrIds: DhikrId[] = [
    'dua:subhanallah',
    'dua:elhamdulillah',
    'dua:allahu-ekber',
    'dua:estagfirullah',
    'dua:salavat',
    'surah:112',
    'name:31',
  ];
  return Array.from({ length: sessionCount }, (_, index) => {
    const date = addDays(today, -1 - Math.floor((index * dayCount) / sessionCount));
    return createTally({
      dhikrId: dhikrIds[index % dhikrIds.length] ?? 'free:',
      date,
      runKey: `${date}.${index.toString(16).padStart(8, '0')}`,
      count: 33 * (1 + ((index * index) % 5)),
      completedAt: Date.parse(`${date}T09:00Z`) + index,
    });
  });
}

export function toStorageEntries({ slices = {}, tallies = [], dev = {}, now }: SeedData): [string, string][] {
  const allSlices = { ...slices, settings: { onboardingComplete: true, ...slices.settings } };
  const clockOffsetMs = now ? Date.parse(now) - Date.now() : 0;
  const devValues = { apiUrl: UNREACHABLE_API_URL, notificationPermission: 'granted', clockOffsetMs, ...dev };
  const persistState = { version: FORMAT_VERSION, rehydrated: true };
  const entries = new Map<string, string>();
  for (const [name, fields] of Object.entries(allSlices))
    entries.set(KEY_PREFIX + name, JSON.stringify({ ...fields, _persist: persistState }));
  for (const [month, monthTallies] of groupBy(tallies, ({ date }) => getYearMonth(date)))
    entries.set(MONTH_KEY_PREFIX + month, encodeTallies(monthTallies));
  for (const [name, value] of Object.entries(devValues))
    entries.set(`vird-dev/${name}`, JSON.stringify(value));
  return [...entries];
}

/** Writes `seedData` to the origin's storage from a page that does not start the app. */
export async function seedStorage(page: Page, seedData: SeedData): Promise<void> {
  if (!page.url().endsWith(BLANK_PAGE_PATH)) await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    toStorageEntries(seedData),
  );
}
