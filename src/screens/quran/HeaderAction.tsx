import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

/** A top bar button with a word below its icon. */
export function HeaderAction({
  icon,
  label,
  ...touchableProps
}: TouchableProps & { icon: IconName; label: string }) {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.action}>
      <Icon name={icon} />
      <Text variant="label" size={11} maxScale={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
});
