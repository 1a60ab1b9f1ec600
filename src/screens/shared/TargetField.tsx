import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TARGET_RANGE } from '../../domain/counter/tally';
import { toAsciiDigits } from '../../domain/text/digits';
import { useFormat } from '../../i18n/useFormat';
import { ChipGroup } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';
import type { useIntegerField } from '../../ui/useIntegerField';

const SUGGESTED_TARGETS = [11, 33, 99, 100];

interface TargetFieldProps {
  /** From `useIntegerField(TARGET_RANGE)`. */
  field: ReturnType<typeof useIntegerField>;
  onSubmit?(): void;
}

export function TargetField({ field, onSubmit }: TargetFieldProps) {
  const { t } = useTranslation('counter');
  const { formatNumber } = useFormat();
  return (
    <View style={styles.field}>
      <TextField
        label={t('target.field')}
        hint={t('target.hint', TARGET_RANGE)}
        onSubmitEditing={onSubmit}
        {...field.fieldProps}
      />
      <ChipGroup
        label={t('target.suggestions')}
        options={SUGGESTED_TARGETS.map((value) => ({ value, label: formatNumber(value) }))}
        value={Number(toAsciiDigits(field.fieldProps.value))}
        onChange={field.setValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
