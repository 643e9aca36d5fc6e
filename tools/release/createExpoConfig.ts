import type { ExpoConfig } from 'expo/config';
import { parseReleaseVariables, type ReleaseVariables } from '../../src/config/releaseVariables';
import { BASE_EXPO_CONFIG } from './baseExpoConfig';
import { withBackupExclusion } from './withBackupExclusion';

const DEVELOPMENT_IDENTIFIER = 'nz.fantail.app.dev';
/** The paths of `servePages` that open in the app when it is installed. */
const APP_LINK_PATHS = ['/t/', '/sign-in'];

type Environment = Record<string, string | undefined>;

function createMapsPlugin(variables: Environment): [string, object] {
  return [
    'react-native-maps',
    {
      androidGoogleMapsApiKey: variables.GOOGLE_MAPS_ANDROID_API_KEY,
      iosGoogleMapsApiKey: variables.GOOGLE_MAPS_IOS_API_KEY,
    },
  ];
}

function createBuildPropertiesPlugin(iosProperties: object = {}): [string, object] {
  // An app that is built with Xcode 27 and lacks the scene lifecycle crashes at launch.
  return ['expo-build-properties', { ios: { enableSceneSupport: true, ...iosProperties } }];
}

/** A development build loads dev/index.tsx from Metro, so it needs no Firebase project. */
function createDevelopmentConfig(environment: Environment): ExpoConfig {
  return {
    ...BASE_EXPO_CONFIG,
    name: 'Fantail Dev',
    ios: { ...BASE_EXPO_CONFIG.ios, bundleIdentifier: DEVELOPMENT_IDENTIFIER },
    android: { ...BASE_EXPO_CONFIG.android, package: DEVELOPMENT_IDENTIFIER },
    plugins: [...BASE_EXPO_CONFIG.plugins, createMapsPlugin(environment), createBuildPropertiesPlugin()],
  };
}

function createReleaseConfig(name: string, variables: ReleaseVariables): ExpoConfig {
  const { host, pathname } = new URL(variables.PAGES_BASE_URL);
  const linkData = APP_LINK_PATHS.map((linkPath) => ({
    scheme: 'https',
    host,
    pathPrefix: pathname.replace(/\/$/, '') + linkPath,
  }));
  const iosUrlScheme = variables.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return {
    ...BASE_EXPO_CONFIG,
    name,
    ios: {
      ...BASE_EXPO_CONFIG.ios,
      bundleIdentifier: variables.APP_IDENTIFIER,
      associatedDomains: [`applinks:${host}`],
      googleServicesFile: variables.GOOGLE_SERVICES_PLIST,
      usesAppleSignIn: true,
    },
    android: {
      ...BASE_EXPO_CONFIG.android,
      package: variables.APP_IDENTIFIER,
      googleServicesFile: variables.GOOGLE_SERVICES_JSON,
      intentFilters: [
        { action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data: linkData },
      ],
    },
    plugins: [
      ...BASE_EXPO_CONFIG.plugins,
      createMapsPlugin(variables),
      'expo-apple-authentication',
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
      // Google Maps for iOS does not install with dynamic frameworks, so Crashlytics is linked statically.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      createBuildPropertiesPlugin({
        useFrameworks: 'static',
        forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
      }),
      // By default a release build also claims the development client's exp+fantail scheme.
      ['expo-dev-client', { addGeneratedScheme: false }],
    ],
    extra: variables,
  };
}

function createVariantConfig(environment: Environment): ExpoConfig {
  const variant = environment.APP_VARIANT || 'production';
  if (variant === 'development') return createDevelopmentConfig(environment);
  if (variant === 'preview')
    return createReleaseConfig('Fantail Preview', parseReleaseVariables(environment));
  if (variant === 'production') return createReleaseConfig('Fantail', parseReleaseVariables(environment));
  throw new RangeError(`APP_VARIANT must be development, preview or production, received "${variant}"`);
}

export function createExpoConfig(environment: Environment): ExpoConfig {
  const config = createVariantConfig(environment);
  return withBackupExclusion({
    ...config,
    extra: { ...config.extra, eas: { projectId: environment.EAS_PROJECT_ID || undefined } },
  });
}
