import ReconnectingWebSocket from 'reconnecting-websocket';

import { getApiConfiguration } from './client';
import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from '../config/timing';

const RECONNECTION_OPTIONS = {
  minReconnectionDelay: 500,
  maxReconnectionDelay: 5000,
  connectionTimeout: HEARTBEAT_TIMEOUT_MS,
  maxEnqueuedMessages: 0,
};

/**
 * Opens a socket that reconnects when it closes or when a heartbeat gets no reply.
 * @param {string} path
 * @param {{
 *   onFrame: (frame: {type: string, data: object}) => void,
 *   onStatusChange?: (isOpen: boolean) => void,
 * }} handlers
 * @returns {{checkConnection: () => void, close: () => void}}
 */
export function openSocket(path, { onFrame, onStatusChange = () => {} }) {
  const { baseUrl, getToken, onReachabilityChange } = getApiConfiguration();
  const url = `${baseUrl.replace(/^http/, 'ws')}${path}`;
  const socket = new ReconnectingWebSocket(url, ['bearer', getToken()], RECONNECTION_OPTIONS);
  let replyTimer = null;

  function clearReplyTimer() {
    clearTimeout(replyTimer);
    replyTimer = null;
  }

  function sendHeartbeat() {
    if (socket.readyState !== socket.OPEN || replyTimer !== null) return;
    socket.send(JSON.stringify({ type: 'ping' }));
    replyTimer = setTimeout(() => socket.reconnect(), HEARTBEAT_TIMEOUT_MS);
  }

  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  socket.onopen = () => onStatusChange(true);
  socket.onclose = () => {
    clearReplyTimer();
    onStatusChange(false);
  };
  socket.onmessage = (event) => {
    clearReplyTimer();
    onReachabilityChange(true);
    onFrame(JSON.parse(event.data));
  };

  return {
    checkConnection() {
      if (socket.readyState === socket.OPEN) sendHeartbeat();
      else socket.reconnect();
    },
    close() {
      clearInterval(heartbeatTimer);
      clearReplyTimer();
      socket.onclose = null;
      socket.onmessage = null;
      socket.close();
    },
  };
}
