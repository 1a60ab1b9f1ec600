import type { Generated, Kysely } from 'kysely';

import type { PrayerDay } from '../../src/domain/prayer/types';
import type { RecordRow } from '../sync/recordRepository';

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
  accounts: {
    id: Generated<string>;
    email: string;
    lastVersion: Generated<number>;
    storedLength: Generated<number>;
  };
  signInCodes: { email: string; salt: Buffer; codeHash: Buffer; attemptCount: number; expiresAt: Date };
  sessions: { id: Generated<number>; accountId: string; tokenHash: string; lastUsedAt: Date };
  records: RecordRow & { accountId: string };
  purchases: {
    purchaseId: string;
    accountId: string;
    receipt: string;
    pro: boolean;
    expiresAt: Date | null;
    source: string;
    nextCheckAt: Date | null;
  };
}

export type Database = Kysely<Tables>;
