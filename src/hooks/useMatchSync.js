import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { openSocket } from '../api/socket';
import { POLLING_INTERVAL_MS } from '../config/timing';
import { applyMatchSnapshot, useMatchStore } from '../stores/matchStore';
import { invalidateMatchLists, useMatchRefresh } from './queries/matches';
import { useOnResume } from './useOnResume';

/**
 * Keeps the match store's snapshot of `matchId` current: through its socket, and by polling while
 * that is down. Returns a query result whose `data` is the snapshot.
 */
export function useMatchSync(matchId) {
  const queryClient = useQueryClient();
  const socketRef = useRef(null);
  const [isSocketOpen, setIsSocketOpen] = useState(false);
  const snapshot = useMatchStore((state) => state.snapshots[matchId]);
  const { error, refetch } = useMatchRefresh(matchId, {
    refetchInterval: isSocketOpen ? false : POLLING_INTERVAL_MS,
  });

  const handleFrame = useEffectEvent(({ type, data }) => {
    if (type === 'match') applyMatchSnapshot(data);
    if (type === 'pong' && data.revision !== snapshot?.revision) refetch();
  });

  useEffect(() => {
    const socket = openSocket(`/ws/matches/${matchId}`, {
      onFrame: (frame) => handleFrame(frame),
      onStatusChange: setIsSocketOpen,
    });
    socketRef.current = socket;
    return socket.close;
  }, [matchId]);

  useOnResume(() => socketRef.current.checkConnection());

  // The profile socket can be down too, so the lists do not rely on its frames alone.
  const { group_id: groupId, state } = snapshot ?? {};
  const previousStateRef = useRef(state);
  useEffect(() => {
    if (previousStateRef.current && previousStateRef.current !== state) {
      invalidateMatchLists(queryClient, groupId);
    }
    previousStateRef.current = state;
  }, [queryClient, groupId, state]);

  return { data: snapshot, error, isError: Boolean(error), refetch };
}
