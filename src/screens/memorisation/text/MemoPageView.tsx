import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDhikr } from '../../../content/dhikr';
import { getBasmala } from '../../../content/quran';
import { detectScript } from '../../../domain/memorisation/customText';
import { maskParagraphs } from '../../../domain/memorisation/masking';
import type { MemoPage } from '../../../domain/memorisation/page';
import type { Level } from '../../../domain/memorisation/schedule';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../state/hooks';
import { ArabicText } from '../../../ui/ArabicText';
import { Card } from '../../../ui/Card';
import { Ornament } from '../../../ui/Ornament';
import { Text } from '../../../ui/Text';
import { LATIN_FONT_SIZE, MaskedLineView } from './MaskedLineView';

interface MemoPageViewProps {
  page: MemoPage;
  level: Level;
  /** Selects which words are hidden. */
  reviewCount: number;
}

/** One card for each verse or text. Revealed words stay revealed until it is remounted. */
export const MemoPageView = memo(function MemoPageView({ page, level, reviewCount }: MemoPageViewProps) {
  const { t } = useTranslation('quran');
  const scale = useAppSelector((state) => state.settings.fontScale);
  return (
    <View style={styles.page}>
      {maskParagraphs(page.paragraphs, level, reviewCount).map(({ lines, meaning, startedSurah }, index) => (
        <Fragment key={index}>
          {startedSurah !== undefined && <SurahHeading surah={startedSurah} scale={scale} />}
          <Card style={styles.card}>
            {lines.map((line, lineIndex) => (
              <MaskedLineView key={lineIndex} line={line} scale={scale} />
            ))}
            {meaning !== '' && <Meaning text={meaning} scale={scale} />}
          </Card>
        </Fragment>
      ))}
      {page.editions.map((edition) => (
        <Text key={edition} variant="caption" size={11.5} tone="soft" centered>
          {t('meaningCredit', { edition: t(`editions.${edition}`) })}
        </Text>
      ))}
    </View>
  );
});

function Meaning({ text, scale }: { text: string; scale: number }) {
  const isArabic = detectScript(text) === 'arabic';
  return (
    <Text
      testID="memo-meaning"
      size={LATIN_FONT_SIZE * scale}
      direction={isArabic ? 'rtl' : 'ltr'}
      accessibilityLanguage={isArabic ? 'ar' : 'tr'}
      style={styles.meaning}
    >
      {text}
    </Text>
  );
}

function SurahHeading({ surah, scale }: { surah: number; scale: number }) {
  const { language } = useFormat();
  const basmala = getBasmala(surah);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" centered>
        {getDhikr(`surah:${surah}`).title[language]}
      </Text>
      <Ornament />
      {basmala && (
        <ArabicText passages={[{ arabic: basmala.arabic }]} size={22} scale={scale} tone="action" centered />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: 8 },
  card: { gap: 0, paddingVertical: 8 },
  meaning: { paddingBottom: 4 },
  heading: { gap: 4, paddingTop: 4 },
});
