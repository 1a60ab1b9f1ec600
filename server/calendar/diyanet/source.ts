import { z } from 'zod';

import { addDays, getMonthStart, type IsoDate } from '../../../src/domain/dates';
import type { PrayerDay } from '../../../src/domain/prayer/types';
import type { CalendarSource, Clock } from '../../services';
import type { DiyanetSettings } from '../../settings';
import { DiyanetAuthenticator } from './authenticator';
import { DiyanetError, sendRequest } from './request';

/** The longest range that DateRange is known to serve. */
const FETCHED_MONTH_COUNT = 12;

const rowsSchema = z.array(z.record(z.string(), z.unknown()).catch({}));

function convertRow(regionId: string, row: Record<string, unknown>): Record<keyof PrayerDay, unknown> {
  return {
    regionId,
    // gregorianDateShort is dd.MM.yyyy.
    date: String(row.gregorianDateShort).split('.').reverse().join('-'),
    imsak: row.fajr,
    sunrise: row.sunrise,
    dhuhr: row.dhuhr,
    asr: row.asr,
    maghrib: row.maghrib,
    isha: row.isha,
    source: 'official',
  };
}

/** The client of Diyanet's Awqat Salah API. */
export function createDiyanetSource(settings: DiyanetSettings, clock: Clock): CalendarSource {
  const authenticator = new DiyanetAuthenticator(settings, clock);

  async function requestDateRange(regionId: string, today: IsoDate, accessToken: string): Promise<unknown[]> {
    const startDate = getMonthStart(today);
    const endDate = addDays(getMonthStart(today, FETCHED_MONTH_COUNT), -1);
    const rows = await sendRequest({
      operation: 'DateRange',
      url: new URL('/api/PrayerTime/DateRange', settings.baseUrl),
      accessToken,
      body: { cityId: Number(regionId), startDate: `${startDate}T00:00:00`, endDate: `${endDate}T00:00:00` },
      dataSchema: rowsSchema,
    });
    return rows.map((row) => convertRow(regionId, row));
  }

  async function fetchCalendar(regionId: string, today: IsoDate): Promise<unknown[]> {
    const accessToken = await authenticator.getAccessToken();
    try {
      return await requestDateRange(regionId, today, accessToken);
    } catch (error) {
      if (!(error instanceof DiyanetError && error.status === 401)) throw error;
      authenticator.discardToken(accessToken);
      return requestDateRange(regionId, today, await authenticator.getAccessToken());
    }
  }

  return { label: 'official', fetchCalendar };
}
