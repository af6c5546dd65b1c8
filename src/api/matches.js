import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Match'][]>} */
export function listOpenMatches() {
  return sendRequest('GET', '/profile/open-matches');
}

/**
 * @param {string} groupId
 * @returns {Promise<Schemas['Match'][]>}
 */
export function listLiveMatches(groupId) {
  return sendRequest('GET', `/groups/${groupId}/live-matches`);
}

/**
 * @param {string} groupId
 * @param {string | null} cursor
 * @returns {Promise<Schemas['MatchPage']>}
 */
export function listRecentMatches(groupId, cursor) {
  return sendRequest('GET', `/groups/${groupId}/matches`, { params: { cursor } });
}

/**
 * @param {string} matchId
 * @returns {Promise<Schemas['Match']>}
 */
export function getMatch(matchId) {
  return sendRequest('GET', `/matches/${matchId}`);
}

/**
 * @param {Schemas['CreateMatchRequest']} data
 * @returns {Promise<Schemas['Match']>}
 */
export function requestMatch(data) {
  return sendRequest('POST', '/matches', { data });
}

/**
 * @param {string} matchId
 * @param {'accept' | 'decline' | 'abandon' | 'default' | 'confirm' | 'admin-confirm' | 'dispute'
 *   | 'reopen' | 'void'} action
 * @param {Schemas['DeclareDefaultRequest'] | Schemas['ConfirmMatchRequest']
 *   | Schemas['DisputeMatchRequest']} [data]
 * @returns {Promise<Schemas['Match']>}
 */
export function sendMatchAction(matchId, action, data) {
  return sendRequest('POST', `/matches/${matchId}/${action}`, { data });
}

/**
 * @param {string} matchId
 * @returns {Promise<Schemas['Match']>}
 */
export function removeDefault(matchId) {
  return sendRequest('DELETE', `/matches/${matchId}/default`);
}

/**
 * @param {string} matchId
 * @param {Schemas['RecordRackRequest']} data
 * @returns {Promise<Schemas['Match']>}
 */
export function recordRack(matchId, data) {
  return sendRequest('POST', `/matches/${matchId}/racks`, { data });
}

/**
 * @param {string} matchId
 * @param {string} clientId
 * @returns {Promise<Schemas['Match']>}
 */
export function undoRack(matchId, clientId) {
  const params = { client_id: clientId };
  return sendRequest('DELETE', `/matches/${matchId}/racks/last`, { params });
}
