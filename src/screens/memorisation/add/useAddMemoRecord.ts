import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type CustomFields, getMemoRecordId, type MemoTextRef } from '../../../domain/memorisation/record';
import { useAppDispatch } from '../../../state/hooks';
import { activateMemoRecord } from '../../../state/memorisation/memoActions';
import { selectActiveMemoCount } from '../../../state/memorisation/records';
import { showToast } from '../../../ui/toast';
import { useRecordLimit } from '../../shared/useRecordLimit';

/** Adds a record within the free tier's limit, then returns to the list, or to the page that the text came from. */
export function useAddMemoRecord(onBeforeLeave?: () => void) {
  const { t } = useTranslation('memorisation');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const addWithinLimit = useRecordLimit('memorisation', selectActiveMemoCount);

  function leaveScreen(): void {
    const routes = navigation.getState()?.routes ?? [];
    const isAbovePicker = routes[routes.length - 2]?.name === 'MemorisationAdd';
    onBeforeLeave?.();
    if (isAbovePicker) navigation.dispatch(StackActions.popTo('Memorisation'));
    else navigation.goBack();
  }

  return function addMemoRecord(textRef: MemoTextRef, customFields?: CustomFields): void {
    addWithinLimit(() => {
      dispatch(activateMemoRecord(textRef, customFields));
      leaveScreen();
      showToast(t('add.added'), {
        label: t('add.start'),
        onPress: () => navigation.navigate('MemorisationReview', { id: getMemoRecordId(textRef) }),
      });
    });
  };
}
