import type { LimitedRecordKind } from '../../domain/entitlement';
import type { RouteDefinitions } from '../routeTypes';
import { PaywallScreen } from './PaywallScreen';
import { StatisticsScreen } from './statistics/StatisticsScreen';

export type SubscriptionRouteParams = {
  /** `limit` is the free tier's limit that the user reached. */
  Paywall: { limit?: LimitedRecordKind } | undefined;
  Statistics: undefined;
};

export const subscriptionRoutes: RouteDefinitions<SubscriptionRouteParams> = {
  Paywall: {
    getComponent: () => PaywallScreen,
    link: 'plus',
    options: { presentation: 'transparentModal', cardOverlayEnabled: false, gestureEnabled: false },
  },
  Statistics: { getComponent: () => StatisticsScreen, link: 'statistics' },
};
