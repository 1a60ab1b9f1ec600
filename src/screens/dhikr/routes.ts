import type { RouteDefinitions } from '../routeTypes';
import { DhikrTotalsScreen } from './DhikrTotalsScreen';
import { GoalEditorScreen } from './GoalEditorScreen';
import { HistoryScreen } from './HistoryScreen';
import { NamedDhikrsScreen } from './NamedDhikrsScreen';

export type DhikrRouteParams = {
  History: undefined;
  /** Without `dhikrId`, the user chooses the dhikr first. `label` is a free dhikr's name. */
  GoalEditor: { dhikrId?: string; label?: string } | undefined;
  NamedDhikrs: undefined;
  /** `period` is today, week, month or all. */
  DhikrTotals: { period?: string } | undefined;
};

export const dhikrRoutes: RouteDefinitions<DhikrRouteParams> = {
  History: { getComponent: () => HistoryScreen, link: 'history' },
  GoalEditor: { getComponent: () => GoalEditorScreen, link: 'goal' },
  NamedDhikrs: { getComponent: () => NamedDhikrsScreen, link: 'named-dhikrs' },
  DhikrTotals: { getComponent: () => DhikrTotalsScreen, link: 'dhikr-totals' },
};
