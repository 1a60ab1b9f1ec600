declare module '@kmaslesa/quran_translation-turkish_rowwad_translation_centar' {
  export function getHolyQuranTranslation(): { sura: number; ayaNumber: number; translation: string }[];
}
