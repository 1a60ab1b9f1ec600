import { StyleSheet, View } from 'react-native';
import { getBasmala, getSurah } from '../../content/quran';
import type { Layers } from '../../domain/settings';
import { useFormat } from '../../i18n/useFormat';
import { ArabicText } from '../../ui/ArabicText';
import { AccentCard } from '../../ui/Card';
import { Star } from '../../ui/Star';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';
import { useQuranLabels } from './useQuranLabels';

const FRAME_INSET = 4;

interface SurahOpeningProps {
  surah: number;
  layers: Pick<Layers, 'arabic' | 'reading'>;
  scale: number;
}

/** The title band of a surah, and the basmala on a line of its own. */
export function SurahOpening({ surah, layers, scale }: SurahOpeningProps) {
  const { language, joinDetails } = useFormat();
  const { formatSurahDetails } = useQuranLabels();
  const { palette } = useTheme();
  const details = getSurah(surah);
  const basmala = getBasmala(surah);
  const rosette = (
    <Star size={28} stroke={palette.bead}>
      <Star size={12} stroke={palette.bead} fill={palette.bead} />
    </Star>
  );
  return (
    <View style={styles.opening}>
      <AccentCard style={styles.band}>
        <View style={[styles.frame, { borderColor: palette.bead }]}>
          {rosette}
          <View style={styles.titles}>
            <Text role="heading" accessibilityLanguage="ar" variant="calligraphy" direction="rtl" centered>
              سُورَةُ {details.arabicTitle}
            </Text>
            <Text variant="caption" size={12} maxScale={1.2} tone="soft" centered>
              {joinDetails(language === 'tr' && details.name.tr, formatSurahDetails(details))}
            </Text>
          </View>
          {rosette}
        </View>
      </AccentCard>
      {basmala && (
        <View testID="basmala">
          {layers.arabic && (
            <ArabicText passages={[{ arabic: basmala.arabic }]} scale={scale} tone="action" centered />
          )}
          {(layers.reading || !layers.arabic) && (
            <Text
              size={15 * scale}
              maxScale={1.3}
              tone="action"
              direction="ltr"
              accessibilityLanguage="tr"
              centered
            >
              {basmala.reading}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opening: { gap: 8, paddingTop: 8, paddingBottom: 4 },
  band: { padding: FRAME_INSET },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card - FRAME_INSET,
  },
  titles: { flex: 1, paddingTop: 4, paddingBottom: 8 },
});
