import { i18n } from '.';
import { countDaysBetween, type IsoDate, MS_PER_MINUTE } from '../domain/dates';
import type { Language } from '../domain/language';
import { findDayPreset, sortDays } from '../domain/notifications/schedule';
import { FORMATTERS } from './format';

/** Days and hours, or hours and minutes below one day. Rounds up to a whole minute. */
export function formatDuration(durationMs: number, language: Language): string {
  const t = i18n.getFixedT(language, 'notifications');
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MS_PER_MINUTE));
  const totalHours = Math.floor(totalMinutes / 60);
  const counts = { days: Math.floor(totalHours / 24), hours: totalHours % 24, minutes: totalMinutes % 60 };
  const units = counts.days > 0 ? (['days', 'hours'] as const) : (['hours', 'minutes'] as const);
  const [first = '', second] = units
    .filter((unit) => counts[unit] > 0)
    .map((unit) => t(unit, { count: counts[unit] }));
  return second ? t('durationPair', { first, second }) : first;
}

export function formatRelativeDay(date: IsoDate, today: IsoDate, language: Language): string {
  const t = i18n.getFixedT(language, 'notifications');
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('today');
  return dayOffset === 1 ? t('tomorrow') : FORMATTERS[language].formatDate(date, { withWeekday: true });
}

export function formatWeekdays(days: readonly number[], language: Language): string {
  const preset = findDayPreset(days);
  if (preset) return i18n.getFixedT(language, 'notifications')(`dayPresets.${preset}`);
  const length = days.length > 2 ? 'short' : 'long';
  return sortDays(days)
    .map((day) => FORMATTERS[language].formatWeekday(day, length))
    .join(language === 'ar' ? '، ' : ', ');
}

/** Negative `offsetMinutes` is before the prayer time. */
export function formatOffset(offsetMinutes: number, language: Language): string {
  const t = i18n.getFixedT(language, 'notifications');
  if (offsetMinutes === 0) return t('adhan.onTime');
  const duration = t('minutes', { count: Math.abs(offsetMinutes) });
  return t(offsetMinutes < 0 ? 'adhan.before' : 'inDuration', { duration });
}
