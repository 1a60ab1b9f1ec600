const LAP_LENGTH = 33;

export function getBeadCount(target: number): number {
  return Math.min(target, LAP_LENGTH);
}

/** A full ring stays full until the next count starts a new lap. */
export function getCountedBeadCount(count: number, beadCount: number): number {
  return count === 0 ? 0 : ((count - 1) % beadCount) + 1;
}

export type CountEvent = 'tap' | 'lap' | 'step' | 'target';

/** Past the target, each further multiple of it is a lap too. */
export function getCountEvent(count: number, target: number): CountEvent {
  if (count === target) return 'target';
  return count % LAP_LENGTH === 0 || count % target === 0 ? 'lap' : 'tap';
}
