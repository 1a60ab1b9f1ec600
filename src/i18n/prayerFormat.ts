import type { HijriDate, HijriMonth } from '../domain/hijri/calendar';
import type { Language } from '../domain/language';
import type { NamedRegion } from '../domain/regions/types';
import { i18n } from '.';
import { FORMATTERS } from './format';

const HIJRI_MONTH_KEYS = [
  'muharram',
  'safar',
  'rabiAwwal',
  'rabiThani',
  'jumadaUla',
  'jumadaThaniya',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhulQada',
  'dhulHijja',
] as const;

export function formatHijriMonth(
  { year, month }: HijriMonth,
  language: Language,
  { withYear = true } = {},
): string {
  const key = HIJRI_MONTH_KEYS[month - 1];
  if (!key) throw new RangeError(`Invalid Hijri month ${month}: expected 1 to 12`);
  const name = i18n.getFixedT(language, 'prayer')(`hijriMonths.${key}`);
  return withYear ? `${name} ${FORMATTERS[language].formatDigits(year)}` : name;
}

export function formatHijriDate(date: HijriDate, language: Language, { withYear = true } = {}): string {
  return `${FORMATTERS[language].formatDigits(date.day)} ${formatHijriMonth(date, language, { withYear })}`;
}

export function formatRegionName({ kind, name, parentName }: NamedRegion, language: Language): string {
  const key = kind === 'device' ? 'regionName.nearby' : 'regionName.listed';
  return i18n.getFixedT(language, 'prayer')(key, { name: name[language], parentName: parentName[language] });
}
