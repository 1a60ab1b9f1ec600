import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toZonedDate } from '../../../domain/prayer/timeZone';
import type { Region } from '../../../domain/prayer/types';
import { getQiblaClock } from '../../../domain/qibla/clock';
import { useFormat } from '../../../i18n/useFormat';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { useNow } from '../../shared/useNow';

export function QiblaClockCard({ region }: { region: Region }) {
  const { t } = useTranslation('tools');
  const { formatTime } = useFormat();
  const clock = getQiblaClock(region, toZonedDate(useNow(), region.tz));
  return (
    <Card testID="qibla-clock" style={styles.card}>
      <View style={styles.header}>
        <IconTile name="sun-clock" />
        <Text role="heading" variant="heading" maxScale={1.3} style={styles.title}>
          {t('qibla.clock.title')}
        </Text>
        {clock && (
          <Text variant="figure" tone="action">
            {formatTime(clock.time)}
          </Text>
        )}
      </View>
      <Text tone="soft" size={13.5} maxScale={1.6}>
        {t(`qibla.clock.${clock?.indicator ?? 'none'}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
