import { io } from 'socket.io-client';
import { LIVE_PATH } from '@midmak/domain/contract/live';
import { waitUntil } from '../waitUntil';

const openSockets = [];

export async function connectLiveSocket(seller) {
  const socket = io(seller.server.origin, {
    path: `/api${LIVE_PATH}`,
    transports: ['websocket'],
    auth: { token: seller.getTokens().accessToken },
    reconnectionDelay: 50,
    forceNew: true,
  });
  openSockets.push(socket);
  const hints = [];
  const disconnectReasons = [];
  socket
    .on('changed', (hint) => hints.push(hint))
    .on('disconnect', (reason) => disconnectReasons.push(reason));
  await waitUntil(() => socket.connected);
  return { socket, hints, disconnectReasons };
}

export function closeLiveSockets() {
  for (const socket of openSockets.splice(0)) socket.close();
}
