import { cleanText } from '../text/normalize';
import type { MemoLine } from './page';
import { CUSTOM_FIELD_MAX_LENGTHS, type CustomFields } from './record';

export type CustomFieldName = keyof CustomFields;
type CustomFieldError = 'empty' | 'tooLong';

export const CUSTOM_FIELD_NAMES: readonly CustomFieldName[] = ['customTitle', 'customText', 'customMeaning'];

// Captures the first letter of a text if it is Arabic; matches without capturing if it is Latin.
const FIRST_LETTER = /([\u0621-\u064A\u0671-\u06D3\uFB50-\uFEFC])|[A-Za-z\u00C0-\u024F]/;

/** The script of the first letter, or null if `text` has no Arabic or Latin letter. */
export function detectScript(text: string): 'arabic' | 'latin' | null {
  const match = FIRST_LETTER.exec(text);
  if (!match) return null;
  return match[1] ? 'arabic' : 'latin';
}

function listCleanLines(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map(cleanText)
    .filter((line) => line !== '');
}

export function cleanCustomFields(fields: CustomFields): CustomFields {
  return {
    customTitle: cleanText(fields.customTitle),
    customText: listCleanLines(fields.customText).join('\n'),
    customMeaning: listCleanLines(fields.customMeaning).join('\n'),
  };
}

/** `value` must come from cleanCustomFields. */
export function findCustomFieldError(name: CustomFieldName, value: string): CustomFieldError | null {
  if (value === '' && name !== 'customMeaning') return 'empty';
  return value.length > CUSTOM_FIELD_MAX_LENGTHS[name] ? 'tooLong' : null;
}

/** Words are laid out one by one, without the bidi algorithm, so a change of script starts a new line. */
function splitByScript(text: string): MemoLine[] {
  const lines: MemoLine[] = [];
  for (const word of text.split(' ')) {
    const lastLine = lines[lines.length - 1];
    const kind = detectScript(word) ?? lastLine?.kind ?? detectScript(text) ?? 'latin';
    if (lastLine?.kind === kind) lastLine.text += ` ${word}`;
    else lines.push({ kind, text: word });
  }
  return lines;
}

export function splitCustomText(text: string): MemoLine[] {
  return listCleanLines(text).flatMap(splitByScript);
}
