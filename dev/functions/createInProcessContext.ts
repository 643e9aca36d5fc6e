import path from 'node:path';
import type { FunctionContext } from '../../functions/src/common/FunctionContext';
import { LOOPBACK_HOST } from '../environment';
import type { EmulatorAdmin } from '../seed/emulatorAdmin';
import { createDevServerAdapters } from './createDevServerAdapters';

/** `startBackend` copies the assets here. */
const ASSETS_DIRECTORY = path.join(__dirname, 'lib/assets');

/** Returns a context for running a function's handler in this process instead of in the Functions emulator. */
export function createInProcessContext({ auth, firestore }: EmulatorAdmin): FunctionContext {
  return {
    ...createDevServerAdapters(LOOPBACK_HOST, ASSETS_DIRECTORY),
    auth,
    firestore,
    getNow: () => new Date(),
  };
}
