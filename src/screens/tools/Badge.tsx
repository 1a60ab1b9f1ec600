import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';

export function Badge({ label, isHighlighted }: { label: string; isHighlighted?: boolean }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: isHighlighted ? colors.action : colors.tint }]}>
      <Text variant="label" size={12} maxScale={1.2} tone={isHighlighted ? 'onAction' : 'onTint'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: RADIUS.pill },
});
