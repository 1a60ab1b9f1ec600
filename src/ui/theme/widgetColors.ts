import type { WidgetAppearance, WidgetColors, WidgetColorSchemes } from '../../domain/widgets/types';
import { type ColorScheme, createPalette } from './palette';

/** A theme chosen in the app overrides the system's mode. */
export function getWidgetColors({ accent, theme }: WidgetAppearance): WidgetColorSchemes {
  function getColors(systemScheme: ColorScheme): WidgetColors {
    const palette = createPalette(accent, theme === 'system' ? systemScheme : theme);
    return {
      backgroundTop: palette.header,
      backgroundBottom: palette.deep,
      text: palette.onAccent,
      soft: palette.softOnAccent,
      bead: palette.bead,
      highlight: palette.highlight,
      onHighlight: palette.onHighlight,
    } as WidgetColors;
  }
  return { light: getColors('light'), dark: getColors('dark') };
}
