import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/environment';

// The emulator keeps a WebChannel session's listeners after the session ends, and runs them again on every later
// write. A test phone therefore removes its listeners when it stops; otherwise a long run slows to a halt.

const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';

const trafficByPort = new Map();

/** Records the listeners of a request from the Firestore client SDK. */
export function recordListenRequest(requestUrl: string, requestBody: string) {
  const { pathname, port } = new URL(requestUrl);
  if (pathname !== LISTEN_PATH) return;
  const traffic = trafficByPort.get(port) ?? { sessionIds: new Set(), messages: [] };
  trafficByPort.set(port, traffic);
  for (const [name, value] of new URLSearchParams(requestBody)) {
    if (name.endsWith('___data__')) traffic.messages.push(JSON.parse(value));
  }
}

/** Reads a session id from the emulator's response, which the client may never receive. */
export function recordListenSession(proxyPort: number, requestText: string, responseText: string) {
  const sessionId = /\["c","([^"]+)"/.exec(responseText)?.[1];
  if (sessionId && requestText.includes(LISTEN_PATH))
    trafficByPort.get(String(proxyPort))?.sessionIds.add(sessionId);
}

function createRemovalBody(sentMessages) {
  const removals = sentMessages
    .filter(({ addTarget }) => addTarget)
    .map(({ database, addTarget }) => JSON.stringify({ database, removeTarget: addTarget.targetId }));
  // A session skips as many messages as it has already received, so the removals follow that much padding.
  const messages = [...sentMessages.map(() => removals[0]), ...new Set(removals)];
  const fields = Object.fromEntries(messages.map((message, index) => [`req${index}___data__`, message]));
  return String(new URLSearchParams({ count: String(messages.length), ofs: '0', ...fields }));
}

/** Removes the listeners of every session that was opened through `proxyPort`. */
export async function removeListeners(proxyPort: number) {
  const { sessionIds = [], messages } = trafficByPort.get(String(proxyPort)) ?? {};
  trafficByPort.delete(String(proxyPort));
  for (const sessionId of sessionIds) {
    const url = `http://${LOOPBACK_HOST}:${DEV_PORTS.firestore}${LISTEN_PATH}?VER=8&RID=1&AID=0&SID=${encodeURIComponent(sessionId)}`;
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    await fetch(url, { method: 'POST', headers, body: createRemovalBody(messages) });
  }
}
