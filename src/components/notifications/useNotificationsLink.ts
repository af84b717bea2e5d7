import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useGetUnreadNotificationCountQuery } from '../../services/api/generatedApi';

interface NotificationsLink {
  badgeCount: number;
  accessibilityLabel: string;
  onPress: () => void;
}

/** What a control that opens the Notifications screen needs. */
export function useNotificationsLink(): NotificationsLink {
  const navigation = useMainNavigation();
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  return {
    badgeCount: unreadCount,
    accessibilityLabel: unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications',
    onPress: () => navigation.navigate('Notifications'),
  };
}
