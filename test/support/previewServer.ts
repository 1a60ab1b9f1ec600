import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

/** A page on the app's origin that does not start the app. */
export const BLANK_PAGE_PATH = '/blank';

/** Serves dist/preview on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; close(): void }> {
  const serveFile = sirv(path.resolve(__dirname, '../../dist/preview'), { single: true, maxAge: 3600 });
  const server = createServer((request, response) => {
    if (request.url === BLANK_PAGE_PATH) response.writeHead(200, { 'content-type': 'text/html' }).end();
    else serveFile(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
