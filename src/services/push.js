import { getApiConfiguration } from '../api/client';
import { getNotification } from '../api/notifications';
import { subscribeToFrames } from '../api/profileSocket';

/**
 * @typedef {import('../api/schema').components['schemas']['Notification']} Notification
 * @typedef {object} Push Each method returns a function that reverses the call.
 * @property {(token: string) => () => void} register Starts delivery for the session `token`.
 * @property {(handler: (notification: Notification) => void) => () => void} onMessage
 */

/**
 * Push without a vendor: messages arrive over the profile socket, while the app is open.
 * @returns {Push}
 */
export function createSocketPush() {
  const handlers = new Set();
  return {
    register(token) {
      return subscribeToFrames('notification', async ({ id }) => {
        // A failed request loses only the banner; the notification stays in the list.
        const notification = await getNotification(id).catch(() => null);
        const isCurrentSession = getApiConfiguration().getToken() === token;
        if (notification && isCurrentSession) handlers.forEach((handler) => handler(notification));
      });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
