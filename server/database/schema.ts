import type { Generated, Kysely } from 'kysely';

import type { PrayerDay } from '../../src/domain/prayer/types';

/** Names are camelCase here and snake_case in PostgreSQL. */
interface Tables {
  calendarDays: PrayerDay;
  calendarFetches: {
    id: Generated<number>;
    source: PrayerDay['source'];
    regionId: string;
    startedAt: Date;
    isFinished: Generated<boolean>;
  };
  rateLimitCounters: { key: string; expiresAt: Date; requestCount: number };
}

export type Database = Kysely<Tables>;
