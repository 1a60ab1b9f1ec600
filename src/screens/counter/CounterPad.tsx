import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DhikrParagraph } from '../../content/dhikr';
import type { Run } from '../../domain/counter/tally';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme/tokens';
import { BeadRing } from './BeadRing';
import { CountDisplay } from './CountDisplay';
import { isLongText, RecitedText } from './RecitedText';
import { TapArea } from './TapArea';

const MAX_RING_SIZE = 340;

interface CounterPadProps {
  run: Run;
  paragraphs: readonly DhikrParagraph[];
  progress?: ReactNode;
  onCount(): void;
}

/** The text and the ring of beads. All of it counts. */
export function CounterPad({ run, paragraphs, progress, onCount }: CounterPadProps) {
  const { t } = useTranslation('counter');
  const { width, height } = useWindowDimensions();
  const [textArea, setTextArea] = useState({ y: 0, height: 0 });
  const [textHeight, setTextHeight] = useState(0);
  const hasText = paragraphs.length > 0;
  const isLong = isLongText(paragraphs);
  const isScrollable = hasText && textHeight > Math.ceil(textArea.height);
  const ringSize = Math.round(Math.min(MAX_RING_SIZE, width * 0.77, height * (isLong ? 0.26 : 0.37)));

  return (
    <TapArea scrollAreaHeight={isScrollable ? textArea.y + textArea.height : 0} onCount={onCount}>
      {progress}
      {hasText && (
        <View
          style={[styles.textArea, isLong && styles.textPanel]}
          onLayout={({ nativeEvent }) => setTextArea(nativeEvent.layout)}
        >
          <RecitedText
            key={run.dhikrId}
            paragraphs={paragraphs}
            isScrollable={isScrollable}
            onHeightChange={setTextHeight}
          />
        </View>
      )}
      <View style={[styles.ringArea, !isLong && styles.tallRingArea]}>
        <BeadRing run={run} size={ringSize}>
          <CountDisplay run={run} width={ringSize * 0.56} onCount={onCount} />
        </BeadRing>
      </View>
      <Text variant="caption" tone="soft" maxScale={1.1} centered style={styles.hint}>
        {t('hint')}
      </Text>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  textArea: { flex: 2.5, marginHorizontal: 16, overflow: 'hidden' },
  textPanel: { marginVertical: 8, borderRadius: RADIUS.card, backgroundColor: 'rgba(0, 0, 0, 0.16)' },
  ringArea: { alignItems: 'center', justifyContent: 'center', paddingVertical: 8 },
  tallRingArea: { flexGrow: 1 },
  hint: { paddingHorizontal: 8, paddingBottom: 16 },
});
