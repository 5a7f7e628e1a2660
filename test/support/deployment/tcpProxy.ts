import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback proxy for the server in `targetUrl`. Its modes are `forward`, `reset` and `hang`. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let mode = 'forward';

  const proxyServer = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => undefined);
    if (mode === 'reset') socket.destroy();
    if (mode !== 'forward') return;
    const upstream = connect({ host: hostname, port: Number(port) || DEFAULT_POSTGRES_PORT, noDelay: true });
    pipeline(socket, upstream, socket, () => undefined);
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

  /** Also destroys every open connection. */
  function setMode(nextMode) {
    mode = nextMode;
    for (const socket of sockets) socket.destroy();
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${proxyServer.address().port}`;
  return {
    url: url.toString(),
    setMode,
    getConnectionCount: () => sockets.size,
    stop() {
      proxyServer.close();
      setMode('reset');
    },
  };
}
