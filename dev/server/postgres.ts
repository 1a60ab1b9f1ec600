import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/vird';
const CONNECTION_TIMEOUT_MS = 3_000;
const UNDEFINED_DATABASE_CODE = '3D000';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement on its own connection and returns the rows. */
export async function runQuery(databaseUrl: string, statement: string): Promise<unknown[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), `create database ${escapeIdentifier(name)}`);
  }
}

/** One line that gives the cause and the remedy, without the password. */
export function describeConnectionError(databaseUrl: string, error: unknown): string {
  const reason = error instanceof DatabaseError ? error.message : 'no response';
  return `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${reason}): start it, or set DATABASE_URL.`;
}
