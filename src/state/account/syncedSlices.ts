import type { UnknownAction } from '@reduxjs/toolkit';
import type { SyncedRecord } from '../../domain/records';
import type { CollectionName } from '../../domain/sync/recordSchemas';
import { counters, goals } from '../counter/records';
import { duaFavorites, jawshanPositions } from '../duas/records';
import { memoRecords } from '../memorisation/records';
import { dailyAlerts, prayerAlerts, reminders } from '../notifications/records';
import { regions } from '../prayer/records';
import { qada } from '../qada/qada';
import { bookmarks, readingPositions } from '../quran/records';
import type { RootState } from '../types';

interface SyncedSlice {
  name: Exclude<CollectionName, 'tallies'>;
  selectTable(state: RootState): Record<string, SyncedRecord>;
  recordsReplaced(records: readonly SyncedRecord[]): UnknownAction;
}

/** Every synced collection but the tallies, which are stored by month. */
export const SYNCED_SLICES: readonly SyncedSlice[] = [
  counters,
  goals,
  bookmarks,
  readingPositions,
  duaFavorites,
  jawshanPositions,
  regions,
  reminders,
  prayerAlerts,
  dailyAlerts,
  memoRecords,
  qada,
];
