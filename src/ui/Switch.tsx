import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from './Row';
import { useColors } from './theme/context';
import { RADIUS } from './theme/tokens';
import { Touchable } from './Touchable';

interface SwitchState {
  value: boolean;
  onChange(value: boolean): void;
}

// The platform switch follows the system's direction, not the one chosen in the app, and is under 44 points tall.
function SwitchTrack({ value }: { value: boolean }) {
  const colors = useColors();
  const trackStyle = value
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.tint, borderColor: colors.soft };
  return (
    <View style={[styles.track, trackStyle]}>
      <View
        style={[
          value ? styles.thumbOn : styles.thumbOff,
          { backgroundColor: value ? colors.onAction : colors.soft },
        ]}
      />
    </View>
  );
}

/** A switch on its own, for a row's `control`. */
export function Switch({ label, value, onChange }: SwitchState & { label: string }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

/** A row that toggles wherever it is pressed. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchState & Pick<RowProps, 'title' | 'subtitle' | 'icon'>) {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row {...rowProps} trailing={<SwitchTrack value={value} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 48, height: 28, borderRadius: RADIUS.pill, borderWidth: 1.5, justifyContent: 'center' },
  thumbOn: { width: 20, height: 20, borderRadius: 10, marginHorizontal: 3, alignSelf: 'flex-end' },
  thumbOff: { width: 14, height: 14, borderRadius: 7, marginHorizontal: 6 },
});
