import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import {
  invalidateNotifications,
  useMarkNotificationsRead,
  useUnreadCount,
} from '../hooks/queries/notifications';
import { useFrames } from '../hooks/useFrames';
import { useServices } from '../hooks/useServices';
import { showToast } from '../services/toast';
import { useAuthStore } from '../stores/authStore';
import { describeNotification, getSubjectRoute } from '../utils/notifications';

function getTopRoute(navigationRef) {
  return navigationRef.isReady() ? navigationRef.getRootState()?.routes.at(-1) : undefined;
}

function getSubjectId(route) {
  if (route?.name === 'Match') return route.params.matchId;
  return route?.name === 'Tournament' ? route.params.tournamentId : undefined;
}

function isSubjectShown(route, notification) {
  switch (route?.name) {
    case 'Notifications':
      return true;
    case 'Home':
      // Home has a card for everything that waits on someone.
      return notification.outcome === 'pending';
    case 'Group':
      return (
        notification.message_key === 'match_requested' &&
        notification.group_id === route.params.groupId &&
        (getFocusedRouteNameFromRoute(route) ?? 'Matches') === 'Matches'
      );
    default:
      return [notification.ref_id, notification.match?.tournament_id].some(
        (id) => id && id === getSubjectId(route),
      );
  }
}

/** Shows a banner for each push message, unless its subject is already on screen. */
function usePushBanners(navigationRef) {
  const { push } = useServices();
  const { token, profileId } = useAuthStore();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  function openSubject(notification) {
    // Sheets are drawn above the navigator, so an open one would cover the subject.
    dismissSheets();
    navigationRef.navigate(...getSubjectRoute(notification));
  }

  const showBanner = useEffectEvent((notification) => {
    if (notification.read || isSubjectShown(getTopRoute(navigationRef), notification)) return;
    const { context, ...toast } = describeNotification(notification, profileId);
    showToast({ ...toast, message: context, onPress: () => openSubject(notification) });
  });

  useEffect(() => push.register(token), [push, token]);
  useEffect(() => push.onMessage((notification) => showBanner(notification)), [push]);
}

/** Marks the notifications about the open match or tournament as read, also later arrivals. */
function useReadOpenSubject(navigationRef) {
  const subscribe = useCallback(
    (onChange) => navigationRef.addListener('state', onChange),
    [navigationRef],
  );
  const subjectId = useSyncExternalStore(subscribe, () => getSubjectId(getTopRoute(navigationRef)));
  const unreadCount = useUnreadCount();
  const { mutate: markRead } = useMarkNotificationsRead();

  useEffect(() => {
    if (subjectId && unreadCount > 0) markRead({ ref_id: subjectId });
  }, [subjectId, unreadCount, markRead]);
}

/** Connects notifications to navigation while a profile is signed in. It draws nothing. */
export function NotificationListener({ navigationRef }) {
  const queryClient = useQueryClient();
  useFrames('notification', () => invalidateNotifications(queryClient));
  useFrames('notifications_read', () => invalidateNotifications(queryClient));
  usePushBanners(navigationRef);
  useReadOpenSubject(navigationRef);
  return null;
}
