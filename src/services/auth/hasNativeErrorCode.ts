/** A rejection from a native module is not always an `Error` instance, so only its `code` is checked. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
