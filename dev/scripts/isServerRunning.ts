/** Resolves with false when the connection is refused or the status is not 2xx. */
export function isServerRunning(statusUrl: string): Promise<boolean> {
  return fetch(statusUrl).then(
    (response) => response.ok,
    () => false,
  );
}
