import { type ReactNode, useDeferredValue, useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isPageNumber } from '../../../domain/quran/mushaf';
import { getPageAfterSwipe } from '../../../domain/quran/pageTurn';
import { useTheme } from '../../../ui/theme/context';
import { useColumnWidth } from '../../../ui/windowLayout';

const TURN_DURATION_MS = 220;

interface SlideProps {
  page: number;
  isCurrent: boolean;
  /** The page in view, fractional during a turn. */
  position: SharedValue<number>;
  width: number;
  onRelease(translationX: number, velocityX: number): void;
  children: ReactNode;
}

function Slide({ page, isCurrent, position, width, onRelease, children }: SlideProps) {
  // Transforms ignore the layout direction, so the next page lies to the left in both languages.
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - page) * width }],
  }));
  const swipe = Gesture.Pan()
    .enabled(isCurrent)
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => position.set(page + translationX / width))
    .onEnd(({ translationX, velocityX }) => scheduleOnRN(onRelease, translationX, velocityX));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      <ScrollView tabIndex={isCurrent ? 0 : -1} contentContainerStyle={styles.content}>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} testID={isCurrent ? 'mushaf-page' : undefined} style={styles.content}>
            {children}
          </View>
        </GestureDetector>
      </ScrollView>
    </Animated.View>
  );
}

interface PageSwiperProps {
  page: number;
  onPageChange(page: number): void;
  renderPage(page: number): ReactNode;
}

/** Shows `page`, with its two neighbours ready beside it. */
export function PageSwiper({ page, onPageChange, renderPage }: PageSwiperProps) {
  const width = useColumnWidth();
  const duration = useTheme().isMotionReduced ? 0 : TURN_DURATION_MS;
  const position = useSharedValue(page);
  // Neighbours are laid out after the current page has been drawn.
  const deferredPage = useDeferredValue<number | null>(page, null);
  const preloadedPages = deferredPage === null ? [] : [deferredPage - 1, deferredPage, deferredPage + 1];
  const pages = [page - 1, page, page + 1].filter(
    (number) => isPageNumber(number) && (number === page || preloadedPages.includes(number)),
  );

  useLayoutEffect(() => {
    const isJump = Math.abs(position.get() - page) >= 2;
    position.set(isJump ? page : withTiming(page, { duration }));
  }, [position, page, duration]);

  function handleRelease(translationX: number, velocityX: number): void {
    const nextPage = getPageAfterSwipe(page, { translationX, velocityX, width });
    if (nextPage === page) position.set(withTiming(page, { duration }));
    else onPageChange(nextPage);
  }

  return (
    <View style={styles.viewport}>
      {pages.map((number) => (
        <Slide
          key={number}
          page={number}
          isCurrent={number === page}
          position={position}
          width={width}
          onRelease={handleRelease}
        >
          {renderPage(number)}
        </Slide>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' }, content: { flexGrow: 1 } });
