import { getRandomValues, randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, useWindowDimensions } from 'react-native';
import type { Clock, Device, Lifecycle } from '../types';

export const clock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state === 'active';
      if (state === 'inactive' || isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};

export const device: Device = {
  getLanguageCode: () => getLocales()[0].languageCode,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  useFontScale: () => useWindowDimensions().fontScale,
  keepAwake() {
    const tag = randomUUID();
    // Both calls reject on Android when the activity is gone, and the lock with it.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};
