import { once } from 'node:events';
import type { Server } from 'node:net';
import { LOOPBACK_HOST } from './environment';

/** Binds `server` to a free loopback port. `origin` is its address as an HTTP server. */
export async function listenOnFreePort(server: Server): Promise<{ port: number; origin: string }> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new TypeError(`Expected a TCP address, received ${address}`);
  return { port: address.port, origin: `http://${LOOPBACK_HOST}:${address.port}` };
}
