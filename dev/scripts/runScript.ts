import { constants } from 'node:os';

/** Registers a function that runs when the script ends, in reverse order of registration. */
export type CleanupRegistrar = (cleanUp: () => unknown) => void;

/** By shell convention, a process that a signal ends exits with this value plus the signal's number. */
const SIGNAL_EXIT_CODE_BASE = 128;
const TOOL_VARIABLES = { EXPO_NO_TELEMETRY: '1', METADATA_SERVER_DETECTION: 'none' };

/** Runs `main`, prints a failure as one line, and cleans up on completion, failure or a termination signal. */
export function runScript(main: (onExit: CleanupRegistrar) => Promise<number>): void {
  Object.assign(process.env, TOOL_VARIABLES);
  const cleanupFunctions: (() => unknown)[] = [];
  let isExiting = false;

  async function exitScript(exitCode: number): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    while (cleanupFunctions.length > 0) {
      try {
        await cleanupFunctions.pop()?.();
      } catch (error) {
        console.error(error);
      }
    }
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void exitScript(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]));
  }

  main((cleanUp) => cleanupFunctions.push(cleanUp)).then(exitScript, (error: unknown) => {
    if (!isExiting) console.error(error instanceof Error ? error.message : error);
    return exitScript(1);
  });
}
