import { getPrayerChannel } from '../../domain/notifications/candidates';
import { i18n } from '../../i18n';
import type { AppThunk } from '../types';
import { HOME_PATH } from './contentProvider';
import { requestNotificationPermission } from './permission';
import { selectSoundSettings } from './planInput';
import { configureChannels } from './scheduler';

/** Long enough for the user to lock the phone. */
export const TEST_DELAY_SECONDS = 5;

/** Sounds as an adhan would. Resolves to false, having scheduled nothing, if notifications are not permitted. */
export function sendTestNotification(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    if (!(await dispatch(requestNotificationPermission()))) return false;
    const t = i18n.getFixedT(getState().settings.language, 'notifications');
    await dispatch(configureChannels());
    await services.notificationScheduler.schedule({
      id: 'test',
      kind: 'test',
      channel: getPrayerChannel('adhan', selectSoundSettings(getState())),
      trigger: { type: 'date', timestamp: services.clock.now() + TEST_DELAY_SECONDS * 1000 },
      title: t('content.testTitle'),
      body: t('content.testBody'),
      path: HOME_PATH,
    });
    return true;
  };
}
