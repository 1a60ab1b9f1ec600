// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { startApp } from './src/app/start';
import { cacheStorage } from './src/services/native/cacheStorage';
import { feedback } from './src/services/native/feedback';
import { location } from './src/services/native/location';
import { notificationServices } from './src/services/native/notifications';
import { secureStorage } from './src/services/native/secureStorage';
import { sharing } from './src/services/native/sharing';
import { clock, device, lifecycle } from './src/services/native/system';
import { volumeKeys } from './src/services/native/volumeKeys';
import { createWidgets } from './src/services/native/widgets';
import { getWidgetColors } from './src/ui/theme/widgetColors';

startApp({
  ...notificationServices,
  storage: AsyncStorage,
  secureStorage,
  cacheStorage,
  clock,
  lifecycle,
  device,
  feedback,
  volumeKeys,
  sharing,
  location,
  widgets: createWidgets(getWidgetColors),
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
});
