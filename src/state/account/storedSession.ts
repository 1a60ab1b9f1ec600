import { AccountError, toAccountError } from '../../domain/account/errors';
import type { Session } from '../../domain/account/types';
import { type AccountClient, createAccountClient } from '../../services/accountClient';
import type { Services } from '../../services/types';
import type { AppThunk } from '../types';
import { selectSignedInAccount } from './account';

export const SESSION_KEY = 'vird.session';

async function readSession({ secureStorage }: Services): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeSession({ secureStorage }: Services, session: Session): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Rejects as `unauthorized` after a restore from a backup, which has the account but not its token. */
export function loadAccountClient(): AppThunk<Promise<AccountClient>> {
  return async (_dispatch, getState, { services }) => {
    const session = await readSession(services);
    if (!session || session.account.id !== selectSignedInAccount(getState())?.id) {
      throw new AccountError('unauthorized');
    }
    return createAccountClient(services.apiUrl, session.token);
  };
}

/** Resolves to false if the token may still be valid. */
export async function revokeToken({ apiUrl }: Services, token: string): Promise<boolean> {
  try {
    await createAccountClient(apiUrl, token).revokeSession();
    return true;
  } catch (error) {
    return toAccountError(error).reason === 'unauthorized';
  }
}

/**
 * Revokes a token that a guest's secure storage still holds: after an offline sign-out, or after a
 * reinstall, which the iOS keychain survives. On failure the token stays stored for the next attempt.
 */
export function revokeOrphanedSession(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    try {
      const session = await readSession(services);
      if (!session || selectSignedInAccount(getState())) return;
      const isRevoked = await revokeToken(services, session.token);
      // A sign-in during the request has replaced the stored session.
      if (isRevoked && !selectSignedInAccount(getState()))
        await services.secureStorage.removeItem(SESSION_KEY);
    } catch {
      // Secure storage is unreadable until the device's first unlock.
    }
  };
}
