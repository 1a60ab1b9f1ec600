import type { RouteDefinitions } from '../routeTypes';

export type PrayerRouteParams = {
  Onboarding: undefined;
  PrayerSettings: undefined;
  RegionPicker: undefined;
  MonthTimes: undefined;
};

export const prayerRoutes: Partial<RouteDefinitions<PrayerRouteParams>> = {};
