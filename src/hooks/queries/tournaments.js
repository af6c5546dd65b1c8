import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getGroupKey } from './groups';
import { CURSOR_PAGINATION } from './pagination';
import { PERSISTED_QUERY } from './queryClient';
import {
  createTournament,
  getTournament,
  getTournamentOptions,
  getTournamentPreview,
  listTitles,
  listTournamentPrompts,
  listTournaments,
  sendTournamentAction,
} from '../../api/tournaments';

/** The prefix of every single tournament's key, and of the prompts' key. */
export const TOURNAMENTS_KEY = ['tournaments'];

const PROMPTS_KEY = [...TOURNAMENTS_KEY, 'prompts'];

const getTournamentKey = (tournamentId) => [...TOURNAMENTS_KEY, tournamentId];

function invalidateTournamentLists(queryClient, groupId) {
  queryClient.invalidateQueries({ queryKey: PROMPTS_KEY });
  queryClient.invalidateQueries({ queryKey: getGroupKey(groupId, 'tournaments') });
}

export function invalidateTournament(queryClient, { group_id, tournament_id }) {
  queryClient.invalidateQueries({ queryKey: getTournamentKey(tournament_id) });
  invalidateTournamentLists(queryClient, group_id);
}

export function useTournaments(groupId, { isActive }) {
  return useInfiniteQuery({
    queryKey: getGroupKey(groupId, 'tournaments', { isActive }),
    queryFn: ({ pageParam }) =>
      listTournaments(groupId, { is_active: isActive, cursor: pageParam }),
    ...CURSOR_PAGINATION,
  });
}

export function useTitles(groupId, profileId) {
  return useInfiniteQuery({
    queryKey: getGroupKey(groupId, 'tournaments', 'titles', profileId),
    queryFn: ({ pageParam }) => listTitles(groupId, profileId, pageParam),
    ...CURSOR_PAGINATION,
  });
}

/** The profile's next step in each tournament that it is invited to or still plays in. */
export function useTournamentPrompts() {
  return useQuery({ queryKey: PROMPTS_KEY, queryFn: listTournamentPrompts, ...PERSISTED_QUERY });
}

export function useTournamentOptions(groupId) {
  return useQuery({
    queryKey: getGroupKey(groupId, 'tournament-options'),
    queryFn: () => getTournamentOptions(groupId),
  });
}

export function useTournamentPreview(params) {
  return useQuery({
    queryKey: ['tournament-preview', params],
    queryFn: () => getTournamentPreview(params),
  });
}

export function useTournament(tournamentId) {
  return useQuery({
    queryKey: getTournamentKey(tournamentId),
    queryFn: () => getTournament(tournamentId),
  });
}

function useTournamentMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(tournament) {
      queryClient.setQueryData(getTournamentKey(tournament.id), tournament);
      // The response can be older than a change whose frame arrived before it.
      invalidateTournament(queryClient, {
        group_id: tournament.group_id,
        tournament_id: tournament.id,
      });
    },
    // A refusal usually means that this phone's copy of the tournament is behind.
    onError() {
      queryClient.invalidateQueries({ queryKey: TOURNAMENTS_KEY });
    },
    ...options,
  });
}

export function useCreateTournament() {
  return useTournamentMutation(createTournament);
}

/** `mutate` takes the action's request body, if it has one. */
export function useTournamentAction(tournamentId, action, options) {
  return useTournamentMutation((data) => sendTournamentAction(tournamentId, action, data), options);
}
