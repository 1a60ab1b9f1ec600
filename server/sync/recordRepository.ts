import { sql } from 'kysely';

import { MAX_PAGE_RECORD_COUNT, takePage } from '../../src/domain/sync/protocol';
import type { Database } from '../database/schema';
import type { StoredChange } from './mergeChange';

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
    return this.selectRows()
      .where('key', '=', sql<string>`any(${keys})`)
      .execute();
  }

  async readPageAfter(cursor: number): Promise<RecordRow[]> {
    const rows = await this.selectRows()
      .where('version', '>', cursor)
      .orderBy('version')
      .limit(MAX_PAGE_RECORD_COUNT)
      .execute();
    return takePage(rows, (row) => row.json.length);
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
        conflict.columns(['accountId', 'key']).doUpdateSet(({ ref }) => ({
          version: ref('excluded.version'),
          lastUploads: ref('excluded.lastUploads'),
          json: ref('excluded.json'),
        })),
      )
      .execute();
  }

  private selectRows() {
    return this.transaction
      .selectFrom('records')
      .select(['key', 'version', 'lastUploads', 'json'])
      .where('accountId', '=', this.accountId);
  }
}
