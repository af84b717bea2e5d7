import { useState, type ReactElement } from 'react';
import { version } from '../../package.json';
import LogoMark from '../assets/logo-mark.svg';
import { CalendarSettings } from '../components/calendar/CalendarSettings';
import { AppText } from '../components/common/AppText';
import { Row } from '../components/common/Layout';
import { ListCard } from '../components/common/ListCard';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { Section } from '../components/common/Section';
import { StackHeader } from '../components/common/StackHeader';
import { NotificationToggles } from '../components/notifications/NotificationToggles';
import { DeleteAccountSheet } from '../components/profile/DeleteAccountSheet';
import { SignOutSheet } from '../components/profile/SignOutSheet';
import { SafetySettings } from '../components/safety/SafetySettings';
import { useCurrentUser } from '../contexts/CurrentUserContext';

export function SettingsScreen(): ReactElement {
  const user = useCurrentUser();
  const [visibleSheet, setVisibleSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollContent>
        <Section title="Notifications">
          <NotificationToggles />
        </Section>
        <CalendarSettings />
        <SafetySettings />
        <Section title="Account">
          <ListCard>
            <ListRow
              icon="log-out-outline"
              tone="muted"
              title="Sign out"
              description={user.email}
              onPress={() => setVisibleSheet('signOut')}
            />
            <ListRow
              icon="trash-outline"
              tone="danger"
              title="Delete account"
              description="Remove your profile and data"
              onPress={() => setVisibleSheet('deletion')}
            />
          </ListCard>
        </Section>
        <Row gap="xs" justify="center">
          <LogoMark width={26} height={26} />
          <AppText variant="footnote" color="textSecondary">
            Tadasa {version}
          </AppText>
        </Row>
      </ScrollContent>
      <SignOutSheet isVisible={visibleSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={visibleSheet === 'deletion'} onClose={closeSheet} />
    </Screen>
  );
}
