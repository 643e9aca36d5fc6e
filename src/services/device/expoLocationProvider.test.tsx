import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { getNativeModule } from '../../../test/support/device/getNativeModule';
import { expoLocationProvider } from './expoLocationProvider';

const nativeModule = getNativeModule('ExpoLocation');

function createGrantedPermission(isPrecise: boolean) {
  return Platform.select<object>({
    ios: { status: 'granted', ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } },
    android: { status: 'granted', android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
  });
}

function createLocation(ageMs = 0) {
  return { timestamp: Date.now() - ageMs, coords: { latitude: -41.29, longitude: 174.78, accuracy: 12 } };
}

function getPositionWatchId() {
  return nativeModule.watchPositionImplAsync.mock.lastCall[0];
}

function emitLocation(ageMs?: number) {
  nativeModule.emit('Expo.locationChanged', {
    watchId: getPositionWatchId(),
    location: createLocation(ageMs),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each([
  ['undetermined', { status: 'undetermined' }],
  ['denied', { status: 'denied' }],
  ['approximate', createGrantedPermission(false)],
  ['precise', createGrantedPermission(true)],
])('reads %s access without a prompt', async (expectedAccess, permission) => {
  nativeModule.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await expoLocationProvider.getAccess()).toBe(expectedAccess);
  expect(nativeModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('resolves with the answer to the prompt', async () => {
  nativeModule.requestForegroundPermissionsAsync.mockResolvedValue(createGrantedPermission(true));

  expect(await expoLocationProvider.requestAccess()).toBe('precise');
});

test('reports disabled location services rather than a denied permission', async () => {
  nativeModule.hasServicesEnabledAsync.mockResolvedValue(false);
  nativeModule.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await expoLocationProvider.requestAccess()).toBe('servicesOff');
});

test('opens the settings page that the platform allows', async () => {
  await expoLocationProvider.openServicesSettings();

  expect([
    jest.mocked(Linking.sendIntent).mock.lastCall?.[0],
    jest.mocked(Linking.openSettings).mock.calls.length,
  ]).toEqual(
    Platform.select({ android: ['android.settings.LOCATION_SOURCE_SETTINGS', 0], ios: [undefined, 1] }),
  );
});

test('limits the age of the last known position', async () => {
  nativeModule.getLastKnownPositionAsync.mockResolvedValue(createLocation());

  expect(await expoLocationProvider.getLastPosition(60_000)).toEqual({
    lat: -41.29,
    lng: 174.78,
    accuracyM: 12,
  });
  expect(nativeModule.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
});

test('watches at the highest accuracy without the network location dialog', () => {
  const onPosition = jest.fn();
  expoLocationProvider.watchPosition('highest', onPosition, jest.fn());

  emitLocation();

  expect(onPosition).toHaveBeenCalledWith({ lat: -41.29, lng: 174.78, accuracyM: 12 });
  expect(nativeModule.watchPositionImplAsync).toHaveBeenCalledWith(expect.any(Number), {
    accuracy: 5,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test('skips an old first fix but not later ones, whose age can be clock skew', () => {
  const onPosition = jest.fn();
  expoLocationProvider.watchPosition('highest', onPosition, jest.fn());

  emitLocation(60_000);
  expect(onPosition).not.toHaveBeenCalled();
  emitLocation(60_000);

  expect(onPosition).toHaveBeenCalledTimes(1);
});

test('removes a watch that is stopped before it has started', async () => {
  const stopWatch = expoLocationProvider.watchPosition('highest', jest.fn(), jest.fn());

  stopWatch();

  await waitFor(() => expect(nativeModule.removeWatchAsync).toHaveBeenCalledWith(getPositionWatchId()));
});

test.each([
  [
    { trueHeading: 10, magHeading: 347, accuracy: 3 },
    { degrees: 10, isCalibrated: true },
  ],
  [
    { trueHeading: -1, magHeading: 350, accuracy: 1 },
    { degrees: 12, isCalibrated: false },
  ],
])('converts the heading %j to true north', (heading, expectedHeading) => {
  const onHeading = jest.fn();
  expoLocationProvider.watchHeading(onHeading, jest.fn());

  nativeModule.emit('Expo.headingChanged', {
    watchId: nativeModule.watchDeviceHeading.mock.lastCall[0],
    heading,
  });

  expect(onHeading).toHaveBeenCalledWith(expectedHeading);
});

test('reports a missing compass', async () => {
  const onFailure = jest.fn();
  nativeModule.watchDeviceHeading.mockRejectedValueOnce(new Error('Heading updates not available'));

  expoLocationProvider.watchHeading(jest.fn(), onFailure);

  await waitFor(() => expect(onFailure).toHaveBeenCalledTimes(1));
});
