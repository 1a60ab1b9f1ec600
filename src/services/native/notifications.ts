import type { NotificationServices } from '../notifications';

export const notificationServices: NotificationServices = {
  notificationLinks: { takeLaunchPath: () => null, subscribe: () => () => {} },
};
