import { createContext, useContext } from 'react';
import type { ColorScheme, Palette } from './palette';
import { getSurfaceColors, type Surface, type SurfaceColors } from './surfaces';

export type Direction = 'ltr' | 'rtl';

export interface Theme {
  palette: Palette;
  scheme: ColorScheme;
  direction: Direction;
  /** The system text size multiplier. */
  fontScale: number;
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);
export const SurfaceContext = createContext<Surface>('paper');

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeContext provider');
  return theme;
}

/** The colours for the surface that the component is drawn on. */
export function useColors(): SurfaceColors {
  return getSurfaceColors(useTheme().palette, useContext(SurfaceContext));
}
