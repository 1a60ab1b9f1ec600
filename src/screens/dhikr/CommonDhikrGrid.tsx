import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listCommonDhikrs } from '../../content/duas';
import type { Dua } from '../../domain/duas/types';
import { useFormat } from '../../i18n/useFormat';
import { ArabicText } from '../../ui/ArabicText';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/windowLayout';
import { useCounterProgress } from '../shared/useCounterProgress';
import { useOpenCounter } from '../shared/useOpenCounter';
import { CountBadge } from './CountBadge';

const MAX_HALF_WIDTH_WORD_COUNT = 2;

export function CommonDhikrGrid() {
  return (
    <View style={styles.grid}>
      {listCommonDhikrs().map((dua) => (
        <CommonDhikrCard key={dua.id} dua={dua} />
      ))}
    </View>
  );
}

function CommonDhikrCard({ dua }: { dua: Dua }) {
  const { t } = useTranslation('dhikr');
  const { language } = useFormat();
  const openCounter = useOpenCounter();
  const { dhikr, run } = useCounterProgress(`dua:${dua.id}`);
  const isHalfWidth = !useIsNarrowLayout() && dua.arabic.split(' ').length <= MAX_HALF_WIDTH_WORD_COUNT;
  return (
    <Touchable
      testID="common-dhikr"
      onPress={() => openCounter(dhikr)}
      style={isHalfWidth ? styles.halfWidth : styles.fullWidth}
    >
      <Card style={styles.card}>
        <View style={styles.texts}>
          <ArabicText passages={[dua]} size={24} tone="action" centered />
          <Text variant="heading" centered>
            {dhikr.title[language]}
          </Text>
          {language === 'tr' && (
            <Text variant="caption" tone="soft" centered>
              {dua.meaning}
            </Text>
          )}
        </View>
        <CountBadge text={t('times', { count: run.target })} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  halfWidth: { width: '40%', flexGrow: 1 },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1, alignItems: 'center', gap: 8, paddingTop: 8, paddingHorizontal: 12 },
  texts: { flexGrow: 1, alignSelf: 'stretch' },
});
