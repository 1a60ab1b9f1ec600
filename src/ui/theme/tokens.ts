export const RADIUS = { sheet: 36, dialog: 30, card: 22, chip: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The width of the centred column on a tablet or a desktop browser. */
export const MAX_COLUMN_WIDTH = 560;

/** Below this window height, headers and margins shrink. */
export const COMPACT_WINDOW_HEIGHT = 700;

export const FONTS = {
  light: 'ReadexPro_300Light',
  regular: 'ReadexPro_400Regular',
  medium: 'ReadexPro_500Medium',
  recited: 'AmiriQuran_400Regular',
  calligraphy: 'Amiri_700Bold',
} as const;
