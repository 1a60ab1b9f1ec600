import type { TimeName } from './types';

export function mapTimes<Value>(getValue: (name: TimeName) => Value): Record<TimeName, Value> {
  return {
    imsak: getValue('imsak'),
    sunrise: getValue('sunrise'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}
