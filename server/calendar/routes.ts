import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { type IsoDate, MS_PER_HOUR } from '../../src/domain/dates';
import { calendarQuerySchema } from '../../src/domain/prayer/calendarSchema';
import type { PrayerDay } from '../../src/domain/prayer/types';
import { listCalendarIds } from '../../src/domain/regions/calendarIds';
import type { Database } from '../database/schema';
import { HttpError } from '../errors';
import { schedulePeriodicTask } from '../periodicTask';
import type { ServerServices } from '../services';
import { DayRepository } from './dayRepository';
import { FetchLog } from './fetchLog';
import { CalendarRefresher } from './refresher';
import { type EncodedResponse, ResponseCache } from './responseCache';
import { getTodayInTurkey } from './today';

/** Matches "gzip" in Accept-Encoding, unless its weight is zero. */
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?!\.\d*[1-9]))/;

const schema = {
  params: z.object({ regionId: z.string().regex(/^\d{1,9}$/, 'must be a Diyanet place id, such as 9541') }),
  querystring: calendarQuerySchema,
};

/** Sets the status and headers of `reply`, and returns the body to send. */
function prepareReply(
  request: FastifyRequest,
  reply: FastifyReply,
  response: EncodedResponse,
): Buffer | string {
  reply.headers({
    'cache-control': 'public, max-age=3600',
    etag: `W/${response.etag}`,
    vary: 'Accept-Encoding, Origin',
  });

  if (request.headers['if-none-match']?.includes(response.etag)) {
    reply.code(304);
    return '';
  }
  reply.header('content-type', 'application/json');
  if (!ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) return response.json;
  reply.header('content-encoding', 'gzip');
  return response.gzippedJson;
}

export function registerCalendarRoutes(
  app: FastifyInstance,
  database: Database,
  services: ServerServices,
): void {
  const { calendarSource, clock } = services;
  const knownRegionIds = new Set(listCalendarIds());
  const repository = new DayRepository(database, calendarSource.label);
  const fetchLog = new FetchLog(database, calendarSource.label, clock);
  const refresher = new CalendarRefresher(repository, fetchLog, services, app.log);
  const cache = new ResponseCache(clock);

  // `from` only selects stored days. The range that is fetched depends on today's date alone.
  async function loadDays(regionId: string, from: IsoDate, months: number): Promise<PrayerDay[]> {
    const storedDays = await repository.listDays(regionId, from, months);
    const refresh = refresher.refreshRegion(regionId);
    if (storedDays.length > 0) return storedDays;

    await refresh;
    await refresher.waitForActiveFetch(regionId);
    const fetchedDays = await repository.listDays(regionId, from, months);
    if (fetchedDays.length > 0) return fetchedDays;

    if (await refresher.needsRefresh(regionId)) {
      const retryAfterSeconds = Math.ceil((await fetchLog.getBackoffMs(regionId)) / 1000);
      throw new HttpError(503, `The calendar of regionId ${regionId} could not be fetched`, {
        'retry-after': String(retryAfterSeconds),
      });
    }
    throw new HttpError(404, `regionId ${regionId} has no days for from=${from} and months=${months}`);
  }

  app.withTypeProvider<ZodTypeProvider>().get('/calendar/:regionId', { schema }, async (request, reply) => {
    const { regionId } = request.params;
    if (!knownRegionIds.has(regionId)) throw new HttpError(404, `Unknown regionId ${regionId}`);

    const { from = getTodayInTurkey(clock), months } = request.query;
    const cacheKey = `${regionId}/${from}/${months}`;
    const response = await cache.getResponse(cacheKey, () => loadDays(regionId, from, months));
    return prepareReply(request, reply, response);
  });

  app.addHook('onClose', () => refresher.waitForActiveRefreshes());
  schedulePeriodicTask(app, MS_PER_HOUR, (signal) => refresher.refreshStoredRegions(signal));
}
