import { useEffect } from 'react';

import { hideToast, showToast } from '../services/toast';
import { useMatchStore } from '../stores/matchStore';
import { getSides } from '../utils/matchSides';

// Screens on which opening the scoreboard interrupts nothing.
const IDLE_ROUTE_NAMES = ['Home', 'Matches'];

const getToastId = (matchId) => `accepted:${matchId}`;

function findAcceptedRequest({ profileId, snapshots }, previousState) {
  return Object.values(snapshots).find(
    (match) =>
      match.state === 'live' &&
      match.player_a.id === profileId &&
      !match.tournament_fixture_id &&
      previousState.snapshots[match.id]?.state === 'pending_start',
  );
}

/** Takes a challenger who left the waiting screen to the scoreboard, or offers to. */
export function useAcceptedRequests(navigationRef) {
  useEffect(
    () =>
      useMatchStore.subscribe((state, previousState) => {
        const match = findAcceptedRequest(state, previousState);
        const route = match && navigationRef.isReady() && navigationRef.getCurrentRoute();
        if (!route || route.params?.matchId === match.id) return;

        const openMatch = () => navigationRef.navigate('Match', { matchId: match.id });
        if (IDLE_ROUTE_NAMES.includes(route.name)) {
          openMatch();
        } else {
          showToast({
            id: getToastId(match.id),
            title: `${getSides(match)[1].shortName} accepted`,
            message: 'Open the scoreboard',
            icon: 'match',
            onPress: openMatch,
          });
        }
      }),
    [navigationRef],
  );

  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        const matchId = navigationRef.getCurrentRoute()?.params?.matchId;
        if (matchId) hideToast(getToastId(matchId));
      }),
    [navigationRef],
  );
}
