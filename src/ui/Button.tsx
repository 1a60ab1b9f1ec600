import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme/context';
import { RADIUS } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'action', tone: 'onAction' },
  secondary: { fill: 'tint', tone: 'onTint' },
  plain: { fill: null, tone: 'onTint' },
  danger: { fill: null, tone: 'danger' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows the icon alone; `label` is then for screen readers. */
  iconOnly?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  iconOnly,
  variant = iconOnly ? 'plain' : 'primary',
  busy,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  const { fill, tone } = VARIANTS[variant];
  const labelledStyle = fill ? styles.filled : styles.unfilled;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...touchableProps}
      disabled={disabled || busy}
      style={[styles.button, !iconOnly && labelledStyle, fill && { backgroundColor: colors[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={iconOnly ? 24 : 20} color={colors[tone]} />
      )}
      {!iconOnly && (
        <Text variant="heading" size={14.5} maxScale={1.4} tone={tone} centered style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS.pill,
  },
  filled: { minHeight: 48, paddingHorizontal: 20, paddingVertical: 8 },
  unfilled: { paddingHorizontal: 8, gap: 4 },
  label: { flexShrink: 1 },
});
