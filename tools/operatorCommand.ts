import { existsSync } from 'node:fs';
import { deleteApp, getApps, initializeApp, type App } from 'firebase-admin/app';

/** Initializes the Admin SDK with Application Default Credentials. `projectOption` is the value of --project. */
export function initializeProject(projectOption: string | undefined): App {
  const projectId = projectOption ?? process.env.FIREBASE_PROJECT_ID;
  if (!projectId) throw new Error('Name the Firebase project with --project ID or FIREBASE_PROJECT_ID');
  console.log(`Project: ${projectId}`);
  return initializeApp({ projectId });
}

/** Runs `command` with the variables of `.env`. A failure prints its message and sets the exit code. */
export async function runOperatorCommand(command: () => Promise<void>): Promise<void> {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    await Promise.all(getApps().map(deleteApp));
  }
}
