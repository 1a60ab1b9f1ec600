import { toAsciiDigits } from '../text/digits';
import { cleanText } from '../text/normalize';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export type TimeError = 'empty' | 'malformed' | 'hourRange' | 'minuteRange';
type TimeResult = { ok: true; time: string } | { ok: false; error: TimeError };

// The separator is optional, because numeric keypads have no colon: 630 is 06:30, and 6 is 06:00.
const TYPED_TIME = /^(\d{1,2})(?: ?[:.,\u066B\u060C]? ?(\d{2}))?$/;

/** `time` is HH:mm. */
export function splitTime(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function joinTime({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Parses a typed 24-hour time into HH:mm. */
export function parseTime(input: string): TimeResult {
  const text = toAsciiDigits(cleanText(input));
  if (text === '') return { ok: false, error: 'empty' };
  const match = TYPED_TIME.exec(text);
  if (!match) return { ok: false, error: 'malformed' };
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  if (hour > 23) return { ok: false, error: 'hourRange' };
  if (minute > 59) return { ok: false, error: 'minuteRange' };
  return { ok: true, time: joinTime({ hour, minute }) };
}
