import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors, useTheme } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';

/** For an accent surface. */
export function BenefitList({ benefits }: { benefits: readonly { icon: IconName; label: string }[] }) {
  const { palette } = useTheme();
  const { tint } = useColors();
  return (
    <View style={[styles.list, { backgroundColor: tint }]}>
      {benefits.map(({ icon, label }) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} color={palette.bead} />
          <Text size={14} maxScale={1.3} style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, padding: 16, borderRadius: RADIUS.card },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
