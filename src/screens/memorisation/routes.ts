import type { RouteDefinitions } from '../routeTypes';

export type MemorisationRouteParams = {
  Memorisation: undefined; /** `ref` is a surah or juz number, a verse range such as `2:285-286`, or a dua id. */
  MemorisationAdd: { source: 'surah' | 'juz' | 'ashir' | 'dua'; ref: string } | undefined;
};

export const memorisationRoutes: Partial<RouteDefinitions<MemorisationRouteParams>> = {};
