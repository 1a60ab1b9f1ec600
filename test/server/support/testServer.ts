import { computedCalendarSource } from '../../../dev/server/computedCalendarSource';
import { readDevSettings } from '../../../dev/server/settings';
import type { ServerServices } from '../../../server/services';
import type { ServerSettings } from '../../../server/settings';
import { type RunningServer, startServer } from '../../../server/startServer';

/** Starts the server in this process on a free loopback port, with the dev entry's services by default. */
export function startTestServer(
  settings: Pick<ServerSettings, 'databaseUrl'> & Partial<ServerSettings>,
  services: Partial<ServerServices> = {},
): Promise<RunningServer> {
  return startServer(
    { ...readDevSettings(), port: 0, logLevel: 'silent', ...settings },
    { clock: { now: Date.now }, calendarSource: computedCalendarSource, ...services },
  );
}
