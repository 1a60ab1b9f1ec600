import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { getCirclePoint } from '../../ui/geometry';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useColors, useTheme } from '../../ui/theme/context';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme/tokens';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

// The content width of a dialog on a 320-point screen.
const DIAL_SIZE = 240;
const BEAD_COUNT = 12;
const MINUTES_PER_BEAD = 5;
const HALF_DAYS = [
  { name: 'first', firstHour: 0 },
  { name: 'second', firstHour: 12 },
] as const;

interface DialOptionProps extends TouchableProps {
  label: string;
  isSelected: boolean;
}

function DialOption({ label, isSelected, style, ...touchableProps }: DialOptionProps) {
  const colors = useColors();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, { backgroundColor: isSelected ? colors.action : colors.tint }, style]}
    >
      <Text variant="heading" maxScale={1.1} tone={isSelected ? 'onAction' : 'onTint'}>
        {label}
      </Text>
    </Touchable>
  );
}

interface DialProps {
  label: string;
  /** The value of the bead at `index`, clockwise from the top. */
  getBeadValue(index: number): number;
  value: number;
  onChange(value: number): void;
  /** Drawn in the central star. */
  children: ReactNode;
}

/** A clock face of beads. Transforms position them, so it runs clockwise in both layout directions. */
function Dial({ label, getBeadValue, value, onChange, children }: DialProps) {
  const { palette } = useTheme();
  const { language, formatDigits } = useFormat();
  // The Arabic zero is a dot, which reads as punctuation when it leads.
  const digitCount = language === 'ar' ? 1 : 2;
  return (
    <View style={styles.dial}>
      <View role="radiogroup" aria-label={label} style={[StyleSheet.absoluteFill, styles.centered]}>
        {Array.from({ length: BEAD_COUNT }, (_, index) => {
          const beadValue = getBeadValue(index);
          const { x, y } = getCirclePoint(0, (DIAL_SIZE - MIN_TOUCH_SIZE) / 2, index / BEAD_COUNT);
          return (
            <DialOption
              key={index}
              label={formatDigits(String(beadValue).padStart(digitCount, '0'))}
              isSelected={beadValue === value}
              onPress={() => onChange(beadValue)}
              style={{ position: 'absolute', transform: [{ translateX: x }, { translateY: y }] }}
            />
          );
        })}
      </View>
      <View style={styles.star}>
        <Star size={148} stroke={palette.bead} />
      </View>
      {children}
    </View>
  );
}

interface HourDialProps {
  hour: number;
  onChange(hour: number): void;
  /** Called after a bead is pressed, but not after the half of the day is changed. */
  onComplete(): void;
}

export function HourDial({ hour, onChange, onComplete }: HourDialProps) {
  const { t } = useTranslation('notifications');
  const beadIndex = hour % BEAD_COUNT;
  const firstDialHour = hour - beadIndex;

  function selectHour(selectedHour: number): void {
    onChange(selectedHour);
    onComplete();
  }

  return (
    <Dial
      label={t('timePicker.units.hour')}
      getBeadValue={(index) => firstDialHour + index}
      value={hour}
      onChange={selectHour}
    >
      <View role="radiogroup" style={styles.halfDays}>
        {HALF_DAYS.map(({ name, firstHour }) => (
          <DialOption
            key={name}
            aria-label={t(`timePicker.halves.${name}`)}
            label={t(`timePicker.shortHalves.${name}`)}
            isSelected={firstHour === firstDialHour}
            onPress={() => onChange(firstHour + beadIndex)}
          />
        ))}
      </View>
    </Dial>
  );
}

export function MinuteDial({ minute, onChange }: { minute: number; onChange(minute: number): void }) {
  const { t } = useTranslation(['notifications', 'common']);
  const label = t('timePicker.units.minute');
  return (
    <Dial label={label} getBeadValue={(index) => index * MINUTES_PER_BEAD} value={minute} onChange={onChange}>
      <View style={styles.minuteButtons}>
        <Button
          iconOnly
          variant="secondary"
          icon="minus"
          label={t('common:decrease', { label })}
          onPress={() => onChange((minute + 59) % 60)}
        />
        <Button
          iconOnly
          variant="secondary"
          icon="plus"
          label={t('common:increase', { label })}
          onPress={() => onChange((minute + 1) % 60)}
        />
      </View>
    </Dial>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  // Its square frame overlaps the beads.
  star: { position: 'absolute', pointerEvents: 'none' },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  halfDays: { width: 76, gap: 4 },
  minuteButtons: { flexDirection: 'row', gap: 4 },
});
