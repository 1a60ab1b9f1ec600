import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { MemoLine } from '../../../domain/memorisation/page';
import { useTheme } from '../../../ui/theme/context';
import { LineText } from './LineText';

// Extends a 31-point reading line to a 45-point target.
const HIT_SLOP = { top: 7, bottom: 7, left: 2, right: 2 };

interface HiddenWordProps extends Pick<MemoLine, 'kind' | 'text'> {
  id: string;
  scale: number;
  /** What a screen reader says instead of `text` until the word is revealed. */
  hiddenLabel: string;
  isRevealed: boolean;
  onToggle(id: string): void;
}

/** The text stays in the layout while it is hidden, so revealing it moves nothing. */
export const HiddenWord = memo(function HiddenWord({
  id,
  kind,
  text,
  scale,
  hiddenLabel,
  isRevealed,
  onToggle,
}: HiddenWordProps) {
  const { palette } = useTheme();
  const textLanguage = kind === 'arabic' ? 'ar' : 'tr';
  return (
    <Pressable
      role="button"
      testID={isRevealed ? 'revealed-word' : 'hidden-word'}
      aria-label={isRevealed ? text : hiddenLabel}
      accessibilityLanguage={isRevealed ? textLanguage : undefined}
      hitSlop={HIT_SLOP}
      onPress={() => onToggle(id)}
      style={({ pressed }) => [styles.word, pressed && styles.pressed]}
    >
      <View
        style={[
          kind === 'arabic' ? styles.arabicMask : styles.latinMask,
          { backgroundColor: palette.strongTint },
          isRevealed && styles.revealedMask,
        ]}
      />
      <View aria-hidden style={!isRevealed && styles.invisible}>
        <LineText kind={kind} text={text} scale={scale} />
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  word: { maxWidth: '100%' },
  pressed: { opacity: 0.65 },
  latinMask: { position: 'absolute', top: '20%', bottom: '18%', start: 0, end: 0, borderRadius: 7 },
  arabicMask: { position: 'absolute', top: '30%', bottom: '24%', start: 3, end: 3, borderRadius: 10 },
  revealedMask: { opacity: 0.25 },
  invisible: { opacity: 0 },
});
