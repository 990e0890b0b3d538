const path = require('node:path');

// Absolute, because the dev entry in dev/ reuses this configuration.
const resolveAsset = (name) => path.join(__dirname, 'assets', name);

const BRAND_COLOR = '#9D00FF';
const APP_ID = 'app.tillory';
const CAMERA_PERMISSION = 'Tillory uses the camera to scan barcodes and to take product photos.';
const PHOTOS_PERMISSION = 'Tillory uses the photo that you choose as the picture of a product.';

// Expo's template and modules request these. WRITE_EXTERNAL_STORAGE stays: a photo needs it before Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

// Firebase's plugins fail without its files, so they join only a build that has them.
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

module.exports = {
  name: 'Tillory',
  slug: 'tillory',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: resolveAsset('icon.png'),
  ios: { bundleIdentifier: APP_ID, googleServicesFile: GOOGLE_SERVICES_PLIST },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: resolveAsset('mark.png'), backgroundColor: BRAND_COLOR },
    // A restored outbox and device id would make two phones act as one register.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription: 'Tillory usa la cámara para escanear códigos de barras y tomar fotos de productos.',
        NSPhotoLibraryUsageDescription: 'Tillory usa la foto que elijas como imagen de un producto.',
      },
    },
  },
  plugins: [
    ['expo-splash-screen', { image: resolveAsset('mark.png'), imageWidth: 200, backgroundColor: BRAND_COLOR }],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_PERMISSION, photosPermission: PHOTOS_PERMISSION, microphonePermission: false },
    ],
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    [require.resolve('./plugins/withAsyncStorageSize'), { sizeInMegabytes: 200 }],
    require.resolve('./plugins/withKeyboardScanner'),
    ...firebasePlugins,
    ...(GOOGLE_SERVICES_PLIST ? [require.resolve('./plugins/withCrashlyticsPlist')] : []),
  ],
};
