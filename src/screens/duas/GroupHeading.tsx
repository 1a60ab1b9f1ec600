import { StyleSheet, View } from 'react-native';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';

/** Starts a group of rows on the deep sheet. */
export function GroupHeading({ title }: { title: string }) {
  const { mark } = useColors();
  return (
    <View style={styles.heading}>
      <Star size={14} stroke={mark} fill={mark} />
      <Text role="heading" variant="heading" maxScale={1.4} tone="mark" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.rule, { backgroundColor: mark }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 12, paddingBottom: 4 },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, opacity: 0.4 },
});
