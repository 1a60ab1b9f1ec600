import { StyleSheet, View } from 'react-native';
import type { ArabicPassage } from '../domain/passage';
import type { Layers } from '../domain/settings';
import { ArabicText } from './ArabicText';
import { Text } from './Text';

const LATIN_FONT_SIZE = 15;

interface LayeredTextProps {
  passages: readonly ArabicPassage[];
  reading: string;
  meaning: string;
  layers: Layers;
  /** The user's A−/A+ setting. */
  scale: number;
  centered?: boolean;
}

/** Arabic, its Turkish-letter reading and its Turkish meaning. An empty layer takes no space. */
export function LayeredText({ passages, reading, meaning, layers, scale, centered }: LayeredTextProps) {
  const latinProps = {
    size: LATIN_FONT_SIZE * scale,
    direction: 'ltr',
    accessibilityLanguage: 'tr',
    centered,
  } as const;
  return (
    <View style={styles.layers}>
      {layers.arabic && passages.length > 0 && (
        <ArabicText testID="layer-arabic" passages={passages} scale={scale} centered={centered} />
      )}
      {layers.reading && reading !== '' && (
        <Text testID="layer-reading" tone="action" {...latinProps}>
          {reading}
        </Text>
      )}
      {layers.meaning && meaning !== '' && (
        <Text testID="layer-meaning" {...latinProps}>
          {meaning}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layers: { gap: 4 } });
