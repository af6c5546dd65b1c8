import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {string} groupId
 * @param {{is_active: boolean, cursor: string | null}} params
 * @returns {Promise<Schemas['TournamentPage']>}
 */
export function listTournaments(groupId, params) {
  return sendRequest('GET', `/groups/${groupId}/tournaments`, { params });
}

/**
 * @param {string} groupId
 * @param {string} profileId
 * @param {string | null} cursor
 * @returns {Promise<Schemas['TournamentPage']>}
 */
export function listTitles(groupId, profileId, cursor) {
  const params = { cursor };
  return sendRequest('GET', `/groups/${groupId}/members/${profileId}/titles`, { params });
}

/** @returns {Promise<Schemas['TournamentPrompt'][]>} */
export function listTournamentPrompts() {
  return sendRequest('GET', '/profile/tournament-prompts');
}

/**
 * @param {string} groupId
 * @returns {Promise<Schemas['TournamentOptions']>}
 */
export function getTournamentOptions(groupId) {
  return sendRequest('GET', `/groups/${groupId}/tournament-options`);
}

/**
 * @param {{type: string, entrant_count: number, group_size: number | null}} params
 * @returns {Promise<Schemas['TournamentPreview']>}
 */
export function getTournamentPreview(params) {
  return sendRequest('GET', '/tournaments/preview', { params });
}

/**
 * @param {string} tournamentId
 * @returns {Promise<Schemas['Tournament']>}
 */
export function getTournament(tournamentId) {
  return sendRequest('GET', `/tournaments/${tournamentId}`);
}

/**
 * @param {Schemas['CreateTournamentRequest']} data
 * @returns {Promise<Schemas['Tournament']>}
 */
export function createTournament(data) {
  return sendRequest('POST', '/tournaments', { data });
}

/**
 * @param {string} tournamentId
 * @param {'accept' | 'decline' | 'invitations' | 'start' | 'cancel' | 'withdrawals'} action
 * @param {Schemas['InviteMembersRequest'] | Schemas['WithdrawEntrantRequest']} [data]
 * @returns {Promise<Schemas['Tournament']>}
 */
export function sendTournamentAction(tournamentId, action, data) {
  return sendRequest('POST', `/tournaments/${tournamentId}/${action}`, { data });
}
