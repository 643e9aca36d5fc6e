import type { ExpoConfig } from 'expo/config';
import { version } from '../../package.json';
import { PRIVACY_MANIFEST } from './privacyManifest';

const BRAND_DIRECTORY = './src/assets/brand';
const BRAND_COLOR = '#d03f74';
const CAMERA_PERMISSION_TEXT =
  'Fantail uses the camera for photos of your parking spot and photos you choose to share.';

/** The settings that every build variant shares. */
export const BASE_EXPO_CONFIG = {
  name: 'Fantail',
  slug: 'fantail',
  scheme: 'fantail',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${BRAND_DIRECTORY}/icon.png`,
  primaryColor: BRAND_COLOR,
  ios: {
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image action runs with the app's permissions.
      NSPhotoLibraryAddUsageDescription: 'Fantail saves your passport picture to Photos when you ask it to.',
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    adaptiveIcon: {
      foregroundImage: `${BRAND_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${BRAND_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    // A restored backup would give a new install another install's session and write queue.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: `${BRAND_DIRECTORY}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#121118' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Fantail uses only the photos you pick, for your posts, trip updates, profile and parking spot.',
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fantail uses your location to show places near you and lead you back to your car. It stays on your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and App Store Connect rejects such a binary without this text.
        motionUsagePermission: 'Fantail doesn’t read your motion or fitness activity.',
      },
    ],
  ],
} satisfies ExpoConfig;
