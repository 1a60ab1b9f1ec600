export interface Entitlement {
  pro: boolean;
  /** Epoch milliseconds, or null if it does not expire. */
  expiresAt: number | null;
  source: string;
}

export const FREE_ENTITLEMENT: Entitlement = { pro: false, expiresAt: null, source: 'none' };

/** Reminders and routines share one limit. Only active memorisation records count. */
export const FREE_TIER_LIMITS = { goals: 5, reminders: 5, memorisation: 3 } as const;
export type LimitedRecordKind = keyof typeof FREE_TIER_LIMITS;

function getEndTimestamp({ pro, expiresAt }: Entitlement): number {
  return pro ? (expiresAt ?? Infinity) : -Infinity;
}

export function isSubscriber(entitlement: Entitlement, now: number): boolean {
  return now < getEndTimestamp(entitlement);
}

/** The entitlement that ends later, or `first` if they end together. */
export function getLongerEntitlement(first: Entitlement, second: Entitlement): Entitlement {
  return getEndTimestamp(second) > getEndTimestamp(first) ? second : first;
}

export function canAddRecord(
  kind: LimitedRecordKind,
  recordCount: number,
  entitlement: Entitlement,
  now: number,
): boolean {
  return recordCount < FREE_TIER_LIMITS[kind] || isSubscriber(entitlement, now);
}
