import type { NotificationLinks } from '../notifications';
import { type NotificationLibrary, parseRequest } from './notificationScheduler';

/** The library stores each tap before it emits the event, so reading and clearing that one value opens it once. */
export function createNotificationLinks(library: NotificationLibrary): NotificationLinks {
  function takeTappedPath(): string | null {
    const response = library.getLastNotificationResponse();
    if (!response) return null;
    library.clearLastNotificationResponse();
    return parseRequest(response.notification.request).path;
  }

  return {
    takeLaunchPath: takeTappedPath,
    subscribe(onOpen) {
      function openTappedPath(): void {
        const path = takeTappedPath();
        if (path !== null) onOpen(path);
      }
      const subscription = library.addNotificationResponseReceivedListener(openTappedPath);
      // Covers a tap that arrived between `takeLaunchPath` and this subscription.
      openTappedPath();
      return () => subscription.remove();
    },
  };
}
