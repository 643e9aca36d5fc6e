import express from 'express';
import { startLoopbackServer } from './loopbackServer';
import { PHOTO_BYTES } from './uploads';

const DEFAULT_METADATA = {
  Artist: '<a href="//example.com/wiki/User:Tester">Test Photographer</a>',
  LicenseShortName: 'CC BY-SA 4.0',
  LicenseUrl: 'https://example.com/licence',
};

/** Returns a body in the shape of the Commons `imageinfo` response. */
export function createImageInfoBody(metadata: Record<string, string>, thumburl: string) {
  const extmetadata = Object.fromEntries(
    Object.entries(metadata).map(([name, value]) => [name, { value, source: 'commons-desc-page' }]),
  );
  const imageinfo = [{ thumburl, descriptionurl: 'https://example.com/source', extmetadata }];
  return { batchcomplete: '', query: { pages: { 1: { pageid: 1, ns: 6, imageinfo } } } };
}

/** Starts a loopback server with a Commons API at /api and its images at /images. */
export async function startCommonsServer() {
  const app = express();
  const { baseUrl: origin } = await startLoopbackServer(app);

  const requests: express.Request[] = [];
  /** Replaces the API's body for a file name. */
  const bodiesByFileName = new Map<string, object>();
  /** Each element answers one request, ahead of the routes. */
  const queuedResponses: { status: number; headers?: Record<string, string> }[] = [];

  app.use((request, response, next) => {
    requests.push(request);
    const queuedResponse = queuedResponses.shift();
    return queuedResponse
      ? response.set(queuedResponse.headers ?? {}).sendStatus(queuedResponse.status)
      : next();
  });
  app.get('/api', ({ query }, response) => {
    const fileName = String(query.titles).replace('File:', '');
    const imageUrl = `${origin}/images/${encodeURIComponent(fileName)}`;
    response.json(bodiesByFileName.get(fileName) ?? createImageInfoBody(DEFAULT_METADATA, imageUrl));
  });
  app.get('/images/:name', (_request, response) => response.type('jpg').send(Buffer.from(PHOTO_BYTES)));

  return { origin, apiUrl: `${origin}/api`, requests, bodiesByFileName, queuedResponses };
}
