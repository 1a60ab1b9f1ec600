import { randomBytes } from 'node:crypto';

import {
  describeConnectionError,
  getDevDatabaseUrl,
  replaceDatabaseName,
  runQuery,
} from '../../../dev/server/postgres';

interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server at DATABASE_URL. Independent of the test runner. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const maintenanceUrl = replaceDatabaseName(getDevDatabaseUrl(), 'postgres');
  const name = `vird_test_${randomBytes(8).toString('hex')}`;
  try {
    await runQuery(maintenanceUrl, `create database ${name}`);
  } catch (error) {
    throw new Error(describeConnectionError(maintenanceUrl, error));
  }

  return {
    url: replaceDatabaseName(maintenanceUrl, name),
    async drop() {
      await runQuery(maintenanceUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
