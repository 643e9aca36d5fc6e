import { NetworkError } from '../errors';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Rejects with `NetworkError` after `timeoutMs`. The operation itself is not cancelled. */
export function runWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new NetworkError(`Operation timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
