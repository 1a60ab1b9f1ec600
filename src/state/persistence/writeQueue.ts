import type { KeyValueStorage } from '../../services/types';

const RETRY_DELAY_MS = 1000;

export interface WriteQueue {
  /** Replaces any pending value of `key` and moves it to the end of the queue. */
  enqueue(key: string, value: string): void;
  /** Resolves when the queue is empty. */
  flush(): Promise<void>;
}

/** Writes in order, one value at a time, starting synchronously when idle. Retries until a write succeeds. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onStatusChange: (isFailing: boolean) => void,
): WriteQueue {
  const pendingValues = new Map<string, string>();
  let isDraining = false;
  let isFailing = false;
  let drained = Promise.resolve();

  function setFailing(nextIsFailing: boolean): void {
    if (isFailing === nextIsFailing) return;
    isFailing = nextIsFailing;
    onStatusChange(isFailing);
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    for (let [entry] = pendingValues; entry; [entry] = pendingValues) {
      const [key, value] = entry;
      try {
        await storage.setItem(key, value);
        if (pendingValues.get(key) === value) pendingValues.delete(key);
      } catch {
        setFailing(true);
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
    isDraining = false;
    setFailing(false);
  }

  return {
    enqueue(key, value) {
      pendingValues.delete(key);
      pendingValues.set(key, value);
      if (!isDraining) drained = drainQueue();
    },
    flush: () => drained,
  };
}
