import { z } from 'zod';
import { MAX_LABEL_LENGTH, REF_TYPES } from '../counter/dhikrId';
import { getRunStartDate } from '../counter/tally';
import { isIsoDate } from '../dates';
import { MAX_DUA_ID_LENGTH } from '../duas/records';

// Wide enough for a device whose clock is wrong, and narrow enough for date arithmetic.
const MIN_DATE = '1969-01-01';
const MAX_DATE = '2200-01-01';

/** Folding a label decomposes its characters, which can triple its length. */
const MAX_REF_ID_LENGTH = 3 * MAX_LABEL_LENGTH;

export function createIntegerSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max);
}

export const timestampSchema = z.number().min(0).max(Date.parse(MAX_DATE));
export const dateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, 'Date out of range');
export const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

/** A UUID or a dua's id. `constructor` is excluded because record tables are plain objects. */
export const slugSchema = z
  .string()
  .max(MAX_DUA_ID_LENGTH)
  .regex(/^(?!constructor$)[a-z\d-]+$/);

export const dhikrRefSchema = z.object({
  dhikrId: z.templateLiteral([z.enum(REF_TYPES), ':', z.string().max(MAX_REF_ID_LENGTH)]),
  label: z.string().max(MAX_LABEL_LENGTH),
});

export const runKeySchema = z
  .string()
  .max(120)
  .refine((runKey) => isIsoDate(getRunStartDate(runKey)), 'Must start with a date');

export const baseRecordSchema = z.object({
  id: slugSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
