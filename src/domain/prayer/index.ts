export { getDefaultAsr, getDefaultMethod } from './defaults';
export { getTimes } from './getTimes';
export * from './timeline';
export { isTimeZoneSupported, toTimestamp, toZonedDate, toZonedTime } from './timeZone';
export * from './types';
export * from './windows';
