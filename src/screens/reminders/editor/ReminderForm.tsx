import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { MAX_REMINDER_TITLE_LENGTH, type ReminderFields } from '../../../domain/notifications/records';
import { validateReminder } from '../../../domain/notifications/reminderRules';
import { getNextOccurrence } from '../../../domain/notifications/schedule';
import { cleanText } from '../../../domain/text/normalize';
import { useAppDispatch } from '../../../state/hooks';
import { requestNotificationPermission } from '../../../state/notifications/permission';
import { reminders } from '../../../state/notifications/records';
import { selectReminderCount } from '../../../state/notifications/selectors';
import { Button } from '../../../ui/Button';
import { Card, ListCard } from '../../../ui/Card';
import { ScrollContent } from '../../../ui/ScrollContent';
import { StackScreen } from '../../../ui/StackScreen';
import { SwitchRow } from '../../../ui/Switch';
import { TextField } from '../../../ui/TextField';
import { showToast } from '../../../ui/toast';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { useRecordLimit } from '../../shared/useRecordLimit';
import { useUndoToast } from '../../shared/useUndoToast';
import { useScheduleClock } from '../useScheduleClock';
import { DaysField } from './DaysField';
import { ItemField } from './ItemField';
import { StepsField } from './StepsField';
import { TimeField } from './TimeField';

export function ReminderForm({ initialFields, isNew }: { initialFields: ReminderFields; isNew: boolean }) {
  const { t } = useTranslation(['notifications', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dispatchWithUndo = useUndoToast();
  const addWithinLimit = useRecordLimit('reminders', selectReminderCount);
  const { now, timeZone, formatTimeLeft } = useScheduleClock();
  const scrollView = useRef<ScrollView>(null);
  const [draft, setDraft] = useState(initialFields);
  const [wasSubmitted, setSubmitted] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(
    JSON.stringify(draft) !== JSON.stringify(initialFields),
  );
  const { kind } = draft;
  const errors = wasSubmitted ? validateReminder(draft) : [];
  const titleError = errors.find((error) => error === 'titleMissing' || error === 'titleTooLong');

  function updateDraft(changes: Partial<ReminderFields>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function confirmSchedule(): Promise<void> {
    if (!draft.enabled) return showToast(t('editor.savedDisabled'));
    const isPermitted = await dispatch(requestNotificationPermission());
    const duration = formatTimeLeft(getNextOccurrence(draft, timeZone, now));
    showToast(isPermitted ? t('editor.saved', { duration }) : t('editor.savedBlocked'));
  }

  function saveDraft(): void {
    dispatch(reminders.saveRecord({ ...draft, title: cleanText(draft.title) }));
    closeForm();
    confirmSchedule().catch(console.warn);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    setSubmitted(true);
    const [firstError] = validateReminder(draft);
    if (firstError === 'stepsMissing') scrollView.current?.scrollToEnd();
    else if (firstError) scrollView.current?.scrollTo({ y: 0 });
    else if (isNew) addWithinLimit(saveDraft);
    else saveDraft();
  }

  function deleteReminder(): void {
    dispatchWithUndo(reminders.deleteRecord(draft.id), t(`editor.deleted.${kind}`));
    closeForm();
  }

  return (
    <StackScreen
      title={t(isNew ? `editor.newTitle.${kind}` : `editor.editTitle.${kind}`)}
      actions={
        !isNew && (
          <Button iconOnly icon="trash-can-outline" label={t('common:delete')} onPress={deleteReminder} />
        )
      }
      footer={<Button label={t('common:save')} onPress={submitForm} />}
    >
      <ScrollContent ref={scrollView}>
        <TimeField reminder={draft} onChange={(time) => updateDraft({ time })} />
        <Card>
          <TextField
            label={t('editor.titleField')}
            placeholder={t(`editor.titleExample.${kind}`)}
            enterKeyHint="done"
            value={draft.title}
            error={titleError && t(`editor.errors.${titleError}`, { max: MAX_REMINDER_TITLE_LENGTH })}
            onChangeText={(title) => updateDraft({ title })}
          />
          <DaysField
            days={draft.days}
            hasError={errors.includes('daysMissing')}
            onChange={(days) => updateDraft({ days })}
          />
        </Card>
        {kind === 'routine' ? (
          <StepsField
            steps={draft.steps}
            hasError={errors.includes('stepsMissing')}
            onUpdate={(updateSteps) =>
              setDraft((current) => ({ ...current, steps: updateSteps(current.steps) }))
            }
          />
        ) : (
          <ItemField
            item={draft.item}
            onSelect={(item, itemTitle) => updateDraft({ item, title: draft.title || itemTitle })}
            onClear={() => updateDraft({ item: null })}
          />
        )}
        <ListCard>
          <SwitchRow
            icon="bell-outline"
            title={t('editor.enabledField')}
            value={draft.enabled}
            onChange={(enabled) => updateDraft({ enabled })}
          />
        </ListCard>
      </ScrollContent>
      {discardDialog}
    </StackScreen>
  );
}
