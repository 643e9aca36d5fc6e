import express from 'express';
import { once } from 'node:events';
import path from 'node:path';
import { createPagesApp } from '../../functions/src/pages/createPagesApp';
import { DEV_API_KEY, DEV_PORTS, LOOPBACK_HOST } from '../environment';
import { createDevServerConfig } from '../functions/createDevServerConfig';
import { createFakeWeatherProvider } from '../functions/FakeWeatherProvider';
import { createDevMediaBucket } from '../media/createDevMediaBucket';
import { getEmulatorAdmin } from '../seed/emulatorAdmin';

/**
 * Serves the public pages with an Identity Toolkit stub that answers EXPIRED_OOB_CODE, which the Auth emulator
 * never does. Resolves with the server's origin. The server runs until the process exits.
 */
export async function startExpiredLinkServer(): Promise<string> {
  const app = express().post(/signInWithEmailLink$/, (_request, response) => {
    response.status(400).json({ error: { message: 'EXPIRED_OOB_CODE' } });
  });
  const server = app.listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new TypeError(`Expected a TCP address, received ${address}`);

  const origin = `http://${LOOPBACK_HOST}:${address.port}`;
  app.use(
    createPagesApp(() => ({
      ...getEmulatorAdmin(),
      config: {
        ...createDevServerConfig(LOOPBACK_HOST, path.resolve('dev/functions/lib/assets')),
        pagesBaseUrl: origin,
        identityToolkit: { baseUrl: origin, apiKey: DEV_API_KEY },
      },
      mediaBucket: createDevMediaBucket(`http://${LOOPBACK_HOST}:${DEV_PORTS.media}`),
      weatherProvider: createFakeWeatherProvider(),
      getNow: () => new Date(),
    })),
  );
  return origin;
}
