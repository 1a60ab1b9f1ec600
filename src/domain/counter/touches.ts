import { clamp } from '../numbers';

const EDGE_WIDTH = 24;
const MAX_EDGE_SLIDE = 32;
const MAX_SCROLL_AREA_SLIDE = 10;
const TREMOR_INTERVAL_MS = 250;
const IDLE_TIMEOUT_RANGE_MS = { min: 3000, max: 15_000 };

export interface PadTouch {
  id: number;
  x: number;
  y: number;
}

interface PadLayout {
  width: number;
  /** The height of the scrolling text at the top of the pad, or 0 if the text does not scroll. */
  scrollAreaHeight: number;
}

/**
 * Decides which touches count. A touch counts when it lands, except where it could be the start of a system
 * gesture or a scroll: there it counts when it lifts, if it has not moved far.
 */
export function createTouchTracker() {
  const deferredTouches = new Map<number, PadTouch & { maxVerticalSlide: number }>();
  return {
    handleDown(touch: PadTouch, { width, scrollAreaHeight }: PadLayout): boolean {
      const isAtEdge = touch.x < EDGE_WIDTH || touch.x > width - EDGE_WIDTH;
      const isInScrollArea = touch.y < scrollAreaHeight;
      deferredTouches.delete(touch.id);
      if (!isAtEdge && !isInScrollArea) return true;
      deferredTouches.set(touch.id, {
        ...touch,
        maxVerticalSlide: isInScrollArea ? MAX_SCROLL_AREA_SLIDE : MAX_EDGE_SLIDE,
      });
      return false;
    },
    handleUp(touch: PadTouch): boolean {
      const start = deferredTouches.get(touch.id);
      deferredTouches.delete(touch.id);
      return (
        start !== undefined &&
        Math.abs(touch.x - start.x) <= MAX_EDGE_SLIDE &&
        Math.abs(touch.y - start.y) <= start.maxVerticalSlide
      );
    },
    handleCancel(touch: PadTouch): void {
      deferredTouches.delete(touch.id);
    },
  };
}

export function isTremor(intervalMs: number): boolean {
  // A negative interval is a clock change, not a double touch.
  return intervalMs >= 0 && intervalMs < TREMOR_INTERVAL_MS;
}

/** The time without a touch after which the user has stopped, if the last two touches were `intervalMs` apart. */
export function getIdleTimeout(intervalMs: number): number {
  // A longer interval was a break rather than the user's pace.
  const paceMs = intervalMs < IDLE_TIMEOUT_RANGE_MS.max ? intervalMs : 0;
  return clamp(paceMs * 2, IDLE_TIMEOUT_RANGE_MS.min, IDLE_TIMEOUT_RANGE_MS.max);
}
