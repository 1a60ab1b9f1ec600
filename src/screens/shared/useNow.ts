import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { type IsoDate, MS_PER_MINUTE, toLocalDate } from '../../domain/dates';
import { useServices } from '../../services/context';

/** The time, updated on each multiple of `intervalMs`. Stops while the screen is covered or in the background. */
export function useNow(intervalMs = MS_PER_MINUTE): number {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(clock.now);

  useFocusEffect(
    useCallback(() => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function updateNow(): void {
        clearTimeout(timeout);
        if (!lifecycle.isForeground()) return;
        const timestamp = clock.now();
        setNow(timestamp);
        timeout = setTimeout(updateNow, intervalMs - (timestamp % intervalMs));
      }
      updateNow();
      const unsubscribe = lifecycle.subscribe(updateNow);
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    }, [clock, lifecycle, intervalMs]),
  );

  return now;
}

/** The date in the device's time zone. */
export function useToday(): IsoDate {
  return toLocalDate(useNow());
}
