import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Dua } from '../../domain/duas/types';
import { useFormat } from '../../i18n/useFormat';
import { ArabicText } from '../../ui/ArabicText';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useCounterProgress } from '../shared/useCounterProgress';
import { useOpenCounter } from '../shared/useOpenCounter';
import { CountBadge } from './CountBadge';

export function CommonDhikrCard({ dua }: { dua: Dua }) {
  const { t } = useTranslation('dhikr');
  const { language } = useFormat();
  const openCounter = useOpenCounter();
  const { dhikr, run } = useCounterProgress(`dua:${dua.id}`);
  return (
    <Touchable testID="common-dhikr" onPress={() => openCounter(dhikr)}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text variant="heading" tone="action" style={styles.title}>
            {dhikr.title[language]}
          </Text>
          <CountBadge text={t('times', { count: run.target })} />
        </View>
        <ArabicText passages={[{ arabic: dua.arabic }]} size={22} />
        {language === 'tr' && (
          <Text tone="soft" size={13.5} maxScale={1.7}>
            {dua.meaning}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
