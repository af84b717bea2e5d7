import type { ReactElement } from 'react';
import {
  useGetUnreadNotificationCountQuery,
  useMarkAllNotificationsReadMutation,
} from '../../services/api/generatedApi';
import { TextLink } from '../common/TextLink';
import { showErrorToast } from '../common/Toast';

export function MarkAllReadLink(): ReactElement | null {
  const { data } = useGetUnreadNotificationCountQuery();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  if (!data?.unreadCount) return null;

  async function handlePress(): Promise<void> {
    const { error } = await markAllNotificationsRead();
    if (error) showErrorToast('We couldn’t mark these as read', error);
  }

  return <TextLink label="Mark all as read" onPress={handlePress} />;
}
