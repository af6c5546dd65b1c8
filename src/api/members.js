import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {string} groupId
 * @returns {Promise<Schemas['Member'][]>}
 */
export function listMembers(groupId) {
  return sendRequest('GET', `/groups/${groupId}/members`);
}
