import type { Server as HttpServer } from 'node:http';
import { Server, type ServerOptions } from 'socket.io';
import { ApiError } from '@midmak/domain/contract/errors';
import { LIVE_PATH, type ChangeHint, type LiveEvents } from '@midmak/domain/contract/live';
import type { LiveUpdates } from '../context';
import type { UserCaller } from '../http/handlers';

/** Hints of one store within this interval are merged, so that a burst of writes causes one refetch. */
const HINT_INTERVAL_MS = 50;
/** A socket authenticates again after this time, in case its disconnection was not relayed. */
const MAX_SOCKET_AGE_MS = 15 * 60_000;

interface LiveServer extends LiveUpdates {
  /** Call after the HTTP server has its request listener. */
  attach(httpServer: HttpServer): void;
  /** Drops this instance's sockets. Their clients reconnect, authenticate again and refetch. */
  reconnectSockets(): void;
  /** Also closes the HTTP server, and resolves when its last request has finished. */
  close(): Promise<void>;
}

function mergeHints(first: ChangeHint, second: ChangeHint): ChangeHint {
  return {
    topics: [...new Set([...first.topics, ...second.topics])],
    notification: second.notification ?? first.notification,
  };
}

export function createLiveServer(
  authenticate: (accessToken: string) => Promise<UserCaller>,
  adapter?: ServerOptions['adapter'],
): LiveServer {
  // WebSocket alone: long polling would need sticky sessions between instances.
  const io = new Server<Record<string, never>, LiveEvents>({
    path: `/api${LIVE_PATH}`,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter,
  });
  const pendingHints = new Map<string, { hint: ChangeHint; timer: NodeJS.Timeout }>();

  io.use(async (socket, next) => {
    try {
      const { storeId, sessionId } = await authenticate(String(socket.handshake.auth.token));
      if (!storeId) throw new ApiError('store_required');
      await socket.join([`store:${storeId}`, `session:${sessionId}`]);
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : 'unavailable'));
    }
  });
  io.on('connection', (socket) => {
    // A client reconnects by itself when its transport closes, and not after `disconnect`.
    const expiryTimer = setTimeout(() => socket.conn.close(), MAX_SOCKET_AGE_MS);
    socket.on('disconnect', () => clearTimeout(expiryTimer));
  });

  function flushHint(storeId: string): void {
    const pending = pendingHints.get(storeId);
    if (!pending) return;
    clearTimeout(pending.timer);
    pendingHints.delete(storeId);
    io.to(`store:${storeId}`).emit('changed', pending.hint);
  }

  return {
    attach: (httpServer) => io.attach(httpServer),
    publishHint(storeId, hint) {
      const pending = pendingHints.get(storeId);
      if (pending) pending.hint = mergeHints(pending.hint, hint);
      else pendingHints.set(storeId, { hint, timer: setTimeout(flushHint, HINT_INTERVAL_MS, storeId) });
    },
    disconnectSessions(sessionIds) {
      for (const sessionId of sessionIds) io.in(`session:${sessionId}`).disconnectSockets(true);
    },
    reconnectSockets() {
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
    },
    close() {
      for (const storeId of pendingHints.keys()) flushHint(storeId);
      return io.close();
    },
  };
}
