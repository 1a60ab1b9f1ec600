import { getForegroundPermissionsAsync, type LocationHeadingObject, watchHeadingAsync } from 'expo-location';
import type { HeadingAccuracy, HeadingResult } from '../location';
import type { Unsubscribe } from '../types';

/** Android reports a missing magnetometer only by sending no readings. */
const FIRST_READING_TIMEOUT_MS = 4000;
const UNKNOWN_TRUE_HEADING = -1;
const ACCURACY_BY_LEVEL: Record<number, HeadingAccuracy> = { 2: 'medium', 3: 'high' };

function toHeadingResult({ trueHeading, accuracy }: LocationHeadingObject): HeadingResult {
  if (trueHeading === UNKNOWN_TRUE_HEADING) return { ok: false, failure: 'noPosition' };
  // On Android a western declination makes headings just west of north negative.
  return { ok: true, trueHeading: (trueHeading + 360) % 360, accuracy: ACCURACY_BY_LEVEL[accuracy] ?? 'low' };
}

export function subscribeToHeading(listener: (result: HeadingResult) => void): Unsubscribe {
  let isSubscribed = true;
  const timeout = setTimeout(reportNoSensor, FIRST_READING_TIMEOUT_MS);

  function reportResult(result: HeadingResult): void {
    clearTimeout(timeout);
    if (isSubscribed) listener(result);
  }

  function reportNoSensor(): void {
    reportResult({ ok: false, failure: 'noSensor' });
  }

  async function startWatching() {
    try {
      const { granted } = await getForegroundPermissionsAsync();
      if (granted) {
        return await watchHeadingAsync((heading) => reportResult(toHeadingResult(heading)), reportNoSensor);
      }
      reportResult({ ok: false, failure: 'denied' });
    } catch {
      reportNoSensor();
    }
    return null;
  }

  const pendingSubscription = startWatching();
  return () => {
    isSubscribed = false;
    clearTimeout(timeout);
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}
