import { toSignedAngle } from '../prayer/degrees';

// Hysteresis: the exit angle exceeds the entry angle, so that sensor noise cannot repeat the vibration.
const ALIGNMENT_ENTER_DEGREES = 3;
const ALIGNMENT_EXIT_DEGREES = 7;

/** Nearer than this, a region's coordinates are too coarse to give the user's own bearing. */
export const MIN_RELIABLE_DISTANCE_KM = 25;

export type Guidance = 'left' | 'right' | 'aligned';

/** The shorter way to turn from `heading` to `bearing`. */
export function getGuidance(heading: number, bearing: number, wasAligned: boolean): Guidance {
  const offset = toSignedAngle(bearing - heading);
  if (Math.abs(offset) <= (wasAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTER_DEGREES)) return 'aligned';
  return offset > 0 ? 'right' : 'left';
}

/** The angle equivalent to `heading` that is nearest to `previous`: after 359, a heading of 1 gives 361. */
export function unwrapHeading(previous: number, heading: number): number {
  return previous + toSignedAngle(heading - previous);
}
