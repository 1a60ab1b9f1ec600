import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { purchaseRequestSchema } from '../../src/domain/account/schemas';
import { MS_PER_MINUTE } from '../../src/domain/dates';
import { FREE_ENTITLEMENT } from '../../src/domain/entitlement';
import { getSession } from '../auth/authentication';
import { getErrorCode, HttpError } from '../errors';
import { schedulePeriodicTask } from '../periodicTask';
import type { PurchaseVerifier, VerifiedPurchase } from '../services';
import type { PurchaseRepository } from './purchaseRepository';

const PURCHASE_OPTIONS = { schema: { body: purchaseRequestSchema }, bodyLimit: 128 * 1024 };

/** `scope` must require a session. */
export function registerPurchaseRoute(
  scope: FastifyInstance,
  purchases: PurchaseRepository,
  verifier: PurchaseVerifier | undefined,
): void {
  async function verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    if (!verifier) throw new HttpError(501, 'This server has no purchase verifier');
    try {
      return await verifier.verifyReceipt(receipt);
    } catch (error) {
      // The error can contain the receipt or the store's credentials.
      scope.log.error(`Verifying a receipt failed: ${getErrorCode(error)}`);
      throw new HttpError(503, 'The store could not be reached');
    }
  }

  async function checkDuePurchases(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const duePurchase = await purchases.claimDuePurchase();
      if (!duePurchase) return;
      const purchase = await verifyReceipt(duePurchase.receipt);
      await purchases.updateEntitlement(duePurchase.purchaseId, purchase?.entitlement ?? FREE_ENTITLEMENT);
    }
  }

  scope.withTypeProvider<ZodTypeProvider>().post('/account/purchases', PURCHASE_OPTIONS, async (request) => {
    const { accountId } = getSession(request);
    const { receipt } = request.body;
    const purchase = await verifyReceipt(receipt);
    if (!purchase) throw new HttpError(422, 'The store does not recognise the receipt');
    const isLinked = await purchases.linkPurchase(accountId, receipt, purchase);
    if (!isLinked) throw new HttpError(409, 'The purchase is linked to another account');
    return purchases.getEntitlement(accountId);
  });

  if (verifier) schedulePeriodicTask(scope, MS_PER_MINUTE, checkDuePurchases);
}
