import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../dates';
import {
  listBeforeEndNotifications,
  listDailyNotifications,
  listPrayerNotifications,
  listReminderNotifications,
  type PlanInput,
} from './candidates';
import { getTriggerTimestamp } from './schedule';
import type { NotificationPlatform, PlannedNotification } from './types';

const PLAN_DAY_COUNT = 7;
const PRIORITY_WINDOW_MS = 48 * MS_PER_HOUR;
const OPEN_APP_DELAY_MS = 10 * MS_PER_MINUTE;

const PLATFORM_LIMITS = {
  // iOS keeps 64 pending notifications. One is left free for the test notification.
  ios: { maxEntryCount: 63, prayerDayCount: PLAN_DAY_COUNT },
  // Android throws above 500 alarms per app, and the widgets and background work count towards them.
  android: { maxEntryCount: 480, prayerDayCount: 30 },
};

interface Candidate {
  notification: PlannedNotification;
  timestamp: number;
}

function listCandidates(input: PlanInput, prayerDayCount: number): Candidate[] {
  const { now } = input;
  const notifications = [
    ...listPrayerNotifications(input, prayerDayCount),
    ...listBeforeEndNotifications(input, PLAN_DAY_COUNT),
    ...listDailyNotifications(input, PLAN_DAY_COUNT),
    ...listReminderNotifications(input),
  ];
  return notifications
    .map((notification) => ({ notification, timestamp: getTriggerTimestamp(notification.trigger, now) }))
    .filter(({ notification: { kind, trigger }, timestamp }) => {
      const dayCount = kind === 'prayer' ? prayerDayCount : PLAN_DAY_COUNT;
      return trigger.type !== 'date' || (timestamp > now && timestamp <= now + dayCount * MS_PER_DAY);
    });
}

/** Lower is kept first: everything in the priority window, then prayer times, then the rest. */
function getPriority({ notification, timestamp }: Candidate, now: number): number {
  if (timestamp <= now + PRIORITY_WINDOW_MS) return 0;
  return notification.kind === 'prayer' ? 1 : 2;
}

/** The notifications that the phone should have pending, ordered by their next occurrence. */
export function planNotifications(input: PlanInput, platform: NotificationPlatform): PlannedNotification[] {
  const { maxEntryCount, prayerDayCount } = PLATFORM_LIMITS[platform];
  const candidates = listCandidates(input, prayerDayCount);
  const selected = candidates
    .sort((a, b) => getPriority(a, input.now) - getPriority(b, input.now) || a.timestamp - b.timestamp)
    .slice(0, maxEntryCount - 1)
    .sort((a, b) => a.timestamp - b.timestamp);
  const plan = selected.map(({ notification }) => notification);

  const lastEntry = selected.at(-1);
  const needsRenewal =
    selected.length < candidates.length || plan.some(({ trigger }) => trigger.type === 'date');
  if (!lastEntry || !needsRenewal) return plan;
  return [
    ...plan,
    {
      id: 'open-app',
      kind: 'openApp',
      channel: 'reminder',
      trigger: { type: 'date', timestamp: lastEntry.timestamp + OPEN_APP_DELAY_MS },
      ...input.content.getOpenAppContent(),
    },
  ];
}

/** The adhan that sounds at exactly `input.now`, if there is one. */
export function findDueAdhan(input: PlanInput): PlannedNotification | undefined {
  return listPrayerNotifications(input, 0).find(
    ({ channel, trigger }) => channel === 'adhan' && getTriggerTimestamp(trigger, input.now) === input.now,
  );
}
