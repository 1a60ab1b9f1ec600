import { useState } from 'react';
import { type IntegerRange, parseInteger } from '../domain/text/parseInteger';
import { useFormat } from '../i18n/useFormat';
import { formatIntegerError } from '../i18n/integerError';

/** The state of a whole-number TextField. `validate` returns the value, or shows the error and returns null. */
export function useIntegerField(range: IntegerRange, initialValue?: number) {
  const { formatDigits } = useFormat();
  const [text, setText] = useState(formatDigits(initialValue ?? ''));
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  return {
    fieldProps: {
      value: text,
      onChangeText: changeText,
      error,
      inputMode: 'numeric',
      selectTextOnFocus: true,
    } as const,
    setValue: (value: number) => changeText(formatDigits(value)),
    validate(): number | null {
      const result = parseInteger(text, range);
      setError(result.ok ? null : formatIntegerError(result.error, range));
      return result.ok ? result.value : null;
    },
  };
}
