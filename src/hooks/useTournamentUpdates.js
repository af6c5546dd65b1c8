import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMatchStore } from '../stores/matchStore';
import { isParticipant } from '../utils/matchSides';
import { invalidateTournament, TOURNAMENTS_KEY } from './queries/tournaments';
import { useFrames } from './useFrames';

const NEXT_STEP_FIELDS = ['state', 'confirmed_a', 'confirmed_b'];

/** Refreshes tournaments when they change. Scores come from the match store and need no request. */
export function useTournamentUpdates() {
  const queryClient = useQueryClient();

  useFrames('tournament_changed', (change) => invalidateTournament(queryClient, change));
  // Entrants' names and format permissions belong to the group.
  useFrames('group_changed', () => queryClient.invalidateQueries({ queryKey: TOURNAMENTS_KEY }));

  // The profile's own match decides its next step without changing the bracket.
  useEffect(
    () =>
      useMatchStore.subscribe(({ profileId, snapshots }, previousState) => {
        for (const match of Object.values(snapshots)) {
          const previousMatch = previousState.snapshots[match.id];
          if (
            match.tournament_id &&
            isParticipant(match, profileId) &&
            NEXT_STEP_FIELDS.some((field) => match[field] !== previousMatch?.[field])
          ) {
            invalidateTournament(queryClient, match);
          }
        }
      }),
    [queryClient],
  );
}
