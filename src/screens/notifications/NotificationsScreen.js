import { StyleSheet } from 'react-native';

import { NotificationRow } from './NotificationRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Fill, Row } from '../../components/ui/Layout';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/queries/notifications';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';

export function NotificationsScreen() {
  const notificationsQuery = useNotifications();

  return (
    <Screen title="Notifications">
      <QueryBoundary query={notificationsQuery} skeletonHeights={[124, 72, 72, 72]}>
        {(notifications) => (
          <ScreenList
            data={notifications}
            keyExtractor={(notification) => notification.id}
            renderItem={({ item, index }) => (
              <NotificationRow notification={item} index={index} count={notifications.length} />
            )}
            header={notifications.length > 0 ? <UnreadSummary /> : undefined}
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

function UnreadSummary() {
  const unreadCount = useUnreadCount();
  const markAllMutation = useMarkAllNotificationsRead();
  return (
    <Row style={styles.summary}>
      <Fill>
        <AppText variant="subheading" maxFontSizeMultiplier={1.4}>
          {unreadCount > 0 ? `${unreadCount} unread` : 'All caught up'}
        </AppText>
      </Fill>
      {unreadCount > 0 && (
        <Button
          label="Mark all read"
          variant="text"
          isCompact
          isPending={markAllMutation.isPending}
          onPress={markAllMutation.mutate}
          style={styles.markAllButton}
        />
      )}
    </Row>
  );
}

// The minimum height keeps the rows in position when the button disappears.
const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.sm },
  markAllButton: { paddingRight: 0 },
});
