import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Layers } from '../../../domain/settings';
import { formatShareableText, type ShareableText } from '../../../domain/shareableText';
import { useAppSelector } from '../../../state/hooks';
import { LayeredText } from '../../../ui/LayeredText';
import { Ornament } from '../../../ui/Ornament';
import { Text } from '../../../ui/Text';
import { SurfaceContext, ThemeContext, useTheme } from '../../../ui/theme/context';
import { createPalette } from '../../../ui/theme/palette';
import { RADIUS } from '../../../ui/theme/tokens';
import { BrandLine } from './BrandLine';

const TEXT_SCALES = { short: 0.85, long: 0.68 };
const MAX_SHORT_TEXT_LENGTH = 400;
const ARCH_RADIUS = 64;

interface SharePictureProps {
  text: ShareableText;
  layers: Layers;
  ref: Ref<View>;
}

/** The view that is captured as a PNG. It ignores the sender's dark theme and text size. */
export function SharePicture({ text, layers, ref }: SharePictureProps) {
  const theme = useTheme();
  const palette = createPalette(
    useAppSelector((state) => state.settings.accent),
    'light',
  );
  const isLong = formatShareableText(text, layers).length > MAX_SHORT_TEXT_LENGTH;
  return (
    <ThemeContext value={{ ...theme, palette, scheme: 'light', fontScale: 1 }}>
      <View ref={ref} collapsable={false} testID="share-picture">
        <LinearGradient colors={[palette.headerInset, palette.deep]} style={styles.frame}>
          <SurfaceContext value="paper">
            <View style={[styles.arch, { backgroundColor: palette.card, borderColor: palette.bead }]}>
              <Ornament />
              {text.title ? (
                <Text variant="heading" tone="action" centered>
                  {text.title}
                </Text>
              ) : null}
              <LayeredText
                passages={text.passages}
                reading={text.reading ?? ''}
                meaning={text.meaning}
                layers={layers}
                scale={isLong ? TEXT_SCALES.long : TEXT_SCALES.short}
                centered
              />
              <View style={styles.attribution}>
                <Text variant="label" size={12} tone="mark" centered>
                  {text.source}
                </Text>
                {layers.meaning && text.meaningCredit ? (
                  <Text variant="caption" size={11} tone="soft" centered>
                    {text.meaningCredit}
                  </Text>
                ) : null}
              </View>
            </View>
          </SurfaceContext>
          <BrandLine />
        </LinearGradient>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 12, paddingBottom: 8, gap: 8 },
  arch: {
    justifyContent: 'center',
    minHeight: 220,
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 20,
    borderWidth: 2,
    borderRadius: RADIUS.chip,
    borderTopLeftRadius: ARCH_RADIUS,
    borderTopRightRadius: ARCH_RADIUS,
  },
  attribution: { marginTop: 4 },
});
