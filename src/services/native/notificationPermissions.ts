import type { NotificationPermissionsStatus } from 'expo-notifications';
import type { AlertSettingsModule } from '../../../modules/alert-settings';
import type { NotificationPermissions, PermissionState } from '../notifications';
import type { NotificationLibrary } from './notificationScheduler';

/** On Android 13 and later, `status` is denied before the first prompt, and `granted` ignores the app's switch. */
function toNotificationStatus({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): PermissionState['notifications'] {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

/** `alertSettings` is null on iOS. */
export function createNotificationPermissions(
  library: NotificationLibrary,
  alertSettings: AlertSettingsModule | null,
  openAppSettings: () => Promise<void>,
): NotificationPermissions {
  return {
    getState: async () => ({
      notifications: toNotificationStatus(await library.getPermissionsAsync()),
      hasExactAlarms: alertSettings?.canScheduleExactAlarms() ?? true,
    }),
    async request() {
      await library.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openAppSettings,
    openExactAlarmSettings: async () => alertSettings?.openExactAlarmSettings(),
  };
}
