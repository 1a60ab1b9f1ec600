import { MS_PER_MINUTE } from '../../domain/dates';
import type { Services, Unsubscribe } from '../../services/types';

/** Calls `onMinute` with the timestamp of each minute that starts while the app is in the foreground. */
export function subscribeToMinutes(
  { clock, lifecycle }: Services,
  onMinute: (timestamp: number) => void,
): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeout);
    if (!lifecycle.isForeground()) return;
    timeout = setTimeout(handleTimeout, MS_PER_MINUTE - (clock.now() % MS_PER_MINUTE));
  }

  function handleTimeout(): void {
    // Rounded, because a timeout can fire a few milliseconds early.
    onMinute(Math.round(clock.now() / MS_PER_MINUTE) * MS_PER_MINUTE);
    restartTimeout();
  }

  restartTimeout();
  const unsubscribe = lifecycle.subscribe(restartTimeout);
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}
