import { z } from 'zod';
import { entitlementSchema } from '../account/schemas';
import { MAX_PAGE_RECORD_COUNT } from './protocol';
import { type CollectionName, RECORD_SCHEMAS } from './recordSchemas';
import type { SyncedRecord } from '../records';

export interface Change {
  collection: CollectionName;
  record: SyncedRecord;
}

// Changes are parsed one by one with parseChange, so that an invalid one does not fail the others.
export const syncRequestSchema = z.object({
  cursor: z.int().min(0),
  changes: z.array(z.unknown()).max(MAX_PAGE_RECORD_COUNT),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncResponseSchema = z.object({
  cursor: z.int().min(0),
  hasMore: z.boolean(),
  changes: z.array(z.unknown()),
  /** `index` refers to the request's `changes`. */
  rejections: z.array(z.object({ index: z.int(), reason: z.string() })),
  entitlement: entitlementSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

const envelopeSchema = z.object({ collection: z.object(RECORD_SCHEMAS).keyof(), record: z.unknown() });

type ParseResult = { ok: true; change: Change } | { ok: false; reason: string };

function toFailure({ issues: [issue] }: z.ZodError): ParseResult {
  return { ok: false, reason: `${issue?.path.join('.')}: ${issue?.message}` };
}

/** The parsed record has no unknown or local fields, and its keys are in the schema's order. */
export function parseChange(input: unknown): ParseResult {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) return toFailure(envelope.error);
  const { collection } = envelope.data;
  const record = RECORD_SCHEMAS[collection].safeParse(envelope.data.record);
  return record.success ? { ok: true, change: { collection, record: record.data } } : toFailure(record.error);
}
