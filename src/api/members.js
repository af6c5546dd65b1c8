import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {string} groupId
 * @returns {Promise<Schemas['Member'][]>}
 */
export function listMembers(groupId) {
  return sendRequest('GET', `/groups/${groupId}/members`);
}

/**
 * @param {string} groupId
 * @param {string} profileId
 * @param {Schemas['PatchedUpdateMemberRequest']} data
 * @returns {Promise<Schemas['Member']>}
 */
export function updateMember(groupId, profileId, data) {
  return sendRequest('PATCH', `/groups/${groupId}/members/${profileId}`, { data });
}

/**
 * With the caller's own `profileId`, leaves the group.
 * @param {string} groupId
 * @param {string} profileId
 * @param {{change_join_code?: boolean}} [params]
 * @returns {Promise<void>}
 */
export function removeMember(groupId, profileId, params) {
  return sendRequest('DELETE', `/groups/${groupId}/members/${profileId}`, { params });
}
