const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'app.chalkup';
const BACKGROUND_COLOR = '#0A0F16';

// Absolute, because the dev entry reuses this configuration from another project root.
const getAssetPath = (fileName) => path.join(__dirname, 'assets', fileName);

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
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The session token is in AsyncStorage and must stay out of device backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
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
