import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { getGuidance, type Guidance, unwrapHeading } from '../../../domain/qibla/compass';
import { useServices } from '../../../services/context';
import type { HeadingFailure, HeadingResult } from '../../../services/location';
import type { Unsubscribe } from '../../../services/types';
import { useTheme } from '../../../ui/theme/context';

const SMOOTHING_MS = 180;

/**
 * Follows the heading while the screen is visible. The angle goes to an Animated value, so a reading
 * causes a render only when it changes the guidance.
 */
export function useCompass(bearing: number) {
  const { location, lifecycle, feedback } = useServices();
  const { isMotionReduced } = useTheme();
  const [animatedHeading] = useState(() => new Animated.Value(0));
  const [guidance, setGuidance] = useState<Guidance | null>(null);
  const [failure, setFailure] = useState<HeadingFailure | null>(null);
  const [needsCalibration, setNeedsCalibration] = useState(false);

  useFocusEffect(
    useCallback(() => {
      let unwrappedHeading: number | null = null;
      let wasAligned = false;
      let unsubscribeFromHeading: Unsubscribe | undefined;

      function rotateDial(heading: number): void {
        const isFirstReading = unwrappedHeading === null;
        unwrappedHeading = unwrapHeading(unwrappedHeading ?? 0, heading);
        if (isFirstReading || isMotionReduced) {
          animatedHeading.setValue(unwrappedHeading);
          return;
        }
        Animated.timing(animatedHeading, {
          toValue: unwrappedHeading,
          duration: SMOOTHING_MS,
          easing: Easing.out(Easing.quad),
          useNativeDriver: true,
        }).start();
      }

      function handleResult(result: HeadingResult): void {
        const nextGuidance = result.ok ? getGuidance(result.trueHeading, bearing, wasAligned) : null;
        const isAligned = nextGuidance === 'aligned';
        if (isAligned && !wasAligned) feedback.vibrate('lap');
        wasAligned = isAligned;
        // Without a heading the dial is a map with north at the top.
        rotateDial(result.ok ? result.trueHeading : 0);
        setGuidance(nextGuidance);
        setFailure(result.ok ? null : result.failure);
        setNeedsCalibration(result.ok && result.accuracy === 'low');
      }

      function setSubscribed(isSubscribed: boolean): void {
        unsubscribeFromHeading?.();
        unsubscribeFromHeading = isSubscribed ? location.subscribeToHeading(handleResult) : undefined;
      }

      setSubscribed(lifecycle.isForeground());
      const unsubscribeFromLifecycle = lifecycle.subscribe(setSubscribed);
      return () => {
        unsubscribeFromLifecycle();
        setSubscribed(false);
      };
    }, [animatedHeading, bearing, feedback, isMotionReduced, lifecycle, location]),
  );

  return { animatedHeading, guidance, failure, needsCalibration };
}
