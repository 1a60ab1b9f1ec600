import type { ServerServices } from '../../server/services';
import type { ServerSettings } from '../../server/settings';
import { type RunningServer, startServer } from '../../server/startServer';
import { computedCalendarSource } from './computedCalendarSource';
import { createMailbox } from './mailbox';
import { devPurchaseVerifier } from './purchaseVerifier';

/** Starts the server with a stand-in for each service that `overrides` omits. */
export function startDevServer(
  settings: ServerSettings,
  overrides: Partial<ServerServices> = {},
): Promise<RunningServer> {
  const mailbox = createMailbox();
  const services = {
    clock: { now: Date.now },
    calendarSource: computedCalendarSource,
    mailer: mailbox,
    purchaseVerifier: devPurchaseVerifier,
    ...overrides,
  };
  return startServer(settings, services, mailbox.registerRoutes);
}
