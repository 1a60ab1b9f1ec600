import { StyleSheet, View } from 'react-native';
import type { LineRow } from '../../../domain/jawshan/rows';
import type { Layers } from '../../../domain/settings';
import { useFormat } from '../../../i18n/useFormat';
import { LayeredText } from '../../../ui/LayeredText';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';

const NUMBER_WIDTH = 20;

export function JawshanLineRow({ row, layers, scale }: { row: LineRow; layers: Layers; scale: number }) {
  const { formatNumber } = useFormat();
  const { palette } = useTheme();
  const { arabic, reading = '', meaning } = row.line;
  const text = (
    <LayeredText
      passages={arabic === undefined ? [] : [{ arabic }]}
      reading={reading}
      meaning={meaning}
      layers={layers}
      scale={scale}
      centered
    />
  );

  if (row.kind === 'refrain') {
    return <View style={[styles.refrain, { backgroundColor: palette.tint }]}>{text}</View>;
  }
  return (
    <View style={[styles.line, { borderColor: palette.tint }]}>
      <Text variant="label" size={12} maxScale={1.1} tone="mark" style={styles.number}>
        {row.number === undefined ? '' : formatNumber(row.number)}
      </Text>
      <View style={styles.text}>{text}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingEnd: NUMBER_WIDTH,
    borderBottomWidth: 1,
  },
  number: { width: NUMBER_WIDTH },
  text: { flex: 1 },
  refrain: { marginTop: 12, padding: 16, borderRadius: RADIUS.card },
});
