import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

/** Serves dist/preview on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; close(): void }> {
  const server = createServer(
    sirv(path.resolve(__dirname, '../../dist/preview'), { single: true, maxAge: 3600 }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
