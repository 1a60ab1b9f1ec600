import { readDevSettings } from '../../../dev/server/settings';
import { startDevServer } from '../../../dev/server/startDevServer';
import type { ServerServices } from '../../../server/services';
import type { ServerSettings } from '../../../server/settings';
import type { RunningServer } from '../../../server/startServer';

/** Starts the server in this process on a free loopback port, with the dev entry's services by default. */
export function startTestServer(
  settings: Pick<ServerSettings, 'databaseUrl'> & Partial<ServerSettings>,
  services: Partial<ServerServices> = {},
): Promise<RunningServer> {
  return startDevServer({ ...readDevSettings(), port: 0, logLevel: 'silent', ...settings }, services);
}
