import express, { type Request } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { SERVER_AUTHORIZATION } from './serverAuthorization';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': '*',
};

/** Checks the constraints that a real bucket enforces through the signature of an upload URL. */
function matchesUploadUrl({ query, headers }: Request): boolean {
  return (
    Number(query.expiresAtMs) > Date.now() &&
    headers['content-length'] === query.byteCount &&
    headers['content-type'] === 'image/jpeg' &&
    headers['if-none-match'] === '*'
  );
}

function isServerRequest({ headers }: Request): boolean {
  return headers.authorization === SERVER_AUTHORIZATION;
}

/** Starts an HTTP object store that keeps its objects in memory. `createDevMediaBucket` is its client. */
export async function startMediaServer(host: string, port: number): Promise<{ close(): Promise<void> }> {
  const objectsByKey = new Map<string, { bytes: Buffer; contentType: string }>();
  const app = express();

  app.use((_request, response, next) => {
    response.set(CORS_HEADERS);
    next();
  });
  app.get('/:key', (request, response) => {
    const object = objectsByKey.get(request.params.key);
    return object ? response.type(object.contentType).send(object.bytes) : response.sendStatus(404);
  });
  app.put('/:key', express.raw({ type: () => true, limit: '32mb' }), (request, response) => {
    const { params, headers, body } = request;
    if (!isServerRequest(request) && !matchesUploadUrl(request)) return response.sendStatus(403);
    if (headers['if-none-match'] === '*' && objectsByKey.has(params.key)) return response.sendStatus(412);
    objectsByKey.set(params.key, { bytes: body, contentType: headers['content-type'] ?? 'bin' });
    return response.sendStatus(200);
  });
  app.delete('/:key', (request, response) => {
    if (!isServerRequest(request)) return response.sendStatus(403);
    objectsByKey.delete(request.params.key);
    return response.sendStatus(204);
  });

  const server = createServer(app);
  await once(server.listen(port, host), 'listening');
  return {
    close() {
      server.closeAllConnections();
      return promisify(server.close.bind(server))();
    },
  };
}
