import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../domain/dates';
import type { Reminder } from '../../domain/notifications/records';
import { createRoutineSequence, getRoutinePath } from '../../domain/notifications/reminderRules';
import { useServices } from '../../services/context';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { reminders } from '../../state/notifications/records';
import { selectRoutineProgress } from '../../state/notifications/routineProgress';
import { SequenceCounter } from '../counter/SequenceCounter';
import type { ScreenProps } from '../routes';
import { parseLinkId } from '../routeTypes';
import { NotFoundScreen } from '../shared/NotFoundScreen';

export function RoutineScreen({ route: { params } }: ScreenProps<'Routine'>) {
  const { t } = useTranslation('notifications');
  const routine = useAppSelector((state) => reminders.selectById(state, parseLinkId(params.id)));
  if (routine?.kind !== 'routine' || routine.steps.length === 0) {
    return <NotFoundScreen title={t('routine.missingTitle')} message={t('routine.missingMessage')} />;
  }
  return <RoutineCounter key={routine.id} routine={routine} routeParams={params} />;
}

/**
 * The date is chosen when the screen opens, on a return to the foreground, and when a new link replaces
 * `routeParams`. Midnight therefore never resets a routine that is being counted.
 */
function useRoutineDate(routine: Reminder, routeParams: object): IsoDate {
  const { clock, lifecycle } = useServices();
  const store = useAppStore();
  const [date, setDate] = useState(() => selectRoutineProgress(store.getState(), routine, clock.now()).date);
  useEffect(() => {
    const updateDate = () => setDate(selectRoutineProgress(store.getState(), routine, clock.now()).date);
    updateDate();
    return lifecycle.subscribe((isForeground) => isForeground && updateDate());
  }, [store, clock, lifecycle, routine, routeParams]);
  return date;
}

function RoutineCounter({ routine, routeParams }: { routine: Reminder; routeParams: object }) {
  const date = useRoutineDate(routine, routeParams);
  const sequence = useMemo(() => createRoutineSequence(routine, date), [routine, date]);
  return (
    <SequenceCounter title={routine.title} sequence={sequence} resumePath={getRoutinePath(routine.id)} />
  );
}
