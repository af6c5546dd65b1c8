import { useNavigation } from '@react-navigation/native';

import { useUnreadCount } from '../../hooks/queries/notifications';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
