import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { createExcerpt } from '../../../domain/quran/search/excerpt';
import type { TextRange } from '../../../domain/quran/search/fullText';
import type { Verse, VerseMeaning } from '../../../domain/quran/types';
import { formatVerseKey } from '../../../domain/quran/verseKey';
import { ArabicRuns, ArabicText } from '../../../ui/ArabicText';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme/context';
import { Touchable } from '../../../ui/Touchable';
import { useQuranLabels } from '../useQuranLabels';

interface VersePreviewRowProps {
  verse: Verse;
  /** Shown instead of the Arabic. */
  meaning?: VerseMeaning;
  /** Offsets into the text that is shown. */
  highlights?: readonly TextRange[];
  control?: ReactNode;
}

/** A few lines of a verse. It opens the reader at that verse. */
export function VersePreviewRow({ verse, meaning, highlights = [], control }: VersePreviewRowProps) {
  const { t } = useTranslation('quran');
  const { formatRange, formatVerse } = useQuranLabels();
  const navigation = useNavigation();
  const { mark } = useColors();
  const { surah, ayah } = verse;
  const spans = createExcerpt(meaning?.text ?? verse.arabic, highlights).map(
    ({ text, isHighlighted }, index) => {
      if (isHighlighted)
        return (
          <NativeText key={index} style={{ color: mark }}>
            {text}
          </NativeText>
        );
      return meaning ? text : <ArabicRuns key={index} arabic={text} />;
    },
  );
  return (
    <View testID={`preview-${formatVerseKey(verse)}`} style={styles.row}>
      <Touchable onPress={() => navigation.navigate('Surah', { surah, ayah })} style={styles.content}>
        <View style={styles.heading}>
          <Text variant="heading">{meaning ? formatRange({ ...meaning, surah }) : formatVerse(verse)}</Text>
          <Text variant="caption" tone="soft">
            {meaning ? t(`shortEditions.${meaning.edition}`) : t('pageNumber', { page: verse.page })}
          </Text>
        </View>
        {meaning ? (
          <Text size={14} maxScale={1.5} tone="soft" direction="ltr" accessibilityLanguage="tr">
            {spans}
          </Text>
        ) : (
          <ArabicText size={20}>{spans}</ArabicText>
        )}
      </Touchable>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: { flex: 1, gap: 4, paddingVertical: 12 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
