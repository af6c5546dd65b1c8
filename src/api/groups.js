import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Group'][]>} */
export function listGroups() {
  return sendRequest('GET', '/groups');
}

/**
 * @param {Schemas['GroupNameRequest']} data
 * @returns {Promise<Schemas['Group']>}
 */
export function createGroup(data) {
  return sendRequest('POST', '/groups', { data });
}

/**
 * @param {Schemas['JoinGroupRequest']} data
 * @returns {Promise<Schemas['Group']>}
 */
export function joinGroup(data) {
  return sendRequest('POST', '/groups/join', { data });
}
