import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { openProfileSocket } from '../api/profileSocket';
import { applyMatchSnapshot } from '../stores/matchStore';
import { invalidateGroup } from './queries/groups';
import { invalidateMatchLists } from './queries/matches';
import { invalidateStats } from './queries/stats';
import { useFrames } from './useFrames';
import { useOnResume } from './useOnResume';

/** Holds the profile socket open, and refreshes the queries that its frames outdate. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const socketRef = useRef(null);
  const stateByMatchId = useRef(new Map());

  useEffect(() => {
    const socket = openProfileSocket();
    socketRef.current = socket;
    return socket.close;
  }, []);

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
