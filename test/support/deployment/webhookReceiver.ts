import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { waitUntil } from '../waitUntil';

/** Records every delivery. It answers with the next of `queuedStatuses`, which may be a promise, else 204. */
export async function startWebhookReceiver() {
  const deliveries = [];
  const queuedStatuses = [];
  const httpServer = createServer(async (request, response) => {
    // A killed instance leaves its body incomplete.
    const body = await readText(request).catch(() => null);
    if (body === null) return;
    deliveries.push({ headers: request.headers, body, event: JSON.parse(body) });
    response.writeHead(await (queuedStatuses.shift() ?? 204)).end();
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const listDeliveries = (recordId) => deliveries.filter(({ body }) => body.includes(recordId));
  return {
    url: `http://127.0.0.1:${httpServer.address().port}/webhooks`,
    secret: `whsec_${randomBytes(24).toString('base64')}`,
    deliveries,
    queuedStatuses,
    listDeliveries,
    waitForDelivery: (recordId, index = 0) => waitUntil(() => listDeliveries(recordId)[index]),
    stop() {
      httpServer.close().closeAllConnections();
    },
  };
}
