import type { IsoDate } from '../src/domain/dates';
import type { Entitlement } from '../src/domain/entitlement';
import type { PrayerDay } from '../src/domain/prayer/types';

export interface Clock {
  now(): number;
}

export interface CalendarSource {
  /** The `source` of every row. A server reads and writes only the rows that have its source's label. */
  label: PrayerDay['source'];
  /** Unvalidated PrayerDay rows for at least the twelve months that begin with the month of `today`. */
  fetchCalendar(regionId: string, today: IsoDate): Promise<unknown[]>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface VerifiedPurchase {
  /** Unique over all stores, and the same for every receipt and renewal of one subscription. */
  purchaseId: string;
  entitlement: Entitlement;
}

export interface PurchaseVerifier {
  /** The purchase's current state, or null for an invalid receipt. Rejects if the store is unreachable. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** The dependencies that an entry point passes to `startServer`. */
export interface ServerServices {
  clock: Clock;
  calendarSource: CalendarSource;
  mailer: Mailer;
  /** Without it, the server grants no entitlement. */
  purchaseVerifier?: PurchaseVerifier;
}
