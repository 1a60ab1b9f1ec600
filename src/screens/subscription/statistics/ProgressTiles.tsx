import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { YearStatistics } from '../../../domain/statistics/year';
import { useFormat } from '../../../i18n/useFormat';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

const FIGURE_NAMES = ['activeDayCount', 'longestStreak', 'activeDayAverage', 'sessionCount'] as const;

export function ProgressTiles({ statistics }: { statistics: YearStatistics }) {
  const { t } = useTranslation('subscription');
  const { formatNumber } = useFormat();
  return (
    <View style={styles.tiles}>
      {FIGURE_NAMES.map((name) => (
        <Card key={name} accessible testID={`statistics-${name}`} style={styles.tile}>
          <Text variant="caption" tone="soft" maxScale={1.2} centered>
            {t(`statistics.figures.${name}`)}
          </Text>
          <Text variant="figure" centered>
            {formatNumber(statistics[name])}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: 0,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
});
