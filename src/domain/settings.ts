import type { Language } from './language';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const ACCENT_NAMES = ['teal', 'green', 'blue', 'indigo', 'purple', 'rust'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export const LAYER_NAMES = ['arabic', 'reading', 'meaning'] as const;
export type LayerName = (typeof LAYER_NAMES)[number];
export type Layers = Record<LayerName, boolean>;

export const TEXT_SCALE_RANGE = { min: 0.7, max: 2, step: 0.1 };

/** Preferences of this device. They are not synced. */
export interface Settings {
  language: Language;
  theme: ThemeMode;
  accent: AccentName;
  /** Null until the user chooses, so that the default follows the language. */
  layers: Layers | null;
  meaningEdition: 'elmalili' | 'rowwad';
  /** The size of recited text on reading pages. */
  fontScale: number;
  counterFontScale: number;
  adhanMuted: boolean;
  volumeCount: boolean;
  vibrateOnTap: boolean;
  vibrateOnLap: boolean;
  vibrateOnTarget: boolean;
  clickSound: boolean;
  tremorGuard: boolean;
  onboardingComplete: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'tr',
  theme: 'system',
  accent: 'teal',
  layers: null,
  meaningEdition: 'elmalili',
  fontScale: 1,
  counterFontScale: 1,
  adhanMuted: false,
  volumeCount: false,
  vibrateOnTap: true,
  vibrateOnLap: true,
  vibrateOnTarget: true,
  clickSound: false,
  tremorGuard: false,
  onboardingComplete: false,
};

export const DEFAULT_LAYERS: Record<Language, Layers> = {
  tr: { arabic: true, reading: true, meaning: true },
  ar: { arabic: true, reading: false, meaning: false },
};

/** Returns null if the change would hide every layer. */
export function toggleLayer(layers: Layers, name: LayerName): Layers | null {
  const toggled = { ...layers, [name]: !layers[name] };
  return Object.values(toggled).includes(true) ? toggled : null;
}
