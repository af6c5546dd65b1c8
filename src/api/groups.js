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

/**
 * @param {string} groupId
 * @param {Schemas['PatchedGroupNameRequest']} data
 * @returns {Promise<Schemas['Group']>}
 */
export function renameGroup(groupId, data) {
  return sendRequest('PATCH', `/groups/${groupId}`, { data });
}

/**
 * @param {string} groupId
 * @returns {Promise<Schemas['Group']>}
 */
export function regenerateJoinCode(groupId) {
  return sendRequest('POST', `/groups/${groupId}/join-code`);
}

/**
 * @param {string} groupId
 * @param {Schemas['TransferOwnershipRequest']} data
 * @returns {Promise<Schemas['Group']>}
 */
export function transferOwnership(groupId, data) {
  return sendRequest('POST', `/groups/${groupId}/owner`, { data });
}
