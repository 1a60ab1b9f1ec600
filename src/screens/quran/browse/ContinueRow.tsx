import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { locateVerse } from '../../../content/quran';
import type { ReadingPosition } from '../../../domain/quran/records';
import { useAppSelector } from '../../../state/hooks';
import { selectLatestPosition } from '../../../state/quran/positions';
import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Divider';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/context';
import { Touchable } from '../../../ui/Touchable';
import { useQuranLabels } from '../useQuranLabels';

const FIRST_POSITION = { reader: 'surah', surah: 1, ayah: 1 } as const;

/** Reopens the last reader at its verse, and leads to the page reader. */
export function ContinueRow() {
  const { t } = useTranslation('quran');
  const { formatVerse } = useQuranLabels();
  const navigation = useNavigation();
  const { mark } = useColors();
  const position = useAppSelector(selectLatestPosition);

  function openPosition({ reader, surah, ayah }: Pick<ReadingPosition, 'reader' | 'surah' | 'ayah'>): void {
    if (reader === 'surah') return navigation.navigate('Surah', { surah, ayah });
    const { juz, page } = locateVerse({ surah, ayah });
    if (reader === 'juz') navigation.navigate('Juz', { juz, surah, ayah });
    else navigation.navigate('Mushaf', { page });
  }

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          testID="quran-continue"
          onPress={() => openPosition(position ?? FIRST_POSITION)}
          style={styles.position}
        >
          <Icon name="bookmark" color={mark} />
          <Text size={14} maxScale={1.3} tone="mark" style={styles.label}>
            {position ? t('continueAt', { verse: formatVerse(position) }) : t('startReading')}
          </Text>
          <Icon name="chevron-right" size={18} color={mark} />
        </Touchable>
        <Button
          variant="plain"
          icon="book-open-page-variant-outline"
          label={t('mushaf.title')}
          onPress={() => navigation.navigate('Mushaf')}
          style={styles.mushaf}
        />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  position: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
  mushaf: { paddingHorizontal: 0 },
});
