import type { ReactElement } from 'react';
import { CountBadge } from '../common/CountBadge';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { useNotificationsLink } from './useNotificationsLink';

export function NotificationsLinkRow(): ReactElement {
  const { badgeCount, accessibilityLabel, onPress } = useNotificationsLink();
  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      aria-label={accessibilityLabel}
      onPress={onPress}
      trailing={
        <>
          <CountBadge count={badgeCount} />
          <Icon name="chevron-forward" />
        </>
      }
    />
  );
}
