import rateLimit, { type FastifyRateLimitStore, type FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { MS_PER_MINUTE } from '../../src/domain/dates';
import type { Database } from '../database/schema';
import { schedulePeriodicTask } from '../periodicTask';
import type { Clock } from '../services';
import { CounterBuffer } from './counterBuffer';
import { deleteExpiredCounters } from './counters';

const FLUSH_INTERVAL_MS = 250;

type IncrementCallback = Parameters<FastifyRateLimitStore['incr']>[1];

function createStoreClass(buffer: CounterBuffer): FastifyRateLimitStoreCtor {
  return class PostgresStore implements FastifyRateLimitStore {
    incr(key: string, callback: IncrementCallback, windowMs: number): void {
      buffer.increment(key, windowMs).then((result) => callback(null, result), callback);
    }

    // A route with its own limit must set `groupId`, which the plugin appends to the key.
    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

/** Limits, by client address, every route that is registered afterwards. */
export async function registerRateLimit(
  app: FastifyInstance,
  database: Database,
  clock: Clock,
  requestsPerMinute: number,
): Promise<void> {
  const buffer = new CounterBuffer(database, clock);
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: MS_PER_MINUTE,
    store: createStoreClass(buffer),
    // Successful responses are publicly cacheable, so they carry no per-client headers.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  app.addHook('onClose', () => buffer.flush());
  schedulePeriodicTask(app, FLUSH_INTERVAL_MS, () => buffer.flush());
  schedulePeriodicTask(app, MS_PER_MINUTE, () => deleteExpiredCounters(database, clock.now()));
}
