import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme/context';

const VIEW_BOX = { width: 320, height: 110 };
// One half of a mosque, from its axis at x = 0 outwards. The other half is its mirror image.
const HALF_PATHS = [
  // The finial, the main dome and its drum.
  'M-1 14h1.8v8a2.2 2.2 0 0 1 0 4.4V30C18 30.5 30 41 31 56h3v8h-35z',
  // The turret, the half domes and the hall.
  'M-1 62h35v-3a5 6 0 0 1 10 0v9c10 0 17 6 18 15h2a9 9 0 0 1 18 0h2v27H-1z',
  // The tall minaret, with two balconies.
  'M90 0l3.2 24v12h2.3v3l-2 3v16h2.3v3l-2 3v46h-7.6V64l-2-3v-3h2.3V42l-2-3v-3h2.3V24z',
  // The short minaret.
  'M136 34l2.8 20v13h2.2v3l-2 3v37h-6V73l-2-3v-3h2.2V54z',
  // The domes of the courtyard.
  'M83 98h14a8 8 0 0 1 16 0h1a8 8 0 0 1 16 0h10v4h2a7 7 0 0 1 14 0h2v8H83z',
];

/** A mosque's silhouette, standing on the bottom edge of its parent on an accent surface. */
export function Skyline({ height }: { height: number }) {
  const { palette } = useTheme();
  return (
    <View aria-hidden style={styles.skyline}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${-VIEW_BOX.width / 2} 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        preserveAspectRatio="xMidYMax meet"
        fill={palette.headerInset}
      >
        {HALF_PATHS.flatMap((path, index) => [
          <Path key={index} d={path} />,
          <Path key={`mirrored-${index}`} d={path} transform="scale(-1 1)" />,
        ])}
      </Svg>
    </View>
  );
}

// The side insets keep it off the rounded corners of the sheet below.
const styles = StyleSheet.create({
  skyline: { position: 'absolute', start: 32, end: 32, bottom: 0, pointerEvents: 'none' },
});
