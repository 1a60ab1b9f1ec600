import type { QuranicDuaEntry } from '../types';

/** `meaning` is required here, and covers exactly the words of `range`. */
export type TranslatedDuaEntry = QuranicDuaEntry & { meaning: string };
