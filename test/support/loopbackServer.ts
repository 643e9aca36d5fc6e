import { createServer, type RequestListener } from 'node:http';
import { listenOnFreePort } from '../../dev/listenOnFreePort';

const closeFunctions: (() => void)[] = [];
afterAll(() => closeFunctions.forEach((closeServer) => closeServer()));

/** Serves `listener` on a free loopback port until the last test of the file ends. */
export async function startLoopbackServer(listener: RequestListener) {
  const server = createServer(listener);
  closeFunctions.push(() => server.close().closeAllConnections());
  const { port, origin } = await listenOnFreePort(server);
  return { port, baseUrl: origin };
}
