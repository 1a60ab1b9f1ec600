import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type { Database } from './schema';

const CONNECTION_TIMEOUT_MS = 5_000;

export function connectDatabase(databaseUrl: string, logger: FastifyBaseLogger): Database {
  // By default pg parses a date as local midnight, which depends on the process's time zone.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.DATE, (isoDate) => isoDate);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeOverrides,
  });
  // An 'error' event without a listener ends the process. The pool re-emits those of idle clients only.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn(`PostgreSQL connection lost: ${error.message}`));
  });
  pool.on('error', () => undefined);

  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
