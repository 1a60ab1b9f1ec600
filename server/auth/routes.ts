import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { signInRequestSchema } from '../../src/domain/account/schemas';
import { MS_PER_HOUR } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';
import type { Database } from '../database/schema';
import { getErrorCode, HttpError } from '../errors';
import { schedulePeriodicTask } from '../periodicTask';
import type { ServerServices } from '../services';
import { getSession } from './authentication';
import { CodeRepository } from './codeRepository';
import type { SessionRepository } from './sessionRepository';
import { SignInLimiter } from './signInLimiter';
import { createSignInMail } from './signInMail';

const SIGN_IN_OPTIONS = { schema: { body: signInRequestSchema }, bodyLimit: 2048 };

export function registerSignInRoute(
  app: FastifyInstance,
  database: Database,
  sessions: SessionRepository,
  { clock, mailer }: ServerServices,
): void {
  const codes = new CodeRepository(database, clock);
  const limiter = new SignInLimiter(database, clock);

  async function sendCode(email: string, language: Language): Promise<void> {
    const mail = createSignInMail(email, await codes.createCode(email), language);
    try {
      await mailer.sendMail(mail);
    } catch (error) {
      // The error's message can quote the recipient or the body.
      app.log.error(`Sending a sign-in mail failed: ${getErrorCode(error)}`);
      throw new HttpError(503, 'The sign-in mail could not be sent');
    }
  }

  // The accounts table is not read until a code is accepted, so no response depends on an account's existence.
  app.withTypeProvider<ZodTypeProvider>().post('/auth/sign-in', SIGN_IN_OPTIONS, async (request, reply) => {
    const { email, code, language } = request.body;
    reply.header('cache-control', 'no-store');
    if (code === undefined) {
      await limiter.limitCodeRequest(request.ip, email);
      await sendCode(email, language);
      return reply.code(202).send();
    }

    await limiter.limitAttempt(request.ip);
    const isAccepted = await codes.consumeCode(email, code);
    if (!isAccepted) throw new HttpError(403, 'The code is incorrect, used or expired');
    return sessions.createSession(email);
  });

  schedulePeriodicTask(app, MS_PER_HOUR, async () => {
    await codes.deleteExpiredCodes();
    await sessions.deleteIdleSessions();
  });
}

/** `scope` must require a session. */
export function registerAccountRoutes(
  scope: FastifyInstance,
  database: Database,
  sessions: SessionRepository,
): void {
  scope.post('/auth/sign-out', async (request, reply) => {
    await sessions.deleteSession(getSession(request).id);
    return reply.code(204).send();
  });

  scope.delete('/account', async (request, reply) => {
    // The foreign keys cascade to the account's sessions, records and purchases.
    await database.deleteFrom('accounts').where('id', '=', getSession(request).accountId).execute();
    return reply.code(204).send();
  });
}
