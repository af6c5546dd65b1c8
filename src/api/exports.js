import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {string} groupId
 * @param {Schemas['CreateExportRequest']} data
 * @returns {Promise<Schemas['Export']>}
 */
export function createExport(groupId, data) {
  return sendRequest('POST', `/groups/${groupId}/exports`, { data });
}

/**
 * @param {string} groupId
 * @param {string} exportId
 * @returns {Promise<ArrayBuffer>} Bytes, because decoding would drop the byte order mark.
 */
export function downloadExport(groupId, exportId) {
  return sendRequest('GET', `/groups/${groupId}/exports/${exportId}`, {
    responseType: 'arraybuffer',
  });
}
