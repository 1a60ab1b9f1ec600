import { v4 } from 'uuid';
import type { Device } from './types';

export function createUuid(device: Device): string {
  return v4({ random: device.getRandomBytes(16) });
}

/** 32 random bits, for ids that repeat in every stored tally and need only be unique within one account. */
export function createShortId(device: Device): string {
  return createUuid(device).slice(0, 8);
}
