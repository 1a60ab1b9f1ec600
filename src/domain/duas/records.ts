import type { SyncedRecord } from '../records';

export const MAX_DUA_ID_LENGTH = 60;
export const JAWSHAN_POSITION_ID = 'jawshan';

/** `id` is the dua's id. */
export interface DuaFavorite extends SyncedRecord {
  /** Epoch milliseconds. Unlike `updatedAt`, it survives an undone removal. */
  addedAt: number;
}

/** The only record has the id JAWSHAN_POSITION_ID. */
export interface JawshanPosition extends SyncedRecord {
  /** 1 to 100, or CLOSING_CHAPTER. */
  chapter: number;
}
