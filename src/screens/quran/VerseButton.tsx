import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { useColors } from '../../ui/theme/context';
import { Touchable } from '../../ui/Touchable';

interface VerseButtonProps {
  icon: IconName;
  label: string;
  tone?: 'text' | 'mark';
  onPress(): void;
}

export function VerseButton({ icon, label, tone = 'text', onPress }: VerseButtonProps) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} color={colors[tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
