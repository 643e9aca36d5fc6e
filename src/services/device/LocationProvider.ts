import type { Coordinates } from '@fantail/domain';

export type LocationAccess = 'undetermined' | 'denied' | 'servicesOff' | 'approximate' | 'precise';

export interface Position extends Coordinates {
  /** The radius of uncertainty, or null when the system reports none. */
  accuracyM: number | null;
}

export interface Heading {
  /** The direction of the top of the device, clockwise from true north. */
  degrees: number;
  isCalibrated: boolean;
}

export type PositionAccuracy = 'balanced' | 'highest';

/** Each `watch` method returns the function that stops its sensor. */
export interface LocationProvider {
  /** Never shows a prompt. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the permission prompt if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the settings page from which the user can turn location services on. */
  openServicesSettings(): Promise<unknown>;
  getLastPosition(maxAgeMs: number): Promise<Position | null>;
  watchPosition(
    accuracy: PositionAccuracy,
    onPosition: (position: Position) => void,
    onFailure: () => void,
  ): () => void;
  /** On a device without a compass, iOS calls `onFailure` and Android calls neither listener. */
  watchHeading(onHeading: (heading: Heading) => void, onFailure: () => void): () => void;
}

export function isLocationGranted(access: LocationAccess | undefined): access is 'approximate' | 'precise' {
  return access === 'approximate' || access === 'precise';
}
