import type { RouteDefinitions } from '../routeTypes';
import { HijriCalendarScreen } from './hijri/HijriCalendarScreen';
import { QadaScreen } from './qada/QadaScreen';
import { QadaSpanScreen } from './qada/QadaSpanScreen';
import { QiblaScreen } from './qibla/QiblaScreen';
import { RamadanScreen } from './ramadan/RamadanScreen';
import { KerahatScreen } from './voluntary/KerahatScreen';
import { VoluntaryPrayerScreen } from './voluntary/VoluntaryPrayerScreen';
import { VoluntaryPrayersScreen } from './voluntary/VoluntaryPrayersScreen';
import { WidgetsScreen } from './widgets/WidgetsScreen';

export type ToolRouteParams = {
  Qibla: undefined;
  Qada: undefined;
  QadaSpan: undefined;
  HijriCalendar: undefined;
  Ramadan: undefined;
  VoluntaryPrayers: undefined;
  VoluntaryPrayer: { id: string };
  Kerahat: undefined;
  Widgets: undefined;
};

export const toolRoutes: RouteDefinitions<ToolRouteParams> = {
  Qibla: { getComponent: () => QiblaScreen, link: 'qibla' },
  Qada: { getComponent: () => QadaScreen, link: 'qada' },
  QadaSpan: { getComponent: () => QadaSpanScreen, link: 'qada/span' },
  HijriCalendar: { getComponent: () => HijriCalendarScreen, link: 'hijri-calendar' },
  Ramadan: { getComponent: () => RamadanScreen, link: 'ramadan' },
  VoluntaryPrayers: { getComponent: () => VoluntaryPrayersScreen, link: 'voluntary-prayers' },
  VoluntaryPrayer: { getComponent: () => VoluntaryPrayerScreen, link: 'voluntary-prayers/:id' },
  Kerahat: { getComponent: () => KerahatScreen, link: 'kerahat' },
  Widgets: { getComponent: () => WidgetsScreen, link: 'widgets' },
};
