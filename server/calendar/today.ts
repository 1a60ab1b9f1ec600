import { type IsoDate, MS_PER_HOUR, toUtcDate } from '../../src/domain/dates';
import type { Clock } from '../services';

const TURKEY_UTC_OFFSET_MS = 3 * MS_PER_HOUR;

export function getTodayInTurkey(clock: Clock): IsoDate {
  return toUtcDate(clock.now() + TURKEY_UTC_OFFSET_MS);
}
