import type { RouteDefinitions } from '../routeTypes';

export type DhikrRouteParams = {
  History: undefined;
  GoalEditor: { dhikrId?: string; label?: string } | undefined;
};

export const dhikrRoutes: Partial<RouteDefinitions<DhikrRouteParams>> = {};
