import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MaskedLine } from '../../../domain/memorisation/masking';
import { DirectionView } from '../../../ui/direction';
import { useTheme } from '../../../ui/theme/context';
import { HiddenWord } from './HiddenWord';
import { LineText } from './LineText';
import type { RevealedWords } from './useRevealedWords';

const LATIN_WORD_GAP = 5;

interface MaskedLineViewProps {
  line: MaskedLine;
  scale: number;
  /** Without it, the whole line is shown. */
  revealedWords?: RevealedWords;
}

/** A line with hidden words draws each whole word as its own Text, so that no span ends inside a join. */
export function MaskedLineView({ line, scale, revealedWords }: MaskedLineViewProps) {
  const { t } = useTranslation('memorisation');
  const { fontScale } = useTheme();
  const { kind, text, ayah, words } = line;
  if (!revealedWords || !words.some(({ isHidden }) => isHidden)) {
    return (
      <View testID={`memo-${kind}`}>
        <LineText kind={kind} text={text} ayah={ayah} scale={scale} />
      </View>
    );
  }

  const hiddenLabel = t('review.hiddenWord');
  const wordViews = words.map((word, wordIndex) =>
    word.isHidden ? (
      <HiddenWord
        key={wordIndex}
        id={word.id}
        kind={kind}
        text={word.text}
        scale={scale}
        hiddenLabel={hiddenLabel}
        isRevealed={revealedWords.isRevealed(word.id)}
        onToggle={revealedWords.toggleWord}
      />
    ) : (
      <View key={wordIndex} style={styles.word}>
        <LineText kind={kind} text={word.text} scale={scale} />
      </View>
    ),
  );

  return (
    <DirectionView
      testID={`memo-${kind}`}
      direction={kind === 'arabic' ? 'rtl' : 'ltr'}
      style={[styles.words, kind !== 'arabic' && { columnGap: LATIN_WORD_GAP * scale * fontScale }]}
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
});
