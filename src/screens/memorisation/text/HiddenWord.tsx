import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../ui/theme/context';

// Extends a 32-point reading line to a 44-point target.
const HIT_SLOP = { top: 6, bottom: 6, left: 2, right: 2 };

interface HiddenWordProps {
  word: string;
  /** What a screen reader says instead of `word` until it is revealed. */
  hiddenLabel: string;
  isArabic: boolean;
  /** The drawn word. It stays in the layout while hidden, so revealing it moves nothing. */
  children: ReactNode;
}

export function HiddenWord({ word, hiddenLabel, isArabic, children }: HiddenWordProps) {
  const { palette } = useTheme();
  const [isRevealed, setRevealed] = useState(false);
  const wordLanguage = isArabic ? 'ar' : 'tr';
  return (
    <Pressable
      role="button"
      testID={isRevealed ? 'revealed-word' : 'hidden-word'}
      aria-label={isRevealed ? word : hiddenLabel}
      accessibilityLanguage={isRevealed ? wordLanguage : undefined}
      hitSlop={HIT_SLOP}
      onPress={() => setRevealed(!isRevealed)}
      style={({ pressed }) => [styles.word, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.mask,
          isArabic ? styles.arabicMask : styles.latinMask,
          { backgroundColor: isRevealed ? palette.paper : palette.strongTint },
        ]}
      />
      <View aria-hidden style={!isRevealed && styles.invisible}>
        {children}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  word: { maxWidth: '100%' },
  pressed: { opacity: 0.65 },
  mask: { position: 'absolute' },
  latinMask: { top: '20%', bottom: '18%', start: 0, end: 0, borderRadius: 7 },
  arabicMask: { top: '30%', bottom: '24%', start: 3, end: 3, borderRadius: 10 },
  invisible: { opacity: 0 },
});
