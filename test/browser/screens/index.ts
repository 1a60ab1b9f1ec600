import { counterScreens } from './counter';
import { dhikrScreens } from './dhikr';
import { quranScreens } from './quran';
import { duasScreens } from './duas';
import { prayerScreens } from './prayer';
import { remindersScreens } from './reminders';
import { memorisationScreens } from './memorisation';
import { subscriptionScreens } from './subscription';
import { accountScreens } from './account';
import { toolsScreens } from './tools';
import { settingsScreens } from './settings';

/**
 * Every screen and dialog: `{ name, path, seedData?, prepare? }`. `prepare({ page, app, t })` opens what a link
 * cannot; `t` translates into the language under test.
 */
export const SCREENS = [
  ...counterScreens,
  ...dhikrScreens,
  ...quranScreens,
  ...duasScreens,
  ...prayerScreens,
  ...remindersScreens,
  ...memorisationScreens,
  ...subscriptionScreens,
  ...accountScreens,
  ...toolsScreens,
  ...settingsScreens,
];
