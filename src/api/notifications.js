import { sendRequest } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {string | null} cursor
 * @returns {Promise<Schemas['NotificationPage']>}
 */
export function listNotifications(cursor) {
  return sendRequest('GET', '/notifications', { params: { cursor } });
}

/**
 * @param {string} notificationId
 * @returns {Promise<Schemas['Notification']>}
 */
export function getNotification(notificationId) {
  return sendRequest('GET', `/notifications/${notificationId}`);
}

/**
 * @param {Schemas['MarkReadRequest']} data
 * @returns {Promise<void>}
 */
export function markNotificationsRead(data) {
  return sendRequest('POST', '/notifications/read', { data });
}

/** @returns {Promise<void>} */
export function markAllNotificationsRead() {
  return sendRequest('POST', '/notifications/read-all');
}
