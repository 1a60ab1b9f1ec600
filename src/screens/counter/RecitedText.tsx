import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DhikrParagraph } from '../../content/dhikr';
import { useAppSelector } from '../../state/hooks';
import { selectLayers } from '../../state/settings';
import { ArabicText } from '../../ui/ArabicText';
import { Text } from '../../ui/Text';

const MAX_SHORT_READING_LENGTH = 48;

export function isLongText(paragraphs: readonly DhikrParagraph[]): boolean {
  return paragraphs.length > 1 || paragraphs.some(({ reading }) => reading.length > MAX_SHORT_READING_LENGTH);
}

function Paragraph({ paragraph, isLong }: { paragraph: DhikrParagraph; isLong: boolean }) {
  const { width, height } = useWindowDimensions();
  const layers = useAppSelector(selectLayers);
  const { language, counterFontScale: scale } = useAppSelector((state) => state.settings);
  const arabicMeaning = language === 'ar' ? paragraph.meaning?.ar : undefined;
  const meaning = arabicMeaning ?? (layers.meaning ? paragraph.meaning?.tr : undefined);
  // A short text is as large as fits one line: a letter of its reading is about 0.4 em of Arabic.
  const shortTextSize = Math.min(
    44,
    height * 0.052,
    Math.max(24, (width - 64) / (paragraph.reading.length * 0.4)),
  );
  return (
    <View style={styles.paragraph}>
      {/* A meaning alone cannot be recited. */}
      {(layers.arabic || !layers.reading) && (
        <ArabicText passages={paragraph.passages} size={isLong ? 24 : shortTextSize} scale={scale} centered />
      )}
      {layers.reading && (
        <Text
          variant={isLong ? 'body' : 'title'}
          size={(isLong ? 15 : 18) * scale}
          maxScale={1.4}
          direction="ltr"
          centered
        >
          {paragraph.reading}
        </Text>
      )}
      {meaning !== undefined && (
        <Text tone="soft" size={14 * scale} maxScale={1.4} direction={arabicMeaning ? 'rtl' : 'ltr'} centered>
          {meaning}
        </Text>
      )}
    </View>
  );
}

interface RecitedTextProps {
  paragraphs: readonly DhikrParagraph[];
  isScrollable: boolean;
  onHeightChange(height: number): void;
}

export function RecitedText({ paragraphs, isScrollable, onHeightChange }: RecitedTextProps) {
  const scrollProps = {
    testID: 'counter-text',
    tabIndex: 0,
    scrollEnabled: isScrollable,
    indicatorStyle: 'white',
    persistentScrollbar: true,
    contentContainerStyle: styles.content,
    onContentSizeChange: (_width: number, height: number) => onHeightChange(height),
  } as const;

  const [firstParagraph] = paragraphs;
  if (firstParagraph && paragraphs.length === 1) {
    return (
      <ScrollView {...scrollProps}>
        <Paragraph paragraph={firstParagraph} isLong={isLongText(paragraphs)} />
      </ScrollView>
    );
  }
  // A surah has up to 286 verses, so it is virtualised.
  return (
    <FlatList
      {...scrollProps}
      data={paragraphs}
      initialNumToRender={5}
      windowSize={5}
      renderItem={({ item }) => <Paragraph paragraph={item} isLong />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12 },
  paragraph: { gap: 4, paddingBottom: 8 },
});
