import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { registerCalendarRoutes } from './calendar/routes';
import { connectDatabase } from './database/connect';
import { migrateDatabase } from './database/migrate';
import { registerErrorHandlers } from './errors';
import { registerHealthRoutes } from './health/routes';
import { registerRateLimit } from './rateLimit/register';
import type { ServerServices } from './services';
import type { ServerSettings } from './settings';

const REQUEST_TIMEOUT_MS = 30_000;

export interface RunningServer {
  url: string;
  /** Stops listening, waits for active requests and background work, then disconnects from PostgreSQL. */
  close(): Promise<void>;
}

export async function startServer(
  settings: ServerSettings,
  services: ServerServices,
): Promise<RunningServer> {
  const app = Fastify({
    logger: { level: settings.logLevel },
    // An access log would link each client's address to a district.
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 ? settings.trustedProxies : false,
  });
  const database = connectDatabase(settings.databaseUrl, app.log);
  // onClose hooks run in reverse order, so this one runs after those that still use the database.
  app.addHook('onClose', () => database.destroy());
  // Otherwise a connection that is active when closing begins stays open for the whole keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  try {
    await migrateDatabase(database);

    app.setValidatorCompiler(validatorCompiler);
    registerErrorHandlers(app);
    if (settings.corsOrigin) await app.register(cors, { origin: settings.corsOrigin });
    await registerRateLimit(app, database, services.clock, settings.rateLimitPerMinute);

    registerHealthRoutes(app, database);
    registerCalendarRoutes(app, database, services);

    const url = await app.listen({ host: settings.host, port: settings.port });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
