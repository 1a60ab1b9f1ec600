import type { Sequence } from '../counter/sequence';
import type { IsoDate } from '../dates';
import { cleanText } from '../text/normalize';
import { MAX_REMINDER_TITLE_LENGTH, type ReminderFields, type ReminderKind } from './records';
import { DAY_PRESETS } from './schedule';

type ReminderError = 'titleMissing' | 'titleTooLong' | 'daysMissing' | 'stepsMissing';

export function createReminderDraft(id: string, kind: ReminderKind): ReminderFields {
  return {
    id,
    kind,
    title: '',
    days: DAY_PRESETS.everyDay,
    time: '07:00',
    enabled: true,
    item: null,
    steps: [],
  };
}

export function validateReminder({ kind, title, days, steps }: ReminderFields): ReminderError[] {
  const titleLength = cleanText(title).length;
  const errors: ReminderError[] = [];
  if (titleLength === 0) errors.push('titleMissing');
  if (titleLength > MAX_REMINDER_TITLE_LENGTH) errors.push('titleTooLong');
  if (days.length === 0) errors.push('daysMissing');
  if (kind === 'routine' && steps.length === 0) errors.push('stepsMissing');
  return errors;
}

/** The id is shortened because it repeats in the run key of every stored tally. */
export function createRoutineSequence({ id, steps }: ReminderFields, date: IsoDate): Sequence {
  return { id: `routine-${id.slice(-8)}`, date, steps };
}

export function getRoutinePath(id: string): string {
  return `routines/${encodeURIComponent(id)}`;
}
