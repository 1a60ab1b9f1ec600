export type AccountFailure =
  | 'unreachable'
  | 'unavailable'
  | 'unauthorized'
  | 'wrongCode'
  | 'rateLimited'
  | 'purchaseConflict'
  | 'purchaseRejected';

export class AccountError extends Error {
  readonly reason: AccountFailure;
  readonly retryAfterSeconds: number;

  constructor(reason: AccountFailure, retryAfterSeconds = 0) {
    super(`The account request failed with reason=${reason}`);
    this.reason = reason;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Any other error, such as a malformed response or a storage failure, maps to `unavailable`. */
export function toAccountError(error: unknown): AccountError {
  return error instanceof AccountError ? error : new AccountError('unavailable');
}
