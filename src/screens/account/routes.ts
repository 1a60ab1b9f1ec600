import type { RouteDefinitions } from '../routeTypes';

export type AccountRouteParams = { Account: undefined };

export const accountRoutes: Partial<RouteDefinitions<AccountRouteParams>> = {};
