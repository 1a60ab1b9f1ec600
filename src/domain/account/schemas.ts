import { z } from 'zod';
import type { Entitlement } from '../entitlement';
import { LANGUAGES } from '../language';
import { CODE_LENGTH, MAX_EMAIL_LENGTH, normalizeCode, normalizeEmail } from './credentials';
import type { Session } from './types';

const MAX_RECEIPT_LENGTH = 100_000;

export const emailSchema = z.string().transform(normalizeEmail).pipe(z.email().max(MAX_EMAIL_LENGTH));

export const codeSchema = z
  .string()
  .transform(normalizeCode)
  .pipe(z.string().regex(/^\d+$/).length(CODE_LENGTH));

/** Without `code` it requests a code, and with `code` it requests a session. */
export const signInRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema.optional(),
  language: z.enum(LANGUAGES).default('tr'),
});

export const sessionSchema: z.ZodType<Session> = z.object({
  token: z.string(),
  account: z.object({ id: z.string(), email: z.string() }),
});

export const purchaseRequestSchema = z.object({
  receipt: z
    .string()
    .max(MAX_RECEIPT_LENGTH)
    .regex(/^[ -~]+$/, 'must be printable ASCII'),
});

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  pro: z.boolean(),
  expiresAt: z.number().nullable(),
  source: z.string(),
});
