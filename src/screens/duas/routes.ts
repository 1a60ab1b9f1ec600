import type { RouteDefinitions } from '../routeTypes';

export type DuaRouteParams = { Dua: { id: string }; Jawshan: undefined; Sources: undefined };

export const duaRoutes: Partial<RouteDefinitions<DuaRouteParams>> = {};
