const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'app.chalkup';
const BACKGROUND_COLOR = '#0A0F16';

// Absolute, because the dev entry reuses this configuration from another project root.
const getAssetPath = (fileName) => path.join(__dirname, 'assets', fileName);

// Google returns to the iOS app through a URL scheme that is the client id in reverse.
const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

module.exports = {
  name: 'Chalkup',
  slug: 'chalkup',
  scheme: 'chalkup',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The session token is in AsyncStorage and must stay out of device backups.
    allowBackup: false,
    // Expo's template and expo-file-system declare these. Exports go through the app's own cache.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    'expo-apple-authentication',
    ...(iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : []),
    'expo-font',
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 180,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
};
