import { getMemoRecordId, type MemoRecord, type MemoSource } from '../../src/domain/memorisation/record';
import { createSchedule } from '../../src/domain/memorisation/schedule';
import { createRecordTable, type SeedData } from './seedData';

export const TODAY = '2027-01-07';
export const NOW = `${TODAY}T12:00:00+03:00`;

/** A new active record that is due on TODAY, unless `fields` says otherwise. */
export function createMemoRecord(
  source: MemoSource,
  ref: string,
  fields: Partial<MemoRecord> = {},
): MemoRecord {
  return {
    id: getMemoRecordId({ source, ref }),
    source,
    ref,
    active: true,
    reviewCounts: {},
    updatedAt: 1,
    deleted: false,
    ...createSchedule(TODAY),
    ...fields,
  };
}

export function createMemoSeed(records: readonly MemoRecord[]): SeedData {
  return { now: NOW, slices: { memoRecords: createRecordTable(records) } };
}

/** Makes the user a subscriber from the first render, in both the stored state and the billing stand-in. */
export function addSubscription(seedData: SeedData, expiresAt: number | null = null): SeedData {
  return {
    ...seedData,
    slices: { ...seedData.slices, entitlement: { store: { pro: true, expiresAt, source: 'dev-store' } } },
    dev: { subscription: 'subscribed', ...seedData.dev },
  };
}
