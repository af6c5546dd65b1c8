import { NotificationRow } from './NotificationRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/queries/notifications';

export function NotificationsScreen() {
  const notificationsQuery = useNotifications();
  const markAllMutation = useMarkAllNotificationsRead();
  const markAllButton = useUnreadCount() > 0 && (
    <Button
      label="Mark all read"
      variant="text"
      isCompact
      isPending={markAllMutation.isPending}
      onPress={markAllMutation.mutate}
    />
  );

  return (
    <Screen title="Notifications" actions={markAllButton}>
      <QueryBoundary query={notificationsQuery} skeletonHeights={[124, 72, 72, 72]}>
        {(notifications) => (
          <ScreenList
            data={notifications}
            keyExtractor={(notification) => notification.id}
            renderItem={({ item, index }) => (
              <NotificationRow notification={item} index={index} count={notifications.length} />
            )}
            empty={
              <EmptyState
                icon="notifications"
                title="Nothing yet"
                message="Match requests, tournament invites, results to confirm and disputes will appear here."
              />
            }
            pagedQuery={notificationsQuery}
            onRefresh={notificationsQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
