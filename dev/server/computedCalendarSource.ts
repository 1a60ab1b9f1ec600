import type { CalendarSource } from '../../server/services';
import { listDistricts, listProvinces } from '../../src/content/regions';
import { countDaysBetween, getMonthStart, listDates } from '../../src/domain/dates';
import { getTimes } from '../../src/domain/prayer/getTimes';

// The range is wider than Diyanet's, because the preview's clock can be set to another year.
const PAST_MONTH_COUNT = 24;
const FUTURE_MONTH_COUNT = 36;

/** Replaces Diyanet's API in development. Its rows are labelled `computed`. */
export const computedCalendarSource: CalendarSource = {
  label: 'computed',

  async fetchCalendar(regionId, today) {
    const region = listProvinces()
      .flatMap((province) => listDistricts(province.code))
      .find((district) => district.calendarId === regionId && !district.usesProvinceCalendar);
    if (!region) throw new Error(`No district has calendarId ${regionId}`);

    const startDate = getMonthStart(today, -PAST_MONTH_COUNT);
    const dayCount = countDaysBetween(startDate, getMonthStart(today, FUTURE_MONTH_COUNT));
    return listDates(startDate, dayCount).map((date) => ({ ...getTimes(region, date), regionId }));
  },
};
