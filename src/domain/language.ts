export const LANGUAGES = ['tr', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

export function getDefaultLanguage(deviceLanguageCode: string | null): Language {
  return deviceLanguageCode === 'ar' ? 'ar' : 'tr';
}
