import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../domain/language';
import { ar } from './ar';
import { FORMATTERS } from './format';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof tr;
  }
}

/** Outside React, translate with `i18n.getFixedT(language, namespace)`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { tr, ar },
  lng: 'tr',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', (value: number, language) =>
  FORMATTERS[language as Language].formatNumber(value),
);
