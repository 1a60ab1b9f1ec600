import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getTextDirectionStyle } from './direction';
import { type Direction, useColors, useTheme } from './theme/context';
import { FONTS } from './theme/tokens';

// `maxScale` caps the system text size, lower for text that is already large.
const VARIANTS = {
  display: { font: FONTS.light, size: 54, lineHeight: 1.25, maxScale: 1 },
  calligraphy: { font: FONTS.calligraphy, size: 24, lineHeight: 1.9, maxScale: 1.15 },
  figure: { font: FONTS.medium, size: 22, lineHeight: 1.4, maxScale: 1.3 },
  title: { font: FONTS.medium, size: 18, lineHeight: 1.5, maxScale: 1.4 },
  heading: { font: FONTS.medium, size: 15, lineHeight: 1.5, maxScale: 1.7 },
  body: { font: FONTS.regular, size: 15, lineHeight: 1.55, maxScale: 2 },
  label: { font: FONTS.medium, size: 13, lineHeight: 1.5, maxScale: 1.7 },
  caption: { font: FONTS.regular, size: 12.5, lineHeight: 1.55, maxScale: 1.7 },
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: 'text' | 'soft' | 'action' | 'onAction' | 'onTint' | 'danger' | 'mark';
  /** Overrides the variant's font size; the line height follows. */
  size?: number;
  maxScale?: number;
  centered?: boolean;
  /** For text whose language is not the interface's, such as a Turkish meaning in the Arabic interface. */
  direction?: Direction;
}

export function Text({
  variant = 'body',
  tone = 'text',
  size,
  maxScale,
  centered,
  direction,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const colors = useColors();
  const metrics = VARIANTS[variant];
  const fontSize = (size ?? metrics.size) * Math.min(theme.fontScale, maxScale ?? metrics.maxScale);
  return (
    <NativeText
      {...textProps}
      // Unlike View, the native Text does not map `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      allowFontScaling={false}
      style={[
        getTextDirectionStyle(direction ?? theme.direction),
        {
          color: colors[tone],
          fontFamily: metrics.font,
          fontSize,
          lineHeight: Math.round(fontSize * metrics.lineHeight),
        },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
