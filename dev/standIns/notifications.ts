import type { NotificationServices } from '../../src/services/notifications';

export const notificationServices: NotificationServices = {
  notificationLinks: { takeLaunchPath: () => null, subscribe: () => () => {} },
};
