/** Records what the adapters give expo-notifications. The enum values are the library's. */
export function createFakeNotificationLibrary() {
  const responseListeners = new Set();
  let lastResponse = null;
  const library = {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    AndroidAudioUsage: { NOTIFICATION: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
    channels: {},
    requests: [],
    handler: null,
    setNotificationChannelAsync: async (id, channel) => void (library.channels[id] = channel),
    scheduleNotificationAsync: async (request) => void library.requests.push(request),
    getAllScheduledNotificationsAsync: async () => library.requests,
    setNotificationHandler: (handler) => void (library.handler = handler),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => void (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
    tapNotification(request) {
      const response = { notification: { request } };
      lastResponse = response;
      responseListeners.forEach((listener) => listener(response));
    },
  };
  return library;
}
