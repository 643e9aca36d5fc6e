import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { PHONE_VIEWS } from '../src/components/phoneViews';
import { createAuthPersistence } from '../src/services/auth/createAuthPersistence';
import { createServices } from '../src/services/createServices';
import { createDeviceAdapters } from '../src/services/device/createDeviceAdapters';
import { createDevAppConfig } from './createDevAppConfig';
import { createEmulatorClient } from './createEmulatorClient';
import { LOOPBACK_HOST } from './environment';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';
import { createFakeIdentityProviders } from './fakes/createFakeIdentityProviders';
import { requestTestLogin, TestLoginPicker } from './fakes/TestLoginPicker';
import { redirectLoopbackRequests } from './redirectLoopbackRequests';

/** An Android emulator has its own loopback interface, and reaches this machine's at this address. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

// The emulators run on the machine that serves the bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const host = Platform.OS === 'android' && metroHost === LOOPBACK_HOST ? ANDROID_EMULATOR_HOST : metroHost;
const { apple, google } = createFakeIdentityProviders(requestTestLogin);

const services = createServices({
  config: {
    ...createDevAppConfig(metroHost),
    hasGoogleMapsKey: Constants.expoConfig?.extra?.hasGoogleMapsKey[Platform.OS] === true,
  },
  crashReporter: consoleCrashReporter,
  createFirebaseClient: () =>
    createEmulatorClient({ host, persistence: createAuthPersistence(AsyncStorage, consoleCrashReporter) }),
  device: redirectLoopbackRequests(createDeviceAdapters(), host),
  identityProviders: { apple: Platform.OS === 'ios' ? apple : null, google },
  storage: AsyncStorage,
});

registerRootComponent(function DevApp() {
  return (
    <>
      <App services={services} nativeViews={PHONE_VIEWS} />
      <TestLoginPicker />
    </>
  );
});
