import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme/context';
import { MAX_COLUMN_WIDTH } from './theme/tokens';

const MIN_SCALED_WIDTH = 300;

/** True when the system text size leaves too little width for texts side by side. */
export function useIsNarrowLayout(): boolean {
  const { width } = useWindowDimensions();
  return Math.min(width, MAX_COLUMN_WIDTH) / useTheme().fontScale < MIN_SCALED_WIDTH;
}
