import { runForegroundProcess } from './childProcesses';
import { runScript } from './runScript';
import { ensureBackend } from './startBackend';

runScript(async (onExit) => {
  await ensureBackend(onExit);
  return runForegroundProcess(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...process.argv.slice(2)],
    onExit,
  );
});
