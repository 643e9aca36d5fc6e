import { DEV_PORTS, getDevOrigin } from '../environment';
import { startBackgroundProcess } from './childProcesses';
import { EXPO_CLI_PATH, EXPO_VARIABLES } from './expoCli';
import { isServerRunning } from './isServerRunning';
import type { CleanupRegistrar } from './runScript';

export const PREVIEW_URL = getDevOrigin('preview');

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
  const isRunning = await isServerRunning(`${PREVIEW_URL}/status`);
  if (!isRunning) await startPreview(onExit);
}
