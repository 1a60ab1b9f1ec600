import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { Reminder } from '../../domain/notifications/records';
import { formatWeekdays } from '../../i18n/scheduleFormat';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../state/hooks';
import { selectRoutineProgress } from '../../state/notifications/routineProgress';
import { selectRoutines } from '../../state/notifications/selectors';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/Progress';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { useColors } from '../../ui/theme/context';
import { useNow } from '../shared/useNow';
import { useAddReminder } from './useAddReminder';

/** The Zikir tab's routines with today's progress. A fragment, so the parent's gap spaces its parts. */
export function RoutinesSection() {
  const { t } = useTranslation('notifications');
  const routines = useAppSelector(selectRoutines);
  const now = useNow();
  const addReminder = useAddReminder();
  const addRoutine = () => addReminder('routine');
  return (
    <>
      <SectionHeader
        title={t('routine.sectionTitle')}
        action={
          routines.length > 0 && (
            <Button variant="plain" icon="plus" label={t('list.add.routine')} onPress={addRoutine} />
          )
        }
      />
      <ListCard>
        {routines.map((routine) => (
          <RoutineRow key={routine.id} routine={routine} now={now} />
        ))}
        {routines.length === 0 && (
          <Row
            icon="playlist-plus"
            title={t('list.add.routine')}
            subtitle={t('routine.invitation')}
            onPress={addRoutine}
          />
        )}
      </ListCard>
    </>
  );
}

function RoutineRow({ routine, now }: { routine: Reminder; now: number }) {
  const { t } = useTranslation('notifications');
  const { language, formatTime, joinDetails } = useFormat();
  const navigation = useNavigation();
  const colors = useColors();
  const { stepIndex } = useAppSelector((state) => selectRoutineProgress(state, routine, now), shallowEqual);
  const { id, title, steps, days, time, enabled } = routine;
  const isDone = stepIndex === steps.length;
  const details = joinDetails(
    t('routine.stepCount', { count: steps.length }),
    enabled && `${formatWeekdays(days, language)} ${formatTime(time)}`,
  );
  return (
    <Row
      title={title}
      subtitle={isDone ? t('routine.done') : details}
      leading={
        <ProgressRing fraction={stepIndex / steps.length}>
          <Icon name={isDone ? 'check' : 'play'} color={colors.action} />
        </ProgressRing>
      }
      control={
        <Button
          iconOnly
          icon="pencil-outline"
          label={joinDetails(t('editor.editTitle.routine'), title)}
          onPress={() => navigation.navigate('ReminderEditor', { id })}
        />
      }
      onPress={() => navigation.navigate('Routine', { id })}
    />
  );
}
