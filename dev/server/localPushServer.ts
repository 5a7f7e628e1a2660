import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { Notification } from '@midmak/domain/contract/notifications';
import { LOCAL_PUSH_PATH, type LocalPushEvents } from '../app/localPushProtocol';

interface LocalPushServer {
  /** Resolves with the number of connected devices that were sent the notification. */
  sendNotification(deviceTokens: string[], notification: Notification): Promise<number>;
  close(): void;
}

/** The server side of the local push gateway. Call after `httpServer` has its request listener. */
export function attachLocalPushServer(httpServer: HttpServer): LocalPushServer {
  const io = new Server<Record<string, never>, LocalPushEvents>(httpServer, {
    path: LOCAL_PUSH_PATH,
    transports: ['websocket'],
    serveClient: false,
  });

  return {
    async sendNotification(deviceTokens, notification) {
      const sockets = (await io.fetchSockets()).filter(({ handshake }) =>
        deviceTokens.includes(handshake.auth.token),
      );
      for (const socket of sockets) socket.emit('notification', notification);
      return sockets.length;
    },
    close: () => io.engine.close(),
  };
}
