import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { alertSettings } from '../../../modules/alert-settings';
import type { NotificationServices } from '../notifications';
import { createAdhanPlayer } from './adhanPlayer';
import { backgroundRefresh } from './backgroundRefresh';
import { createNotificationLinks } from './notificationLinks';
import { createNotificationPermissions } from './notificationPermissions';
import { createNotificationScheduler } from './notificationScheduler';

export const notificationServices: NotificationServices = {
  notificationScheduler: createNotificationScheduler(
    Notifications,
    Platform.OS === 'ios' ? 'ios' : 'android',
  ),
  notificationPermissions: createNotificationPermissions(Notifications, alertSettings, () =>
    Linking.openSettings(),
  ),
  notificationLinks: createNotificationLinks(Notifications),
  adhanPlayer: createAdhanPlayer({ createAudioPlayer, setAudioModeAsync }, alertSettings),
  backgroundRefresh,
};
