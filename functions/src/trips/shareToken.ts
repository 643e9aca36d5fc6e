import { randomBytes } from 'node:crypto';

const SHARE_TOKEN_BYTES = 16;

/** Returns 128 random bits as 22 base64url characters. */
export function createShareToken(): string {
  return randomBytes(SHARE_TOKEN_BYTES).toString('base64url');
}

/** Returns the token in `text`, or null. Punctuation that was copied with the end of a link is ignored. */
export function parseShareToken(text: string): string | null {
  return /^([\w-]{22})[^\w-]*$/.exec(text)?.[1] ?? null;
}
