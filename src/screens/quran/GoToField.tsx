import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IntegerRange } from '../../domain/text/parseInteger';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { useIntegerField } from '../../ui/useIntegerField';

interface GoToFieldProps {
  label: string;
  range: IntegerRange;
  onSubmit(value: number): void;
}

/** Asks for a verse or page number. */
export function GoToField({ label, range, onSubmit }: GoToFieldProps) {
  const { t } = useTranslation('quran');
  const field = useIntegerField(range);

  function submitNumber(): void {
    const value = field.validate();
    if (value !== null) onSubmit(value);
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={label}
          hint={t('goTo.range', { ...range })}
          enterKeyHint="go"
          onSubmitEditing={submitNumber}
          {...field.fieldProps}
        />
      </View>
      <Button label={t('goTo.submit')} onPress={submitNumber} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1 },
});
