import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme/context';

const MIN_BAR_HEIGHT = 4;
// Longer figures would touch their neighbours at the normal size.
const MAX_NORMAL_VALUE_LENGTH = 5;

interface ChartBar {
  value: number;
  /** Drawn below the bar. */
  label: string;
  /** Drawn above the bar. */
  valueText?: string;
  /** The bar's full name and value, for screen readers. */
  description: string;
  isHighlighted?: boolean;
}

/** Vertical bars on a card, scaled so that the largest is `height` tall. */
export function BarChart({ bars, height = 84 }: { bars: readonly ChartBar[]; height?: number }) {
  const { palette } = useTheme();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const hasLongValues = bars.some(({ valueText = '' }) => valueText.length > MAX_NORMAL_VALUE_LENGTH);
  return (
    <View style={[styles.chart, { minHeight: height }]}>
      {bars.map(({ value, label, valueText, description, isHighlighted }, barIndex) => (
        <View key={barIndex} accessible role="img" aria-label={description} style={styles.column}>
          {valueText !== undefined && (
            <Text
              variant="caption"
              tone="soft"
              size={hasLongValues ? 9 : 11.5}
              maxScale={1}
              centered
              style={styles.text}
            >
              {valueText}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height),
                backgroundColor: isHighlighted ? palette.action : palette.strongTint,
              },
            ]}
          />
          <Text
            variant={isHighlighted ? 'label' : 'caption'}
            tone={isHighlighted ? 'action' : 'soft'}
            size={11.5}
            maxScale={1}
            centered
            style={[styles.text, styles.label]}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -4 },
  column: { flex: 1, gap: 4 },
  bar: { width: '76%', alignSelf: 'center', borderRadius: 8 },
  text: { marginHorizontal: -8 },
  label: { lineHeight: 18 },
});
