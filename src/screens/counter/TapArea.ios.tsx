import { type ComponentProps, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  type NativeTouchEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { createTouchTracker, type PadTouch } from '../../domain/counter/touches';
import { useColumnWidth } from '../../ui/windowLayout';
import type { TapArea as DefaultTapArea } from './TapArea';

/**
 * Uses React Native's touch events. On iOS a manual gesture stays in the Possible state until a worklet ends it,
 * and a recogniser left in that state stops every button in the app from receiving touches.
 */
export function TapArea({ scrollAreaHeight = 0, onCount, children }: ComponentProps<typeof DefaultTapArea>) {
  const windowWidth = useWindowDimensions().width;
  const width = useColumnWidth();
  const [tracker] = useState(createTouchTracker);
  const areaRef = useRef<View>(null);
  const areaTop = useRef(0);
  const startTimestamps = useRef(new Map<string, number>());

  // `locationX` and `locationY` are relative to the touched child, not to this view.
  function toPadTouch({ identifier, pageX, pageY }: NativeTouchEvent): PadTouch {
    return { id: Number(identifier), x: pageX - (windowWidth - width) / 2, y: pageY - areaTop.current };
  }

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    for (const touch of nativeEvent.changedTouches) {
      // Fingers that land together on different children are all listed in each child's event.
      if (startTimestamps.current.get(touch.identifier) === touch.timestamp) continue;
      startTimestamps.current.set(touch.identifier, touch.timestamp);
      if (tracker.handleDown(toPadTouch(touch), { width, scrollAreaHeight })) onCount();
    }
  }

  function handleTouchEnd({ nativeEvent }: GestureResponderEvent): void {
    for (const touch of nativeEvent.changedTouches) if (tracker.handleUp(toPadTouch(touch))) onCount();
  }

  function handleTouchCancel({ nativeEvent }: GestureResponderEvent): void {
    for (const touch of nativeEvent.changedTouches) tracker.handleCancel(toPadTouch(touch));
  }

  return (
    <View
      ref={areaRef}
      testID="counter-pad"
      collapsable={false}
      style={styles.area}
      onLayout={() => areaRef.current?.measureInWindow((_left, top) => (areaTop.current = top))}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={handleTouchCancel}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
