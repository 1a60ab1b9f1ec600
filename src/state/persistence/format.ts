/** Stored in every value. Raise it, and migrate in the decoders, when the shape of stored data changes. */
export const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'vird/';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function assertFormatVersion(version: unknown): void {
  if (version !== FORMAT_VERSION) {
    throw new Error(`Unsupported format version ${String(version)}, expected ${FORMAT_VERSION}`);
  }
}
