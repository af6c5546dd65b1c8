import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';

import { requestAppleCredentials, requestGoogleCredentials } from './signInProviders';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isSuccessResponse: (response) => response.type === 'success',
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'nonce',
}));

test('Apple gets the nonce’s digest, and the server the nonce', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });

  const credentials = await requestAppleCredentials();

  expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(nonce)');
  expect(credentials).toEqual({ id_token: 'token', authorization_code: 'code', nonce: 'nonce' });
});

test('cancelling Apple’s sheet returns null', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await requestAppleCredentials()).toBeNull();
});

test.each([
  [{ type: 'success', data: { idToken: 'token' } }, { id_token: 'token' }],
  [{ type: 'cancelled', data: null }, null],
])('Google’s response %j gives %j', async (response, expectedCredentials) => {
  GoogleSignin.signIn.mockResolvedValue(response);

  expect(await requestGoogleCredentials({ webClientId: 'web' })).toEqual(expectedCredentials);
});
