import type { Unsubscribe, VolumeKeys } from './types';

/** Shares one platform capture between subscribers, so that a playing adhan takes the keys from the counter. */
export function createVolumeKeys(startCapture: (onPress: () => void) => Unsubscribe): VolumeKeys {
  let subscribers: (() => void)[] = [];
  let stopCapture: Unsubscribe | undefined;
  return {
    subscribe(onPress) {
      subscribers.push(onPress);
      stopCapture ??= startCapture(() => subscribers.at(-1)?.());
      return () => {
        subscribers = subscribers.filter((subscriber) => subscriber !== onPress);
        if (subscribers.length > 0) return;
        stopCapture?.();
        stopCapture = undefined;
      };
    },
  };
}
