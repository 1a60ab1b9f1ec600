import type { LimitedRecordKind } from '../../domain/entitlement';
import type { RouteDefinitions } from '../routeTypes';

export type SubscriptionRouteParams = {
  Paywall: { limit?: LimitedRecordKind } | undefined;
  Statistics: undefined;
};

export const subscriptionRoutes: Partial<RouteDefinitions<SubscriptionRouteParams>> = {};
