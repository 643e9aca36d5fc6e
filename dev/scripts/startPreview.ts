import { DEV_PORTS, LOOPBACK_HOST } from '../environment';
import { startBackgroundProcess } from './childProcesses';
import { EXPO_CLI_PATH, EXPO_VARIABLES } from './expoCli';
import type { CleanupRegistrar } from './runScript';

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.preview}`;

/** Starts Metro for the browser preview. */
export function startPreview(onExit: CleanupRegistrar): Promise<void> {
  return startBackgroundProcess(
    {
      name: 'preview',
      command: process.execPath,
      commandArguments: [EXPO_CLI_PATH, 'start', 'dev/preview', '--localhost', `--port=${DEV_PORTS.preview}`],
      environment: { ...EXPO_VARIABLES, EXPO_UNSTABLE_HEADLESS: '1' },
      readyPattern: /Waiting on/,
    },
    onExit,
  );
}

/** Uses the preview of a running `npm run dev`, or starts one. */
export async function ensurePreview(onExit: CleanupRegistrar): Promise<void> {
  const isRunning = await fetch(`${PREVIEW_URL}/status`).then(
    (response) => response.ok,
    () => false,
  );
  if (!isRunning) await startPreview(onExit);
}
