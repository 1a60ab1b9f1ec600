import { StyleSheet } from 'react-native';
import type { MemoLine } from '../../../domain/memorisation/page';
import { ArabicText } from '../../../ui/ArabicText';
import { Text } from '../../../ui/Text';

export const LATIN_FONT_SIZE = 15;
const CUSTOM_TEXT_FONT_SIZE = 17;
// A final small meem overhangs its word by up to 0.24 em, and native text clips at its own bounds.
// The padding contains the overhang, and the negative margin restores the normal word spacing.
const ARABIC_PADDING = 9;
const ARABIC_MARGIN = -5;

export function LineText({ kind, text, ayah, scale }: MemoLine & { scale: number }) {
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

const styles = StyleSheet.create({ latinText: { paddingVertical: 4 } });
