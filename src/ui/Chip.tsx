import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme/context';
import { RADIUS } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip a checkbox, unless `role` says otherwise. */
  selected?: boolean;
  /** For a toolbar that must fit one line. */
  compact?: boolean;
}

export function Chip({ label, selected, compact, style, ...touchableProps }: ChipProps) {
  const colors = useColors();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...touchableProps}
      style={[
        styles.chip,
        compact && styles.compact,
        { backgroundColor: selected ? colors.action : colors.tint },
        style,
      ]}
    >
      <Text
        variant="label"
        size={compact ? 13.5 : 14}
        maxScale={compact ? 1.1 : 1.4}
        tone={selected ? 'onAction' : 'onTint'}
        centered
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** A single choice among a few options. */
export function ChipGroup<T>({ label, options, value, onChange }: ChipGroupProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    paddingHorizontal: 12,
    paddingVertical: 4,
    maxWidth: '100%',
  },
  compact: { paddingHorizontal: 4, borderRadius: RADIUS.pill },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { flexGrow: 1 },
});
