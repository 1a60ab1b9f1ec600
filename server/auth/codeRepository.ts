import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { CODE_LENGTH, CODE_LIFETIME_MS } from '../../src/domain/account/credentials';
import type { Database } from '../database/schema';
import type { Clock } from '../services';

const MAX_ATTEMPT_COUNT = 5;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

/** A fast hash of six digits could be reversed within the code's lifetime. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, HASH_BYTES);
}

export class CodeRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Invalidates the previous code of `email`. */
  async createCode(email: string): Promise<string> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const salt = randomBytes(SALT_BYTES);
    const row = {
      email,
      salt,
      codeHash: await hashCode(code, salt),
      attemptCount: 0,
      expiresAt: new Date(this.clock.now() + CODE_LIFETIME_MS),
    };
    await this.database
      .insertInto('signInCodes')
      .values(row)
      .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
      .execute();
    return code;
  }

  /** Returns true for at most one call per code. */
  async consumeCode(email: string, code: string): Promise<boolean> {
    // The attempt is counted before the comparison, so concurrent attempts cannot exceed the limit.
    const attempt = await this.database
      .updateTable('signInCodes')
      .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
      .where('email', '=', email)
      .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
      .where('expiresAt', '>', new Date(this.clock.now()))
      .returning('salt')
      .executeTakeFirst();
    if (!attempt) return false;

    const { numDeletedRows } = await this.database
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('codeHash', '=', await hashCode(code, attempt.salt))
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.database
      .deleteFrom('signInCodes')
      .where('expiresAt', '<=', new Date(this.clock.now()))
      .execute();
  }
}
