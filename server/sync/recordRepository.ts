import { sql } from 'kysely';

import { MAX_PAGE_RECORD_COUNT, takePage } from '../../src/domain/sync/protocol';
import type { Database } from '../database/schema';
import type { StoredChange } from './mergeChange';

/** Bounds the rows that reading one page can scan, whichever plan PostgreSQL chooses. */
const MAX_PAGE_VERSION_SPAN = 2000;
/** The expression of the table's unique index. */
const ACCOUNT_AND_KEY = sql<string>`(account_id::text || key)`;

export interface RecordRow extends StoredChange {
  key: string;
  /** The position of the record's last change in its account's sequence of changes. */
  version: number;
}

export interface AccountTotals {
  lastVersion: number;
  /** The summed length of the records' JSON. */
  storedLength: number;
}

/** The records of one account, within one transaction. */
export class RecordRepository {
  constructor(
    private readonly transaction: Database,
    private readonly accountId: string,
  ) {}

  /** The lock makes versions commit in ascending order, so a cursor never passes an uncommitted one. */
  lockAccount(): Promise<AccountTotals | undefined> {
    return this.transaction
      .selectFrom('accounts')
      .select(['lastVersion', 'storedLength'])
      .where('id', '=', this.accountId)
      .forNoKeyUpdate()
      .executeTakeFirst();
  }

  async findRows(keys: string[]): Promise<RecordRow[]> {
    if (keys.length === 0) return [];
    const prefixedKeys = keys.map((key) => this.accountId + key);
    return this.transaction
      .selectFrom('records')
      .select(['key', 'version', 'lastUploads', 'json'])
      .where(ACCOUNT_AND_KEY, '=', sql<string>`any(${prefixedKeys})`)
      .execute();
  }

  /** `rows` holds every row whose version is above `cursor` and at most `endVersion`. */
  async readPage(cursor: number, lastVersion: number) {
    const maxVersion = Math.min(cursor + MAX_PAGE_VERSION_SPAN, lastVersion);
    if (cursor === maxVersion) return { rows: [], endVersion: cursor };
    const candidateRows = await this.transaction
      .selectFrom('records')
      .select(['key', 'version', 'json'])
      .where('accountId', '=', this.accountId)
      .where('version', '>', cursor)
      .where('version', '<=', maxVersion)
      .orderBy('version')
      .limit(MAX_PAGE_RECORD_COUNT)
      .execute();
    const rows = takePage(candidateRows, (row) => row.json.length);
    return { rows, endVersion: rows.at(-1)?.version ?? maxVersion };
  }

  async writeRows(rows: RecordRow[], totals: AccountTotals): Promise<void> {
    if (rows.length === 0) return;
    await this.transaction
      .with('updatedAccount', (query) =>
        query.updateTable('accounts').set(totals).where('id', '=', this.accountId),
      )
      .insertInto('records')
      .values(rows.map((row) => ({ ...row, accountId: this.accountId })))
      .onConflict((conflict) =>
        conflict.expression(ACCOUNT_AND_KEY).doUpdateSet(({ ref }) => ({
          version: ref('excluded.version'),
          lastUploads: ref('excluded.lastUploads'),
          json: ref('excluded.json'),
        })),
      )
      .execute();
  }
}
