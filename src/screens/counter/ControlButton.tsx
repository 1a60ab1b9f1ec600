import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { Touchable } from '../../ui/Touchable';

interface ControlButtonProps {
  icon: IconName;
  label: string;
  /** Makes the control a switch. */
  checked?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ControlButton({ icon, label, checked, disabled, onPress }: ControlButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor: checked ? colors.action : colors.divider }]}>
        <Icon name={icon} size={24} color={checked ? colors.onAction : colors.text} />
      </View>
      <Text variant="caption" size={12} maxScale={1.1} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: 4 },
  circle: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
});
