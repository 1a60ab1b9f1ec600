import { useSyncExternalStore } from 'react';
import type { Language } from '../domain/language';
import { i18n } from '.';
import { type Formatter, FORMATTERS } from './format';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getFormatter(): Formatter {
  return FORMATTERS[i18n.language as Language];
}

/** The interface language, and its number and date formats. Lighter than useTranslation, for list rows. */
export function useFormat(): Formatter {
  return useSyncExternalStore(subscribeToLanguage, getFormatter);
}
