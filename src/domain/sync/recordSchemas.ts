import { z } from 'zod';
import type { Counter, Goal } from '../counter/counter';
import { getTallyId, type Tally, TARGET_RANGE } from '../counter/tally';
import { type DuaFavorite, JAWSHAN_POSITION_ID, type JawshanPosition } from '../duas/records';
import { CLOSING_CHAPTER } from '../jawshan/pages';
import {
  ALERT_MODES,
  BEFORE_END_MINUTES_RANGE,
  DAILY_ALERT_IDS,
  type DailyAlert,
  MAX_REMINDER_TITLE_LENGTH,
  MAX_ROUTINE_STEP_COUNT,
  OFFSET_MINUTES_RANGE,
  type PrayerAlert,
  type Reminder,
  REMINDER_KINDS,
} from '../notifications/records';
import { ASR_RULES, METHOD_IDS, PRAYER_NAMES } from '../prayer/types';
import { QADA_COUNT_RANGE, QADA_PRAYERS, type QadaRecord } from '../qada/tally';
import { type Bookmark, READER_KINDS, type ReadingPosition } from '../quran/records';
import { formatVerseKey } from '../quran/verseKey';
import { REGION_RECORD_ID, type RegionRecord } from '../regions/regionRecord';
import {
  baseRecordSchema,
  createIntegerSchema,
  dateSchema,
  dhikrRefSchema,
  runKeySchema,
  slugSchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas';
import { memoRecordSchema } from './memoRecordSchema';
import { isExistingVerse } from './verseCounts';

const UNKNOWN_VERSE_ISSUE = { path: ['ayah'], error: 'No such verse' };

const tallySchema: z.ZodType<Tally> = baseRecordSchema
  .extend({
    ...dhikrRefSchema.shape,
    id: z.string(),
    runKey: runKeySchema,
    deviceId: slugSchema,
    date: dateSchema,
    count: z.int32().min(0),
    completedAt: timestampSchema.nullable(),
  })
  .refine((tally) => tally.id === getTallyId(tally), {
    path: ['id'],
    error: 'Must be date|deviceId|runKey|dhikrId',
  });

const counterSchema: z.ZodType<Counter> = baseRecordSchema.extend({
  id: dhikrRefSchema.shape.dhikrId,
  label: dhikrRefSchema.shape.label,
  target: createIntegerSchema(TARGET_RANGE),
  runKey: runKeySchema,
  continuedRunKey: runKeySchema.nullable(),
});

const goalSchema: z.ZodType<Goal> = baseRecordSchema.extend({
  id: dhikrRefSchema.shape.dhikrId,
  daily: z.boolean(),
  order: z.number(),
});

const bookmarkSchema: z.ZodType<Bookmark> = baseRecordSchema
  .extend({ id: z.string(), surah: z.int(), ayah: z.int() })
  .refine(isExistingVerse, UNKNOWN_VERSE_ISSUE)
  .refine((bookmark) => bookmark.id === formatVerseKey(bookmark), {
    path: ['id'],
    error: 'Must be surah:ayah',
  });

const readingPositionSchema: z.ZodType<ReadingPosition> = baseRecordSchema
  .extend({
    id: z.string().regex(/^(mushaf|(surah|juz):\d{1,3})$/),
    surah: z.int(),
    ayah: z.int(),
    reader: z.enum(READER_KINDS),
    finished: z.boolean(),
  })
  .refine(isExistingVerse, UNKNOWN_VERSE_ISSUE);

const duaFavoriteSchema: z.ZodType<DuaFavorite> = baseRecordSchema.extend({ addedAt: timestampSchema });

const jawshanPositionSchema: z.ZodType<JawshanPosition> = baseRecordSchema.extend({
  id: z.literal(JAWSHAN_POSITION_ID),
  chapter: createIntegerSchema({ min: 1, max: CLOSING_CHAPTER }),
});

const regionTextSchema = z.string().max(120);
const regionNameSchema = z.object({ tr: regionTextSchema, ar: regionTextSchema });

const regionRecordSchema: z.ZodType<RegionRecord> = baseRecordSchema.extend({
  id: z.literal(REGION_RECORD_ID),
  region: z.object({
    id: regionTextSchema,
    // A region of kind `device` holds the device's coordinates, which are never synced.
    kind: z.enum(['district', 'city']),
    name: regionNameSchema,
    parentName: regionNameSchema,
    country: z.string().regex(/^[A-Z]{2}$/),
    province: regionTextSchema.optional(),
    district: regionTextSchema.optional(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    tz: regionTextSchema.regex(/^[A-Z][\w/+-]+$/),
    method: z.enum(METHOD_IDS),
    asr: z.enum(ASR_RULES).optional(),
    calendarId: regionTextSchema.regex(/^\d+$/).optional(),
    usesProvinceCalendar: z.boolean().optional(),
  }),
});

const reminderSchema: z.ZodType<Reminder> = baseRecordSchema
  .extend({
    kind: z.enum(REMINDER_KINDS),
    title: z.string().max(MAX_REMINDER_TITLE_LENGTH),
    enabled: z.boolean(),
    days: createIntegerSchema({ min: 0, max: 6 }).array().min(1).max(7),
    time: timeSchema,
    item: dhikrRefSchema.nullable(),
    steps: z
      .array(dhikrRefSchema.extend({ count: createIntegerSchema(TARGET_RANGE) }))
      .max(MAX_ROUTINE_STEP_COUNT),
  })
  .refine(({ kind, steps }) => kind !== 'routine' || steps.length > 0, {
    path: ['steps'],
    error: 'A routine needs a step',
  });

const prayerAlertSchema: z.ZodType<PrayerAlert> = baseRecordSchema.extend({
  id: z.enum(PRAYER_NAMES),
  mode: z.enum(ALERT_MODES),
  offsetMinutes: createIntegerSchema(OFFSET_MINUTES_RANGE),
  beforeEndMinutes: createIntegerSchema(BEFORE_END_MINUTES_RANGE),
});

const dailyAlertSchema: z.ZodType<DailyAlert> = baseRecordSchema.extend({
  id: z.enum(DAILY_ALERT_IDS),
  enabled: z.boolean(),
  time: timeSchema,
});

const qadaSchema: z.ZodType<QadaRecord> = baseRecordSchema.extend({
  id: z.enum(QADA_PRAYERS),
  owed: createIntegerSchema(QADA_COUNT_RANGE),
  completed: createIntegerSchema(QADA_COUNT_RANGE),
});

/** Shared by the app and the server. Each key is also the name of the collection's slice. */
export const RECORD_SCHEMAS = {
  tallies: tallySchema,
  counters: counterSchema,
  goals: goalSchema,
  bookmarks: bookmarkSchema,
  readingPositions: readingPositionSchema,
  duaFavorites: duaFavoriteSchema,
  jawshanPositions: jawshanPositionSchema,
  regions: regionRecordSchema,
  reminders: reminderSchema,
  prayerAlerts: prayerAlertSchema,
  dailyAlerts: dailyAlertSchema,
  memoRecords: memoRecordSchema,
  qada: qadaSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
