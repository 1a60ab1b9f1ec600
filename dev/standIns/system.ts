import { lifecycle as pageLifecycle } from '../../src/services/native/system';
import type { Clock, Device, Lifecycle } from '../../src/services/types';
import { createDevValue, useDevValue } from '../values';

export const clockOffsetMs = createDevValue('clockOffsetMs', 0);
const timeZone = createDevValue('timeZone', 'browser', {
  choices: ['browser', 'Europe/Istanbul', 'Europe/Berlin', 'Asia/Riyadh', 'America/New_York'],
});
const fontScale = createDevValue('fontScale', 1, { choices: [0.85, 1, 1.3, 2] });
const isForeground = createDevValue('isForeground', true, { choices: [true, false], transient: true });
const wakeLockCount = createDevValue('wakeLockCount', 0, { transient: true });

/** Setting it moves the clock while the app is in the background, as if the user came back at that time. */
export const reopenAt = createDevValue('reopenAt', 0, { transient: true });
reopenAt.subscribe(() => {
  isForeground.set(false);
  clockOffsetMs.set(reopenAt.get() - Date.now());
  isForeground.set(true);
});

export const clock: Clock = {
  now: () => Date.now() + clockOffsetMs.get(),
  getTimeZone: () =>
    timeZone.get() === 'browser' ? Intl.DateTimeFormat().resolvedOptions().timeZone : timeZone.get(),
};

export const lifecycle: Lifecycle = {
  isForeground: () => isForeground.get() && pageLifecycle.isForeground(),
  subscribe(listener) {
    const notifyListener = () => listener(lifecycle.isForeground());
    const unsubscribers = [isForeground.subscribe(notifyListener), pageLifecycle.subscribe(notifyListener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};

export const device: Device = {
  getLanguageCode: () => navigator.language.slice(0, 2),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  useFontScale: () => useDevValue(fontScale),
  keepAwake() {
    wakeLockCount.set(wakeLockCount.get() + 1);
    return () => wakeLockCount.set(wakeLockCount.get() - 1);
  },
};
