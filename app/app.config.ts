import type { ExpoConfig } from 'expo/config';

const appId = 'com.hometiffin.app';

// The server's address is the build setting EXPO_PUBLIC_SERVER_URL: see src/platform/address.ts.
const config: ExpoConfig = {
  name: 'Home Tiffin',
  slug: 'home-tiffin',
  version: '0.1.0',
  scheme: 'hometiffin',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    // The stored copies hold diners' addresses, which should not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#B4430F' },
    // Libraries ask for these by default. The app needs none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-localization',
    ['expo-notifications', { icon: './assets/mark.png', color: '#B4430F' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: '#B4430F' },
    ],
  ],
};

export default config;
