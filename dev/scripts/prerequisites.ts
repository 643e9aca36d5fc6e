import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../environment';

const INSTALL_HINTS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'Install Java 17 or later, which the Firestore emulator needs.',
};

export function assertEmulatorToolsInstalled(): void {
  for (const [command, installHint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(command, { nothrow: true }))
      throw new Error(`"${command}" is not on PATH. ${installHint}`);
  }
}

export async function assertPortsAvailable(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch((cause: unknown) => {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that holds it and try again.`, {
        cause,
      });
    });
    await once(server.close(), 'close');
  }
}
