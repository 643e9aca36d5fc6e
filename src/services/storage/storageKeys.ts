const CACHE_KEY_PREFIX = 'cache/';

/** Returns the key of a value that belongs to one account and is removed with it. */
export function getUserKey(uid: string, name: string): string {
  return `user/${uid}/${name}`;
}

/** Returns the uid that `getUserKey` put in `key`, or undefined when `key` belongs to no account. */
export function parseKeyUid(key: string): string | undefined {
  return /(?:^|\/)user\/([^/]+)\//.exec(key)?.[1];
}

/** Returns the key of a value that belongs to the device, whoever is signed in. */
export function getDeviceKey(name: string): string {
  return `device/${name}`;
}

/** Returns the key of a value that can be fetched again and may be evicted. `name` can be a user key. */
export function getCacheKey(name: string): string {
  return CACHE_KEY_PREFIX + name;
}

export function isCacheKey(key: string): boolean {
  return key.startsWith(CACHE_KEY_PREFIX);
}
