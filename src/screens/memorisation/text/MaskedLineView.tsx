import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MaskedLine, MaskedWord } from '../../../domain/memorisation/masking';
import type { MemoLine } from '../../../domain/memorisation/page';
import { ArabicText } from '../../../ui/ArabicText';
import { DirectionView } from '../../../ui/direction';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/context';
import { HiddenWord } from './HiddenWord';

export const LATIN_FONT_SIZE = 15;
const CUSTOM_TEXT_FONT_SIZE = 17;
const LATIN_WORD_GAP = 5;
// A final small meem overhangs its word by up to 0.24 em, and native text clips at its own bounds.
// The padding makes room for it, and the negative margin restores the normal word spacing.
const ARABIC_PADDING = 9;
const ARABIC_MARGIN = -5;

function LineText({ kind, text, ayah, scale }: MemoLine & { scale: number }) {
  if (kind === 'arabic') {
    const spacing = {
      paddingHorizontal: Math.round(ARABIC_PADDING * scale),
      marginHorizontal: Math.round(ARABIC_MARGIN * scale),
    };
    return <ArabicText passages={[{ arabic: text, ayah }]} scale={scale} style={spacing} />;
  }
  return (
    <Text
      tone={kind === 'reading' ? 'action' : 'text'}
      size={(kind === 'reading' ? LATIN_FONT_SIZE : CUSTOM_TEXT_FONT_SIZE) * scale}
      direction="ltr"
      accessibilityLanguage="tr"
      style={styles.latinText}
    >
      {text}
    </Text>
  );
}

/** A line with hidden words draws each whole word as its own Text, so that no span ends inside a join. */
export function MaskedLineView({ line, scale }: { line: MaskedLine; scale: number }) {
  const { t } = useTranslation('memorisation');
  const { fontScale } = useTheme();
  const { kind, text, ayah, words } = line;
  if (!words.some(({ isHidden }) => isHidden)) {
    return (
      <View testID={`memo-${kind}`}>
        <LineText kind={kind} text={text} ayah={ayah} scale={scale} />
      </View>
    );
  }

  const isArabic = kind === 'arabic';
  const hiddenLabel = t('review.hiddenWord');

  function renderWord(word: MaskedWord, wordIndex: number): ReactNode {
    const wordText = <LineText kind={kind} text={word.text} scale={scale} />;
    return word.isHidden ? (
      <HiddenWord key={wordIndex} word={word.text} hiddenLabel={hiddenLabel} isArabic={isArabic}>
        {wordText}
      </HiddenWord>
    ) : (
      <View key={wordIndex} style={styles.word}>
        {wordText}
      </View>
    );
  }

  const wordViews = words.map(renderWord);
  return (
    <DirectionView
      testID={`memo-${kind}`}
      direction={isArabic ? 'rtl' : 'ltr'}
      style={[styles.words, !isArabic && { columnGap: LATIN_WORD_GAP * scale * fontScale }]}
    >
      {wordViews.slice(0, -1)}
      {/* The verse end wraps together with the last word. */}
      <View style={[styles.words, styles.word]}>
        {wordViews.slice(-1)}
        {ayah !== undefined && <LineText kind={kind} text="" ayah={ayah} scale={scale} />}
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
  word: { maxWidth: '100%' },
  latinText: { paddingVertical: 4 },
});
