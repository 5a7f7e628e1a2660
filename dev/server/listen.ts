import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const LOOPBACK_HOSTNAMES = ['localhost', LOOPBACK_ADDRESS];

/** Resolves with the server's origin on loopback. Port 0 takes any free port. */
export async function startListening(httpServer: Server, port = 0, host = LOOPBACK_ADDRESS): Promise<string> {
  await once(httpServer.listen(port, host), 'listening');
  return `http://${LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`;
}
