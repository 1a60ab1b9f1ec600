import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ArabicPassage } from '../domain/passage';
import { splitIntoRuns } from '../domain/quran/runs';
import { getTextDirectionStyle } from './direction';
import { useColors, useTheme } from './theme/context';
import { FONTS } from './theme/tokens';

const DEFAULT_FONT_SIZE = 26;
const MAX_SYSTEM_SCALE = 1.3;

interface ArabicTextProps extends NativeTextProps {
  /** Drawn as one flowing paragraph. */
  passages?: readonly ArabicPassage[];
  /** Custom spans instead of `passages`. A span must not end inside a word. */
  children?: ReactNode;
  size?: number;
  /** The user's A−/A+ setting. */
  scale?: number;
  tone?: 'text' | 'action';
  centered?: boolean;
}

/** The spans of one passage, with its marks in the mark colour. Use it inside ArabicText. */
export function ArabicRuns({ arabic, ayah }: ArabicPassage) {
  const { mark } = useColors();
  return splitIntoRuns(arabic, ayah).map(({ text, isMark }, runIndex) =>
    isMark ? (
      <NativeText key={runIndex} style={{ color: mark }}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

/** Draws all recited Arabic. A line height under 2.5, or no padding, clips the pause marks. */
export function ArabicText({
  passages,
  children,
  size = DEFAULT_FONT_SIZE,
  scale = 1,
  tone = 'text',
  centered,
  style,
  ...textProps
}: ArabicTextProps) {
  const colors = useColors();
  const fontSize = Math.round(size * scale * Math.min(useTheme().fontScale, MAX_SYSTEM_SCALE));
  return (
    <NativeText
      {...textProps}
      allowFontScaling={false}
      accessibilityLanguage="ar"
      style={[
        getTextDirectionStyle('rtl'),
        {
          color: colors[tone],
          fontFamily: FONTS.recited,
          fontSize,
          lineHeight: fontSize * 2.5,
          paddingBottom: fontSize * 0.3,
          paddingHorizontal: fontSize * 0.25,
        },
        centered && { textAlign: 'center' },
        style,
      ]}
    >
      {passages?.flatMap(({ arabic, ayah }, index) => [
        index > 0 && ' ',
        <ArabicRuns key={index} arabic={arabic} ayah={ayah} />,
      ])}
      {children}
    </NativeText>
  );
}
