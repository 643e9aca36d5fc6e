import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/environment';

/** "reset" destroys every connection. "stall" accepts connections and discards their bytes. */
export type ProxyMode = 'forward' | 'reset' | 'stall';

/** Starts a loopback proxy to `targetPort` that can cut the connection. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      if (mode !== 'stall') destination.end();
    });
  }

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((client) => {
    if (mode === 'reset') return void client.resetAndDestroy();
    const upstream = connect(targetPort, LOOPBACK_HOST);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setMode(nextMode: ProxyMode) {
      if (nextMode !== mode && nextMode !== 'stall') destroySockets();
      mode = nextMode;
    },
    close() {
      destroySockets();
      server.close();
    },
  };
}
