import type { ReminderFields } from '../../src/domain/notifications/records';
import { createReminderDraft } from '../../src/domain/notifications/reminderRules';

export function createReminder(index: number, fields: Partial<ReminderFields> = {}): ReminderFields {
  const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  return { ...createReminderDraft(id, 'reminder'), title: `Hatırlatma ${index}`, ...fields };
}

export const MONDAY_ROUTINE = createReminder(1000, {
  kind: 'routine',
  title: 'Sabah virdim',
  days: [1],
  time: '06:30',
  steps: [
    { dhikrId: 'surah:112', label: '', count: 3 },
    { dhikrId: 'dua:estagfirullah', label: '', count: 100 },
    { dhikrId: 'name:31', label: '', count: 129 },
  ],
});

export const FRIDAY_REMINDER = createReminder(1001, {
  title: 'Cuma okuması',
  days: [5],
  time: '10:00',
  item: { dhikrId: 'surah:18', label: '' },
});
