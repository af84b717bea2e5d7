import { useCallback } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import {
  useMarkNotificationReadMutation,
  type Notification,
} from '../../services/api/generatedApi';

/** Returns the function that marks a notification as read and shows its subject. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useMainNavigation();
  const [markNotificationRead] = useMarkNotificationReadMutation();
  return useCallback(
    ({ id, userId, type, refId, read, class: yogaClass, booking }) => {
      if (!read) void markNotificationRead({ notificationId: id });

      if (type === 'message') {
        navigation.navigate('Conversation', { conversationId: refId });
      } else if (yogaClass?.teacher.id === userId) {
        navigation.navigate('Enrollments', { classId: yogaClass.id });
      } else if (booking?.id === refId) {
        navigation.navigate('Booking', { bookingId: refId });
      } else if (yogaClass) {
        navigation.navigate('ClassDetail', { classId: yogaClass.id });
      }
    },
    [navigation, markNotificationRead],
  );
}
