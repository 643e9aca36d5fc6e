import { existsSync } from 'node:fs';
import { deleteApp, getApps, initializeApp, type App } from 'firebase-admin/app';
import { ValidationError } from 'yup';

const PROJECT_ID_PATTERN = /^[a-z][a-z0-9-]+$/;

/** Initializes the Admin SDK with Application Default Credentials. `projectOption` is the value of --project. */
export function initializeProject(projectOption: string | undefined): App {
  const projectId = (projectOption ?? process.env.FIREBASE_PROJECT_ID)?.trim().toLowerCase();
  if (!projectId) throw new Error('Name the Firebase project with --project ID or FIREBASE_PROJECT_ID');
  if (!PROJECT_ID_PATTERN.test(projectId))
    throw new Error(`A project ID has only the letters a to z, digits and hyphens, received "${projectId}"`);
  console.log(`Project: ${projectId}`);
  return initializeApp({ projectId });
}

function formatError(error: unknown): string {
  if (ValidationError.isError(error)) return error.errors.join('\n');
  return error instanceof Error ? error.message : String(error);
}

/** Runs `command` with the variables of `.env`. A failure prints its message and sets the exit code. */
export async function runOperatorCommand(command: () => Promise<void>): Promise<void> {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await command();
  } catch (error) {
    console.error(formatError(error));
    process.exitCode = 1;
  } finally {
    await Promise.all(getApps().map(deleteApp));
  }
}
