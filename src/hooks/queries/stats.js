import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getGroupKey } from './groups';
import { CURSOR_PAGINATION } from './pagination';
import { PERSISTED_QUERY } from './queryClient';
import {
  getDefaultLeaderboardSelection,
  getLeaderboard,
  getPlayerStats,
  listEventMatches,
  listEventRecords,
  listStandingChanges,
} from '../../api/stats';

const getStatsKey = (groupId, ...suffix) => getGroupKey(groupId, 'stats', ...suffix);

export function invalidateStats(queryClient, groupId) {
  return queryClient.invalidateQueries({ queryKey: getStatsKey(groupId) });
}

export function useLeaderboard(groupId, format) {
  return useQuery({
    queryKey: getStatsKey(groupId, 'leaderboard', format),
    queryFn: () => getLeaderboard(groupId, format),
    ...PERSISTED_QUERY,
  });
}

export function useDefaultLeaderboardSelection(groupId, { isEnabled }) {
  return useQuery({
    queryKey: getStatsKey(groupId, 'default-selection'),
    queryFn: () => getDefaultLeaderboardSelection(groupId),
    enabled: isEnabled,
    ...PERSISTED_QUERY,
  });
}

export function usePlayerStats(groupId, profileId) {
  return useQuery({
    queryKey: getStatsKey(groupId, 'player', profileId),
    queryFn: () => getPlayerStats(groupId, profileId),
  });
}

export function useEventRecords(groupId, format) {
  return useQuery({
    queryKey: getStatsKey(groupId, 'records', format),
    queryFn: () => listEventRecords(groupId, format),
  });
}

export function useEventMatches({ groupId, profileId, event, format }) {
  return useInfiniteQuery({
    queryKey: getStatsKey(groupId, 'event-matches', profileId, event, format),
    queryFn: ({ pageParam }) =>
      listEventMatches(groupId, profileId, { event, format, cursor: pageParam }),
    ...CURSOR_PAGINATION,
  });
}

export function useStandingChanges(match) {
  return useQuery({
    // A reopened match is confirmed again, with other changes.
    queryKey: ['standing-changes', match.id, match.confirmed_at],
    queryFn: () => listStandingChanges(match.id),
  });
}
