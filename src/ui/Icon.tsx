import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getCirclePoint } from './geometry';
import { useColors, useTheme } from './theme/context';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'] | 'beads' | 'open-hands';

const DIRECTIONAL_ICONS: readonly IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'undo',
  'skip-next',
  'login',
  'logout',
];
const ICON_BEAD_COUNT = 8;
// The left hand, palm up; the right hand is its mirror image.
const HAND_PATH =
  'M3 4.2c.9 0 1.6.7 1.6 1.6v5.7c0 .5.2 1 .5 1.4l2 2.4c.4.4 1-.1.7-.6l-1.4-2c-.8-1.2.8-2.4 1.8-1.4l2 2.2c.6.7 1 1.6 1 2.5V20c0 .6-.4 1-1 1H7.4c-.6 0-1-.4-1-1v-.7l-4.1-4.5c-.6-.7-.9-1.5-.9-2.4V5.8c0-.9.7-1.6 1.6-1.6z';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the label. Directional icons mirror in right-to-left layouts. */
export function Icon({ name, size = 22, color }: IconProps) {
  const { text } = useColors();
  const isMirrored = useTheme().direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  const fill = color ?? text;
  if (name !== 'beads' && name !== 'open-hands') {
    // The library's component adds two stateful wrappers to load the font, which start-up has already loaded.
    return (
      <NativeText
        aria-hidden
        allowFontScaling={false}
        style={[styles.glyph, { fontSize: size, color: fill }, isMirrored && styles.mirrored]}
      >
        {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
      </NativeText>
    );
  }
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill={fill}>
        {name === 'beads' ? (
          Array.from({ length: ICON_BEAD_COUNT }, (_, index) => {
            const { x, y } = getCirclePoint(12, 8.5, index / ICON_BEAD_COUNT);
            return <Circle key={index} cx={x} cy={y} r={2} />;
          })
        ) : (
          <>
            <Path d={HAND_PATH} />
            <Path d={HAND_PATH} transform="matrix(-1 0 0 1 24 0)" />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily() },
  mirrored: { transform: [{ scaleX: -1 }] },
});
