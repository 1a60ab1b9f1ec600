import { clamp } from '../numbers';
import { PAGE_COUNT } from './mushaf';

const MOMENTUM_SECONDS = 0.15;
const TURN_WIDTH_FRACTION = 0.25;

interface Swipe {
  /** Points; positive is rightwards. */
  translationX: number;
  /** Points per second. */
  velocityX: number;
  width: number;
}

/** The mushaf is bound on the right, so a swipe to the right advances. A short, slow swipe keeps `page`. */
export function getPageAfterSwipe(page: number, { translationX, velocityX, width }: Swipe): number {
  const projectedX = translationX + velocityX * MOMENTUM_SECONDS;
  const isReversed = Math.sign(projectedX) !== Math.sign(translationX);
  if (isReversed || Math.abs(projectedX) < width * TURN_WIDTH_FRACTION) return page;
  return clamp(page + Math.sign(projectedX), 1, PAGE_COUNT);
}
