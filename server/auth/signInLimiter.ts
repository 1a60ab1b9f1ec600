import { normalizeIP } from '@fastify/rate-limit';

import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/dates';
import type { Database } from '../database/schema';
import { HttpError } from '../errors';
import { incrementCounters } from '../rateLimit/counters';
import type { Clock } from '../services';
import { hashSha256 } from './hash';

// The client limits are high because mobile carriers put many phones behind one address.
const LIMITS = {
  codesPerClient: { maxCount: 60, windowMs: MS_PER_HOUR },
  attemptsPerClient: { maxCount: 120, windowMs: MS_PER_HOUR },
  hourlyCodesPerEmail: { maxCount: 5, windowMs: MS_PER_HOUR },
  dailyCodesPerEmail: { maxCount: 10, windowMs: MS_PER_DAY },
};

/** Counts each request in PostgreSQL before it is served, so the limits are exact over all processes. */
export class SignInLimiter {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The order ensures that a request over one limit does not count towards the later ones. */
  async limitCodeRequest(clientAddress: string, email: string): Promise<void> {
    await this.enforceLimit('codesPerClient', normalizeIP(clientAddress));
    await this.enforceLimit('hourlyCodesPerEmail', email);
    await this.enforceLimit('dailyCodesPerEmail', email);
  }

  limitAttempt(clientAddress: string): Promise<void> {
    return this.enforceLimit('attemptsPerClient', normalizeIP(clientAddress));
  }

  private async enforceLimit(limitName: keyof typeof LIMITS, subject: string): Promise<void> {
    const { maxCount, windowMs } = LIMITS[limitName];
    const now = this.clock.now();
    const remainingMs = windowMs - (now % windowMs);
    const [counter] = await incrementCounters(this.database, [
      { key: `${limitName}:${hashSha256(subject)}`, expiresAt: new Date(now + remainingMs), requestCount: 1 },
    ]);
    if (counter && counter.requestCount <= maxCount) return;
    throw new HttpError(429, 'Too many sign-in requests', {
      'retry-after': String(Math.ceil(remainingMs / 1000)),
    });
  }
}
