import { type DhikrRef, splitDhikrId } from '../../domain/counter/dhikrId';
import type { RouteDefinitions } from '../routeTypes';
import { CounterScreen } from './CounterScreen';
import { PrayerSequenceScreen } from './PrayerSequenceScreen';

export type CounterRouteParams = {
  /** Values are strings as typed in a link. For `free`, `refId` is the dhikr's optional name. */
  Counter: { refType: string; refId?: string; target?: string };
  /** `id` is tesbihat, morning or evening. `prayer` and `date` default to the current prayer's. */
  Sequence: { id: string; prayer?: string; date?: string };
};

/** A finger that slides from the edge must not close the counter. */
export const COUNTER_SCREEN_OPTIONS = { gestureEnabled: false };

export const counterRoutes: RouteDefinitions<CounterRouteParams> = {
  Counter: {
    getComponent: () => CounterScreen,
    link: 'counter/:refType/:refId?',
    options: COUNTER_SCREEN_OPTIONS,
  },
  Sequence: {
    getComponent: () => PrayerSequenceScreen,
    link: 'sequence/:id',
    options: COUNTER_SCREEN_OPTIONS,
  },
};

export function getCounterParams(
  { dhikrId, label }: DhikrRef,
  target?: number,
): CounterRouteParams['Counter'] {
  const { refType, refId } = splitDhikrId(dhikrId);
  const linkRefId = refType === 'free' ? label : refId;
  return {
    refType,
    ...(linkRefId !== '' && { refId: linkRefId }),
    ...(target !== undefined && { target: String(target) }),
  };
}
