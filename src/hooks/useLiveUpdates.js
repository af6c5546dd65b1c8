import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { openProfileSocket } from '../api/profileSocket';
import { LIST_POLLING_INTERVAL_MS } from '../config/timing';
import { applyMatchSnapshot } from '../stores/matchStore';
import { invalidateGroup } from './queries/groups';
import { invalidateMatchLists, OPEN_MATCHES_KEY } from './queries/matches';
import { invalidateStats } from './queries/stats';
import { useFrames } from './useFrames';
import { useOnResume } from './useOnResume';

/** Refetches the open matches and every stale query in use, and restarts no running request. */
function pollQueries(queryClient) {
  [{ queryKey: OPEN_MATCHES_KEY }, { stale: true }].forEach((filters) =>
    queryClient.refetchQueries({ ...filters, type: 'active', fetchStatus: 'idle' }),
  );
}

/**
 * Holds the profile socket open, and refreshes the queries that its frames outdate. While the
 * socket is down it polls instead, which also detects that the server is reachable again.
 */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const socketRef = useRef(null);
  const stateByMatchId = useRef(new Map());
  const [isSocketOpen, setIsSocketOpen] = useState(false);

  useEffect(() => {
    const socket = openProfileSocket(setIsSocketOpen);
    socketRef.current = socket;
    return socket.close;
  }, []);

  useEffect(() => {
    if (isSocketOpen) return undefined;
    const timer = setInterval(() => pollQueries(queryClient), LIST_POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSocketOpen, queryClient]);

  useOnResume(() => {
    socketRef.current.checkConnection();
    queryClient.invalidateQueries();
  });

  // Changes before a subscription began produced no frame.
  useFrames('subscribed', () => queryClient.invalidateQueries());
  useFrames('memberships_changed', () => queryClient.invalidateQueries());
  useFrames('group_changed', (change) => invalidateGroup(queryClient, change.group_id));
  useFrames('stats_changed', (change) => invalidateStats(queryClient, change.group_id));

  useFrames('match', (match) => {
    applyMatchSnapshot(match);
    // Rows read their score from the match store, so only a new state changes a list.
    if (stateByMatchId.current.get(match.id) !== match.state) {
      stateByMatchId.current.set(match.id, match.state);
      invalidateMatchLists(queryClient, match.group_id);
    }
  });
}
