import { z } from 'zod';
import { MAX_DUA_ID_LENGTH } from '../duas/records';
import { parseAshirRef } from '../memorisation/ashir';
import {
  CUSTOM_FIELD_MAX_LENGTHS,
  getMemoRecordId,
  MEMO_SOURCES,
  type MemoRecord,
  type MemoTextRef,
} from '../memorisation/record';
import { EASE_RANGE, GOOD_GRADES_PER_LEVEL, LEVELS, MAX_INTERVAL_DAYS } from '../memorisation/schedule';
import { JUZ_COUNT, SURAH_COUNT } from '../quran/mushaf';
import { baseRecordSchema, createIntegerSchema, dateSchema, slugSchema } from './fieldSchemas';
import { isExistingVerse } from './verseCounts';

function isVerseRange(ref: string): boolean {
  const range = parseAshirRef(ref);
  return range !== null && isExistingVerse({ surah: range.surah, ayah: range.toAyah });
}

function isValidRef({ source, ref }: MemoTextRef): boolean {
  if (source === 'ashir') return isVerseRange(ref);
  if (source === 'dua' || source === 'custom') return slugSchema.safeParse(ref).success;
  return /^[1-9]\d*$/.test(ref) && Number(ref) <= (source === 'surah' ? SURAH_COUNT : JUZ_COUNT);
}

export const memoRecordSchema: z.ZodType<MemoRecord> = baseRecordSchema
  .extend({
    id: z.string(),
    source: z.enum(MEMO_SOURCES),
    ref: z.string().max(MAX_DUA_ID_LENGTH),
    level: z.literal(LEVELS),
    intervalDays: createIntegerSchema({ min: 0, max: MAX_INTERVAL_DAYS }),
    ease: z.number().min(EASE_RANGE.min).max(EASE_RANGE.max),
    dueDate: dateSchema,
    goodStreak: createIntegerSchema({ min: 0, max: GOOD_GRADES_PER_LEVEL }),
    active: z.boolean(),
    reviewCounts: z.record(z.string().regex(/^(19|20|21)\d\d$/), z.int32().min(0)),
    customTitle: z.string().max(CUSTOM_FIELD_MAX_LENGTHS.customTitle).optional(),
    customText: z.string().max(CUSTOM_FIELD_MAX_LENGTHS.customText).optional(),
    customMeaning: z.string().max(CUSTOM_FIELD_MAX_LENGTHS.customMeaning).optional(),
  })
  .refine(isValidRef, { path: ['ref'], error: 'Not a text of this source' })
  .refine((record) => record.id === getMemoRecordId(record), { path: ['id'], error: 'Must be source:ref' });
