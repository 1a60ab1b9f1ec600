import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { MAX_SYNC_BODY_BYTES } from '../../src/domain/sync/protocol';
import { syncRequestSchema, type SyncResponse } from '../../src/domain/sync/schemas';
import { getSession } from '../auth/authentication';
import type { Database } from '../database/schema';
import type { PurchaseRepository } from '../purchases/purchaseRepository';
import type { Clock } from '../services';
import { syncRecords } from './syncRecords';

const SYNC_OPTIONS = { schema: { body: syncRequestSchema }, bodyLimit: MAX_SYNC_BODY_BYTES };

/** `scope` must require a session. */
export function registerSyncRoute(
  scope: FastifyInstance,
  database: Database,
  purchases: PurchaseRepository,
  clock: Clock,
): void {
  scope
    .withTypeProvider<ZodTypeProvider>()
    .post('/sync', SYNC_OPTIONS, async (request): Promise<SyncResponse> => {
      const session = getSession(request);
      const result = await syncRecords(database, session, request.body, clock.now());
      return { ...result, entitlement: await purchases.getEntitlement(session.accountId) };
    });
}
