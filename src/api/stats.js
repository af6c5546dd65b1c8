import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {string} groupId
 * @param {Schemas['LeaderboardSelection']['format']} format
 * @returns {Promise<Schemas['Leaderboard']>}
 */
export function getLeaderboard(groupId, format) {
  return sendRequest('GET', `/groups/${groupId}/leaderboard`, { params: { format } });
}

/**
 * @param {string} groupId
 * @returns {Promise<Schemas['LeaderboardSelection']>}
 */
export function getDefaultLeaderboardSelection(groupId) {
  return sendRequest('GET', `/groups/${groupId}/leaderboard/default-selection`);
}

/**
 * @param {string} groupId
 * @param {string} profileId
 * @returns {Promise<Schemas['PlayerStats']>}
 */
export function getPlayerStats(groupId, profileId) {
  return sendRequest('GET', `/groups/${groupId}/members/${profileId}/stats`);
}

/**
 * @param {string} groupId
 * @param {string | null} format Null for every format.
 * @returns {Promise<Schemas['EventRecord'][]>}
 */
export function listEventRecords(groupId, format) {
  return sendRequest('GET', `/groups/${groupId}/records`, { params: { format } });
}

/**
 * @param {string} groupId
 * @param {string} profileId
 * @param {{event: Schemas['EventRecord']['event'], format: ?string, cursor: ?string}} params
 * @returns {Promise<Schemas['MatchPage']>}
 */
export function listEventMatches(groupId, profileId, params) {
  return sendRequest('GET', `/groups/${groupId}/members/${profileId}/event-matches`, { params });
}

/**
 * @param {string} matchId
 * @returns {Promise<Schemas['StandingChange'][]>}
 */
export function listStandingChanges(matchId) {
  return sendRequest('GET', `/matches/${matchId}/standing-changes`);
}
