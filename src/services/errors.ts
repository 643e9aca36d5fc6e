import { FirebaseError } from 'firebase/app';
import type { CrashReporter } from './crashReporting/CrashReporter';

/** A refusal that a retry alone does not fix. `message` is text for users. */
export class RejectionError extends Error {
  readonly code: string | undefined;

  constructor(message: string, code?: string) {
    super(message);
    this.name = 'RejectionError';
    this.code = code;
  }
}

/** The device is offline, or a request failed in transit or timed out. */
export class NetworkError extends Error {
  name = 'NetworkError';
}

/** A write to the device's storage failed. */
export class StorageError extends Error {
  name = 'StorageError';
}

export const WRITE_DENIED_MESSAGE = 'We couldn’t save this to your account';

const NETWORK_ERROR_CODES = new Set([
  'auth/network-request-failed',
  'auth/timeout',
  'cancelled',
  'deadline-exceeded',
  'unavailable',
  'unauthenticated',
  'functions/deadline-exceeded',
  // The Functions SDK reports a failed connection as "internal".
  'functions/internal',
  // When the ID token cannot be refreshed, the SDK sends the call without one.
  'functions/unauthenticated',
  'functions/unavailable',
]);

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof NetworkError || hasErrorCode(error, ...NETWORK_ERROR_CODES);
}

/** Returns false for an error that indicates a defect or a device fault and belongs in a crash report. */
export function isExpectedError(error: unknown): boolean {
  return error instanceof RejectionError || isNetworkError(error);
}

export function recordUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!isExpectedError(error)) crashReporter.recordError(error);
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof RejectionError) return error.message;
  if (error instanceof StorageError)
    return 'Couldn’t save to this phone. Free up some storage and try again.';
  if (isNetworkError(error)) return 'Can’t reach Fantail. Check your signal and try again.';
  return 'Something went wrong. Please try again.';
}
