import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { sendRequest } from './accountApi';

/** A loopback proxy between one phone and a test server. It records each request, and can inject faults. */
export async function startFaultProxy(serverUrl) {
  const proxy = {
    /** `none`, `dropRequest` or `dropResponse`. */
    fault: 'none',
    requests: [],
    /** Called once, after the server has responded and before the phone receives the response. */
    beforeNextResponse: null,
    forwardRequest: ({ path, ...options }) => sendRequest(serverUrl + path, options),
  };

  async function handleRequest(incoming, outgoing) {
    const bodyText = await readText(incoming);
    const request = {
      path: incoming.url,
      method: incoming.method,
      token: incoming.headers.authorization?.replace('Bearer ', ''),
      body: bodyText === '' ? undefined : JSON.parse(bodyText),
    };
    proxy.requests.push(request);
    if (proxy.fault === 'dropRequest') return outgoing.destroy();

    const response = await proxy.forwardRequest(request);
    const { beforeNextResponse } = proxy;
    proxy.beforeNextResponse = null;
    await beforeNextResponse?.(response);
    if (proxy.fault === 'dropResponse') return outgoing.destroy();
    outgoing
      .writeHead(response.status, { 'content-type': 'application/json' })
      .end(JSON.stringify(response.body));
  }

  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
