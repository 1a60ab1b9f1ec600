import { colord, extend } from 'colord';
import lchPlugin from 'colord/plugins/lch';
import type { AccentName } from '../../domain/settings';

extend([lchPlugin]);

export type ColorScheme = 'light' | 'dark';

export const ACCENT_COLORS: Record<AccentName, string> = {
  teal: '#007C7E',
  green: '#1B7A4E',
  blue: '#1F6A9B',
  indigo: '#4A54A3',
  purple: '#7A4A8C',
  rust: '#96482F',
};

/** The shades of the default accent, from which every other accent's are derived. */
const TEAL_SHADES = {
  light: {
    header: '#007C7E',
    /** Inactive tabs and buttons on the header. */
    headerInset: '#006C6E',
    deep: '#005F62',
    dialog: '#007C7E',
    paper: '#F1F7F6',
    card: '#FFFFFF',
    ink: '#12292A',
    softInk: '#526A6A',
    onAccent: '#FFFFFF',
    softOnAccent: '#EAF7F6',
    action: '#006F71',
    onAction: '#FFFFFF',
    /** The selected item on an accent surface. */
    highlight: '#FFFFFF',
    onHighlight: '#006F71',
    onBead: '#12292A',
    tint: '#DDEDEB',
    strongTint: '#A8D2CE',
  },
  dark: {
    header: '#0B3335',
    headerInset: '#173F41',
    deep: '#071C1E',
    dialog: '#114143',
    paper: '#071C1E',
    card: '#0F2A2C',
    ink: '#E6F1F0',
    softInk: '#9BB5B4',
    onAccent: '#FFFFFF',
    softOnAccent: '#C5DAD9',
    action: '#63CFCA',
    onAction: '#071C1E',
    highlight: '#63CFCA',
    onHighlight: '#071C1E',
    onBead: '#071C1E',
    tint: '#173B3D',
    strongTint: '#2A6264',
  },
};

export const BEAD_COLOR = '#F3CF7E';

const FIXED_COLORS = {
  light: { bead: BEAD_COLOR, mark: '#B3401F', danger: '#B3261E', dangerOnAccent: '#FFF3E0' },
  dark: { bead: BEAD_COLOR, mark: '#F2A477', danger: '#FFB4A9', dangerOnAccent: '#FFB4A9' },
};

type ShadeName = keyof typeof TEAL_SHADES.light;
export type Palette = Record<ShadeName | keyof typeof FIXED_COLORS.light, string>;

// Shades in this lightness range are the accent itself, a little darker.
const ACCENT_LIGHTNESS_RANGE = { min: 30, max: 50 };

/** Moves each teal shade to the accent's hue and chroma in LCH, where equal lightness means equal contrast. */
export function createPalette(accent: AccentName, scheme: ColorScheme): Palette {
  const teal = colord(ACCENT_COLORS.teal).toLch();
  const target = colord(ACCENT_COLORS[accent]).toLch();
  const shades = Object.entries(TEAL_SHADES[scheme]).map(([name, tealShade]) => {
    const { l, c, h } = colord(tealShade).toLch();
    const isAccentTone =
      scheme === 'light' && l > ACCENT_LIGHTNESS_RANGE.min && l < ACCENT_LIGHTNESS_RANGE.max;
    const shade = colord({
      l: isAccentTone ? l + target.l - teal.l : l,
      c: isAccentTone ? (c * target.c) / teal.c : c,
      h: h + target.h - teal.h,
    });
    return [name, shade.toHex().toUpperCase()];
  });
  return { ...Object.fromEntries(shades), ...FIXED_COLORS[scheme] };
}
