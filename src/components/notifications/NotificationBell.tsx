import type { ReactElement } from 'react';
import { IconButton } from '../common/IconButton';
import { useNotificationsLink } from './useNotificationsLink';

export function NotificationBell(): ReactElement {
  return <IconButton {...useNotificationsLink()} icon="notifications-outline" variant="header" />;
}
