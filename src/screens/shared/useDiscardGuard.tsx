import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';

/** Asks before a form with unsaved changes is left. Render `discardDialog`; call `allowLeaving` after saving. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasUnsavedChanges || isLeavingAllowed.current) return;
        event.preventDefault();
        setBlockedAction(event.data.action);
      }),
    [navigation, hasUnsavedChanges],
  );

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  function closeDialog(): void {
    setBlockedAction(null);
  }

  function leaveScreen(action: NavigationAction): void {
    allowLeaving();
    closeDialog();
    navigation.dispatch(action);
  }

  const discardDialog = blockedAction && (
    <Dialog
      title={t('discard.title')}
      onClose={closeDialog}
      actions={[
        <Button
          key="leave"
          variant="secondary"
          label={t('discard.leave')}
          onPress={() => leaveScreen(blockedAction)}
        />,
        <Button key="stay" label={t('discard.stay')} onPress={closeDialog} />,
      ]}
    >
      <Text centered>{t('discard.message')}</Text>
    </Dialog>
  );
  return { discardDialog, allowLeaving };
}
