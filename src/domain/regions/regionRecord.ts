import type { SyncedRecord } from '../records';
import type { NamedRegion } from './types';

export const REGION_RECORD_ID = 'region';

/** The district or city that the user picked from a list, with its method and asr. Never a device position. */
export interface RegionRecord extends SyncedRecord {
  region: NamedRegion;
}
