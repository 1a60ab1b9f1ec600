import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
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
import { LATIN_FONT_SIZE } from './LineText';
import { MaskedLineView } from './MaskedLineView';
import type { RevealedWords } from './useRevealedWords';

interface MemoPageViewProps {
  page: MemoPage;
  /** Cards that scroll with the text, above it. */
  header: ReactNode;
  /** Without it, no word is hidden. `reviewCount` selects which words are. */
  masking?: { level: Level; reviewCount: number; revealedWords: RevealedWords };
}

/** A scrolling list with one card for each verse or text. */
export function MemoPageView({ page, header, masking }: MemoPageViewProps) {
  const scale = useAppSelector((state) => state.settings.fontScale);
  const { level = 0, reviewCount = 0, revealedWords } = masking ?? {};
  const paragraphs = useMemo(
    () => maskParagraphs(page.paragraphs, level, reviewCount),
    [page, level, reviewCount],
  );
  return (
    <FlashList
      tabIndex={0}
      data={paragraphs}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<MeaningCredits editions={page.editions} />}
      renderItem={({ item: { lines, meaning, startedSurah } }) => (
        <View style={styles.item}>
          {startedSurah !== undefined && <SurahHeading surah={startedSurah} scale={scale} />}
          <Card style={styles.card}>
            {lines.map((line, lineIndex) => (
              <MaskedLineView key={lineIndex} line={line} scale={scale} revealedWords={revealedWords} />
            ))}
            {meaning !== '' && <Meaning text={meaning} scale={scale} />}
          </Card>
        </View>
      )}
    />
  );
}

function MeaningCredits({ editions }: Pick<MemoPage, 'editions'>) {
  const { t } = useTranslation('quran');
  return editions.map((edition) => (
    <Text key={edition} variant="caption" size={11.5} tone="soft" centered style={styles.item}>
      {t('meaningCredit', { edition: t(`editions.${edition}`) })}
    </Text>
  ));
}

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
  list: { paddingHorizontal: 16, paddingVertical: 16 },
  header: { gap: 8 },
  item: { paddingTop: 8, gap: 8 },
  card: { gap: 0, paddingVertical: 8 },
  meaning: { paddingBottom: 4 },
  heading: { gap: 4, paddingTop: 4 },
});
