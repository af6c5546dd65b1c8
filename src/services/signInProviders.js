// Each function returns the provider's fields of `POST /auth/social`, or null if the player cancels.
import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

const APPLE_CANCELLATION_CODE = 'ERR_REQUEST_CANCELED';

export async function requestAppleCredentials() {
  const nonce = randomUUID();
  try {
    const credential = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return {
      id_token: credential.identityToken,
      authorization_code: credential.authorizationCode,
      nonce,
    };
  } catch (error) {
    if (error.code === APPLE_CANCELLATION_CODE) return null;
    throw error;
  }
}

/** @param {{webClientId: string, iosClientId?: string}} clientIds */
export async function requestGoogleCredentials(clientIds) {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Without this, Android reuses the previous account instead of offering a choice.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  return isSuccessResponse(response) ? { id_token: response.data.idToken } : null;
}
