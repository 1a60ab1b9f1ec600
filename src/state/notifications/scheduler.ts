import { planNotifications } from '../../domain/notifications/plan';
import type { Language } from '../../domain/language';
import { i18n } from '../../i18n';
import { getSupportedTimeZone } from '../../services/deviceTimeZone';
import type { AppThunk, ThunkContext } from '../types';
import { selectPlanInput } from './planInput';

interface SchedulerStatus {
  lastRun: Promise<void>;
  isRunQueued: boolean;
  channelLanguage?: Language;
  /** The exact-alarm permission when this process last completed a run. */
  hadExactAlarms?: boolean;
}

const statusByStore = new WeakMap<ThunkContext, SchedulerStatus>();

function getStatus(context: ThunkContext): SchedulerStatus {
  const status = statusByStore.get(context) ?? { lastRun: Promise.resolve(), isRunQueued: false };
  statusByStore.set(context, status);
  return status;
}

export function configureChannels(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, context) => {
    const status = getStatus(context);
    const { language } = getState().settings;
    if (status.channelLanguage === language) return;
    const labels = i18n.getFixedT(language, 'notifications')('channels', { returnObjects: true });
    await context.services.notificationScheduler.configureChannels(labels);
    status.channelLanguage = language;
  };
}

function applyPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { notificationScheduler: scheduler, notificationPermissions, clock } = context.services;
    const status = getStatus(context);
    const platform = scheduler.getPlatform();
    await dispatch(configureChannels());
    const { notifications: permission, hasExactAlarms } = await notificationPermissions.getState();
    const pending = (await scheduler.listPending()).filter(({ kind }) => kind !== 'test');
    const plan =
      permission === 'granted'
        ? planNotifications(selectPlanInput(getState(), clock.now(), getSupportedTimeZone(clock)), platform)
        : [];

    // Android still lists alarms that a force stop removed, and never upgrades an inexact alarm to an exact one.
    const needsRearming = platform === 'android' && status.hadExactAlarms !== hasExactAlarms;
    const pendingJson = new Set(needsRearming ? [] : pending.map((entry) => JSON.stringify(entry)));
    const plannedIds = new Set(plan.map(({ id }) => id));

    // Cancelling first keeps the list within the platform's limit.
    for (const { id } of pending.filter((entry) => !plannedIds.has(entry.id))) await scheduler.cancel(id);
    for (const entry of plan.filter((planned) => !pendingJson.has(JSON.stringify(planned)))) {
      // iOS rejects a timestamp that has passed since planning. The remaining entries must still be scheduled.
      await scheduler.schedule(entry).catch(console.warn);
    }
    status.hadExactAlarms = hasExactAlarms;
  };
}

/**
 * Makes the phone's pending notifications equal to the plan. Runs never overlap, and calls made during a run
 * share one following run. Never rejects: the next call repairs a failed run.
 */
export function syncNotifications(): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    const status = getStatus(context);
    if (status.isRunQueued) return status.lastRun;
    status.isRunQueued = true;
    status.lastRun = status.lastRun.then(() => {
      status.isRunQueued = false;
      return dispatch(applyPlan()).catch(console.warn);
    });
    return status.lastRun;
  };
}
