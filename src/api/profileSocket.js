import { openSocket } from './socket';

const subscriptions = new Set();

/**
 * Calls `handler` with the data of each `frameType` frame on the profile socket.
 * @param {string} frameType
 * @param {(data: object) => void} handler
 * @returns {() => void} Ends the subscription.
 */
export function subscribeToFrames(frameType, handler) {
  const subscription = { frameType, handler };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

/**
 * @param {(isOpen: boolean) => void} onStatusChange
 * @returns {ReturnType<typeof openSocket>}
 */
export function openProfileSocket(onStatusChange) {
  return openSocket('/ws/profile', {
    onStatusChange,
    onFrame({ type, data }) {
      subscriptions.forEach(({ frameType, handler }) => frameType === type && handler(data));
    },
  });
}
