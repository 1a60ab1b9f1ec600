import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDhikr } from '../../../content/dhikr';
import type { YearStatistics } from '../../../domain/statistics/year';
import { useFormat } from '../../../i18n/useFormat';
import { Ornament } from '../../../ui/Ornament';
import { Text } from '../../../ui/Text';
import { ThemeContext, useTheme } from '../../../ui/theme/context';
import { RADIUS } from '../../../ui/theme/tokens';
import { BrandLine } from '../../shared/sharing/BrandLine';
import { YearRing } from './YearRing';

interface SummaryPictureProps {
  statistics: YearStatistics;
  reviewCount: number;
  ref: Ref<View>;
}

/** The view that is captured as a PNG. It ignores the system text size, so that every picture has one layout. */
export function SummaryPicture({ statistics, reviewCount, ref }: SummaryPictureProps) {
  const { t } = useTranslation('subscription');
  const { language, formatDigits, formatNumber } = useFormat();
  const theme = useTheme();
  const { palette, scheme } = theme;
  const [topDhikr] = statistics.dhikrTotals;
  const figures = [
    { label: t('statistics.figures.activeDayCount'), value: statistics.activeDayCount },
    { label: t('summary.streak'), value: statistics.longestStreak },
    reviewCount > 0
      ? { label: t('summary.reviews'), value: reviewCount }
      : { label: t('statistics.figures.activeDayAverage'), value: statistics.activeDayAverage },
  ];
  return (
    <ThemeContext value={{ ...theme, fontScale: 1 }}>
      <View ref={ref} collapsable={false} testID="summary-picture">
        <LinearGradient
          colors={scheme === 'light' ? [palette.deep, palette.ink] : [palette.header, palette.deep]}
          style={styles.background}
        >
          <View style={[styles.frame, { borderColor: palette.bead }]}>
            <Text variant="title" tone="mark" centered>
              {t('summary.heading', { year: formatDigits(statistics.year) })}
            </Text>
            <YearRing statistics={statistics} />
            <View style={styles.figures}>
              {figures.map(({ label, value }) => (
                <View key={label} style={styles.figure}>
                  <Text variant="title" centered>
                    {formatNumber(value)}
                  </Text>
                  <Text variant="caption" size={10.5} tone="soft" centered>
                    {label}
                  </Text>
                </View>
              ))}
            </View>
            <Ornament color={palette.bead} />
            {topDhikr && (
              <View>
                <Text variant="caption" size={10.5} tone="soft" centered>
                  {t('summary.topDhikr')}
                </Text>
                <Text variant="heading" centered>
                  {getDhikr(topDhikr.dhikrId, topDhikr.label).title[language]}
                </Text>
              </View>
            )}
          </View>
          <BrandLine />
        </LinearGradient>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  background: { padding: 8, gap: 8 },
  frame: {
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 16,
    borderWidth: 1,
    borderRadius: RADIUS.chip - 4,
  },
  figures: { flexDirection: 'row', gap: 4 },
  figure: { flex: 1 },
});
