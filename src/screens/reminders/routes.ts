import type { RouteDefinitions } from '../routeTypes';

export type ReminderRouteParams = { Reminders: undefined; AdhanSettings: undefined; Routine: { id: string } };

export const reminderRoutes: Partial<RouteDefinitions<ReminderRouteParams>> = {};
