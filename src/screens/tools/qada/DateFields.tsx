import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DATE_PARTS, type DateError, type DateInput, MIN_SPAN_YEAR } from '../../../domain/qada/span';
import { useFormat } from '../../../i18n/useFormat';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';

// Allows for whitespace around a pasted year.
const MAX_PART_LENGTH = 8;

interface DateFieldsProps {
  title: string;
  value: DateInput;
  error: DateError | null;
  onChange(value: DateInput): void;
}

/** A date many years back is faster to type than to reach in a calendar picker. */
export function DateFields({ title, value, error, onChange }: DateFieldsProps) {
  const { t } = useTranslation('tools');
  const { formatDigits } = useFormat();
  return (
    <Card title={title} style={styles.card}>
      <View style={styles.fields}>
        {DATE_PARTS.map((part) => (
          <View key={part} style={part === 'year' ? styles.wideField : styles.field}>
            <TextField
              label={t(`span.parts.${part}`)}
              aria-label={t('span.partLabel', { date: title, part: t(`span.parts.${part}`) })}
              inputMode="numeric"
              maxLength={MAX_PART_LENGTH}
              selectTextOnFocus
              value={value[part]}
              onChangeText={(text) => onChange({ ...value, [part]: text })}
            />
          </View>
        ))}
      </View>
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {t(`span.errors.${error}`, { year: formatDigits(MIN_SPAN_YEAR) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  fields: { flexDirection: 'row', gap: 8 },
  field: { flex: 2 },
  wideField: { flex: 3 },
});
