import type { Unsubscribe } from '../../services/types';
import type { AppThunk } from '../types';
import { configureChannels, syncNotifications } from './scheduler';

const promptListeners = new Set<() => void>();

/** Reports each answered permission prompt. The prompt does not send the app to the background on iOS. */
export function subscribeToPermissionPrompt(listener: () => void): Unsubscribe {
  promptListeners.add(listener);
  return () => void promptListeners.delete(listener);
}

/** Shows the system prompt if it can still be shown. Resolves to whether notifications are permitted. */
export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { notificationPermissions } }) => {
    const getStatus = async () => (await notificationPermissions.getState()).notifications;
    if ((await getStatus()) === 'requestable') {
      // Android 13 shows no prompt for an app without a channel.
      await dispatch(configureChannels());
      await notificationPermissions.request();
      promptListeners.forEach((listener) => listener());
      void dispatch(syncNotifications());
    }
    return (await getStatus()) === 'granted';
  };
}
