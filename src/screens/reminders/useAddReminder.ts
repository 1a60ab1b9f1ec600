import { useNavigation } from '@react-navigation/native';
import type { ReminderKind } from '../../domain/notifications/records';
import { selectReminderCount } from '../../state/notifications/selectors';
import { useRecordLimit } from '../shared/useRecordLimit';

/** Opens an empty editor, or the paywall first if the free tier is full. */
export function useAddReminder() {
  const navigation = useNavigation();
  const addWithinLimit = useRecordLimit('reminders', selectReminderCount);
  return function addReminder(kind: ReminderKind): void {
    addWithinLimit(() => navigation.navigate('ReminderEditor', { kind }));
  };
}
