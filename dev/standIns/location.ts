import type { DeviceLocation } from '../../src/services/location';

export const location: DeviceLocation = {};
