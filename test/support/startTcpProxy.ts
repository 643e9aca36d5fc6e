import { connect, createServer, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/environment';
import { listenOnFreePort } from '../../dev/listenOnFreePort';
import { recordListenSession } from './listenSessions';

/** "reset" destroys every connection. "stall" discards all bytes, and "dropResponses" only the server's. */
export type ProxyMode = 'forward' | 'reset' | 'stall' | 'dropResponses';

/** Starts a loopback proxy to `targetPort` that can cut the connection. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket, forwardingModes: ProxyMode[]) {
    sockets.add(source);
    source.on('data', (chunk) => forwardingModes.includes(mode) && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      if (forwardingModes.includes(mode)) destination.end();
    });
  }

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((client) => {
    if (mode === 'reset') return void client.resetAndDestroy();
    const upstream = connect(targetPort, LOOPBACK_HOST);
    forwardData(client, upstream, ['forward', 'dropResponses']);
    forwardData(upstream, client, ['forward']);
    client.once('data', (request) =>
      upstream.on('data', (response) => recordListenSession(port, String(request), String(response))),
    );
  });
  const { port } = await listenOnFreePort(server);

  return {
    port,
    setMode(nextMode: ProxyMode) {
      if (nextMode !== mode && ['forward', 'reset'].includes(nextMode)) destroySockets();
      mode = nextMode;
    },
    close() {
      destroySockets();
      server.close();
    },
  };
}
