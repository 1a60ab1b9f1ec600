import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSurah, getVerse, getVerseMeaning } from '../../content/quran';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { selectLayers } from '../../state/settings';
import { LayeredText } from '../../ui/LayeredText';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';

const PREVIEW_VERSE = { surah: 94, ayah: 6 };

/** A verse as the reader draws it. `isHeightLocked` keeps the controls below it still while one is dragged. */
export function VersePreview({ isHeightLocked }: { isHeightLocked: boolean }) {
  const { t } = useTranslation(['settings', 'quran']);
  const { language, joinDetails } = useFormat();
  const { palette } = useTheme();
  const layers = useAppSelector(selectLayers);
  const fontScale = useAppSelector((state) => state.settings.fontScale);
  const edition = useAppSelector((state) => state.settings.meaningEdition);
  const [height, setHeight] = useState<number>();
  const verse = getVerse(PREVIEW_VERSE);
  const meaning = getVerseMeaning(verse, edition);
  return (
    <View
      testID="verse-preview"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.preview, { backgroundColor: palette.paper }, isHeightLocked && { height }]}
    >
      <LayeredText
        passages={[verse]}
        reading={verse.reading}
        meaning={meaning.text}
        layers={layers}
        scale={fontScale}
        centered
      />
      <Text variant="caption" tone="soft" centered>
        {joinDetails(
          t('previewSource', { surah: getSurah(verse.surah).name[language], ayah: verse.ayah }),
          layers.meaning && t(`quran:editions.${meaning.edition}`),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADIUS.chip, padding: 12, gap: 8, overflow: 'hidden' },
});
