import express from 'express';
import { createServer } from 'node:http';
import { createPagesApp } from '../../functions/src/pages/createPagesApp';
import { DEV_API_KEY } from '../environment';
import { createInProcessContext } from '../functions/createInProcessContext';
import { listenOnFreePort } from '../listenOnFreePort';
import { getEmulatorAdmin } from '../seed/emulatorAdmin';

/**
 * Serves the public pages with an Identity Toolkit stub that answers EXPIRED_OOB_CODE, which the Auth emulator
 * never does. Resolves with the server's origin. The server runs until the process exits.
 */
export async function startExpiredLinkServer(): Promise<string> {
  const app = express().post(/signInWithEmailLink$/, (_request, response) => {
    response.status(400).json({ error: { message: 'EXPIRED_OOB_CODE' } });
  });
  const { origin } = await listenOnFreePort(createServer(app).unref());
  const context = createInProcessContext(getEmulatorAdmin());
  const config = {
    ...context.config,
    pagesBaseUrl: origin,
    identityToolkit: { baseUrl: origin, apiKey: DEV_API_KEY },
  };
  app.use(createPagesApp(() => ({ ...context, config })));
  return origin;
}
