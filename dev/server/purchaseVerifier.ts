import type { PurchaseVerifier } from '../../server/services';

/** Accepts the receipts of the billing stand-in: `dev-receipt:<expiresAt in epoch milliseconds>`. */
export const devPurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const expiresAt = /^dev-receipt:(\d{1,14})$/.exec(receipt)?.[1];
    if (expiresAt === undefined) return null;
    return {
      purchaseId: receipt,
      entitlement: { pro: true, expiresAt: Number(expiresAt), source: 'dev-store' },
    };
  },
};
