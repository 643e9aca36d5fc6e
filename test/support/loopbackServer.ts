import assert from 'node:assert';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/environment';

const closeFunctions: (() => void)[] = [];
afterAll(() => closeFunctions.forEach((closeServer) => closeServer()));

/** Binds `server` to a free loopback port, and resolves with that port. */
export async function listenOnFreePort(server: Server) {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const address = server.address();
  assert(address && typeof address === 'object');
  return address.port;
}

/** Serves `listener` on a free loopback port until the last test of the file ends. */
export async function startLoopbackServer(listener: RequestListener) {
  const server = createServer(listener);
  closeFunctions.push(() => server.close().closeAllConnections());
  const port = await listenOnFreePort(server);
  return { port, baseUrl: `http://${LOOPBACK_HOST}:${port}` };
}
