import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import type { PermissionState } from '../../services/notifications';
import { useAppDispatch } from '../../state/hooks';
import {
  requestNotificationPermission,
  subscribeToPermissionPrompt,
} from '../../state/notifications/permission';
import { showToast } from '../../ui/toast';

type PermissionStatus = PermissionState['notifications'] | 'inexact';

/** `status` is the first missing permission, or null while it loads. It is reread on each return to the screen. */
export function usePermissionStatus() {
  const { t } = useTranslation('notifications');
  const { notificationPermissions, lifecycle } = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const refreshStatus = useCallback(() => {
    notificationPermissions.getState().then(({ notifications, hasExactAlarms }) => {
      setStatus(notifications === 'granted' && !hasExactAlarms ? 'inexact' : notifications);
    }, console.warn);
  }, [notificationPermissions]);

  useFocusEffect(
    useCallback(() => {
      refreshStatus();
      const unsubscribers = [
        lifecycle.subscribe((isForeground) => isForeground && refreshStatus()),
        subscribeToPermissionPrompt(refreshStatus),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [lifecycle, refreshStatus]),
  );

  async function requestPermission(): Promise<void> {
    try {
      if (status === 'requestable') await dispatch(requestNotificationPermission());
      else if (status === 'inexact') await notificationPermissions.openExactAlarmSettings();
      else await notificationPermissions.openAppSettings();
    } catch {
      showToast(t('permission.failed'));
    }
    refreshStatus();
  }

  return { status, requestPermission };
}
