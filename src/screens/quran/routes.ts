import type { RouteDefinitions } from '../routeTypes';

export type QuranRouteParams = { Surah: { surah: number; ayah?: number } };

export const quranRoutes: Partial<RouteDefinitions<QuranRouteParams>> = {};
