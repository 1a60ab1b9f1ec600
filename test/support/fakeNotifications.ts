import { loadStore } from '../../src/state/store';
import { createFakeServices } from './fakeServices';
import { createPrayerSlices } from './prayerSeed';

/** `calls` records every call that changes the phone. */
function createFakeScheduler(platform) {
  const pendingById = new Map();
  const scheduler = {
    calls: [],
    peakPendingCount: 0,
    foregroundHandler: null,
    getPlatform: () => platform,
    configureChannels: async (labels) => void scheduler.calls.push(`channels ${labels.adhan}`),
    listPending: async () => [...pendingById.values()].map((json) => JSON.parse(json)),
    async schedule(notification) {
      scheduler.calls.push(`schedule ${notification.id}`);
      pendingById.set(notification.id, JSON.stringify(notification));
      scheduler.peakPendingCount = Math.max(scheduler.peakPendingCount, pendingById.size);
    },
    async cancel(id) {
      scheduler.calls.push(`cancel ${id}`);
      pendingById.delete(id);
    },
    setForegroundHandler(handler) {
      scheduler.foregroundHandler = handler;
      return () => (scheduler.foregroundHandler = null);
    },
  };
  return scheduler;
}

/** A real store in Üsküdar at noon on Thursday 7 January 2027. Mutate `permissions` to change them. */
export async function createNotificationFixture({ platform = 'ios', slices = {} } = {}) {
  const scheduler = createFakeScheduler(platform);
  const permissions = { notifications: 'granted', hasExactAlarms: true };
  const services = createFakeServices(
    {
      notificationScheduler: scheduler,
      notificationPermissions: {
        getState: async () => ({ ...permissions }),
        request: async () => void (permissions.notifications = 'granted'),
      },
      adhanPlayer: { isSilentMode: () => false },
    },
    { now: '2027-01-07T12:00+03:00', slices: { ...createPrayerSlices({ dayCount: 45 }), ...slices } },
  );
  return { store: await loadStore(services), services, scheduler, permissions };
}
