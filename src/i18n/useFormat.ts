import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/language';
import { type Formatter, FORMATTERS } from './format';

/** The interface language, and its number and date formats. */
export function useFormat(): Formatter {
  return FORMATTERS[useTranslation().i18n.language as Language];
}
