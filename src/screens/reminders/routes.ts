import { COUNTER_SCREEN_OPTIONS } from '../counter/routes';
import type { RouteDefinitions } from '../routeTypes';
import { AdhanSettingsScreen } from './adhan/AdhanSettingsScreen';
import { ReminderEditorScreen } from './editor/ReminderEditorScreen';
import { RemindersScreen } from './list/RemindersScreen';
import { RoutineScreen } from './RoutineScreen';

export type ReminderRouteParams = {
  Reminders: undefined;
  /** `id` edits a record. Without it, `kind` (reminder or routine) says what to create. */
  ReminderEditor: { id?: string; kind?: string } | undefined;
  AdhanSettings: undefined;
  Routine: { id: string };
};

export const reminderRoutes: RouteDefinitions<ReminderRouteParams> = {
  Reminders: { getComponent: () => RemindersScreen, link: 'reminders' },
  ReminderEditor: { getComponent: () => ReminderEditorScreen, link: 'reminders/edit' },
  AdhanSettings: { getComponent: () => AdhanSettingsScreen, link: 'adhan' },
  Routine: { getComponent: () => RoutineScreen, link: 'routines/:id', options: COUNTER_SCREEN_OPTIONS },
};
