import type { AxiosError } from 'axios';
import { AccountError, type AccountFailure } from '../domain/account/errors';
import { entitlementSchema, sessionSchema } from '../domain/account/schemas';
import type { Session } from '../domain/account/types';
import type { Entitlement } from '../domain/entitlement';
import type { Language } from '../domain/language';
import { type SyncRequest, type SyncResponse, syncResponseSchema } from '../domain/sync/schemas';
import { createHttpClient } from './http';

const FAILURES_BY_STATUS: Record<number, AccountFailure> = {
  401: 'unauthorized',
  403: 'wrongCode',
  409: 'purchaseConflict',
  422: 'purchaseRejected',
  429: 'rateLimited',
  501: 'purchaseRejected',
};

/** The AxiosError is discarded because it contains the token. */
function throwAccountError({ response }: AxiosError): never {
  if (!response) throw new AccountError('unreachable');
  const retryAfterSeconds = Number(response.headers['retry-after']) || 0;
  throw new AccountError(FAILURES_BY_STATUS[response.status] ?? 'unavailable', retryAfterSeconds);
}

/** Only `requestCode` and `createSession` work without `token`. */
export function createAccountClient(apiUrl: string, token?: string) {
  const http = createHttpClient(apiUrl);
  if (token) http.defaults.headers.common.Authorization = `Bearer ${token}`;
  http.interceptors.response.use(undefined, throwAccountError);

  return {
    async requestCode(email: string, language: Language): Promise<void> {
      await http.post('/auth/sign-in', { email, language });
    },
    async createSession(email: string, code: string): Promise<Session> {
      return sessionSchema.parse((await http.post('/auth/sign-in', { email, code })).data);
    },
    async revokeSession(): Promise<void> {
      // Without a body, axios can send a form content type, which the server refuses.
      await http.post('/auth/sign-out', {});
    },
    async deleteAccount(): Promise<void> {
      await http.delete('/account');
    },
    async syncPage(request: SyncRequest): Promise<SyncResponse> {
      return syncResponseSchema.parse((await http.post('/sync', request)).data);
    },
    async linkPurchase(receipt: string): Promise<Entitlement> {
      return entitlementSchema.parse((await http.post('/account/purchases', { receipt })).data);
    },
  };
}

export type AccountClient = ReturnType<typeof createAccountClient>;
