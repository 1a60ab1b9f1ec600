import { type Migration, Migrator } from 'kysely';

import { createCalendarTables } from './migrations/0001-calendar';
import { createRateLimitTable } from './migrations/0002-rateLimit';
import { createAccountTables } from './migrations/0003-accounts';
import type { Database } from './schema';

const MIGRATIONS: Record<string, Migration> = {
  '0001-calendar': { up: createCalendarTables },
  '0002-rateLimit': { up: createRateLimitTable },
  '0003-accounts': { up: createAccountTables },
};

/** The migrator takes a database lock, so several processes can start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
