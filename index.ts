import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import { PHONE_VIEWS } from './src/components/phoneViews';
import { createFirebaseClient } from './src/config/firebaseClient';
import { readReleaseConfig } from './src/config/readReleaseConfig';
import { appleIdentityProvider } from './src/services/auth/appleIdentityProvider';
import { createAuthPersistence } from './src/services/auth/createAuthPersistence';
import { createGoogleIdentityProvider } from './src/services/auth/createGoogleIdentityProvider';
import { createCrashlyticsReporter } from './src/services/crashReporting/createCrashlyticsReporter';
import { createServices } from './src/services/createServices';
import { createDeviceAdapters } from './src/services/device/createDeviceAdapters';

const { appConfig, firebaseOptions, googleClientIds } = readReleaseConfig();
const crashReporter = createCrashlyticsReporter();

const services = createServices({
  config: appConfig,
  crashReporter,
  createFirebaseClient: () =>
    createFirebaseClient(firebaseOptions, createAuthPersistence(AsyncStorage, crashReporter)),
  device: createDeviceAdapters(),
  identityProviders: {
    apple: Platform.OS === 'ios' ? appleIdentityProvider : null,
    google: createGoogleIdentityProvider(googleClientIds),
  },
  storage: AsyncStorage,
});

registerRootComponent(function Fantail() {
  return createElement(App, { services, nativeViews: PHONE_VIEWS });
});
