import type { Unsubscribe, VolumeKeyPurpose, VolumeKeys } from './types';

export type VolumeKeyCapture = (onPress: () => void, purpose: VolumeKeyPurpose) => Unsubscribe;

interface Subscriber {
  onPress(): void;
  purpose: VolumeKeyPurpose;
}

/** Shares one platform capture between subscribers, so that a playing adhan takes the keys from the counter. */
export function createVolumeKeys(startCapture: VolumeKeyCapture): VolumeKeys {
  let subscribers: Subscriber[] = [];
  let capture: { purpose: VolumeKeyPurpose; stop: Unsubscribe } | undefined;

  function findActiveSubscriber(): Subscriber | undefined {
    return subscribers.find(({ purpose }) => purpose === 'stopPlayback') ?? subscribers.at(-1);
  }

  function updateCapture(): void {
    const purpose = findActiveSubscriber()?.purpose;
    if (purpose === capture?.purpose) return;
    capture?.stop();
    capture = purpose && { purpose, stop: startCapture(() => findActiveSubscriber()?.onPress(), purpose) };
  }

  return {
    subscribe(onPress, purpose = 'count') {
      const subscriber = { onPress, purpose };
      subscribers.push(subscriber);
      updateCapture();
      return () => {
        subscribers = subscribers.filter((other) => other !== subscriber);
        updateCapture();
      };
    },
  };
}
