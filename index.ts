import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import { PHONE_VIEWS } from './src/components/phoneViews';
import { createFirebaseClient } from './src/config/firebaseClient';
import { readReleaseConfig } from './src/config/readReleaseConfig';
import { appleIdentityProvider } from './src/services/auth/appleIdentityProvider';
import { createGoogleIdentityProvider } from './src/services/auth/createGoogleIdentityProvider';
import { createCrashlyticsReporter } from './src/services/crashReporting/createCrashlyticsReporter';
import { createServices } from './src/services/createServices';
import { createDeviceAdapters } from './src/services/device/createDeviceAdapters';

const { appConfig, firebaseOptions, googleClientIds } = readReleaseConfig();

const services = createServices({
  config: appConfig,
  crashReporter: createCrashlyticsReporter(),
  device: createDeviceAdapters(),
  firebase: createFirebaseClient(firebaseOptions, getReactNativePersistence(AsyncStorage)),
  identityProviders: {
    apple: Platform.OS === 'ios' ? appleIdentityProvider : null,
    google: createGoogleIdentityProvider(googleClientIds),
  },
  storage: AsyncStorage,
});

registerRootComponent(function Fantail() {
  return createElement(App, { services, nativeViews: PHONE_VIEWS });
});
