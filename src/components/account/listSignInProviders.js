import { Platform } from 'react-native';

import { AppleSignInButton } from './AppleSignInButton';
import { createSignInProvider } from './createSignInProvider';
import { GoogleSignInButton } from './GoogleSignInButton';
import { GOOGLE_CLIENT_IDS } from '../../config/environment';
import { requestAppleCredentials, requestGoogleCredentials } from '../../services/signInProviders';

const APPLE = {
  id: 'apple',
  Button: AppleSignInButton,
  requestCredentials: requestAppleCredentials,
};
const GOOGLE = {
  id: 'google',
  Button: GoogleSignInButton,
  requestCredentials: () => requestGoogleCredentials(GOOGLE_CLIENT_IDS),
};

/** Returns this build's providers. Only `index.js` imports this, as Expo Go lacks Google's module. */
export function listSignInProviders() {
  const isIos = Platform.OS === 'ios';
  const hasGoogle = GOOGLE_CLIENT_IDS.webClientId && (!isIos || GOOGLE_CLIENT_IDS.iosClientId);
  return [isIos && APPLE, hasGoogle && GOOGLE].filter(Boolean).map(createSignInProvider);
}
