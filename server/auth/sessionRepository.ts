import { randomBytes } from 'node:crypto';

import type { Session } from '../../src/domain/account/types';
import { MS_PER_DAY } from '../../src/domain/dates';
import type { Database } from '../database/schema';
import type { Clock } from '../services';
import { hashSha256 } from './hash';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_MS = 365 * MS_PER_DAY;

export interface ActiveSession {
  id: number;
  accountId: string;
}

export class SessionRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Creates the account of `email` too, if it does not exist. */
  createSession(email: string): Promise<Session> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    return this.database.transaction().execute(async (transaction) => {
      const account = await transaction
        .insertInto('accounts')
        .values({ email })
        // Unlike DO NOTHING, DO UPDATE returns the existing row.
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning(['id', 'email'])
        .executeTakeFirstOrThrow();
      await transaction
        .insertInto('sessions')
        .values({
          accountId: account.id,
          tokenHash: hashSha256(token),
          lastUsedAt: new Date(this.clock.now()),
        })
        .execute();
      return { token, account };
    });
  }

  /** Restarts the session's idle timeout, with at most one write a day. */
  async resumeSession(token: string): Promise<ActiveSession | undefined> {
    const now = this.clock.now();
    const session = await this.database
      .selectFrom('sessions')
      .select(['id', 'accountId', 'lastUsedAt'])
      .where('tokenHash', '=', hashSha256(token))
      .where('lastUsedAt', '>', new Date(now - IDLE_TIMEOUT_MS))
      .executeTakeFirst();
    if (session && now - session.lastUsedAt.getTime() > MS_PER_DAY) {
      await this.database
        .updateTable('sessions')
        .set({ lastUsedAt: new Date(now) })
        .where('id', '=', session.id)
        .execute();
    }
    return session;
  }

  async deleteSession(sessionId: number): Promise<void> {
    await this.database.deleteFrom('sessions').where('id', '=', sessionId).execute();
  }

  async deleteIdleSessions(): Promise<void> {
    const cutoff = new Date(this.clock.now() - IDLE_TIMEOUT_MS);
    await this.database.deleteFrom('sessions').where('lastUsedAt', '<=', cutoff).execute();
  }
}
