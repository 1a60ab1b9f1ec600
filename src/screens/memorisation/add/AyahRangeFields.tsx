import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSurah } from '../../../content/quran';
import type { VerseRange } from '../../../domain/quran/types';
import { parseInteger } from '../../../domain/text/parseInteger';
import { formatIntegerError } from '../../../i18n/integerError';
import { useFormat } from '../../../i18n/useFormat';
import { Card } from '../../../ui/Card';
import { TextField } from '../../../ui/TextField';

const FIELD_NAMES = ['fromAyah', 'toAyah'] as const;
type FieldName = (typeof FIELD_NAMES)[number];

interface ParsedFields {
  range: VerseRange | null;
  errors: Partial<Record<FieldName, string>>;
}

function parseFields(surah: number, values: Record<FieldName, string>): ParsedFields {
  const fromLimits = { min: 1, max: getSurah(surah).verseCount };
  const from = parseInteger(values.fromAyah, fromLimits);
  if (!from.ok) return { range: null, errors: { fromAyah: formatIntegerError(from.error, fromLimits) } };
  const toLimits = { ...fromLimits, min: from.value };
  const to = parseInteger(values.toAyah, toLimits);
  if (!to.ok) return { range: null, errors: { toAyah: formatIntegerError(to.error, toLimits) } };
  return { range: { surah, fromAyah: from.value, toAyah: to.value }, errors: {} };
}

interface AyahRangeFieldsProps {
  initialRange: VerseRange;
  /** Receives null while either field is invalid. */
  onChange(range: VerseRange | null): void;
}

export function AyahRangeFields({ initialRange, onChange }: AyahRangeFieldsProps) {
  const { t } = useTranslation('memorisation');
  const { language, formatDigits, joinDetails } = useFormat();
  const surah = getSurah(initialRange.surah);
  const [values, setValues] = useState({
    fromAyah: formatDigits(initialRange.fromAyah),
    toAyah: formatDigits(initialRange.toAyah),
  });
  const { errors } = parseFields(surah.number, values);

  function changeValue(name: FieldName, value: string): void {
    const nextValues = { ...values, [name]: value };
    setValues(nextValues);
    onChange(parseFields(surah.number, nextValues).range);
  }

  return (
    <Card title={joinDetails(surah.name[language], t('verseCount', { count: surah.verseCount }))}>
      <View style={styles.fields}>
        {FIELD_NAMES.map((name) => (
          <View key={name} style={styles.field}>
            <TextField
              label={t(`add.${name}`)}
              value={values[name]}
              error={errors[name]}
              inputMode="numeric"
              selectTextOnFocus
              onChangeText={(value) => changeValue(name, value)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: 12 }, field: { flex: 1 } });
