import { useFormat } from '../../i18n/useFormat';
import { formatDuration, formatRelativeDay } from '../../i18n/scheduleFormat';
import { toZonedDate } from '../../domain/prayer/timeZone';
import { useServices } from '../../services/context';
import { getSupportedTimeZone } from '../../services/deviceTimeZone';
import { useNow } from '../shared/useNow';

/** The current minute in the device's zone, and formats for a timestamp after it. */
export function useScheduleClock() {
  const { language } = useFormat();
  const now = useNow();
  const timeZone = getSupportedTimeZone(useServices().clock);
  return {
    now,
    timeZone,
    formatDay: (timestamp: number) =>
      formatRelativeDay(toZonedDate(timestamp, timeZone), toZonedDate(now, timeZone), language),
    formatTimeLeft: (timestamp: number) => formatDuration(timestamp - now, language),
  };
}
