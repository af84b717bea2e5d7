import { useState, type ReactElement } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { UserSummary } from '../../services/api/generatedApi';
import { getFirstName } from '../../utils/textFormat';
import { BottomSheet } from '../common/BottomSheet';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { BlockSheet } from './BlockSheet';
import { useIsBlocked } from './useIsBlocked';

interface SafetyMenuProps {
  user: UserSummary;
  variant: 'header' | 'muted';
  onReportMessage?: () => void;
}

export function SafetyMenu({ user, variant, onReportMessage }: SafetyMenuProps): ReactElement {
  const navigation = useMainNavigation();
  const isBlocked = useIsBlocked(user.id);
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'block' | null>(null);
  const firstName = getFirstName(user.displayName);
  const closeSheet = (): void => setVisibleSheet(null);

  function reportMessage(): void {
    closeSheet();
    onReportMessage?.();
  }

  function reportUser(): void {
    closeSheet();
    navigation.navigate('Report', { subjectType: 'user', subjectId: user.id, author: user });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="Report or block"
        variant={variant}
        onPress={() => setVisibleSheet('menu')}
      />
      <BottomSheet title="Report or block" isVisible={visibleSheet === 'menu'} onClose={closeSheet}>
        <Column>
          {onReportMessage && (
            <ListRow
              icon="chatbubble-ellipses-outline"
              title="Report a message"
              description="Choose one from this chat"
              onPress={reportMessage}
            />
          )}
          <ListRow
            icon="flag-outline"
            title={`Report ${firstName}`}
            description="Their profile or behaviour"
            onPress={reportUser}
          />
          {!isBlocked && (
            <ListRow
              icon="ban-outline"
              tone="danger"
              title={`Block ${firstName}`}
              description="Stop messages and new bookings"
              onPress={() => setVisibleSheet('block')}
            />
          )}
        </Column>
      </BottomSheet>
      <BlockSheet user={user} isVisible={visibleSheet === 'block'} onClose={closeSheet} />
    </>
  );
}
