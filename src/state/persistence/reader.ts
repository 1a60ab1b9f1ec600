import type { KeyValueStorage } from '../../services/types';

const RETRY_DELAYS_MS = [100, 400];

/** Storage repeatedly returned a value that cannot be decoded. */
export class CorruptValueError extends Error {
  constructor(
    readonly key: string,
    cause: unknown,
  ) {
    super(`The stored value of key "${key}" cannot be decoded`, { cause });
  }
}

/** There is no timeout: treating a slow read as an empty one would overwrite saved data. */
export async function retryRead<T>(read: () => Promise<T>): Promise<T> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await read();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return read();
}

/** Reads a key that `getAllKeys` listed, so a missing value is an error too. `decode` throws on bad data. */
export function readValue<T>(
  storage: KeyValueStorage,
  key: string,
  decode: (json: unknown) => T,
): Promise<T> {
  return retryRead(async () => {
    const text = await storage.getItem(key);
    if (text === null) throw new Error(`Storage returned no value for the listed key "${key}"`);
    try {
      return decode(JSON.parse(text));
    } catch (cause) {
      throw new CorruptValueError(key, cause);
    }
  });
}

/** Moves a corrupt value to a key that is never written again. Only the user may choose this. */
export async function quarantineValue(storage: KeyValueStorage, key: string, now: number): Promise<void> {
  const text = await storage.getItem(key);
  if (text === null) return;
  await storage.setItem(`vird-quarantine/${now}/${key}`, text);
  await storage.removeItem(key);
}
