const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

export type LoopbackFetch = (url: string, options: RequestInit) => Promise<Response>;

/** Returns a `fetch` that reaches only this machine, and that fails while `isOnline` returns false. */
export function createLoopbackFetch(isOnline: () => boolean): LoopbackFetch {
  return async function fetchLoopbackUrl(url, options) {
    const { hostname } = new URL(url);
    if (!isOnline()) throw new TypeError('The simulated device is offline');
    if (!LOOPBACK_HOSTNAMES.includes(hostname))
      throw new TypeError(`hostname must be a loopback address, received "${hostname}"`);
    return fetch(url, { ...options, redirect: 'error' });
  };
}
