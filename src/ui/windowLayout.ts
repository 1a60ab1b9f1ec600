import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme/context';
import { COMPACT_WINDOW_HEIGHT, MAX_COLUMN_WIDTH } from './theme/tokens';

const MIN_SCALED_WIDTH = 300;

/** The width of the app's column, which is narrower than the window on a tablet. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
}

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

/** True when the system text size leaves too little width for texts side by side. */
export function useIsNarrowLayout(): boolean {
  return useColumnWidth() / useTheme().fontScale < MIN_SCALED_WIDTH;
}
