import type { Database } from '../database/schema';
import type { Clock } from '../services';
import { incrementCounters } from './counters';

interface BufferedCounter {
  key: string;
  expiresAt: number;
  /** The total over all processes at this process's last write. */
  storedCount: number;
  pendingCount: number;
}

/**
 * Counts requests in PostgreSQL without a query per request. A key's first request in a window is written
 * at once, to read the total of the other processes. Later ones are written in batches by `flush`.
 */
export class CounterBuffer {
  private readonly counters = new Map<string, BufferedCounter>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns the request count of the current window, and the milliseconds until that window ends. */
  async increment(key: string, windowMs: number): Promise<{ current: number; ttl: number }> {
    const now = this.clock.now();
    const ttl = windowMs - (now % windowMs);
    const expiresAt = now + ttl;

    const counter = this.counters.get(key);
    if (counter?.expiresAt === expiresAt) {
      counter.pendingCount += 1;
      return { current: counter.storedCount + counter.pendingCount, ttl };
    }

    const newCounter = { key, expiresAt, storedCount: 0, pendingCount: 1 };
    this.counters.set(key, newCounter);
    const [total] = await this.writeCounters([newCounter]);
    return { current: total?.requestCount ?? 1, ttl };
  }

  async flush(): Promise<void> {
    const now = this.clock.now();
    for (const [key, counter] of this.counters) {
      if (counter.expiresAt <= now) this.counters.delete(key);
    }
    const changedCounters = [...this.counters.values()].filter((counter) => counter.pendingCount > 0);
    if (changedCounters.length > 0) await this.writeCounters(changedCounters);
  }

  private async writeCounters(counters: BufferedCounter[]) {
    const increments = counters.map(({ key, expiresAt, pendingCount }) => ({
      key,
      expiresAt: new Date(expiresAt),
      requestCount: pendingCount,
    }));
    for (const counter of counters) {
      counter.storedCount += counter.pendingCount;
      counter.pendingCount = 0;
    }

    const totals = await incrementCounters(this.database, increments);
    for (const total of totals) {
      const counter = this.counters.get(total.key);
      if (counter?.expiresAt === total.expiresAt.getTime()) {
        counter.storedCount = Math.max(counter.storedCount, total.requestCount);
      }
    }
    return totals;
  }
}
