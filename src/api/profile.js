import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Profile']>} */
export function getProfile() {
  return sendRequest('GET', '/profile');
}

/**
 * @param {Schemas['PatchedUpdateProfileRequest']} data
 * @returns {Promise<Schemas['Profile']>}
 */
export function updateProfile(data) {
  return sendRequest('PATCH', '/profile', { data });
}

/** @returns {Promise<void>} */
export function deleteProfile() {
  return sendRequest('DELETE', '/profile');
}
