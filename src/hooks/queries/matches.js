import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getGroupKey, GROUP_LIST_KEY } from './groups';
import { CURSOR_PAGINATION } from './pagination';
import { PERSISTED_QUERY } from './queryClient';
import { invalidateStats } from './stats';
import { invalidateTournament } from './tournaments';
import {
  getMatch,
  listLiveMatches,
  listOpenMatches,
  listRecentMatches,
  removeDefault,
  requestMatch,
  sendMatchAction,
} from '../../api/matches';
import { applyMatchSnapshot } from '../../stores/matchStore';

export const OPEN_MATCHES_KEY = ['open-matches'];

const getMatchKey = (matchId) => ['match', matchId];

export function invalidateMatchLists(queryClient, groupId) {
  [OPEN_MATCHES_KEY, GROUP_LIST_KEY, getGroupKey(groupId, 'matches')].forEach((queryKey) =>
    queryClient.invalidateQueries({ queryKey }),
  );
}

/** The profile's unfinished matches in every group, and the disputes that it can rule on. */
export function useOpenMatches() {
  return useQuery({
    queryKey: OPEN_MATCHES_KEY,
    async queryFn() {
      const matches = await listOpenMatches();
      matches.forEach(applyMatchSnapshot);
      return matches;
    },
    ...PERSISTED_QUERY,
  });
}

export function useLiveMatches(groupId) {
  return useQuery({
    queryKey: getGroupKey(groupId, 'matches', 'live'),
    queryFn: () => listLiveMatches(groupId),
    ...PERSISTED_QUERY,
  });
}

export function useRecentMatches(groupId) {
  return useInfiniteQuery({
    queryKey: getGroupKey(groupId, 'matches', 'recent'),
    queryFn: ({ pageParam }) => listRecentMatches(groupId, pageParam),
    ...CURSOR_PAGINATION,
  });
}

/** Fetches the match into the match store. The query itself holds only the request's status. */
export function useMatchRefresh(matchId, { refetchInterval }) {
  return useQuery({
    queryKey: getMatchKey(matchId),
    async queryFn() {
      applyMatchSnapshot(await getMatch(matchId));
      return null;
    },
    // A query without data drops its error at each poll, which would flash the skeleton.
    initialData: null,
    staleTime: 0,
    retry: false,
    refetchInterval,
  });
}

function useMatchMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(match) {
      applyMatchSnapshot(match);
      invalidateMatchLists(queryClient, match.group_id);
      invalidateStats(queryClient, match.group_id);
      // The bracket's own frame does not arrive while the socket is down.
      if (match.tournament_id) invalidateTournament(queryClient, match);
    },
    // A refusal usually means that this phone's copy of the match is behind.
    onError() {
      queryClient.invalidateQueries({ queryKey: ['match'] });
      queryClient.invalidateQueries({ queryKey: OPEN_MATCHES_KEY });
    },
    ...options,
  });
}

export function useRequestMatch() {
  return useMatchMutation(requestMatch);
}

/** `mutate` takes the action's request body, if it has one. */
export function useMatchAction(matchId, action, options) {
  return useMatchMutation((data) => sendMatchAction(matchId, action, data), options);
}

export function useRemoveDefault(matchId) {
  return useMatchMutation(() => removeDefault(matchId));
}
