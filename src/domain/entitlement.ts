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

export function isSubscriber(entitlement: Entitlement, now: number): boolean {
  return entitlement.pro && (entitlement.expiresAt === null || now < entitlement.expiresAt);
}

export function canAddRecord(
  kind: LimitedRecordKind,
  recordCount: number,
  entitlement: Entitlement,
  now: number,
): boolean {
  return recordCount < FREE_TIER_LIMITS[kind] || isSubscriber(entitlement, now);
}
