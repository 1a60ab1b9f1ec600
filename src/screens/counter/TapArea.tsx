import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { createTouchTracker } from '../../domain/counter/touches';
import { useColumnWidth } from '../../ui/windowLayout';

interface TapAreaProps {
  scrollAreaHeight?: number;
  onCount(): void;
  children: ReactNode;
}

/** Calls `onCount` once for every finger that lands. */
export function TapArea({ scrollAreaHeight = 0, onCount, children }: TapAreaProps) {
  const width = useColumnWidth();
  const [tracker] = useState(createTouchTracker);

  // Gesture.Tap drops a held finger and about half of two-thumb taps.
  const gesture = useMemo(
    () =>
      Gesture.Manual()
        .runOnJS(true)
        .onTouchesDown(({ changedTouches, pointerType }) => {
          // Enter on the count button is counted by that button.
          if (pointerType === PointerType.KEY) return;
          for (const touch of changedTouches)
            if (tracker.handleDown(touch, { width, scrollAreaHeight })) onCount();
        })
        .onTouchesUp(({ changedTouches }) => {
          for (const touch of changedTouches) if (tracker.handleUp(touch)) onCount();
        })
        .onTouchesCancelled(({ changedTouches }) => changedTouches.forEach(tracker.handleCancel)),
    [tracker, width, scrollAreaHeight, onCount],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="counter-pad" collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
