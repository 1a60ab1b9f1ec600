import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MaskedLine, MaskedWord } from '../../../domain/memorisation/masking';
import type { MemoLine } from '../../../domain/memorisation/page';
import { ArabicText } from '../../../ui/ArabicText';
import { DirectionView } from '../../../ui/direction';
import { Text } from '../../../ui/Text';
import { HiddenWord } from './HiddenWord';

export const LATIN_FONT_SIZE = 15;
const CUSTOM_TEXT_FONT_SIZE = 17;
const LATIN_WORD_GAP = 5;

function LineText({ kind, text, ayah, scale }: MemoLine & { scale: number }) {
  if (kind === 'arabic')
    return <ArabicText passages={[{ arabic: text, ayah }]} scale={scale} style={styles.text} />;
  return (
    <Text
      tone={kind === 'reading' ? 'action' : 'text'}
      size={(kind === 'reading' ? LATIN_FONT_SIZE : CUSTOM_TEXT_FONT_SIZE) * scale}
      direction="ltr"
      accessibilityLanguage="tr"
      style={[styles.text, styles.latinText]}
    >
      {text}
    </Text>
  );
}

/** A line with hidden words draws each whole word as its own Text, so that no span ends inside a join. */
export function MaskedLineView({ line, scale }: { line: MaskedLine; scale: number }) {
  const { t } = useTranslation('memorisation');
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

  function renderWord(word: MaskedWord): ReactNode {
    const wordText = <LineText kind={kind} text={word.text} scale={scale} />;
    if (!word.isHidden) return wordText;
    return (
      <HiddenWord word={word.text} hiddenLabel={hiddenLabel} isArabic={isArabic}>
        {wordText}
      </HiddenWord>
    );
  }

  return (
    <DirectionView
      testID={`memo-${kind}`}
      direction={isArabic ? 'rtl' : 'ltr'}
      style={[styles.words, !isArabic && { columnGap: LATIN_WORD_GAP * scale }]}
    >
      {words.map((word, wordIndex) =>
        // The verse end wraps together with the last word.
        ayah !== undefined && wordIndex === words.length - 1 ? (
          <View key={wordIndex} style={styles.lastWord}>
            {renderWord(word)}
            <LineText kind={kind} text="" ayah={ayah} scale={scale} />
          </View>
        ) : (
          <Fragment key={wordIndex}>{renderWord(word)}</Fragment>
        ),
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
  lastWord: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  text: { maxWidth: '100%' },
  latinText: { paddingVertical: 4 },
});
