import { io, type Socket } from 'socket.io-client';
import { LIVE_PATH, type ChangeHint, type LiveEvents } from '@midmak/domain/contract/live';
import { getBackoffDelayMs } from '../backoff';
import type { AuthorizedClient } from './authorizedClient';

interface LiveListeners {
  /** Hints sent while there was no connection are lost, so this must refetch. */
  onConnect: () => void;
  onHint: (hint: ChangeHint) => void;
}

export interface LiveConnection {
  reconnect(): void;
  close(): void;
}

export function connectLiveUpdates(
  apiUrl: string,
  api: AuthorizedClient,
  listeners: LiveListeners,
): LiveConnection {
  const { origin, pathname } = new URL(apiUrl);
  const socket: Socket<LiveEvents> = io(origin, {
    path: pathname + LIVE_PATH,
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: api.getAccessToken() }),
    forceNew: true,
    autoConnect: false,
    reconnection: false,
  });
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function scheduleConnection(): void {
    clearTimeout(retryTimer);
    failureCount += 1;
    if (!isClosed) retryTimer = setTimeout(openConnection, getBackoffDelayMs(failureCount));
  }

  /** The request renews an expired access token, which the socket's own reconnection could not do. */
  async function openConnection(): Promise<void> {
    if (socket.connected) return;
    try {
      await api.callRoute('getStore', {});
      if (!isClosed) socket.connect();
    } catch {
      scheduleConnection();
    }
  }

  socket.on('connect', () => {
    failureCount = 0;
    listeners.onConnect();
  });
  socket
    .on('changed', listeners.onHint)
    .on('connect_error', scheduleConnection)
    .on('disconnect', scheduleConnection);
  void openConnection();

  return {
    reconnect: () => void openConnection(),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.close();
    },
  };
}
