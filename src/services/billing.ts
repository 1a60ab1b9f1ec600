import type { Entitlement } from '../domain/entitlement';

export interface StoreEntitlement extends Entitlement {
  /** The store's opaque proof of purchase, which the server verifies. Null if nothing was purchased. */
  receipt: string | null;
}

/** `cancelled` means that the user closed the store's payment sheet. */
export type BillingFailure = 'cancelled' | 'refused' | 'unreachable';

export class BillingError extends Error {
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure) {
    super(`The billing request failed with reason=${reason}`);
    this.reason = reason;
  }
}

/** The app store's billing. A failed call rejects with a BillingError. */
export interface Billing {
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's payment sheet, which shows the price and the term. */
  purchase(): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
}
