import type { IntegerError, IntegerRange } from '../domain/text/parseInteger';
import { i18n } from '.';

export function formatIntegerError(error: IntegerError, { min, max }: IntegerRange): string {
  return i18n.t(`integerError.${error}`, { min, max });
}
