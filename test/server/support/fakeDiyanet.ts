import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import Fastify from 'fastify';

import { countDaysBetween, listDates, MS_PER_MINUTE } from '../../../src/domain/dates';

const CREDENTIALS = { email: 'vird@example.com', password: 'test-diyanet-password' };
const TOKEN_LIFETIME_MS = 45 * MS_PER_MINUTE;

const createEnvelope = (data) => ({ data, success: true, message: null });

function createRow(date) {
  const shortDate = date.split('-').reverse().join('.');
  return {
    fajr: '06:08',
    sunrise: '07:32',
    dhuhr: '13:21',
    asr: '16:30',
    maghrib: '19:01',
    isha: '20:20',
    astronomicalSunrise: '07:39',
    astronomicalSunset: '18:54',
    qiblaTime: '11:52',
    gregorianDateShort: shortDate,
    gregorianDateShortIso8601: shortDate,
    gregorianDateLongIso8601: `${date}T00:00:00.0000000+03:00`,
    hijriDateShortIso8601: null,
    hijriDateLongIso8601: null,
    greenwichMeanTimeZone: 3,
  };
}

/** A loopback server that speaks the format of Diyanet's API. Tests set its fields to inject faults. */
export async function startFakeDiyanet(clock = { now: Date.now }) {
  const app = Fastify({ forceCloseConnections: true });
  const state = {
    loginCount: 0,
    refreshCount: 0,
    dateRangeRequests: [],
    issuedTokens: [],
    validTokens: null,
    delayMs: 0,
    /** Fields to replace, by ISO date. */
    rowOverrides: {},
    /** `{ status, body }` to send instead of the rows. */
    failure: null,
  };

  function issueTokens() {
    const claims = { exp: (clock.now() + TOKEN_LIFETIME_MS) / 1000 };
    const accessToken = `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.${randomUUID()}`;
    state.validTokens = { accessToken, refreshToken: `${randomUUID()}/+=` };
    state.issuedTokens.push(accessToken, state.validTokens.refreshToken);
    return createEnvelope(state.validTokens);
  }

  app.post('/Auth/Login', async ({ body }, reply) => {
    state.loginCount += 1;
    const isValid = body.email === CREDENTIALS.email && body.password === CREDENTIALS.password;
    return isValid ? issueTokens() : reply.code(401).send();
  });

  app.get('/Auth/RefreshToken/:token', async ({ params }, reply) => {
    state.refreshCount += 1;
    return params.token === state.validTokens?.refreshToken ? issueTokens() : reply.code(401).send();
  });

  app.post('/api/PrayerTime/DateRange', async ({ headers, body }, reply) => {
    if (headers.authorization !== `Bearer ${state.validTokens?.accessToken}`) return reply.code(401).send();
    state.dateRangeRequests.push(body);
    await sleep(state.delayMs);
    if (state.failure) return reply.code(state.failure.status).send(state.failure.body);

    const startDate = body.startDate.slice(0, 10);
    const dates = listDates(startDate, countDaysBetween(startDate, body.endDate.slice(0, 10)) + 1);
    return createEnvelope(dates.map((date) => ({ ...createRow(date), ...state.rowOverrides[date] })));
  });

  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  return Object.assign(state, { settings: { baseUrl, ...CREDENTIALS }, close: () => app.close() });
}
