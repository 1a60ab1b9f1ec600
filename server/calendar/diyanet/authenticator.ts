import { z } from 'zod';

import { MS_PER_MINUTE } from '../../../src/domain/dates';
import type { Clock } from '../../services';
import type { DiyanetSettings } from '../../settings';
import { sendRequest } from './request';

const EXPIRY_MARGIN_MS = MS_PER_MINUTE;

const tokensSchema = z.object({ accessToken: z.string().regex(/^\S+$/), refreshToken: z.string().min(1) });
const claimsSchema = z.object({ exp: z.number() });

type Tokens = z.infer<typeof tokensSchema>;

/** Reported lifetimes differ, so the JWT's `exp` is used. A token without one is used until it gets a 401. */
function getExpiryTime(accessToken: string): number {
  const [, payload = ''] = accessToken.split('.');
  try {
    return claimsSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString())).exp * 1000;
  } catch {
    return Infinity;
  }
}

export class DiyanetAuthenticator {
  private tokens: Tokens | null = null;
  private activeRenewal: Promise<Tokens> | null = null;

  constructor(
    private readonly settings: DiyanetSettings,
    private readonly clock: Clock,
  ) {}

  async getAccessToken(): Promise<string> {
    if (!this.tokens || getExpiryTime(this.tokens.accessToken) - EXPIRY_MARGIN_MS <= this.clock.now()) {
      // A refresh token is valid once, so concurrent callers share one renewal.
      this.activeRenewal ??= this.renewTokens().finally(() => (this.activeRenewal = null));
      this.tokens = await this.activeRenewal;
    }
    return this.tokens.accessToken;
  }

  discardToken(accessToken: string): void {
    if (this.tokens?.accessToken === accessToken) this.tokens = null;
  }

  private renewTokens(): Promise<Tokens> {
    return this.tokens ? this.refreshTokens(this.tokens).catch(() => this.logIn()) : this.logIn();
  }

  private refreshTokens({ accessToken, refreshToken }: Tokens): Promise<Tokens> {
    const url = new URL(`/Auth/RefreshToken/${encodeURIComponent(refreshToken)}`, this.settings.baseUrl);
    return sendRequest({ operation: 'RefreshToken', url, accessToken, dataSchema: tokensSchema });
  }

  private logIn(): Promise<Tokens> {
    const { baseUrl, email, password } = this.settings;
    const url = new URL('/Auth/Login', baseUrl);
    return sendRequest({ operation: 'Login', url, body: { email, password }, dataSchema: tokensSchema });
  }
}
