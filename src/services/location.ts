export type DeviceLocation = object;
