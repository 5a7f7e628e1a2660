import { once } from 'node:events';
import { createServer, request as sendHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { fillPath } from '@midmak/domain/contract/route';
import { routes } from '@midmak/domain/contract/routes';

const ROUTE_PATTERNS = Object.entries(routes).map(([name, { method, path }]) => ({
  name,
  pattern: new RegExp(`^${method} /api${fillPath(path, () => '[0-9a-f-]{36}')}(\\?|$)`),
}));

/** A response of the API's own shape. */
export function buildErrorResponse(status, code, headers = {}) {
  return {
    status,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ code }),
  };
}

/** Gives the next requests of a route one fault each. An undefined fault lets its request pass. */
export function failRoute(route, ...faults) {
  return (request) => (request.route === route ? faults.shift() : undefined);
}

/**
 * A loopback proxy in front of a test server. `chooseFault(request)` may be asynchronous, and returns
 * 'drop_request', 'drop_response', a response to send in the server's place, or a falsy value.
 */
export async function startFaultProxy(targetOrigin) {
  const proxy = { requests: [], chooseFault: null };

  async function forwardRequest({ method, url, headers }, body) {
    const [response] = await once(
      sendHttpRequest(targetOrigin + url, { method, headers, agent: false }).end(body),
      'response',
    );
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  async function handleRequest(incoming, outgoing) {
    const body = await buffer(incoming);
    const request = {
      route: ROUTE_PATTERNS.find(({ pattern }) => pattern.test(`${incoming.method} ${incoming.url}`))?.name,
      key: incoming.headers['idempotency-key'],
      text: `${incoming.url} ${body}`,
    };
    proxy.requests.push(request);

    const fault = await proxy.chooseFault?.(request);
    if (fault === 'drop_request') return outgoing.destroy();
    const response = fault?.status ? fault : await forwardRequest(incoming, body);
    request.status = response.status;
    if (fault === 'drop_response') return outgoing.destroy();
    outgoing.writeHead(response.status, { ...response.headers, connection: 'close' }).end(response.body);
  }

  const httpServer = createServer((incoming, outgoing) =>
    handleRequest(incoming, outgoing).catch(() => outgoing.destroy()),
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    apiUrl: `http://127.0.0.1:${httpServer.address().port}/api`,
    listRequests: (route) => proxy.requests.filter((request) => request.route === route),
    stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  });
}
