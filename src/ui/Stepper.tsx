import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../domain/numbers';
import { Button } from './Button';
import { Text } from './Text';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  /** The value as displayed, with its unit. */
  valueText: string;
  range: { min: number; max: number; step?: number };
  onChange(value: number): void;
}

export function Stepper({ label, value, valueText, range: { min, max, step = 1 }, onChange }: StepperProps) {
  const { t } = useTranslation('common');
  return (
    <View style={styles.stepper}>
      <Button
        iconOnly
        icon="minus"
        variant="secondary"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(clamp(value - step, min, max))}
      />
      <Text variant="heading" maxScale={1.3} centered aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <Button
        iconOnly
        icon="plus"
        variant="secondary"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(clamp(value + step, min, max))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 48 },
});
