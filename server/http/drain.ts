import type { Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export interface ConnectionTracker {
  /** Stops accepting connections, and resolves when no request is in flight. */
  drainRequests(): Promise<void>;
  /** Ends what `Server.close` would wait for: idle connections and WebSockets with an unresponsive peer. */
  destroyConnections(): void;
}

function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) response.setHeader('Connection', 'close');
}

export function trackConnections(httpServer: Server): ConnectionTracker {
  const sockets = new Set<Socket>();
  const responses = new Set<ServerResponse>();
  let isDraining = false;

  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  httpServer.prependListener('request', (_request, response) => {
    if (isDraining) disableKeepAlive(response);
    responses.add(response);
    response.on('close', () => responses.delete(response));
  });

  return {
    async drainRequests() {
      isDraining = true;
      httpServer.close();
      responses.forEach(disableKeepAlive);
      while (responses.size > 0) await sleep(POLL_INTERVAL_MS);
    },
    destroyConnections() {
      for (const socket of sockets) socket.destroy();
    },
  };
}
