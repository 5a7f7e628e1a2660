import { once } from 'node:events';
import { io } from 'socket.io-client';
import { createApiGateway } from '@midmak/dev/server/apiGateway';
import { startListening } from '@midmak/dev/server/listen';
import { LIVE_PATH } from '@midmak/domain/contract/live';
import { setUpFake } from '../support/backends';
import { createSeller, createWarehouse } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

const APP_ORIGINS = ['http://localhost:8081', 'http://127.0.0.1:8081'];
const LAN_PEER_ADDRESS = '192.0.2.7';

const backend = setUpFake({ settings: { appUrl: APP_ORIGINS[0] } });

/** Sends one request over loopback, to a gateway that sees `peerAddress` as its source. */
async function sendRequest(peerAddress, path, headers = {}) {
  const gateway = createApiGateway(backend.httpServer, APP_ORIGINS);
  gateway.on('connection', (socket) =>
    Object.defineProperty(socket, 'remoteAddress', { value: peerAddress }),
  );
  const authorization = `Bearer ${backend.settings.platformApiKey}`;
  const response = await fetch((await startListening(gateway)) + path, {
    headers: { authorization, ...headers },
  });
  await response.arrayBuffer();
  gateway.close();
  return response;
}

test('/platform answers a loopback peer', async () => {
  expect((await sendRequest('127.0.0.1', '/api/platform/stores')).status).toBe(200);
});

test.each([
  '/api/platform/stores',
  '/API/Platform/stores',
  '/api//platform/stores',
  '/api/%70latform/stores',
])('%s does not answer another machine, even with the key', async (path) => {
  expect((await sendRequest(LAN_PEER_ADDRESS, path)).status).toBe(404);
});

test('the seller API answers another machine', async () => {
  expect((await sendRequest(LAN_PEER_ADDRESS, '/api/health')).status).toBe(200);
});

test.each([...APP_ORIGINS.map((origin) => [origin, origin]), ['http://example.com:8081', null]])(
  'CORS answers the origin %s with %s',
  async (origin, expected) => {
    const response = await sendRequest('127.0.0.1', '/api/health', { origin });
    expect(response.headers.get('access-control-allow-origin')).toBe(expected);
  },
);

test('live updates pass through the gateway', async () => {
  const seller = await createSeller(backend);
  const gateway = createApiGateway(backend.httpServer, APP_ORIGINS);
  const socket = io(await startListening(gateway), {
    path: `/api${LIVE_PATH}`,
    transports: ['websocket'],
    auth: { token: seller.getTokens().accessToken },
  });
  const topics = [];
  socket.on('changed', (hint) => topics.push(...hint.topics));
  await once(socket, 'connect');
  await createWarehouse(seller);
  await expect(waitUntil(() => topics.includes('catalogue'))).resolves.toBe(true);
  socket.disconnect();
  gateway.close();
});
