import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/dates';
import { type Entitlement, FREE_ENTITLEMENT, getLongerEntitlement } from '../../src/domain/entitlement';
import type { Database } from '../database/schema';
import type { Clock, VerifiedPurchase } from '../services';

/** Both stores retry a failed renewal payment for up to 60 days. */
const BILLING_RETRY_MS = 60 * MS_PER_DAY;

/** Daily to detect refunds, and at expiry to detect renewals. Null once no renewal can follow. */
function getNextCheckAt({ pro, expiresAt }: Entitlement, now: number): Date | null {
  const remainingMs = (expiresAt ?? Infinity) - now;
  if (!pro || remainingMs < -BILLING_RETRY_MS) return null;
  return new Date(now + (remainingMs > 0 ? Math.min(remainingMs, MS_PER_DAY) : MS_PER_DAY));
}

export class PurchaseRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getEntitlement(accountId: string): Promise<Entitlement> {
    const rows = await this.database
      .selectFrom('purchases')
      .select(['pro', 'expiresAt', 'source'])
      .where('accountId', '=', accountId)
      .where('pro', '=', true)
      .execute();
    return rows
      .map((row) => ({ ...row, expiresAt: row.expiresAt?.getTime() ?? null }))
      .reduce(getLongerEntitlement, FREE_ENTITLEMENT);
  }

  /** Returns false, having written nothing, if the purchase is linked to another account. */
  async linkPurchase(accountId: string, receipt: string, purchase: VerifiedPurchase): Promise<boolean> {
    const columns = { receipt, ...this.toColumns(purchase.entitlement) };
    const row = await this.database
      .insertInto('purchases')
      .values({ purchaseId: purchase.purchaseId, accountId, ...columns })
      .onConflict((conflict) =>
        conflict.column('purchaseId').doUpdateSet(columns).where('purchases.accountId', '=', accountId),
      )
      .returning('purchaseId')
      .executeTakeFirst();
    return row !== undefined;
  }

  /** Postpones the check by an hour, which hides it from other processes and schedules a retry if it fails. */
  claimDuePurchase(): Promise<{ purchaseId: string; receipt: string } | undefined> {
    const now = this.clock.now();
    const duePurchaseId = this.database
      .selectFrom('purchases')
      .select('purchaseId')
      .where('nextCheckAt', '<=', new Date(now))
      .limit(1)
      .forUpdate()
      .skipLocked();
    return this.database
      .updateTable('purchases')
      .set({ nextCheckAt: new Date(now + MS_PER_HOUR) })
      .where('purchaseId', '=', duePurchaseId)
      .returning(['purchaseId', 'receipt'])
      .executeTakeFirst();
  }

  async updateEntitlement(purchaseId: string, entitlement: Entitlement): Promise<void> {
    await this.database
      .updateTable('purchases')
      .set(this.toColumns(entitlement))
      .where('purchaseId', '=', purchaseId)
      .execute();
  }

  private toColumns(entitlement: Entitlement) {
    const { pro, expiresAt, source } = entitlement;
    return {
      pro,
      source,
      expiresAt: expiresAt === null ? null : new Date(expiresAt),
      nextCheckAt: getNextCheckAt(entitlement, this.clock.now()),
    };
  }
}
