import { StyleSheet, View } from 'react-native';
import type { PrayerEntry, VerseEntry } from '../../../domain/widgets/types';
import { ArabicText } from '../../../ui/ArabicText';
import { AccentCard } from '../../../ui/Card';
import { Ornament } from '../../../ui/Ornament';
import { Text, type TextProps } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';

/** A widget has a fixed size, so its preview ignores the system text size too. */
function Line(textProps: TextProps) {
  return <Text variant="caption" maxScale={1} centered {...textProps} />;
}

export function NextPrayerPreview({ entry }: { entry: PrayerEntry }) {
  const { palette } = useTheme();
  return (
    <AccentCard accessible style={[styles.card, styles.square]}>
      <Line tone="soft">{entry.regionName}</Line>
      <Line variant="title">{entry.next.label}</Line>
      <Line variant="display" size={36}>
        {entry.next.time}
      </Line>
      <Ornament color={palette.bead} />
      <Line tone="soft">{entry.followingText}</Line>
    </AccentCard>
  );
}

export function TodayTimesPreview({ entry }: { entry: PrayerEntry }) {
  const { palette } = useTheme();
  return (
    <AccentCard accessible style={styles.card}>
      <Line variant="heading">{entry.regionName}</Line>
      <Line tone="soft">{entry.dateText}</Line>
      <View style={styles.times}>
        {entry.times.map(({ label, time, isNext }) => (
          <View key={label} style={[styles.time, isNext && { backgroundColor: palette.highlight }]}>
            <Line size={11} tone={isNext ? 'onAction' : 'soft'}>
              {label}
            </Line>
            <Line variant="label" tone={isNext ? 'onAction' : 'text'}>
              {time}
            </Line>
          </View>
        ))}
      </View>
    </AccentCard>
  );
}

export function DailyVersePreview({ entry }: { entry: VerseEntry }) {
  return (
    <AccentCard accessible style={styles.card}>
      <ArabicText size={18} centered>
        {entry.arabic}
      </ArabicText>
      {entry.meaning !== '' && <Line size={14}>{entry.meaning}</Line>}
      <Line tone="soft">{entry.reference}</Line>
    </AccentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 12 },
  square: { alignSelf: 'center', width: 172 },
  times: { flexDirection: 'row', marginTop: 12 },
  time: { flex: 1, paddingVertical: 8, borderRadius: RADIUS.chip },
});
