import PlatformSlider from '@react-native-community/slider';
import { Platform, StyleSheet } from 'react-native';
import { DirectionView } from './direction';
import { useTheme } from './theme/context';
import { MIN_TOUCH_SIZE } from './theme/tokens';

interface SliderProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange(value: number): void;
  onSlidingChange(isSliding: boolean): void;
}

/** The platform's slider, mirrored with the interface language. */
export function Slider({ label, value, range: { min, max, step }, onChange, onSlidingChange }: SliderProps) {
  const { palette, direction } = useTheme();
  // On phones `inverted` mirrors the whole slider. In the browser it mirrors only the touches, not the track.
  const trackDirection = Platform.OS === 'web' ? direction : 'ltr';
  return (
    <DirectionView direction={trackDirection}>
      <PlatformSlider
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        inverted={direction === 'rtl'}
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={value}
        tapToSeek
        onValueChange={onChange}
        onSlidingStart={() => onSlidingChange(true)}
        onSlidingComplete={() => onSlidingChange(false)}
        minimumTrackTintColor={palette.action}
        maximumTrackTintColor={palette.strongTint}
        thumbTintColor={palette.action}
        style={styles.slider}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
