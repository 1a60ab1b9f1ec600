import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDhikr } from '../../content/dhikr';
import type { Name } from '../../domain/names/types';
import { useFormat } from '../../i18n/useFormat';
import { StarNumber } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/windowLayout';
import { useOpenCounter } from '../shared/useOpenCounter';

export function NameRow({ name }: { name: Name }) {
  const { t } = useTranslation('dhikr');
  const { language } = useFormat();
  const openCounter = useOpenCounter();
  const isNarrow = useIsNarrowLayout();
  const isTurkish = language === 'tr';

  const arabicName = (
    <Text variant="calligraphy" direction="rtl" accessibilityLanguage="ar" style={styles.arabic}>
      {name.arabic}
    </Text>
  );
  const countText = (
    <Text variant="label" size={12.5} tone="mark">
      {t('times', { count: name.count })}
    </Text>
  );
  // The Arabic name ends the row in Turkish. In Arabic it is the title, and the count ends the row.
  const trailing = isTurkish ? arabicName : countText;

  return (
    <Touchable
      testID={`name-${name.index}`}
      onPress={() => openCounter(getDhikr(`name:${name.index}`))}
      style={styles.row}
    >
      <StarNumber value={name.index} />
      <View style={styles.details}>
        {isTurkish ? (
          <View style={styles.title}>
            <Text variant="heading" size={16}>
              {name.reading}
            </Text>
            {countText}
          </View>
        ) : (
          arabicName
        )}
        <Text variant="caption" tone="soft">
          {name.meaning[language]}
        </Text>
        {isNarrow && trailing}
      </View>
      {!isNarrow && <View style={styles.trailing}>{trailing}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  details: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  trailing: { maxWidth: '36%' },
  arabic: { paddingHorizontal: 2 },
});
