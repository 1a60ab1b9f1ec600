import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';

/** How often a text is recited, beside the beads icon. */
export function CountBadge({ text }: { text: string }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tint }]}>
      <Icon name="beads" size={14} color={colors.onTint} />
      <Text variant="label" size={12} maxScale={1.3} tone="onTint">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
