import type { RouteDefinitions } from '../routeTypes';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRouteParams = { Settings: undefined };

export const settingsRoutes: RouteDefinitions<SettingsRouteParams> = {
  Settings: { getComponent: () => SettingsScreen, link: 'settings' },
};
