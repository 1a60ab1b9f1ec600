import type { RouteDefinitions } from '../routeTypes';

export type ToolRouteParams = {
  Qibla: undefined;
  Qada: undefined;
  HijriCalendar: undefined;
  Ramadan: undefined;
  VoluntaryPrayers: undefined;
};

export const toolRoutes: Partial<RouteDefinitions<ToolRouteParams>> = {};
