import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../src/services/types';

const DEV_KEY_PREFIX = 'vird-dev/';

/** One piece of a stand-in's state. The panel and the browser tests read and set it. */
export interface DevValue<T> {
  get(): T;
  set(value: T): void;
  subscribe(listener: () => void): Unsubscribe;
  /** If given, the panel shows the value as a choice among these. */
  choices?: readonly T[];
}

declare global {
  var virdDev: Record<string, DevValue<unknown>>;
}

globalThis.virdDev = {};

/** A value survives a reload, as the phone's state survives a restart, unless it is `transient`. */
export function createDevValue<T>(
  name: string,
  initialValue: T,
  { choices, transient }: { choices?: readonly T[]; transient?: boolean } = {},
): DevValue<T> {
  const storedJson = localStorage.getItem(DEV_KEY_PREFIX + name);
  let currentValue: T = storedJson === null ? initialValue : JSON.parse(storedJson);
  const listeners = new Set<() => void>();
  const devValue: DevValue<T> = {
    choices,
    get: () => currentValue,
    set(value) {
      currentValue = value;
      if (!transient) localStorage.setItem(DEV_KEY_PREFIX + name, JSON.stringify(value));
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  globalThis.virdDev[name] = devValue;
  return devValue;
}

export function useDevValue<T>(devValue: DevValue<T>): T {
  return useSyncExternalStore(devValue.subscribe, devValue.get);
}
