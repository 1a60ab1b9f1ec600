import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { type AccountRouteParams, accountRoutes } from './account/routes';
import { type CounterRouteParams, counterRoutes } from './counter/routes';
import { type DhikrRouteParams, dhikrRoutes } from './dhikr/routes';
import { type DuaRouteParams, duaRoutes } from './duas/routes';
import { type MemorisationRouteParams, memorisationRoutes } from './memorisation/routes';
import { type PrayerRouteParams, prayerRoutes } from './prayer/routes';
import { type QuranRouteParams, quranRoutes } from './quran/routes';
import { type ReminderRouteParams, reminderRoutes } from './reminders/routes';
import { type SettingsRouteParams, settingsRoutes } from './settings/routes';
import { type SubscriptionRouteParams, subscriptionRoutes } from './subscription/routes';
import { type ToolRouteParams, toolRoutes } from './tools/routes';

export type TabParams = {
  /** `section` is hadith. */
  Home: { section?: string } | undefined;
  Quran: { q?: string } | undefined;
  /** `section` is counters, names or report. */
  Dhikr: { section?: string } | undefined;
  Duas: undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NotFound: undefined;
} & AccountRouteParams &
  CounterRouteParams &
  DhikrRouteParams &
  DuaRouteParams &
  MemorisationRouteParams &
  PrayerRouteParams &
  QuranRouteParams &
  ReminderRouteParams &
  SettingsRouteParams &
  SubscriptionRouteParams &
  ToolRouteParams;

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;
export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends StackParams {}
  }
}

/** Every screen that is pushed above the tabs. */
export const stackRoutes = {
  ...accountRoutes,
  ...counterRoutes,
  ...dhikrRoutes,
  ...duaRoutes,
  ...memorisationRoutes,
  ...prayerRoutes,
  ...quranRoutes,
  ...reminderRoutes,
  ...settingsRoutes,
  ...subscriptionRoutes,
  ...toolRoutes,
};
