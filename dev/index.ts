import AsyncStorage from '@react-native-async-storage/async-storage';
import { startApp } from '../src/app/start';
import { mountPanel } from './panel/mountPanel';
import { AdSlot } from './standIns/AdSlot';
import { billing } from './standIns/billing';
import { feedback } from './standIns/feedback';
import { location } from './standIns/location';
import { notificationServices } from './standIns/notifications';
import { sharing } from './standIns/sharing';
import { cacheStorage, secureStorage } from './standIns/storage';
import { clock, device, lifecycle } from './standIns/system';
import { volumeKeys } from './standIns/volumeKeys';
import { widgets } from './standIns/widgets';
import { createDevValue } from './values';

const apiUrl = createDevValue('apiUrl', process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8787');

// With an inspector attached, as in tests and benchmarks, Chromium parses the whole bundle a second time
// when a stack trace includes its top level. Starting from a timeout keeps that frame off the stack.
setTimeout(() => {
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
    widgets,
    billing,
    AdSlot,
    apiUrl: apiUrl.get(),
  });
  mountPanel();
});
