import { once } from 'node:events';

import WebSocket from 'ws';

import { HOST } from './environment';

/** Opens a WebSocket as `player`, without the app. Resolves after the server's first frame. */
export async function openSocket({ port, path, player, onFrame }) {
  const socket = new WebSocket(`ws://${HOST}:${port}${path}`, ['bearer', player.token]);
  await once(socket, 'message');
  socket.on('message', (text) => onFrame(JSON.parse(text)));
  return socket;
}
