import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { GROUP_LIST_KEY, useGroups } from './groups';
import { CURSOR_PAGINATION } from './pagination';
import { INLINE_ERRORS } from './queryClient';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationsRead,
} from '../../api/notifications';
import { useFrames } from '../useFrames';

const NOTIFICATIONS_KEY = ['notifications'];

/** Refreshes the list and the unread counts, which are fields of the groups. */
export function invalidateNotifications(queryClient) {
  return Promise.all(
    [NOTIFICATIONS_KEY, GROUP_LIST_KEY].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

/** While it is mounted, the list follows its subjects, whose state decides each row's outcome. */
export function useNotifications() {
  const query = useInfiniteQuery({
    queryKey: NOTIFICATIONS_KEY,
    queryFn: ({ pageParam }) => listNotifications(pageParam),
    staleTime: 0,
    ...CURSOR_PAGINATION,
  });

  function refreshSubject(refId) {
    if (query.data?.some((notification) => notification.ref_id === refId)) query.refetch();
  }

  useFrames('match', (match) => refreshSubject(match.id));
  useFrames('tournament_changed', (change) => refreshSubject(change.tournament_id));
  return query;
}

export function useUnreadCount() {
  const groups = useGroups().data ?? [];
  return groups.reduce((total, group) => total + group.unread_count, 0);
}

function useReadMutation(options) {
  const queryClient = useQueryClient();
  return useMutation({ onSuccess: () => invalidateNotifications(queryClient), ...options });
}

/** A failure is silent: the notifications stay unread until their subject opens again. */
export function useMarkNotificationsRead() {
  return useReadMutation({ mutationFn: markNotificationsRead, meta: INLINE_ERRORS });
}

export function useMarkAllNotificationsRead() {
  return useReadMutation({ mutationFn: markAllNotificationsRead });
}
