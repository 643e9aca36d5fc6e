import { openSettings, sendIntent } from 'expo-linking';
import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
  type LocationHeadingObject,
  type LocationObject,
  type LocationPermissionResponse,
  type LocationSubscription,
} from 'expo-location';
import { Platform } from 'react-native';
import type { Heading, LocationAccess, LocationProvider, Position } from './LocationProvider';

/** Magnetic north is about 18° to 26° east of true north in New Zealand. */
const MEAN_DECLINATION_DEGREES = 22;
/** On the system's scale from 0 (none) to 3 (high). */
const MIN_CALIBRATION_LEVEL = 2;
const MAX_FIRST_FIX_AGE_MS = 5000;

async function resolveAccess(
  getPermission: () => Promise<LocationPermissionResponse>,
): Promise<LocationAccess> {
  // iOS reports the permission as denied while location services are off, so they are checked first.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  const { status, android, ios } = await getPermission();
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === PermissionStatus.DENIED) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

function convertLocation({ coords }: LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

function convertHeading({ trueHeading, magHeading, accuracy }: LocationHeadingObject): Heading {
  return {
    degrees: trueHeading >= 0 ? trueHeading : (magHeading + MEAN_DECLINATION_DEGREES) % 360,
    isCalibrated: accuracy >= MIN_CALIBRATION_LEVEL,
  };
}

/** The returned function also stops a subscription that is still starting. */
function createStopFunction(subscription: Promise<LocationSubscription>, onFailure: () => void): () => void {
  const startedSubscription = subscription.catch(() => onFailure());
  return () => void startedSubscription.then((activeSubscription) => activeSubscription?.remove());
}

export const expoLocationProvider: LocationProvider = {
  getAccess: () => resolveAccess(getForegroundPermissionsAsync),
  requestAccess: () => resolveAccess(requestForegroundPermissionsAsync),
  openServicesSettings: () =>
    Platform.OS === 'android' ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : openSettings(),
  async getLastPosition(maxAgeMs) {
    const location = await getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location ? convertLocation(location) : null;
  },
  watchPosition(accuracy, onPosition, onFailure) {
    let isFirstFix = true;

    function handleLocation(location: LocationObject): void {
      // The first fix can come from the system's cache, and so from earlier on the drive.
      const isCached = isFirstFix && Date.now() - location.timestamp > MAX_FIRST_FIX_AGE_MS;
      isFirstFix = false;
      if (!isCached) onPosition(convertLocation(location));
    }

    const options = {
      accuracy: accuracy === 'highest' ? Accuracy.Highest : Accuracy.Balanced,
      // By default Android sends no further fix until the device has moved 25 m or more.
      distanceInterval: 0,
      // Declining the dialog for network location would fail the request even though GPS is on.
      mayShowUserSettingsDialog: false,
    };
    return createStopFunction(watchPositionAsync(options, handleLocation, onFailure), onFailure);
  },
  watchHeading: (onHeading, onFailure) =>
    createStopFunction(
      watchHeadingAsync((heading) => onHeading(convertHeading(heading)), onFailure),
      onFailure,
    ),
};
