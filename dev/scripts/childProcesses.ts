import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { CleanupRegistrar } from './runScript';

const LOG_DIRECTORY = '.cache/logs';

interface BackgroundProcessOptions {
  name: string;
  command: string;
  commandArguments: string[];
  environment?: Record<string, string>;
  /** The process is ready when a line of its output matches. */
  readyPattern: RegExp;
  onOutputLine?: (line: string) => void;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGINT');
  await once(child, 'exit');
}

/** Starts a server with its output in a log file, and resolves once it is ready. */
export function startBackgroundProcess(
  options: BackgroundProcessOptions,
  onExit: CleanupRegistrar,
): Promise<void> {
  const { name, command, commandArguments, environment, readyPattern, onOutputLine } = options;
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = path.join(LOG_DIRECTORY, `${name}.log`);
  const logFile = createWriteStream(logPath);

  // A detached process does not receive the terminal's SIGINT. The Firebase CLI must receive exactly one, because
  // a second one makes it exit without stopping the Firestore emulator.
  const child = spawn(command, commandArguments, { detached: true, env: { ...process.env, ...environment } });
  onExit(() => stopProcess(child));

  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logFile.write(`${line}\n`);
        onOutputLine?.(line);
        if (readyPattern.test(line)) resolve();
      });
    }
    child.on('error', reject);
    child.on('exit', (exitCode) => reject(new Error(`${name} exited with code ${exitCode}. See ${logPath}`)));
  });
}

/** Runs a command attached to the terminal, and resolves with its exit code. */
export async function runForegroundProcess(
  command: string,
  commandArguments: string[],
  onExit: CleanupRegistrar,
  options: SpawnOptions = {},
): Promise<number> {
  const child = spawn(command, commandArguments, { stdio: 'inherit', ...options });
  onExit(() => stopProcess(child));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
