import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { FIREBASE_FILES, isFirebaseConfigured } from './plugins/firebaseFiles';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.bluetag';

// These repeat tokens of constants/theme.ts, which imports React Native and cannot load here.
const PRIMARY_COLOR = '#005CE6';
const BACKGROUND_COLORS = { light: '#F3F5F9', dark: '#0B1220' };

const PLUGINS: Plugins = [
  [
    'expo-camera',
    {
      cameraPermission: 'Bluetag uses the camera to photograph equipment and to scan its tags.',
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-light.png',
      imageWidth: 200,
      backgroundColor: BACKGROUND_COLORS.light,
      dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
    },
  ],
  'expo-background-task',
  './plugins/withoutBackgroundFetch',
  '@react-native-vector-icons/material-design-icons',
];

const FIREBASE_PLUGINS: Plugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  './plugins/withFirebaseConfigure',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

// Expo CLI sets NODE_ENV to production whenever it bundles for a release.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`a release build requires an https:// EXPO_PUBLIC_API_URL; got "${apiUrl}"`);
}

const config: ExpoConfig = {
  name: 'Bluetag',
  slug: 'bluetag',
  scheme: 'bluetag',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: isFirebaseConfigured ? FIREBASE_FILES.ios : undefined,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLORS.light,
    },
    // A restore would bring back a stale outbox and tokens that the new keystore cannot decrypt.
    // The rules of expo-secure-store keep both out of device-to-device transfers as well.
    allowBackup: false,
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    googleServicesFile: isFirebaseConfigured ? FIREBASE_FILES.android : undefined,
  },
  plugins: isFirebaseConfigured ? [...PLUGINS, ...FIREBASE_PLUGINS] : PLUGINS,
  experiments: { reactCompiler: true },
  extra: { isFirebaseConfigured },
};

export default config;
