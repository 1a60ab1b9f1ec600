import type { DeviceLocation } from '../location';

export const location: DeviceLocation = {};
