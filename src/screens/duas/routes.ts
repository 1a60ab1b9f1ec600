import type { RouteDefinitions } from '../routeTypes';

export type DuaRouteParams = { Dua: { id: string }; Jawshan: undefined };

export const duaRoutes: Partial<RouteDefinitions<DuaRouteParams>> = {};
