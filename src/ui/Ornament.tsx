import { StyleSheet, View } from 'react-native';
import { Star } from './Star';
import { useColors } from './theme/context';

/** A decorative rule with a star at its centre. */
export function Ornament({ color }: { color?: string }) {
  const { action } = useColors();
  const stroke = color ?? action;
  const rule = <View style={[styles.rule, { backgroundColor: stroke }]} />;
  return (
    <View aria-hidden style={styles.ornament}>
      {rule}
      <Star size={14} stroke={stroke} fill={stroke} />
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  rule: { width: 48, height: 1, opacity: 0.6 },
});
