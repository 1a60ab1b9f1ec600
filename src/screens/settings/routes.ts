import type { RouteDefinitions } from '../routeTypes';

export type SettingsRouteParams = { Settings: undefined };

export const settingsRoutes: Partial<RouteDefinitions<SettingsRouteParams>> = {};
