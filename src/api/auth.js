import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['SendCodeRequest']} data
 * @returns {Promise<void>}
 */
export function sendSignInCode(data) {
  return sendRequest('POST', '/auth/code', { data });
}

/**
 * @param {Schemas['VerifyCodeRequest']} data
 * @returns {Promise<Schemas['Session']>}
 */
export function verifySignInCode(data) {
  return sendRequest('POST', '/auth/verify', { data });
}

/**
 * @param {Schemas['SocialSignInRequest']} data
 * @returns {Promise<Schemas['Session']>}
 */
export function signInWithProvider(data) {
  return sendRequest('POST', '/auth/social', { data });
}

/** @returns {Promise<Schemas['ProviderList']>} */
export function listProviders() {
  return sendRequest('GET', '/auth/providers');
}

/** @returns {Promise<void>} */
export function revokeToken() {
  return sendRequest('POST', '/auth/sign-out');
}
