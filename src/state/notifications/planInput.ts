import { hasAdhanRecording } from '../../content/adhan';
import type { PlanInput, SoundSettings } from '../../domain/notifications/candidates';
import { selectPrayerDays, selectRegion } from '../prayer/selectors';
import type { RootState } from '../types';
import { createContentProvider } from './contentProvider';
import { selectDailyAlerts, selectPrayerAlerts, selectReminders } from './selectors';

export function selectSoundSettings(state: RootState): SoundSettings {
  return { isAdhanMuted: state.settings.adhanMuted, hasAdhanRecording: hasAdhanRecording() };
}

export function selectPlanInput(state: RootState, now: number, deviceTimeZone: string): PlanInput {
  const region = selectRegion(state);
  return {
    ...selectSoundSettings(state),
    now,
    deviceTimeZone,
    calendar: region && {
      timeZone: region.tz,
      getDays: (from, dayCount) => selectPrayerDays(state, from, dayCount),
    },
    prayerAlerts: selectPrayerAlerts(state),
    dailyAlerts: selectDailyAlerts(state),
    reminders: selectReminders(state),
    content: createContentProvider(state.settings, region),
  };
}
