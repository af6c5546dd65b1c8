import { createSocketPush } from '../src/services/push';
import { useAuthStore } from '../src/stores/authStore';

const SAMPLE_ID = '00000000-0000-4000-8000-000000000000';
const OPPONENT = { id: 'opponent', display_name: 'Tom Reid', is_member: true };
const MESSAGE_KEY_BY_TYPE = {
  invite: 'tournament_invitation',
  match_request: 'match_requested',
  confirm: 'confirmation_requested',
  dispute: 'match_disputed',
};

function buildSampleNotification(type) {
  if (!(type in MESSAGE_KEY_BY_TYPE)) {
    throw new Error(
      `type "${type}" must be one of ${Object.keys(MESSAGE_KEY_BY_TYPE).join(', ')}.`,
    );
  }
  const match = {
    format: 'r5',
    player_a: OPPONENT,
    player_b: { id: useAuthStore.getState().profileId, display_name: 'You', is_member: true },
    score_a: 5,
    score_b: 3,
    winner_id: OPPONENT.id,
  };
  return {
    type,
    message_key: MESSAGE_KEY_BY_TYPE[type],
    ref_id: SAMPLE_ID,
    group_name: 'Thursday Pool',
    read: false,
    actor: OPPONENT,
    outcome: 'pending',
    ...(type === 'invite' ? { tournament: { name: 'Winter Cup', format: 'r5' } } : { match }),
  };
}

/**
 * Delivers the server's notifications, and a sample on `emit(type, overrides)`. Override `ref_id`
 * for a banner that opens a real match or tournament.
 */
export function createFakePush() {
  const socketPush = createSocketPush();
  const handlers = new Set();
  return {
    register: socketPush.register,
    onMessage(handler) {
      const unsubscribe = socketPush.onMessage(handler);
      handlers.add(handler);
      return () => {
        unsubscribe();
        handlers.delete(handler);
      };
    },
    emit(type, overrides) {
      const notification = { ...buildSampleNotification(type), ...overrides };
      handlers.forEach((handler) => handler(notification));
    },
  };
}
