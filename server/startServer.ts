import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { requireSession } from './auth/authentication';
import { registerAccountRoutes, registerSignInRoute } from './auth/routes';
import { SessionRepository } from './auth/sessionRepository';
import { registerCalendarRoutes } from './calendar/routes';
import { connectDatabase } from './database/connect';
import { migrateDatabase } from './database/migrate';
import { registerErrorHandlers } from './errors';
import { registerHealthRoutes } from './health/routes';
import { PurchaseRepository } from './purchases/purchaseRepository';
import { registerPurchaseRoute } from './purchases/routes';
import { registerRateLimit } from './rateLimit/register';
import type { ServerServices } from './services';
import type { ServerSettings } from './settings';
import { registerSyncRoute } from './sync/routes';

const REQUEST_TIMEOUT_MS = 30_000;
const CORS_OPTIONS = { methods: ['GET', 'POST', 'DELETE'], exposedHeaders: ['retry-after'], maxAge: 600 };

export interface RunningServer {
  url: string;
  /** Stops listening, waits for active requests and background work, then disconnects from PostgreSQL. */
  close(): Promise<void>;
}

export async function startServer(
  settings: ServerSettings,
  services: ServerServices,
  registerExtraRoutes?: (app: FastifyInstance) => void,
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
    if (settings.corsOrigin) await app.register(cors, { ...CORS_OPTIONS, origin: settings.corsOrigin });
    await registerRateLimit(app, database, services.clock, settings.rateLimitPerMinute);

    registerHealthRoutes(app, database);
    registerCalendarRoutes(app, database, services);
    registerExtraRoutes?.(app);

    const sessions = new SessionRepository(database, services.clock);
    const purchases = new PurchaseRepository(database, services.clock);
    registerSignInRoute(app, database, sessions, services);
    await app.register(async (scope) => {
      requireSession(scope, sessions);
      registerAccountRoutes(scope, database, sessions);
      registerSyncRoute(scope, database, purchases, services.clock);
      registerPurchaseRoute(scope, purchases, services.purchaseVerifier);
    });

    const url = await app.listen({ host: settings.host, port: settings.port });
    return { url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
