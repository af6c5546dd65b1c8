import { EMPTY_QUEUE, useMatchStore } from '../stores/matchStore';

export function useMatchQueue(matchId) {
  return useMatchStore((state) => state.queues[matchId] ?? EMPTY_QUEUE);
}
