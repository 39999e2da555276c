import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.firstfix.app';
const AMBER = '#F59E0B';
const NAVY = '#0D1527';

const CAMERA_USAGE = 'FirstFix uses the camera to scan tracker labels and photograph your work.';
const PHOTOS_USAGE = 'FirstFix attaches the photos that you choose to a work order.';
const LOCATION_USAGE = 'FirstFix records where an installation was completed.';

const config: ExpoConfig = {
  name: 'FirstFix',
  slug: 'firstfix',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: AMBER,
  icon: './assets/icon.png',
  locales: {
    en: {
      ios: {
        NSCameraUsageDescription: CAMERA_USAGE,
        NSPhotoLibraryUsageDescription: PHOTOS_USAGE,
        NSLocationWhenInUseUsageDescription: LOCATION_USAGE,
      },
    },
    fr: {
      ios: {
        NSCameraUsageDescription:
          'FirstFix utilise l’appareil photo pour scanner l’étiquette des traceurs et photographier votre travail.',
        NSPhotoLibraryUsageDescription:
          'FirstFix joint les photos de votre choix à une intervention.',
        NSLocationWhenInUseUsageDescription:
          'FirstFix enregistre le lieu où une installation a été terminée.',
      },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: AMBER },
    // A backup would copy customers' signatures and contact details off the phone.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker requires it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: PHOTOS_USAGE,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
  ],
};

export default config;
