import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Database } from '../database/schema';
import { HttpError } from '../errors';

export function registerHealthRoutes(app: FastifyInstance, database: Database): void {
  const options = { config: { rateLimit: false } } as const;

  app.get('/health', options, async (_request, reply) => {
    try {
      await sql`select 1`.execute(database);
    } catch {
      throw new HttpError(503, 'PostgreSQL is unreachable');
    }
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  app.get('/health/live', options, (_request, reply) => {
    reply.code(204).header('cache-control', 'no-store').send();
  });
}
