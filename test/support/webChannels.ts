import { DEV_PORTS } from '../../dev/environment';

const channelUrlsBySessionId = new Map<string, URL>();

/** Records the Firestore WebChannel session that `requestUrl` belongs to. */
export function recordWebChannel(requestUrl: string) {
  const url = new URL(requestUrl);
  const sessionId = url.searchParams.get('SID');
  if (sessionId) channelUrlsBySessionId.set(sessionId, url);
}

/**
 * Terminates the sessions that were opened through `proxyPort`. The emulator buffers a message for each cut
 * session on every later write, so without this a long test run slows to a stop.
 */
export async function terminateWebChannels(proxyPort: number) {
  for (const [sessionId, { port, hostname, pathname }] of channelUrlsBySessionId) {
    if (port !== String(proxyPort)) continue;
    channelUrlsBySessionId.delete(sessionId);
    const parameters = new URLSearchParams({ VER: '8', SID: sessionId, RID: '1', TYPE: 'terminate' });
    await fetch(`http://${hostname}:${DEV_PORTS.firestore}${pathname}?${parameters}`);
  }
}
