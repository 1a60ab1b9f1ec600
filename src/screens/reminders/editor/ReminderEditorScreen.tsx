import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_KINDS, type ReminderFields } from '../../../domain/notifications/records';
import { createReminderDraft } from '../../../domain/notifications/reminderRules';
import { useServices } from '../../../services/context';
import { createUuid } from '../../../services/ids';
import { useAppStore } from '../../../state/hooks';
import { reminders } from '../../../state/notifications/records';
import type { ScreenProps } from '../../routes';
import { parseLinkId } from '../../routeTypes';
import { NotFoundScreen } from '../../shared/NotFoundScreen';
import { ReminderForm } from './ReminderForm';

export function ReminderEditorScreen({ route: { params } }: ScreenProps<'ReminderEditor'>) {
  const { id, kind = 'reminder' } = params ?? {};
  return <ReminderEditor key={id ?? kind} id={id} kind={kind} />;
}

function ReminderEditor({ id, kind }: { id: string | undefined; kind: string }) {
  const { t } = useTranslation('notifications');
  const { device } = useServices();
  const store = useAppStore();
  // Read once, so that neither sync nor a deletion replaces the form while it is open.
  const [initialFields] = useState((): ReminderFields | undefined => {
    if (id !== undefined) return reminders.selectById(store.getState(), parseLinkId(id));
    const validKind = REMINDER_KINDS.find((candidate) => candidate === parseLinkId(kind));
    return validKind && createReminderDraft(createUuid(device), validKind);
  });
  if (!initialFields) return <NotFoundScreen message={id && t('editor.missingMessage')} />;
  return <ReminderForm initialFields={initialFields} isNew={id === undefined} />;
}
