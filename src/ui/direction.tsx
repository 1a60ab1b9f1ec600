import { Platform, type TextStyle, View, type ViewProps } from 'react-native';
import { type Direction, useTheme } from './theme/context';

// The only module that knows how each platform sets direction. Native layout reads the `direction` style
// and treats textAlign 'left' as the start edge. The browser reads `dir` and aligns to the start by default.

export function getTextDirectionStyle(direction: Direction): TextStyle {
  return Platform.OS === 'web'
    ? { writingDirection: direction }
    : { writingDirection: direction, direction, textAlign: 'left' };
}

/** Lays its children out in `direction`, by default the interface language's. */
export function DirectionView({ direction, style, ...viewProps }: ViewProps & { direction?: Direction }) {
  const theme = useTheme();
  const resolved = direction ?? theme.direction;
  if (Platform.OS === 'web') return <View {...viewProps} {...{ dir: resolved }} style={style} />;
  return <View {...viewProps} style={[style, { direction: resolved }]} />;
}
