import type { Palette } from './palette';

/** `accent` is a header or a dialog, `deep` a browsing sheet, `paper` a reading sheet or a card. */
export type Surface = 'paper' | 'deep' | 'accent';

/** The colours that are legible on one surface. */
export interface SurfaceColors {
  text: string;
  soft: string;
  action: string;
  onAction: string;
  /** The fill of secondary controls, and the colour of their labels. */
  tint: string;
  onTint: string;
  divider: string;
  danger: string;
  mark: string;
}

export function getSurfaceColors(palette: Palette, surface: Surface): SurfaceColors {
  if (surface === 'paper') {
    return {
      text: palette.ink,
      soft: palette.softInk,
      action: palette.action,
      onAction: palette.onAction,
      tint: palette.tint,
      onTint: palette.action,
      divider: palette.tint,
      danger: palette.danger,
      mark: palette.mark,
    };
  }
  return {
    text: palette.onAccent,
    soft: palette.softOnAccent,
    action: palette.highlight,
    onAction: palette.onHighlight,
    tint: surface === 'deep' ? 'rgba(255, 255, 255, 0.1)' : 'rgba(0, 0, 0, 0.2)',
    onTint: palette.onAccent,
    divider: 'rgba(255, 255, 255, 0.14)',
    danger: palette.dangerOnAccent,
    mark: palette.bead,
  };
}
