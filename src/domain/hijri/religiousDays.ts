import { addDays, getWeekday, type IsoDate } from '../dates';
import { toCivilDate, toHijri } from './calendar';

const FRIDAY = 5;

/** A night precedes the daylight hours of its Hijri date. */
const RULES = [
  { id: 'newYear', kind: 'day', month: 1, day: 1 },
  { id: 'ashura', kind: 'day', month: 1, day: 10 },
  { id: 'mawlid', kind: 'night', month: 3, day: 12 },
  { id: 'threeMonthsStart', kind: 'day', month: 7, day: 1 },
  { id: 'raghaib', kind: 'night', month: 7, day: 'firstFriday' },
  { id: 'miraj', kind: 'night', month: 7, day: 27 },
  { id: 'baraat', kind: 'night', month: 8, day: 15 },
  { id: 'ramadanStart', kind: 'day', month: 9, day: 1 },
  { id: 'qadr', kind: 'night', month: 9, day: 27 },
  { id: 'fitrEve', kind: 'day', month: 9, day: 'last' },
  { id: 'fitr1', kind: 'holiday', month: 10, day: 1 },
  { id: 'fitr2', kind: 'holiday', month: 10, day: 2 },
  { id: 'fitr3', kind: 'holiday', month: 10, day: 3 },
  { id: 'adhaEve', kind: 'day', month: 12, day: 9 },
  { id: 'adha1', kind: 'holiday', month: 12, day: 10 },
  { id: 'adha2', kind: 'holiday', month: 12, day: 11 },
  { id: 'adha3', kind: 'holiday', month: 12, day: 12 },
  { id: 'adha4', kind: 'holiday', month: 12, day: 13 },
] as const;
type Rule = (typeof RULES)[number];

export type ReligiousDayId = Rule['id'];

export interface ReligiousDay {
  id: ReligiousDayId;
  kind: Rule['kind'];
  /** For a night, the civil date on whose evening it begins, as Diyanet lists it. */
  date: IsoDate;
}

function resolveDaylightDate({ month, day }: Rule, year: number): IsoDate {
  if (day === 'last') return addDays(toCivilDate({ year, month: month + 1, day: 1 }), -1);
  if (day === 'firstFriday') {
    const monthStart = toCivilDate({ year, month, day: 1 });
    return addDays(monthStart, (FRIDAY - getWeekday(monthStart) + 7) % 7);
  }
  return toCivilDate({ year, month, day });
}

function resolveRule(rule: Rule, hijriYear: number): ReligiousDay {
  const date = resolveDaylightDate(rule, hijriYear);
  return { id: rule.id, kind: rule.kind, date: rule.kind === 'night' ? addDays(date, -1) : date };
}

/** In date order; `from` and `to` are inclusive. */
export function listReligiousDaysBetween(from: IsoDate, to: IsoDate): ReligiousDay[] {
  const religiousDays: ReligiousDay[] = [];
  const lastHijriYear = toHijri(to).year;
  for (let hijriYear = toHijri(from).year; hijriYear <= lastHijriYear; hijriYear++) {
    religiousDays.push(...RULES.map((rule) => resolveRule(rule, hijriYear)));
  }
  return religiousDays
    .filter(({ date }) => from <= date && date <= to)
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

/** An id can occur twice, because a Hijri year is 11 days shorter than a civil year. */
export function listReligiousDays(civilYear: number): ReligiousDay[] {
  return listReligiousDaysBetween(`${civilYear}-01-01`, `${civilYear}-12-31`);
}
