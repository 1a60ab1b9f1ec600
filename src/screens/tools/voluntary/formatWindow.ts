import type { Language } from '../../../domain/language';
import { toZonedTime } from '../../../domain/prayer/timeZone';
import type { TimeWindow } from '../../../domain/prayer/windows';
import { i18n } from '../../../i18n';
import { FORMATTERS } from '../../../i18n/format';

export function formatZonedTime(timestamp: number, tz: string, language: Language): string {
  return FORMATTERS[language].formatTime(toZonedTime(timestamp, tz));
}

export function formatWindow({ start, end }: TimeWindow, tz: string, language: Language): string {
  const t = i18n.getFixedT(language, 'tools');
  return t('range', { start: formatZonedTime(start, tz, language), end: formatZonedTime(end, tz, language) });
}
