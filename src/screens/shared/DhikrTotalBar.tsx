import { StyleSheet, View } from 'react-native';
import { getDhikr } from '../../content/dhikr';
import type { DhikrTotal } from '../../domain/counter/report';
import { useFormat } from '../../i18n/useFormat';
import { ProgressBar } from '../../ui/Progress';
import { Text } from '../../ui/Text';

export function DhikrTotalBar({ total, maxCount }: { total: DhikrTotal; maxCount: number }) {
  const { language, formatNumber } = useFormat();
  return (
    <View accessible testID="dhikr-total" style={styles.bar}>
      <View style={styles.labels}>
        <Text size={14} maxScale={1.6} style={styles.title}>
          {getDhikr(total.dhikrId, total.label).title[language]}
        </Text>
        <Text variant="heading" size={14} maxScale={1.6}>
          {formatNumber(total.count)}
        </Text>
      </View>
      <ProgressBar fraction={total.count / maxCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  title: { flex: 1 },
});
