import type { Coordinates } from '@fantail/domain';

// SCAFFOLD
/** Returns the device's position when permission is already granted. Never asks for permission. */
export function useKnownLocation(): Coordinates | null {
  return null;
}
