import type { FastifyInstance, FastifyRequest } from 'fastify';

import { HttpError } from '../errors';
import type { ActiveSession, SessionRepository } from './sessionRepository';

const SESSION_DECORATOR = 'session';

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'The bearer token is missing, revoked or expired', {
    'www-authenticate': 'Bearer',
  });
}

/** Makes every route of `scope` require a bearer token. It is checked before the body is read. */
export function requireSession(scope: FastifyInstance, sessions: SessionRepository): void {
  scope.decorateRequest(SESSION_DECORATOR, null);
  scope.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await sessions.resumeSession(token));
    if (!session) throw createUnauthorizedError();
    request.setDecorator(SESSION_DECORATOR, session);
    reply.header('cache-control', 'no-store');
  });
}

export function getSession(request: FastifyRequest): ActiveSession {
  return request.getDecorator<ActiveSession>(SESSION_DECORATOR);
}
