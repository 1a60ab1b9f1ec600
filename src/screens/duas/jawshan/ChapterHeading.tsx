import { StyleSheet, View } from 'react-native';
import { AccentCard } from '../../../ui/Card';
import { Star } from '../../../ui/Star';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';
import { useJawshanLabels } from './useJawshanLabels';

export function ChapterHeading({ chapter }: { chapter: number }) {
  const { formatChapter } = useJawshanLabels();
  const { bead } = useTheme().palette;
  const rule = <View style={[styles.rule, { backgroundColor: bead }]} />;
  const star = <Star size={14} stroke={bead} fill={bead} />;
  return (
    <View style={styles.heading}>
      <AccentCard style={styles.band}>
        {rule}
        {star}
        <Text role="heading" variant="heading" maxScale={1.3}>
          {formatChapter(chapter)}
        </Text>
        {star}
        {rule}
      </AccentCard>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 20, paddingBottom: 4 },
  band: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, borderRadius: RADIUS.chip },
  rule: { flex: 1, height: 1, opacity: 0.5 },
});
