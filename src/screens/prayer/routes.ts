import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { parseLinkInteger, type RouteDefinitions } from '../routeTypes';
import { DistrictPickerScreen } from './DistrictPickerScreen';
import { MonthTimesScreen } from './MonthTimesScreen';
import { PrayerSettingsScreen } from './PrayerSettingsScreen';
import { RegionPickerScreen } from './RegionPickerScreen';

export type PrayerRouteParams = {
  /** `step` is language, theme, location or notifications. */
  Onboarding: { step?: string } | undefined;
  PrayerSettings: undefined;
  /** `failure` is the PositionFailure that led here. */
  RegionPicker: { failure?: string } | undefined;
  /** `province` is the licence plate code. */
  DistrictPicker: { province: number };
  MonthTimes: undefined;
};

export const prayerRoutes: RouteDefinitions<PrayerRouteParams> = {
  Onboarding: { getComponent: () => OnboardingScreen, link: 'onboarding/:step?' },
  PrayerSettings: { getComponent: () => PrayerSettingsScreen, link: 'prayer-settings' },
  RegionPicker: { getComponent: () => RegionPickerScreen, link: 'region' },
  DistrictPicker: {
    getComponent: () => DistrictPickerScreen,
    link: { path: 'region/:province', parse: { province: parseLinkInteger } },
  },
  MonthTimes: { getComponent: () => MonthTimesScreen, link: 'times' },
};
