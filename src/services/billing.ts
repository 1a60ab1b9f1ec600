import type { Entitlement } from '../domain/entitlement';

/** The app store's billing. Each call rejects when the store refuses or is unreachable. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
